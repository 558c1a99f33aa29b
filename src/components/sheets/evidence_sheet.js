import {View} from 'react-native';
import {createThemedStyles} from '../../theme/use_theme';
import {
  formatTotalScore,
  MAXIMUM_SCORE,
  SCORE_DIMENSIONS,
} from '../../utils/scores';
import ResourceView from '../states/resource_view';
import {LinesSkeleton} from '../states/skeleton';
import Text from '../text';
import Sheet from './sheet';

function DimensionEvidence({dimension, score, lines}) {
  const styles = useStyles();
  const width = `${(100 * score) / MAXIMUM_SCORE}%`;
  return (
    <View accessible style={styles.dimension}>
      <View style={styles.heading}>
        <View style={styles.label}>
          <Text weight="semibold">{dimension.label}</Text>
          <Text variant="meta" color="muted">
            {dimension.question}
          </Text>
        </View>
        <Text weight="bold">{score}</Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.bar, {width}]} />
      </View>
      {lines.map(line => (
        <View key={line} style={styles.line}>
          <Text variant="summary" color="muted">
            •
          </Text>
          <Text variant="summary" style={styles.lineText}>
            {line}
          </Text>
        </View>
      ))}
    </View>
  );
}

function renderEvidence(insight) {
  return (
    <>
      {SCORE_DIMENSIONS.map(dimension => (
        <DimensionEvidence
          key={dimension.key}
          dimension={dimension}
          score={insight.scores[dimension.key]}
          lines={insight.evidence[dimension.key]}
        />
      ))}
      <Text variant="meta" color="muted">
        The total, {formatTotalScore(insight.totalScore)}, is the mean of the
        six. Scores come from fixed rules over public facts, not from running
        the code.
        {insight.isProvisional &&
          ' These are provisional, because some of those facts have not been read yet.'}
      </Text>
    </>
  );
}

/** @param {{resource: object}} props The resource of `createInsightRequest`. */
export default function EvidenceSheet({isOpen, onClose, resource}) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Why these scores">
      <ResourceView
        resource={resource}
        layout="section"
        skeleton={<LinesSkeleton />}>
        {renderEvidence}
      </ResourceView>
    </Sheet>
  );
}

const useStyles = createThemedStyles(colors => ({
  dimension: {gap: 2},
  heading: {flexDirection: 'row', gap: 12},
  label: {
    alignItems: 'baseline',
    columnGap: 8,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  line: {flexDirection: 'row', gap: 6},
  lineText: {flex: 1},
  track: {backgroundColor: colors.fill, borderRadius: 2, marginVertical: 3},
  bar: {backgroundColor: colors.accent, borderRadius: 2, height: 4},
}));
