import {useState} from 'react';
import {View} from 'react-native';
import Button from '../../components/controls/button';
import FieldError from '../../components/controls/field_error';
import Touchable from '../../components/controls/touchable';
import Icon from '../../components/icon';
import Markdown from '../../components/markdown/markdown';
import PickerSheet from '../../components/sheets/picker_sheet';
import Text from '../../components/text';
import {RADIUS, TARGET_SIZE} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {toggleValue} from '../../utils/selections';

export function Dropdown({field, answer, error, onChange}) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const placeholder = field.isMultiple ? 'Choose any' : 'Choose one';

  function chooseOption(label) {
    const labels = toggleValue(answer, label);
    if (field.isMultiple) {
      onChange(labels);
      return;
    }
    // Choosing the current option again clears an optional field.
    onChange(field.isRequired ? [label] : labels.slice(-1));
    closeSheet();
  }

  return (
    <>
      <Touchable
        dimsOnPress
        aria-label={`${field.label}: ${answer.join(', ') || 'none'}`}
        onPress={() => setIsOpen(true)}
        style={[styles.dropdown, error && styles.invalid]}>
        <Text color={answer.length > 0 ? 'text' : 'muted'} style={styles.text}>
          {answer.join(', ') || placeholder}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      <FieldError error={error} />
      <PickerSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={field.label}
        options={field.options.map(({label}) => ({value: label, label}))}
        selectedValues={answer}
        onSelect={chooseOption}
        footer={
          field.isMultiple && <Button label="Done" onPress={closeSheet} />
        }
      />
    </>
  );
}

export function CheckboxGroup({field, answer, error, context, onChange}) {
  const styles = useStyles();

  function renderOption({label, isRequired}, index) {
    const isChecked = answer.includes(label);
    const isMissing = Boolean(error) && isRequired && !isChecked;
    return (
      <Touchable
        key={index}
        dimsOnPress
        role="checkbox"
        aria-label={isRequired ? `${label}, required` : label}
        aria-checked={isChecked}
        onPress={() => onChange(toggleValue(answer, label))}
        style={styles.option}>
        <View
          style={[
            styles.box,
            isChecked && styles.checked,
            isMissing && styles.invalid,
          ]}>
          {isChecked && <Icon name="check" color="onAccent" />}
        </View>
        <View style={styles.text}>
          <Markdown source={label} context={context} />
          {isRequired && (
            <Text variant="meta" color={isMissing ? 'danger' : 'accentText'}>
              Required
            </Text>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      {field.options.map(renderOption)}
      <FieldError error={error} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  dropdown: {
    alignItems: 'center',
    backgroundColor: colors.fill,
    borderColor: colors.fill,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 8,
    minHeight: TARGET_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  option: {
    flexDirection: 'row',
    gap: 12,
    minHeight: TARGET_SIZE,
    paddingVertical: 8,
  },
  box: {
    alignItems: 'center',
    borderColor: colors.muted,
    borderRadius: RADIUS.small,
    borderWidth: 1.5,
    height: 22,
    justifyContent: 'center',
    width: 22,
  },
  checked: {backgroundColor: colors.accent, borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
  text: {flex: 1},
}));
