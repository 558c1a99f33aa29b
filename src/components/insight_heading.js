import {View} from 'react-native';
import {RADIUS} from '../theme/tokens';
import {createThemedStyles} from '../theme/use_theme';
import {splitRepoFullName} from '../utils/repository_names';
import {formatTotalScore} from '../utils/scores';
import Avatar from './avatar';
import Text from './text';

// A longer name would take three or four lines at the title's size.
const LONG_NAME_LENGTH = 16;

/** The repository's name, total score and summary. */
export default function InsightHeading({insight}) {
  const styles = useStyles();
  const {owner, name} = splitRepoFullName(insight.repoFullName);
  const totalScore = formatTotalScore(insight.totalScore);
  return (
    <View style={styles.heading}>
      <View style={styles.identity}>
        <Avatar login={owner} size={44} />
        <View style={styles.names}>
          <Text variant="meta" color="muted">
            {owner}
          </Text>
          <Text
            variant={name.length > LONG_NAME_LENGTH ? 'section' : 'title'}
            role="heading">
            {name}
          </Text>
        </View>
        <View
          accessible
          aria-label={`Total score ${totalScore}`}
          style={styles.total}>
          <Text variant="title" color="accentText">
            {totalScore}
          </Text>
          {insight.isProvisional && (
            <Text variant="caption" color="accentText">
              Provisional
            </Text>
          )}
        </View>
      </View>
      <Text selectable variant="rowTitle">
        {insight.summary}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  heading: {gap: 12},
  identity: {alignItems: 'center', flexDirection: 'row', gap: 12},
  names: {flex: 1},
  total: {
    alignItems: 'center',
    backgroundColor: colors.accentTint,
    borderRadius: RADIUS.control,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
}));
