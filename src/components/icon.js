import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import icons from '../theme/icons.json';
import {useTheme} from '../theme/use_theme';

/**
 * A decorative Octicon. `name` must occur in src/ as a whole string literal,
 * which is how `npm run assets:generate` finds the icons in use.
 *
 * @param {{name: string, size?: number, color?: string}} props `color` is a theme colour's name or a colour.
 */
function Icon({name, size = 16, color = 'muted', style}) {
  const {colors} = useTheme();
  const gridSize = size > 20 && icons[name][24] ? 24 : 16;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${gridSize} ${gridSize}`}
      style={StyleSheet.flatten([styles.icon, style])}>
      {icons[name][gridSize].map(path => (
        <Path key={path} d={path} fill={colors[color] ?? color} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({icon: {flexShrink: 0}});

export default memo(Icon);
