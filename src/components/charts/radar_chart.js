import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line, Polygon} from 'react-native-svg';
import {useTheme} from '../../theme/use_theme';
import {
  formatPoints,
  getRingPoints,
  getScorePoints,
} from '../../utils/radar_geometry';
import {
  describeScores,
  MAXIMUM_SCORE,
  SCORE_DIMENSIONS,
} from '../../utils/scores';
import Text from '../text';

const RING_SCORES = [2.5, 5, 7.5, MAXIMUM_SCORE];
const MAXIMUM_RADIUS = 96;
const SIDE_LABEL_WIDTH = 96;
const LABEL_HEIGHT = 24;
const LABEL_GAP = 8;

function getLabelPosition({x, y}, width, height) {
  const top = height / 2 + y - LABEL_HEIGHT / 2;
  if (Math.abs(x) < 1) {
    const offset = Math.sign(y) * (LABEL_HEIGHT / 2 + 4);
    return {top: top + offset, left: 0, right: 0, textAlign: 'center'};
  }
  const inset = width / 2 + Math.abs(x) + LABEL_GAP;
  return x > 0 ? {top, left: inset} : {top, right: inset};
}

/** The six scores on labelled axes, fitted to `width`. */
export default function RadarChart({scores, width}) {
  const {colors} = useTheme();
  const sideRadius = (width / 2 - SIDE_LABEL_WIDTH) / Math.sin(Math.PI / 3);
  const radius = Math.min(MAXIMUM_RADIUS, sideRadius);
  const height = 2 * (radius + LABEL_HEIGHT + 4);
  const corners = getRingPoints(MAXIMUM_SCORE, radius);
  const points = getScorePoints(scores, radius);
  return (
    <View
      accessible
      role="img"
      aria-label={describeScores(scores)}
      style={[styles.chart, {width, height}]}>
      <Svg
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
        {RING_SCORES.map(score => (
          <Polygon
            key={score}
            points={formatPoints(getRingPoints(score, radius))}
            fill="none"
            stroke={colors.border}
          />
        ))}
        {corners.map(({x, y}, index) => (
          <Line
            key={index}
            x1={0}
            y1={0}
            x2={x}
            y2={y}
            stroke={colors.border}
          />
        ))}
        <Polygon
          points={formatPoints(points)}
          fill={colors.accent}
          fillOpacity={0.22}
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {points.map(({x, y}, index) => (
          <Circle key={index} cx={x} cy={y} r={3.5} fill={colors.accent} />
        ))}
      </Svg>
      {SCORE_DIMENSIONS.map(({key, label}, index) => (
        <Text
          key={key}
          variant="meta"
          color="muted"
          allowFontScaling={false}
          style={[
            styles.label,
            getLabelPosition(corners[index], width, height),
          ]}>
          {label}{' '}
          <Text variant="inherit" weight="bold">
            {scores[key]}
          </Text>
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {alignSelf: 'center'},
  label: {lineHeight: LABEL_HEIGHT, position: 'absolute'},
});
