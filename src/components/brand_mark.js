import Svg, {Path, Rect} from 'react-native-svg';
import {DARK_COLORS} from '../theme/tokens';

const OUTER_TRAIL_COLOR = '#FFB35C';

/** The app's icon. Its paths are those of assets/mark.svg. */
export default function BrandMark({size}) {
  const {accent, fill} = DARK_COLORS;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-22 -22 144 144">
      <Rect x={-22} y={-22} width={144} height={144} rx={34} fill={fill} />
      <Path
        d="M66 9 73.6 23.5 89.8 26.3 78.4 38 80.7 54.2 66 47 51.3 54.2 53.6 38 42.2 26.3 58.4 23.5Z"
        fill={accent}
        stroke={accent}
        strokeWidth={6}
        strokeLinejoin="round"
        transform="rotate(9 66 34)"
      />
      <Path d="M43 59Q29 76 10 91 33 83 50 66A5 5 0 0 0 43 59Z" fill={accent} />
      <Path
        d="M36 37Q24 51 8 63 27 57 41.6 43A4.1 4.1 0 0 0 36 37ZM62 62Q51 77 36 90 55 83 68 67.6A4.1 4.1 0 0 0 62 62Z"
        fill={OUTER_TRAIL_COLOR}
      />
    </Svg>
  );
}
