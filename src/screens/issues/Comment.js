import {CommonActions} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {createComment, updateComment} from '../../api/github/issue_comments';
import ComposerForm from '../../components/conversation/composer_form';
import NumberedTitle from '../../components/conversation/numbered_title';
import {getCommentDraftKey} from '../../components/conversation/use_comment_composer';
import {requireSignIn} from '../../components/states/require_sign_in';
import {useStore} from '../../hooks/use_store';

/** Writes a comment, or edits the comment `commentId`. `originKey` is the route that then shows it. */
function Comment({navigation, route}) {
  const {api, session} = useStore();
  const {repoFullName, number, title, commentId, originKey} = route.params;

  function saveComment(body) {
    const {login} = session.account;
    return commentId
      ? updateComment(api, {repoFullName, commentId, body})
      : createComment(api, {repoFullName, number, login, body});
  }

  function showComment(comment) {
    navigation.dispatch({
      ...CommonActions.setParams({commentId: comment.id}),
      source: originKey,
    });
    navigation.goBack();
  }

  return (
    <ComposerForm
      draftKey={getCommentDraftKey({repoFullName, number, commentId})}
      initialText={route.params.body}
      submitLabel={commentId ? 'Save comment' : 'Post comment'}
      context={{repoFullName}}
      onSubmit={saveComment}
      onDone={showComment}>
      <NumberedTitle title={title} number={number} />
    </ComposerForm>
  );
}

export default requireSignIn(observer(Comment), {
  icon: 'comment',
  title: 'Sign in to comment',
});
