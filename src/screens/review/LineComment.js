import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {createReviewComment} from '../../api/github/review_comments';
import Button from '../../components/controls/button';
import {VERBATIM_INPUT_PROPS} from '../../components/controls/text_field';
import Composer from '../../components/conversation/composer';
import DiffExcerpt from '../../components/diff/diff_excerpt';
import {requireSignIn} from '../../components/states/require_sign_in';
import WriteError from '../../components/states/write_error';
import {useDraftSubmission} from '../../hooks/use_draft_submission';
import {useStore} from '../../hooks/use_store';
import {getBodyError} from '../../utils/issue_text';
import {describePosition, getAnchorOldLines} from '../../utils/review/anchors';
import {appendSuggestion} from '../../utils/review/suggestions';
import CommentBody from './comment_body';
import {useReviewDrafts} from './use_review_drafts';

/** Writes the unsent comment of `startedAt` on `anchor`, and sends it at once or keeps it for the review. */
function LineComment({navigation, route}) {
  const {api, session, drafts} = useStore();
  const {repoFullName, number, startedAt, anchor} = route.params;
  const unsent = useReviewDrafts(repoFullName, number);
  const savedComment = unsent.comments.find(
    each => each.startedAt === startedAt,
  );
  const comment = savedComment ?? {
    startedAt,
    anchor,
    body: '',
    isPending: false,
  };
  const {body, isPending} = comment;
  const draft = {
    hasDraft: Boolean(savedComment),
    clear: () => unsent.removeComments([comment]),
    clearIfUnchanged: () =>
      unsent.removeComments(
        unsent.comments.filter(
          each => each.startedAt === startedAt && each.body === body,
        ),
      ),
  };
  const write = useDraftSubmission(draft, {
    onSubmit: () => {
      const {login} = session.account;
      return createReviewComment(api, {repoFullName, number, login}, comment);
    },
    onDone: () => navigation.goBack(),
  });
  const error = getBodyError(body);
  const isValid = body.trim() !== '' && error === null;
  // GitHub's reviews endpoint takes no comment on a whole file.
  const canJoinReview = Boolean(anchor.line);

  function setBody(text) {
    if (text === '') {
      draft.clear();
    } else {
      const staysPending = isPending && text.trim() !== '';
      unsent.saveComment({...comment, body: text, isPending: staysPending});
    }
  }

  function addToReview() {
    unsent.saveComment({...comment, isPending: true});
    drafts.flush();
    navigation.goBack();
  }

  return (
    <Composer
      {...(body.includes('```suggestion') && VERBATIM_INPUT_PROPS)}
      draft={draft}
      write={write}
      value={body}
      onChangeText={setBody}
      error={error}
      preview={
        <CommentBody
          body={body}
          repoFullName={repoFullName}
          path={anchor.path}
          oldLines={getAnchorOldLines(anchor)}
        />
      }
      action={
        anchor.suggestibleText !== undefined && (
          <Button
            variant="link"
            icon="file-diff"
            label="Suggest"
            accessibilityLabel="Suggest a change"
            isDisabled={write.isPending}
            onPress={() =>
              setBody(appendSuggestion(body, anchor.suggestibleText))
            }
            style={styles.suggest}
          />
        )
      }
      footer={
        <>
          <WriteError write={write} />
          <View style={styles.actions}>
            <Button
              variant={canJoinReview ? 'secondary' : 'primary'}
              label="Comment now"
              isPending={write.isPending}
              isDisabled={write.isDisabled || !isValid}
              onPress={write.run}
              style={styles.action}
            />
            {canJoinReview && (
              <Button
                variant="primary"
                label={isPending ? 'Keep in review' : 'Add to review'}
                isDisabled={write.isPending || !isValid}
                onPress={addToReview}
                style={styles.action}
              />
            )}
          </View>
        </>
      }>
      <DiffExcerpt
        title={`${anchor.path} · ${describePosition(anchor)}`}
        path={anchor.path}
        lines={anchor.excerpt}
      />
    </Composer>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  action: {flexGrow: 1},
  suggest: {marginLeft: -8},
});

export default requireSignIn(observer(LineComment), {
  icon: 'comment',
  title: 'Sign in to comment',
});
