import {Pressable} from 'react-native';
import {createThemedStyles} from '../../theme/use_theme';

/** A button that shows its pressed state: a tinted background for rows, or dimmed with `dimsOnPress`. */
export default function Touchable({style, dimsOnPress, ...props}) {
  const styles = useStyles();
  const pressedStyle = dimsOnPress ? styles.dimmed : styles.tinted;
  return (
    <Pressable
      role="button"
      {...props}
      style={({pressed}) => [
        style,
        pressed && pressedStyle,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  tinted: {backgroundColor: colors.pressed},
  dimmed: {opacity: 0.6},
  disabled: {opacity: 0.45},
}));
