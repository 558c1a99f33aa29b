import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../theme/use_theme';
import {formatCompactNumber, formatCount, formatNumber} from '../utils/numbers';
import Text from './text';

function Figure({label, value}) {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.figure}>
      <Text variant="section">{value}</Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

/**
 * The four figures, which wrap in pairs.
 *
 * @param {{insight: import('../api/feed_types').RepoInsight}} props
 */
export default function TrendingRecord({insight}) {
  const styles = useStyles();
  const {bestRank, rankListLanguage} = insight;
  return (
    <View style={styles.record}>
      <View style={styles.pair}>
        <Figure label="Appearances" value={formatNumber(insight.appearances)} />
        <Figure
          label={rankListLanguage ? `Best in ${rankListLanguage}` : 'Best rank'}
          value={bestRank === null ? 'None' : `#${bestRank}`}
        />
      </View>
      <View style={styles.pair}>
        <Figure label="Streak" value={formatCount(insight.streakDays, 'day')} />
        <Figure
          label="Stars gained"
          value={`+${formatCompactNumber(insight.starsGainedTrending)}`}
        />
      </View>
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
  pair: {flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: 6},
  figure: {alignItems: 'center', flexGrow: 1, flexShrink: 1, gap: 2},
}));
