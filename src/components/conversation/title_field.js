import {StyleSheet} from 'react-native';
import {TARGET_SIZE} from '../../theme/tokens';
import TextField from '../controls/text_field';

/** A field that wraps a long title, which takes no line break. Other props go to the TextField. */
export default function TitleField({onChangeText, ...fieldProps}) {
  return (
    <TextField
      {...fieldProps}
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      onChangeText={text => onChangeText(text.replace(/[\r\n]+/g, ' '))}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({input: {minHeight: TARGET_SIZE}});
