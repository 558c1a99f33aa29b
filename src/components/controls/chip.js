import {View} from 'react-native';
import {TARGET_SIZE} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import Icon from '../icon';
import Text from '../text';
import Touchable from './touchable';

/** A filter or choice pill. `opensPicker` adds a chevron. */
export default function Chip({
  label,
  icon,
  isSelected,
  opensPicker,
  onPress,
  accessibilityLabel = label,
  style,
}) {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'text';
  return (
    <Touchable
      dimsOnPress
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.target, style]}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text
          variant="meta"
          weight="medium"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
        {opensPicker && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {flexShrink: 1, justifyContent: 'center', minHeight: TARGET_SIZE},
  chip: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderRadius: 18,
    flexDirection: 'row',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  selected: {backgroundColor: colors.accentTint},
  label: {flexShrink: 1},
}));
