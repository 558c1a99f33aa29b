import {TextInput, View} from 'react-native';
import {RADIUS, TARGET_SIZE} from '../../theme/tokens';
import {createThemedStyles, useTheme} from '../../theme/use_theme';
import Icon from '../icon';
import IconButton from './icon_button';

export default function SearchField({
  placeholder,
  value,
  onChangeText,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" />
      <TextInput
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        {...inputProps}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="x-circle-fill"
          label="Clear search"
          size={16}
          color="muted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    paddingLeft: 12,
  },
  input: {
    color: colors.text,
    flex: 1,
    fontSize: 15,
    minHeight: TARGET_SIZE,
    minWidth: 0,
    paddingHorizontal: 8,
  },
}));
