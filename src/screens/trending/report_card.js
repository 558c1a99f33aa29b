import {View} from 'react-native';
import BrandMark from '../../components/brand_mark';
import MeasuredView from '../../components/charts/measured_view';
import RadarChart from '../../components/charts/radar_chart';
import InsightHeading from '../../components/insight_heading';
import Text from '../../components/text';
import TrendingRecord from '../../components/trending_record';
import {createThemedStyles} from '../../theme/use_theme';
import {formatDate} from '../../utils/dates';

/** The view that is captured as the shared image. It is opaque, so no corner turns black. */
export default function ReportCard({insight, ref}) {
  const styles = useStyles();
  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <View style={styles.padded}>
        <InsightHeading insight={insight} />
      </View>
      <MeasuredView>
        {width => <RadarChart scores={insight.scores} width={width} />}
      </MeasuredView>
      <View style={styles.padded}>
        <TrendingRecord insight={insight} />
      </View>
      <View style={[styles.padded, styles.footer]}>
        <BrandMark size={20} />
        <Text variant="meta" weight="bold" style={styles.brand}>
          Starwake
        </Text>
        <Text variant="meta" color="muted">
          {formatDate(insight.updatedAt, 'MMMM d, yyyy')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    backgroundColor: colors.background,
    borderTopColor: colors.accent,
    borderTopWidth: 6,
    gap: 12,
    paddingBottom: 14,
    paddingTop: 18,
  },
  padded: {paddingHorizontal: 16},
  footer: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
  },
  brand: {flexGrow: 1},
}));
