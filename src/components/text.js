import {Text as NativeText} from 'react-native';
import {TYPOGRAPHY} from '../theme/tokens';
import {useTheme} from '../theme/use_theme';

const FONT_WEIGHTS = {
  regular: {fontWeight: '400'},
  medium: {fontWeight: '500'},
  semibold: {fontWeight: '600'},
  bold: {fontWeight: '700'},
};

/**
 * @param {object} props
 * @param {keyof TYPOGRAPHY | 'inherit'} [props.variant] Use `inherit` inside another Text.
 * @param {string} [props.color] The name of a theme colour.
 * @param {keyof FONT_WEIGHTS} [props.weight]
 */
export default function Text({
  variant = 'body',
  color = 'text',
  weight,
  style,
  ...props
}) {
  const {colors} = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        TYPOGRAPHY[variant],
        FONT_WEIGHTS[weight],
        {color: colors[color]},
        style,
      ]}
    />
  );
}
