import {View} from 'react-native';
import {createThemedStyles} from '../theme/use_theme';
import Icon from './icon';
import Text from './text';

/** A static pill. `solidColor`, from SOLID_COLORS, fills it for a state such as Open. */
export default function Tag({label, icon, isAccented, solidColor}) {
  const styles = useStyles();
  const plainColor = isAccented ? 'accentText' : 'text';
  const color = solidColor ? 'onSolid' : plainColor;
  return (
    <View
      style={[
        styles.tag,
        isAccented && styles.accented,
        solidColor && {backgroundColor: solidColor},
      ]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="meta" weight="medium" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tag: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderRadius: 14,
    flexDirection: 'row',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
  accented: {backgroundColor: colors.accentTint},
  label: {flexShrink: 1},
}));
