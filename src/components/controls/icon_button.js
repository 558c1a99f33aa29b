import {StyleSheet} from 'react-native';
import {TARGET_SIZE} from '../../theme/tokens';
import Icon from '../icon';
import Touchable from './touchable';

export default function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
  color = 'text',
  size = 20,
  style,
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: TARGET_SIZE / 2,
    height: TARGET_SIZE,
    justifyContent: 'center',
    width: TARGET_SIZE,
  },
});
