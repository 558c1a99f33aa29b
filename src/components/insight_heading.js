import {View} from 'react-native';
import {RADIUS} from '../theme/tokens';
import {createThemedStyles} from '../theme/use_theme';
import {formatTotalScore} from '../utils/scores';
import RepositoryTitle from './repository_title';
import Text from './text';

/** The repository's name, total score and summary. */
export default function InsightHeading({insight}) {
  const styles = useStyles();
  const totalScore = formatTotalScore(insight.totalScore);
  return (
    <View style={styles.heading}>
      <RepositoryTitle repoFullName={insight.repoFullName}>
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
      </RepositoryTitle>
      <Text selectable variant="rowTitle">
        {insight.summary}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  heading: {gap: 12},
  total: {
    alignItems: 'center',
    backgroundColor: colors.accentTint,
    borderRadius: RADIUS.control,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
}));
