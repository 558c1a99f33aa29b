import {createAssigneesRequest} from '../../api/github/issue_metadata';
import {removeReviewers, requestReviewers} from '../../api/github/reviewers';
import SelectionSheet from '../../components/conversation/selection_sheet';
import {useStore} from '../../hooks/use_store';
import {
  VERDICTS,
  listRequestedReviewers,
  readUserReviewer,
  splitReviewerKeys,
} from '../../utils/pulls/reviewers';
import ReviewerAvatar from './reviewer_avatar';

/** Outstanding requests come first. GitHub refuses a request to the author. */
function listOptions({pullRequest, reviewers}, users) {
  const candidates = [
    ...listRequestedReviewers(pullRequest),
    ...users.map(readUserReviewer),
  ].filter(({key}) => key !== pullRequest.user?.login);
  const verdicts = new Map(reviewers.map(({key, verdict}) => [key, verdict]));
  return candidates.map(reviewer => ({
    value: reviewer.key,
    label: reviewer.name,
    subtitle: VERDICTS[verdicts.get(reviewer.key)]?.label,
    leading: <ReviewerAvatar reviewer={reviewer} />,
  }));
}

/** Sends only the user's own additions and removals, so requests made meanwhile are kept. */
export default function ReviewerSheet({pull, isOpen, onClose}) {
  const {api} = useStore();
  const {repoFullName, number, pullRequest} = pull;
  const storedKeys = listRequestedReviewers(pullRequest).map(({key}) => key);

  async function sendChange(writeReviewers, keys) {
    if (keys.length > 0) {
      await writeReviewers(api, {
        repoFullName,
        number,
        ...splitReviewerKeys(keys),
      });
    }
  }

  async function saveReviewers({before, after}) {
    await sendChange(
      removeReviewers,
      before.filter(key => !after.includes(key)),
    );
    await sendChange(
      requestReviewers,
      after.filter(key => !before.includes(key) && !storedKeys.includes(key)),
    );
  }

  return (
    <SelectionSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Request reviewers"
      emptyText="Nobody else can be asked for a review"
      request={createAssigneesRequest(repoFullName)}
      getOptions={users => listOptions(pull, users)}
      storedValues={storedKeys}
      onSave={saveReviewers}
    />
  );
}
