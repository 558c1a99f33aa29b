import {useNavigation} from '@react-navigation/native';
import {useStore} from '../../hooks/use_store';
import {normalizeRepoFullName} from '../../utils/repository_names';

const NO_COMMENTS = [];

/** Returns the key of one of a pull request's review drafts. */
export function getReviewDraftKey(repoFullName, number, name) {
  return `review/${normalizeRepoFullName(repoFullName)}/${number}/${name}`;
}

/**
 * The unsent line comments of a pull request, each `{startedAt, anchor, body, isPending}`
 * and identified by `startedAt`, the time at which its composer first opened.
 * A pending one is sent with the review; any other is a draft that the user left.
 * The calling component must be an `observer`.
 */
export function useReviewDrafts(repoFullName, number) {
  const navigation = useNavigation();
  const {drafts} = useStore();
  const key = getReviewDraftKey(repoFullName, number, 'comments');
  const getComments = () => drafts.getDraft(key) ?? NO_COMMENTS;

  function removeComments(removedComments) {
    const removedTimes = removedComments.map(comment => comment.startedAt);
    const comments = getComments().filter(
      ({startedAt}) => !removedTimes.includes(startedAt),
    );
    if (comments.length > 0) {
      drafts.setDraft(key, comments);
      drafts.flush();
    } else {
      drafts.clearDraft(key);
    }
  }

  function saveComment(comment) {
    const comments = [...getComments()];
    const index = comments.findIndex(
      ({startedAt}) => startedAt === comment.startedAt,
    );
    comments[index < 0 ? comments.length : index] = comment;
    drafts.setDraft(key, comments);
  }

  function openComposer({startedAt, anchor}) {
    navigation.push('LineComment', {repoFullName, number, startedAt, anchor});
  }

  /** Continues the draft on the same lines if there is one. */
  function openNewComment(anchor) {
    const draft = getComments().find(
      comment =>
        !comment.isPending &&
        JSON.stringify(comment.anchor) === JSON.stringify(anchor),
    );
    openComposer(draft ?? {startedAt: Date.now(), anchor});
  }

  return {
    get comments() {
      return getComments();
    },
    get pendingComments() {
      return getComments().filter(comment => comment.isPending);
    },
    saveComment,
    removeComments,
    openComposer,
    openNewComment,
  };
}
