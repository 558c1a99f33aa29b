import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';
import CodeText from '../../components/code/code_text';
import Touchable from '../../components/controls/touchable';
import Icon from '../../components/icon';
import Text from '../../components/text';
import {GUTTER, RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {markTokens} from '../../utils/code/lines';
import {splitFilePath} from '../../utils/diff/changed_files';
import {findMatchRanges} from '../../utils/search_queries';

const MAX_FRAGMENT_COUNT = 2;

function getFragmentTokens(textMatch) {
  const fragment = textMatch.fragment.trimEnd();
  const [blankLines] = fragment.match(/^[\r\n]*/);
  const ranges = findMatchRanges({...textMatch, fragment}).map(range => ({
    ...range,
    mark: 'match',
  }));
  return markTokens(
    [{text: fragment.slice(blankLines.length)}],
    ranges,
    blankLines.length,
  );
}

/** A file found by code search, with its matched fragments. */
function CodeResultRow({result}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {path, text_matches: textMatches = []} = result;
  const repoFullName = result.repository.full_name;
  const {directory, name} = splitFilePath(path);
  const fragments = textMatches
    .filter(({property}) => property === 'content')
    .slice(0, MAX_FRAGMENT_COUNT);
  const findQuery = fragments[0]?.matches[0]?.text;
  return (
    <Touchable
      aria-label={`${path} in ${repoFullName}`}
      accessibilityHint={fragments[0]?.fragment}
      onPress={() => navigation.push('Path', {repoFullName, path, findQuery})}
      style={styles.row}>
      <View style={styles.heading}>
        <Icon name="file" size={18} />
        <View style={styles.names}>
          <Text weight="semibold">{name}</Text>
          <Text variant="meta" color="muted" numberOfLines={2}>
            {[repoFullName, directory].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      {fragments.map((textMatch, index) => (
        <View key={index} style={styles.fragment}>
          <CodeText tokens={getFragmentTokens(textMatch)} />
        </View>
      ))}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12},
  heading: {alignItems: 'center', flexDirection: 'row', gap: 12},
  names: {flex: 1},
  fragment: {
    backgroundColor: colors.fill,
    borderRadius: RADIUS.small,
    padding: 10,
  },
}));

export default memo(CodeResultRow);
