import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {submitReview} from '../../api/github/review_submission';
import Form from '../../components/controls/form';
import RadioGroup from '../../components/controls/radio_group';
import SubmitButton from '../../components/controls/submit_button';
import MarkdownField from '../../components/conversation/markdown_field';
import NumberedTitle from '../../components/conversation/numbered_title';
import DiscardDraftButton from '../../components/header/discard_draft_button';
import Banner from '../../components/states/banner';
import Text from '../../components/text';
import {useDraft} from '../../hooks/use_draft';
import {useDraftSubmission} from '../../hooks/use_draft_submission';
import {useStore} from '../../hooks/use_store';
import {getBodyError} from '../../utils/issue_text';
import {formatCount} from '../../utils/numbers';
import {showNewCommits} from '../pulls/seen_head';
import UnsentCommentCard from './unsent_comment_card';
import {getReviewDraftKey, useReviewDrafts} from './use_review_drafts';

const VERDICTS = [
  {
    value: 'COMMENT',
    icon: 'comment',
    iconColor: 'muted',
    title: 'Comment',
    description: 'Give feedback without a verdict',
    confirmation: 'Review submitted',
  },
  {
    value: 'APPROVE',
    icon: 'check-circle',
    iconColor: 'success',
    title: 'Approve',
    description: 'These changes can be merged',
    confirmation: 'Approved',
  },
  {
    value: 'REQUEST_CHANGES',
    icon: 'file-diff',
    iconColor: 'danger',
    title: 'Request changes',
    description: 'Must be addressed before merging',
    confirmation: 'Changes requested',
  },
];

const EMPTY_REVIEW = {event: 'COMMENT', body: ''};

/** Returns why only a comment can be submitted, or null. */
function getVerdictRestriction({user, state}, login) {
  if (user?.login === login) {
    return 'This is your own pull request, so your review is a comment.';
  }
  return state === 'open'
    ? null
    : 'This pull request is no longer open, so your review is a comment.';
}

function getMissingBodyError({event, body}, commentCount) {
  if (body.trim() !== '' || event === 'APPROVE') {
    return null;
  }
  if (event === 'REQUEST_CHANGES') {
    return 'Say what should change';
  }
  return commentCount === 0 ? 'Write a summary, or comment on a line' : null;
}

/** The verdict is for `commitSha`, the head that the user has seen. */
function ReviewForm({repoFullName, pullRequest, commitSha}) {
  const navigation = useNavigation();
  const {api, session, messages} = useStore();
  const {login} = session.account;
  const {number, title, head} = pullRequest;
  const [hasTriedToSubmit, setHasTriedToSubmit] = useState(false);
  const unsent = useReviewDrafts(repoFullName, number);
  const comments = unsent.pendingComments;
  const draftCount = unsent.comments.length - comments.length;
  const draft = useDraft(
    getReviewDraftKey(repoFullName, number, 'summary'),
    EMPTY_REVIEW,
  );
  const restriction = getVerdictRestriction(pullRequest, login);
  const {body} = draft.value;
  const event = restriction ? 'COMMENT' : draft.value.event;
  const missingBodyError = getMissingBodyError({event, body}, comments.length);
  const lengthError = getBodyError(body);
  const write = useDraftSubmission(draft, {
    onSubmit: () =>
      submitReview(
        api,
        {repoFullName, number, login},
        {
          event,
          body,
          commitSha,
          comments,
          onCommentsSent: unsent.removeComments,
        },
      ),
    onDone: () => {
      const {confirmation} = VERDICTS.find(each => each.value === event);
      messages.showToast({text: confirmation});
      navigation.goBack();
    },
  });

  function submit() {
    setHasTriedToSubmit(true);
    if (!missingBodyError && !lengthError) {
      write.run();
    }
  }

  return (
    <>
      {head.sha !== commitSha && (
        <Banner
          icon="git-commit"
          text="New commits are not in this review"
          action={{
            label: 'View',
            accessibilityLabel: 'View commits',
            onPress: () => showNewCommits(navigation, head.sha),
          }}
        />
      )}
      <Form
        footer={
          <SubmitButton write={write} label="Submit review" onPress={submit} />
        }>
        <DiscardDraftButton draft={draft} />
        <NumberedTitle title={title} number={number} />
        <MarkdownField
          label="Summary"
          placeholder="Sum up your review. Markdown works."
          value={body}
          onChangeText={text => draft.setValue({event, body: text})}
          editable={!write.isPending}
          error={lengthError ?? (hasTriedToSubmit ? missingBodyError : null)}
          context={{repoFullName}}
        />
        {restriction ? (
          <Text variant="summary" color="muted">
            {restriction}
          </Text>
        ) : (
          <RadioGroup
            label="Verdict"
            options={VERDICTS}
            value={event}
            onChange={value => draft.setValue({event: value, body})}
          />
        )}
        {comments.length > 0 && (
          <View pointerEvents={write.isPending ? 'none' : 'auto'}>
            <Text variant="section" role="heading">
              {formatCount(comments.length, 'pending comment')}
            </Text>
            {comments.map(comment => (
              <UnsentCommentCard
                key={comment.startedAt}
                comment={comment}
                repoFullName={repoFullName}
                unsent={unsent}
                excerptTitle={comment.anchor.path}
                style={styles.comment}
              />
            ))}
          </View>
        )}
        {draftCount > 0 && (
          <Text variant="meta" color="muted">
            {`Not included: ${formatCount(draftCount, 'draft')} that you have not added to the review.`}
          </Text>
        )}
      </Form>
    </>
  );
}

const styles = StyleSheet.create({
  comment: {marginBottom: 0, marginHorizontal: 0},
});

export default observer(ReviewForm);
