import {observer} from 'mobx-react-lite';
import {useDraft} from '../../hooks/use_draft';
import {useDraftSubmission} from '../../hooks/use_draft_submission';
import {getBodyError} from '../../utils/issue_text';
import SubmitButton from '../controls/submit_button';
import Form from '../controls/form';
import DiscardDraftButton from '../header/discard_draft_button';
import MarkdownField from './markdown_field';

/**
 * A whole screen for writing one comment, with its preview and its draft.
 *
 * @param {object} props
 * @param {(body: string) => Promise<*>} props.onSubmit Does the write.
 * @param {(result: *) => void} props.onDone Gets the result, once the draft is cleared.
 * @param {*} [props.children] Drawn above the field.
 */
function ComposerForm({
  draftKey,
  initialText = '',
  label = 'Comment',
  placeholder = 'Leave a comment. Markdown works.',
  submitLabel = 'Comment',
  context,
  onSubmit,
  onDone,
  children,
}) {
  const draft = useDraft(draftKey, initialText);
  const error = getBodyError(draft.value);
  const write = useDraftSubmission(draft, {
    onSubmit: () => onSubmit(draft.value),
    onDone,
  });
  return (
    <Form
      footer={
        <SubmitButton
          write={write}
          label={submitLabel}
          isDisabled={draft.value.trim() === '' || error !== null}
        />
      }>
      <DiscardDraftButton draft={draft} />
      {children}
      <MarkdownField
        isTall
        autoFocus
        label={label}
        placeholder={placeholder}
        value={draft.value}
        onChangeText={draft.setValue}
        editable={!write.isPending}
        error={error}
        context={context}
      />
    </Form>
  );
}

export default observer(ComposerForm);
