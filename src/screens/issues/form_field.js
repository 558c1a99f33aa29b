import {StyleSheet, View} from 'react-native';
import CodeSpans from '../../components/code_spans';
import Button from '../../components/controls/button';
import TextField, {
  VERBATIM_INPUT_PROPS,
} from '../../components/controls/text_field';
import MarkdownField from '../../components/conversation/markdown_field';
import TitleField from '../../components/conversation/title_field';
import Markdown from '../../components/markdown/markdown';
import Text from '../../components/text';
import {MONOSPACE_FONT} from '../../theme/tokens';
import {CheckboxGroup, Dropdown} from './option_fields';

function FieldHeading({field, context}) {
  return (
    <View style={styles.heading}>
      <Text weight="semibold">
        <CodeSpans text={field.label} />
        {field.isRequired && (
          <Text variant="meta" weight="regular" color="accentText">
            {'  Required'}
          </Text>
        )}
      </Text>
      {Boolean(field.description) && (
        <Markdown source={field.description} context={context} />
      )}
    </View>
  );
}

function TextInputField({field, answer, error, context, onChange}) {
  const inputProps = {
    hidesLabel: true,
    label: field.label,
    placeholder: field.placeholder,
    value: answer,
    onChangeText: onChange,
    error,
  };
  if (field.type === 'title') {
    return <TitleField {...inputProps} />;
  }
  if (field.type === 'input') {
    return <TextField {...inputProps} />;
  }
  if (field.language) {
    return (
      <TextField
        multiline
        {...inputProps}
        {...VERBATIM_INPUT_PROPS}
        inputStyle={styles.code}
      />
    );
  }
  return <MarkdownField {...inputProps} size={field.size} context={context} />;
}

/** GitHub's API takes no attachments, so this takes links or hands the form to the website. */
function UploadField({field, answer, error, onChange, onOpenInBrowser}) {
  return (
    <>
      <TextField
        hidesLabel
        {...VERBATIM_INPUT_PROPS}
        label={field.label}
        placeholder="Paste a link to the file"
        hint="Files can be attached only on GitHub’s website."
        value={answer}
        onChangeText={onChange}
        error={error}
      />
      <Button
        icon="link-external"
        label="Continue in the browser"
        onPress={onOpenInBrowser}
      />
    </>
  );
}

const INPUT_COMPONENTS = {
  title: TextInputField,
  input: TextInputField,
  textarea: TextInputField,
  dropdown: Dropdown,
  checkboxes: CheckboxGroup,
  upload: UploadField,
};

/** One element of an issue form. */
export default function FormField(props) {
  const {field, context} = props;
  if (field.type === 'markdown') {
    return <Markdown source={field.text} context={context} />;
  }
  const Input = INPUT_COMPONENTS[field.type];
  return (
    <View style={styles.field}>
      <FieldHeading field={field} context={context} />
      <Input {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 8, paddingTop: 4},
  heading: {gap: 2},
  code: {fontFamily: MONOSPACE_FONT, fontSize: 13},
});
