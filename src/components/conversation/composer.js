import {ScrollView, StyleSheet, View} from 'react-native';
import {GUTTER} from '../../theme/tokens';
import {ActionBar} from '../controls/form';
import DiscardDraftButton from '../header/discard_draft_button';
import MarkdownField from './markdown_field';

/**
 * The layout of a screen for one comment. The field takes the height that the keyboard
 * leaves, so its caret is never covered. Other props go to the MarkdownField.
 *
 * @param {object} props
 * @param {*} props.children What the comment refers to, drawn above the field.
 */
export default function Composer({
  draft,
  write,
  onChangeText,
  footer,
  children,
  ...fieldProps
}) {
  // Above the keyboard there is no room for both the field and the last failure.
  function changeText(text) {
    write.clearError();
    onChangeText(text);
  }

  return (
    <>
      <DiscardDraftButton draft={draft} />
      <View style={styles.content}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.subject}
          contentContainerStyle={styles.subjectContent}>
          {children}
        </ScrollView>
        <MarkdownField
          autoFocus
          size="fill"
          label="Your comment"
          placeholder="Leave a comment. Markdown works."
          editable={!write.isPending}
          onChangeText={changeText}
          {...fieldProps}
        />
      </View>
      <ActionBar>{footer}</ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, gap: 4, paddingHorizontal: GUTTER, paddingVertical: 12},
  subject: {flexGrow: 0, maxHeight: '35%'},
  subjectContent: {gap: 8},
});
