import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {RADIUS, TARGET_SIZE} from '../../theme/tokens';
import {createThemedStyles, useTheme} from '../../theme/use_theme';
import Text from '../text';
import FieldError from './field_error';

/** TextInput props for code, names and tokens, which the keyboard must not rewrite. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  smartInsertDelete: false,
  spellCheck: false,
};

/** A labelled input with its `error`, or else its `hint`, below. Other props go to the TextInput. */
export default function TextField({
  label,
  hidesLabel,
  hint,
  error,
  style,
  inputStyle,
  ...inputProps
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!hidesLabel && (
        <Text variant="meta" weight="semibold">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
          inputStyle,
        ]}
      />
      <FieldError error={error} />
      {Boolean(hint) && !error && (
        <Text variant="meta" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: {gap: 6},
  input: {
    backgroundColor: colors.fill,
    borderColor: colors.fill,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    color: colors.text,
    fontSize: 15,
    minHeight: TARGET_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  multiline: {maxHeight: 240, minHeight: 96, textAlignVertical: 'top'},
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
}));
