import {View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import Icon from '../icon';
import Text from '../text';
import Touchable from './touchable';

/** @param {{options: {value: *, title: string, description: string, icon: string, iconColor?: string}[]}} props */
export default function RadioGroup({
  label,
  options,
  value: selectedValue,
  onChange,
}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.options}>
      {options.map(({value, icon, iconColor, title, description}) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={title}
            accessibilityHint={description}
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[styles.option, isSelected && styles.selected]}>
            <Icon name={icon} size={18} color={iconColor} />
            <View style={styles.text}>
              <Text weight="semibold">{title}</Text>
              <Text variant="meta" color="muted">
                {description}
              </Text>
            </View>
            <Icon
              name={isSelected ? 'check-circle-fill' : 'circle'}
              size={18}
              color={isSelected ? 'accentText' : 'muted'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  options: {gap: 8},
  option: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  selected: {backgroundColor: colors.accentTint, borderColor: colors.accent},
  text: {flex: 1},
}));
