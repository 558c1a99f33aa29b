import {Text as NativeText, StyleSheet} from 'react-native';
import {TYPOGRAPHY} from '../theme/tokens';
import {createThemedStyles} from '../theme/use_theme';

/**
 * @param {object} props
 * @param {keyof TYPOGRAPHY | 'inherit'} [props.variant] Use `inherit` inside another Text.
 * @param {string} [props.color] The name of a theme colour.
 * @param {keyof weightStyles} [props.weight]
 */
export default function Text({
  variant = 'body',
  color = 'text',
  weight,
  style,
  ...props
}) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      {...props}
      style={[
        variantStyles[variant],
        weightStyles[weight],
        colorStyles[color],
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const weightStyles = StyleSheet.create({
  regular: {fontWeight: '400'},
  medium: {fontWeight: '500'},
  semibold: {fontWeight: '600'},
  bold: {fontWeight: '700'},
});

const useColorStyles = createThemedStyles(colors =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, {color}]),
  ),
);
