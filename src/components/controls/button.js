import {ActivityIndicator} from 'react-native';
import {RADIUS, TARGET_SIZE} from '../../theme/tokens';
import {createThemedStyles, useTheme} from '../../theme/use_theme';
import Icon from '../icon';
import Text from '../text';
import Touchable from './touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  link: 'accentText',
};

/** @param {{variant?: keyof CONTENT_COLORS}} props */
export default function Button({
  label,
  icon,
  variant = 'secondary',
  isPending,
  isDisabled,
  onPress,
  accessibilityLabel = label,
  style,
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      dimsOnPress
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}>
      {isPending && <ActivityIndicator size="small" color={colors[color]} />}
      {icon && !isPending && <Icon name={icon} color={color} />}
      <Text weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    minHeight: TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  primary: {backgroundColor: colors.accent},
  secondary: {backgroundColor: colors.fill},
  danger: {backgroundColor: colors.fill},
  link: {paddingHorizontal: 8},
  label: {flexShrink: 1, textAlign: 'center'},
}));
