import {useNavigation} from '@react-navigation/native';
import {deleteReviewComment} from '../../api/github/review_comments';
import {setThreadResolved} from '../../api/github/review_threads';
import {useCopyText} from '../../hooks/use_copy_text';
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
  const copyText = useCopyText();
  const {api, drafts, messages} = useStore();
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

  const deletion = useWrite(async commentId => {
    const isConfirmed = await messages.confirm({
      title: 'Delete this comment?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteReviewComment(api, {repoFullName, commentId});
    }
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

  function getCommentActions(comment) {
    const canChange = canComment && comment.user?.login === login;
    return [
      {title: 'Copy text', onPress: () => copyText(comment.body)},
      {title: 'Copy link', onPress: () => copyText(comment.html_url)},
      canChange && {title: 'Edit', onPress: () => openEditor(comment)},
      canChange && {
        title: 'Delete',
        isDestructive: true,
        isDisabled: deletion.isDisabled,
        onPress: () => deletion.run(comment.id),
      },
    ];
  }

  return {
    resolution,
    openReply,
    hasReplyDraft: Boolean(drafts.getDraft(replyDraftKey)),
    getCommentActions,
  };
}
