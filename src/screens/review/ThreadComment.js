import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {
  createReply,
  updateReviewComment,
} from '../../api/github/review_comments';
import ComposerForm from '../../components/conversation/composer_form';
import {requireSignIn} from '../../components/states/require_sign_in';
import Text from '../../components/text';
import {useStore} from '../../hooks/use_store';
import {createThemedStyles} from '../../theme/use_theme';
import {splitSuggestions} from '../../utils/review/suggestions';

function summarizeBody(body) {
  return splitSuggestions(body)
    .map(part => part.source?.trim() ?? '(suggested change)')
    .join(' ');
}

/** Replies to the thread of `firstCommentId`, or edits the review comment `commentId`. */
function ThreadComment({navigation, route: {params}}) {
  const styles = useStyles();
  const {api, session} = useStore();
  const {repoFullName, number, commentId, firstCommentId, previousComment} =
    params;

  function saveComment(body) {
    const pull = {repoFullName, number, login: session.account.login};
    return commentId
      ? updateReviewComment(api, {repoFullName, commentId, body})
      : createReply(api, pull, {firstCommentId, body});
  }

  return (
    <ComposerForm
      draftKey={params.draftKey}
      initialText={params.body}
      label={commentId ? 'Your comment' : 'Your reply'}
      submitLabel={commentId ? 'Save comment' : 'Post reply'}
      context={{repoFullName}}
      onSubmit={saveComment}
      onDone={() => navigation.goBack()}>
      <Text variant="code" color="muted">
        {params.path}
      </Text>
      {previousComment && (
        <View style={styles.quote}>
          <Text weight="semibold">{previousComment.login}</Text>
          <Text variant="summary" color="muted" numberOfLines={4}>
            {summarizeBody(previousComment.body)}
          </Text>
        </View>
      )}
    </ComposerForm>
  );
}

const useStyles = createThemedStyles(colors => ({
  quote: {
    borderLeftColor: colors.border,
    borderLeftWidth: 3,
    gap: 2,
    paddingLeft: 12,
  },
}));

export default requireSignIn(observer(ThreadComment), {
  icon: 'comment',
  title: 'Sign in to comment',
});
