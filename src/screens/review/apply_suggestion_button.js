import {observer} from 'mobx-react-lite';
import {applySuggestion} from '../../api/github/suggestions';
import Button from '../../components/controls/button';
import {useStore} from '../../hooks/use_store';
import {useWrite} from '../../hooks/use_write';

/** Commits one suggestion of a thread. `oldLines` are the patch lines shown as replaced. */
function ApplySuggestionButton({
  review,
  threadId,
  author,
  oldLines,
  suggestedLines,
  style,
}) {
  const {api, messages} = useStore();
  const write = useWrite(async () => {
    try {
      const {hasFailedToResolve} = await applySuggestion(api, review, {
        threadId,
        author,
        expectedLines: oldLines.map(line => line.text),
        suggestedLines,
      });
      messages.showToast({
        text: hasFailedToResolve
          ? 'Suggestion applied, but the conversation is still open'
          : 'Suggestion applied',
      });
    } finally {
      // A refusal means that the screen is out of date, as a commit does.
      await Promise.all(review.resources.map(resource => resource.load()));
    }
  });
  return (
    <Button
      variant="primary"
      label="Apply suggestion"
      isPending={write.isPending}
      isDisabled={write.isDisabled}
      onPress={write.run}
      style={style}
    />
  );
}

export default observer(ApplySuggestionButton);
