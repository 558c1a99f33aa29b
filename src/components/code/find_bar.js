import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../../theme/use_theme';
import {MAX_MATCH_COUNT} from '../../utils/code/lines';
import {formatNumber} from '../../utils/numbers';
import IconButton from '../controls/icon_button';
import SearchField from '../controls/search_field';
import Text from '../text';

function formatMatchCount({matches, matchIndex}) {
  if (matches.length === 0) {
    return 'No matches';
  }
  const suffix = matches.length === MAX_MATCH_COUNT ? '+' : '';
  return `${formatNumber(matchIndex + 1)} of ${formatNumber(matches.length)}${suffix}`;
}

/** @param {{find: object, onClose: Function}} props `find` comes from `useCodeFind`. */
export default function FindBar({find, onClose}) {
  const styles = useStyles();
  const hasNoMatches = find.matches.length === 0;

  function closeBar() {
    find.setQuery('');
    onClose();
  }

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <SearchField
          autoFocus={find.query === ''}
          placeholder="Find in file"
          submitBehavior="submit"
          value={find.query}
          onChangeText={find.setQuery}
          onSubmitEditing={find.selectNext}
          style={styles.fill}
        />
        <IconButton icon="x" label="Close find" onPress={closeBar} />
      </View>
      {find.query !== '' && (
        <View style={styles.row}>
          <Text
            variant="meta"
            color="muted"
            aria-live="polite"
            style={[styles.fill, styles.count]}>
            {formatMatchCount(find)}
          </Text>
          <IconButton
            icon="chevron-up"
            label="Previous match"
            isDisabled={hasNoMatches}
            onPress={find.selectPrevious}
          />
          <IconButton
            icon="chevron-down"
            label="Next match"
            isDisabled={hasNoMatches}
            onPress={find.selectNext}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    backgroundColor: colors.bar,
    borderBottomColor: colors.border,
    borderBottomWidth: StyleSheet.hairlineWidth,
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 4,
  },
  row: {alignItems: 'center', flexDirection: 'row', gap: 4},
  fill: {flex: 1},
  count: {paddingLeft: 12},
}));
