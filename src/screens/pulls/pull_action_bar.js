import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import Button from '../../components/controls/button';
import {ActionBar} from '../../components/controls/form';
import CommentButton from '../../components/conversation/comment_button';
import {RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/use_theme';
import {useReviewDrafts} from '../review/use_review_drafts';
import {useStateWrites} from './use_state_writes';

/** Review and Merge while the pull request is open; otherwise Reopen and the comment button. */
function PullActionBar({
  pull,
  conversation,
  permissions,
  showsComment,
  seenHeadSha,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {repoFullName, number, pullRequest, mergeStatus} = pull;
  const {stateWrite, draftWrite} = useStateWrites(pull);
  const pendingCount = useReviewDrafts(repoFullName, number).pendingComments
    .length;

  if (!conversation.repository && conversation.repositoryResource.isFetching) {
    return null;
  }
  if (!permissions.canReview) {
    return (
      <ActionBar style={styles.bar}>
        {permissions.canReopen && (
          <Button
            label="Reopen"
            isPending={stateWrite.isPending}
            isDisabled={stateWrite.isDisabled}
            onPress={() => stateWrite.run('open')}
            style={styles.action}
          />
        )}
        <CommentButton
          conversation={conversation}
          variant="secondary"
          style={styles.action}
        />
      </ActionBar>
    );
  }
  const formParams = {repoFullName, number, headSha: seenHeadSha};
  const isQueued = mergeStatus.kind === 'queued';
  return (
    <ActionBar style={styles.bar}>
      {showsComment && (
        <CommentButton
          conversation={conversation}
          variant="icon"
          style={styles.comment}
        />
      )}
      <Button
        label={pendingCount > 0 ? `Review · ${pendingCount}` : 'Review'}
        onPress={() => navigation.push('SubmitReview', formParams)}
        style={styles.action}
      />
      {pullRequest.draft && permissions.canChangeDraft && (
        <Button
          label="Mark ready"
          isPending={draftWrite.isPending}
          isDisabled={draftWrite.isDisabled}
          onPress={() => draftWrite.run(false)}
          style={styles.action}
        />
      )}
      {!pullRequest.draft && permissions.canMerge && (
        <Button
          icon={isQueued ? 'git-merge-queue' : 'git-merge'}
          label={isQueued ? 'Queued' : 'Merge'}
          isDisabled={isQueued}
          onPress={() => navigation.push('MergePullRequest', formParams)}
          style={styles.action}
        />
      )}
    </ActionBar>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {flexDirection: 'row', flexWrap: 'wrap'},
  action: {flexGrow: 1},
  comment: {
    backgroundColor: colors.fill,
    borderRadius: RADIUS.control,
    height: 'auto',
  },
}));

export default observer(PullActionBar);
