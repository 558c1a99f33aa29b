import {observer} from 'mobx-react-lite';
import {useDraft} from '../../hooks/use_draft';
import {useDraftSubmission} from '../../hooks/use_draft_submission';
import {getBodyError} from '../../utils/issue_text';
import SubmitButton from '../controls/submit_button';
import Composer from './composer';

/**
 * A whole screen for writing one comment, with its draft. Other props go to the Composer.
 *
 * @param {object} props
 * @param {(body: string) => Promise<*>} props.onSubmit Does the write.
 * @param {(result: *) => void} props.onDone Gets the result, once the draft is cleared.
 */
function ComposerForm({
  draftKey,
  initialText = '',
  submitLabel,
  onSubmit,
  onDone,
  ...composerProps
}) {
  const draft = useDraft(draftKey, initialText);
  const error = getBodyError(draft.value);
  const write = useDraftSubmission(draft, {
    onSubmit: () => onSubmit(draft.value),
    onDone,
  });
  return (
    <Composer
      {...composerProps}
      draft={draft}
      write={write}
      value={draft.value}
      onChangeText={draft.setValue}
      error={error}
      footer={
        <SubmitButton
          write={write}
          label={submitLabel}
          isDisabled={draft.value.trim() === '' || error !== null}
        />
      }
    />
  );
}

export default observer(ComposerForm);
