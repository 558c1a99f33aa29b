import {useNavigation} from '@react-navigation/native';
import {deleteReviewComment} from '../../api/github/review_comments';
import {setThreadResolved} from '../../api/github/review_threads';
import {useCommentMenu} from '../../components/conversation/use_comment_menu';
import {useStore} from '../../hooks/use_store';
import {useWrite} from '../../hooks/use_write';
import {getLogin} from '../../utils/issue_text';
import {getReviewDraftKey} from './use_review_drafts';

/**
 * The writes and menus of one thread. The calling component must be an `observer`.
 *
 * @param {object} review From `useReview`.
 * @param {object} [state] The thread's GraphQL state.
 */
export function useThreadActions(review, thread, state) {
  const navigation = useNavigation();
  const {api, drafts} = useStore();
  const {repoFullName, number, login, canComment} = review;
  const firstCommentId = thread.comments[0].id;
  const replyDraftKey = getReviewDraftKey(
    repoFullName,
    number,
    `reply/${firstCommentId}`,
  );

  const resolution = useWrite(async isResolved => {
    await setThreadResolved(api, state.id, isResolved);
    await review.statesResource.load();
  });

  function openReply() {
    const {user, body} = thread.comments[thread.comments.length - 1];
    navigation.push('ThreadComment', {
      repoFullName,
      number,
      path: thread.path,
      draftKey: replyDraftKey,
      firstCommentId,
      previousComment: {login: getLogin(user), body},
    });
  }

  function openEditor({id, body}) {
    navigation.push('ThreadComment', {
      repoFullName,
      number,
      path: thread.path,
      draftKey: getReviewDraftKey(repoFullName, number, `edit/${id}`),
      commentId: id,
      body,
    });
  }

  const getActions = useCommentMenu({
    repoFullName,
    onEdit: openEditor,
    onDelete: ({id}) => deleteReviewComment(api, {repoFullName, commentId: id}),
  });

  function getCommentActions(comment) {
    const canChange = canComment && comment.user?.login === login;
    return getActions(comment, {canEdit: canChange, canDelete: canChange});
  }

  return {
    resolution,
    openReply,
    hasReplyDraft: Boolean(drafts.getDraft(replyDraftKey)),
    getCommentActions,
  };
}
