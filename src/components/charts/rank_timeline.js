import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line, Polyline} from 'react-native-svg';
import {useTheme} from '../../theme/use_theme';
import {formatPoints} from '../../utils/radar_geometry';
import {
  describeRankHistory,
  getMonthTicks,
  getRankRuns,
  getRankTicks,
} from '../../utils/rank_timeline';
import Text from '../text';

const HEIGHT = 124;
const PLOT = {left: 30, right: 6, top: 8, bottom: 26};
const MONTH_LABEL_WIDTH = 28;

function AxisLabel({style, children}) {
  return (
    <Text
      variant="caption"
      color="muted"
      allowFontScaling={false}
      style={[styles.label, style]}>
      {children}
    </Text>
  );
}

/** Daily ranks with rank 1 at the top. Days off the list are gaps. */
export default function RankTimeline({items, width}) {
  const {colors} = useTheme();
  const rankTicks = getRankTicks(items);
  const worstRank = rankTicks[rankTicks.length - 1];
  const dayWidth =
    (width - PLOT.left - PLOT.right) / Math.max(items.length - 1, 1);
  const rankHeight = (HEIGHT - PLOT.top - PLOT.bottom) / (worstRank - 1);
  const getX = dayIndex => PLOT.left + dayIndex * dayWidth;
  const getY = rank => PLOT.top + (rank - 1) * rankHeight;
  const runs = getRankRuns(items).map(run =>
    run.map(({dayIndex, rank}) => ({x: getX(dayIndex), y: getY(rank)})),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Rank history. ${describeRankHistory(items)}`}>
      <Svg width={width} height={HEIGHT}>
        {rankTicks.map(rank => (
          <Line
            key={rank}
            x1={PLOT.left}
            x2={width}
            y1={getY(rank)}
            y2={getY(rank)}
            stroke={colors.border}
          />
        ))}
        {runs.map(points => (
          <Fragment key={points[0].x}>
            <Polyline
              points={formatPoints(points)}
              fill="none"
              stroke={colors.accent}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
            {points.map(({x, y}) => (
              <Circle key={x} cx={x} cy={y} r={2} fill={colors.accent} />
            ))}
          </Fragment>
        ))}
      </Svg>
      {rankTicks.map(rank => (
        <AxisLabel key={rank} style={{top: getY(rank) - 7}}>
          #{rank}
        </AxisLabel>
      ))}
      {getMonthTicks(items).map(({dayIndex, label}) => {
        const left = getX(dayIndex) - MONTH_LABEL_WIDTH / 2;
        return (
          <AxisLabel
            key={dayIndex}
            style={[
              styles.month,
              {left: Math.min(left, width - MONTH_LABEL_WIDTH)},
            ]}>
            {label}
          </AxisLabel>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {position: 'absolute'},
  month: {bottom: 2, textAlign: 'center', width: MONTH_LABEL_WIDTH},
});
