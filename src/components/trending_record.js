import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../theme/use_theme';
import {formatCompactNumber, formatCount, formatNumber} from '../utils/numbers';
import Text from './text';

function getFigures(insight) {
  return [
    {label: 'Appearances', value: formatNumber(insight.appearances)},
    {
      label: insight.rankListLanguage
        ? `Best in ${insight.rankListLanguage}`
        : 'Best rank',
      value: insight.bestRank === null ? 'None' : `#${insight.bestRank}`,
    },
    {label: 'Streak', value: formatCount(insight.streakDays, 'day')},
    {
      label: 'Stars gained',
      value: `+${formatCompactNumber(insight.starsGainedTrending)}`,
    },
  ];
}

/** @param {{insight: import('../api/feed_types').RepoInsight}} props */
export default function TrendingRecord({insight}) {
  const styles = useStyles();
  return (
    <View style={styles.record}>
      {getFigures(insight).map(({label, value}) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={styles.figure}>
          <Text variant="section">{value}</Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  record: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    borderTopWidth: StyleSheet.hairlineWidth,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingVertical: 12,
  },
  figure: {alignItems: 'center', flexGrow: 1, gap: 2},
}));
