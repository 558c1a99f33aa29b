import {useWindowDimensions, View} from 'react-native';
import Svg, {Circle, Line, Polyline} from 'react-native-svg';
import {TIMELINE_DAY_COUNT} from '../../api/feed';
import BenefitList from '../../components/benefit_list';
import Text from '../../components/text';
import {FREE_DAILY_DEEP_DIVES} from '../../stores/DeepDives';
import {RADIUS} from '../../theme/tokens';
import {createThemedStyles, useTheme} from '../../theme/use_theme';

const BENEFITS = [
  {
    icon: 'graph',
    title: `The ${TIMELINE_DAY_COUNT}-day timeline`,
    text: 'Tell a one-day spike from a project that keeps coming back.',
  },
  {
    icon: 'telescope',
    title: 'Unlimited deep dives',
    text: `The stack, features and use cases of every project, not just ${FREE_DAILY_DEEP_DIVES} a day.`,
  },
];

// In a shorter window, the illustration would push the plans out of view.
const MIN_ILLUSTRATED_HEIGHT = 640;
const GRID_LINE_YS = [20, 52, 84];
const RANK_RUNS = [
  '22,84 34,64 46,72 58,58',
  '100,76 112,48 124,56 136,40 148,60',
  '196,66 210,44 224,50 238,32 252,38 268,24 296,20',
];

function TimelineIllustration() {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width="100%" height={104} viewBox="0 0 320 104">
      {GRID_LINE_YS.map(y => (
        <Line
          key={y}
          x1={12}
          x2={308}
          y1={y}
          y2={y}
          stroke={colors.accent}
          strokeOpacity={0.2}
        />
      ))}
      {RANK_RUNS.map(points => (
        <Polyline
          key={points}
          points={points}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      <Circle cx={296} cy={20} r={11} fill={colors.accent} opacity={0.25} />
      <Circle cx={296} cy={20} r={5} fill={colors.accent} />
    </Svg>
  );
}

export default function ProBenefits({title}) {
  const styles = useStyles();
  const {height, fontScale} = useWindowDimensions();
  return (
    <>
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && (
        <View style={styles.illustration}>
          <TimelineIllustration />
        </View>
      )}
      <Text variant="title" role="heading">
        {title}
      </Text>
      <BenefitList benefits={BENEFITS} />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  illustration: {
    backgroundColor: colors.accentTint,
    borderRadius: RADIUS.card,
    paddingHorizontal: 8,
  },
}));
