import {memo} from 'react';
import Svg, {Polygon} from 'react-native-svg';
import {useTheme} from '../../theme/use_theme';
import {
  formatPoints,
  getRingPoints,
  getScorePoints,
} from '../../utils/radar_geometry';
import {MAXIMUM_SCORE} from '../../utils/scores';

const RADIUS = 19;
const OUTLINE_POINTS = formatPoints(getRingPoints(MAXIMUM_SCORE, RADIUS));

/** The unlabelled radar of a list row. */
function MiniRadar({scores}) {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={40} height={40} viewBox="-20 -20 40 40">
      <Polygon
        points={OUTLINE_POINTS}
        fill={colors.fill}
        stroke={colors.border}
      />
      <Polygon
        points={formatPoints(getScorePoints(scores, RADIUS))}
        fill={colors.accent}
        fillOpacity={0.35}
        stroke={colors.accent}
        strokeWidth={1.25}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export default memo(MiniRadar);
