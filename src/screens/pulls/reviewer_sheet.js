import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {createAssigneesRequest} from '../../api/github/issue_metadata';
import {removeReviewers, requestReviewers} from '../../api/github/reviewers';
import SubmitButton from '../../components/controls/submit_button';
import PickerSheet from '../../components/sheets/picker_sheet';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import {useWrite} from '../../hooks/use_write';
import {
  VERDICTS,
  listRequestedReviewers,
  readUserReviewer,
  splitReviewerKeys,
} from '../../utils/pulls/reviewers';
import {haveSameValues, toggleValue} from '../../utils/selections';
import ReviewerAvatar from './reviewer_avatar';

/** Outstanding requests come first. GitHub refuses a request to the author. */
function listOptions({pullRequest, reviewers}, users) {
  const candidates = [
    ...listRequestedReviewers(pullRequest),
    ...users.map(readUserReviewer),
  ].filter(({key}) => key !== pullRequest.user?.login);
  const verdicts = new Map(reviewers.map(({key, verdict}) => [key, verdict]));
  return [...new Map(candidates.map(each => [each.key, each])).values()].map(
    reviewer => ({
      value: reviewer.key,
      label: reviewer.name,
      subtitle: VERDICTS[verdicts.get(reviewer.key)]?.label,
      leading: <ReviewerAvatar reviewer={reviewer} />,
    }),
  );
}

/** Sends only the user's own additions and removals, so requests made meanwhile are kept. */
function ReviewerSheet({pull, isOpen, onClose}) {
  const {api} = useStore();
  const {repoFullName, number, pullRequest} = pull;
  const users = useResource(isOpen && createAssigneesRequest(repoFullName));
  const [edit, setEdit] = useState(null);
  const storedKeys = listRequestedReviewers(pullRequest).map(({key}) => key);
  const {before, after} = edit ?? {before: storedKeys, after: storedKeys};

  async function sendChange(writeReviewers, keys) {
    if (keys.length > 0) {
      await writeReviewers(api, {
        repoFullName,
        number,
        ...splitReviewerKeys(keys),
      });
    }
  }

  const write = useWrite(
    async () => {
      await sendChange(
        removeReviewers,
        before.filter(key => !after.includes(key)),
      );
      await sendChange(
        requestReviewers,
        after.filter(key => !before.includes(key) && !storedKeys.includes(key)),
      );
      onClose();
    },
    {showsErrorInline: true},
  );

  return (
    <PickerSheet
      isOpen={isOpen}
      title="Request reviewers"
      emptyText="Nobody else can be asked for a review"
      resource={users}
      options={users.hasData ? listOptions(pull, users.items) : []}
      selectedValues={after}
      onSelect={key => setEdit({before, after: toggleValue(after, key)})}
      onClose={() => {
        setEdit(null);
        write.clearError();
        onClose();
      }}
      footer={
        <SubmitButton
          write={write}
          label="Save"
          isDisabled={haveSameValues(before, after)}
        />
      }
    />
  );
}

export default observer(ReviewerSheet);
