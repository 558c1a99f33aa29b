import {observer} from 'mobx-react-lite';
import {ScrollView, View} from 'react-native';
import {mergePullRequest} from '../../api/github/merges';
import {createRepositoryRequest} from '../../api/github/repositories';
import Button from '../../components/controls/button';
import Form from '../../components/controls/form';
import SubmitButton from '../../components/controls/submit_button';
import NumberedTitle from '../../components/conversation/numbered_title';
import DiscardDraftButton from '../../components/header/discard_draft_button';
import Banner from '../../components/states/banner';
import EmptyState from '../../components/states/empty_state';
import {requireSignIn} from '../../components/states/require_sign_in';
import ResourceView from '../../components/states/resource_view';
import Text from '../../components/text';
import {useDraft} from '../../hooks/use_draft';
import {useDraftSubmission} from '../../hooks/use_draft_submission';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import {formatCount} from '../../utils/numbers';
import {
  getDefaultCommitTitle,
  listMergeMethods,
} from '../../utils/pulls/merge_methods';
import {abbreviateSha} from '../../utils/refs';
import {normalizeRepoFullName} from '../../utils/repository_names';
import MergeFields from './merge_fields';
import MergeStatusCard from './merge_status_card';
import {showNewCommits} from './seen_head';
import {usePullRequest} from './use_pull_request';

const RESULT_MESSAGES = {
  merged: 'Pull request merged',
  enqueued: 'Added to the merge queue',
};

const MergeForm = observer(function MergeForm({
  navigation,
  pull,
  repository,
  headSha,
}) {
  const {api, connection, messages} = useStore();
  const {repoFullName, number, pullRequest, mergeStatus, rules} = pull;
  const draft = useDraft(
    `pull/${normalizeRepoFullName(repoFullName)}/${number}/merge`,
    {},
  );
  const hasQueue = Boolean(rules?.isMergeQueueEnabled);
  const methods = listMergeMethods(repository);
  const method =
    methods.find(({value}) => value === draft.value.method) ?? methods[0];
  const defaultTitle = getDefaultCommitTitle(method, {repository, pullRequest});
  const {title = defaultTitle, message = ''} = defaultTitle ? draft.value : {};
  const titleError =
    !hasQueue && title?.trim() === '' && 'Enter a commit title';
  const commit = {
    method: method.value,
    title: title?.trim(),
    message: message.trim() || undefined,
  };

  const write = useDraftSubmission(draft, {
    // The merge ends after its request, so what is on screen is stale by then.
    onSubmit: () =>
      mergePullRequest(api, {
        repoFullName,
        number,
        headSha,
        commit: hasQueue ? undefined : commit,
      }).finally(connection.recordWrite),
    onDone: status => {
      messages.showToast({text: RESULT_MESSAGES[status]});
      navigation.goBack();
    },
  });

  const isActive =
    pullRequest.state === 'open' && mergeStatus.kind !== 'queued';
  return (
    <>
      {isActive && pullRequest.stack?.position > 1 && (
        <Banner
          icon="stack"
          text="This also merges the open pull requests below it in its stack"
        />
      )}
      <Form
        footer={
          isActive || write.isPending ? (
            <SubmitButton
              write={write}
              label={hasQueue ? 'Add to merge queue' : method.submitLabel}
              isDisabled={!mergeStatus.canMerge || Boolean(titleError)}
            />
          ) : (
            <Button label="Done" onPress={navigation.goBack} />
          )
        }>
        <DiscardDraftButton draft={draft} />
        <View>
          <NumberedTitle title={pullRequest.title} number={number} />
          <Text variant="summary" color="muted">
            {formatCount(pullRequest.commits, 'commit')} into{' '}
            {pullRequest.base.ref}, up to {abbreviateSha(headSha)}
          </Text>
        </View>
        <MergeStatusCard pull={pull} />
        {isActive && hasQueue && (
          <Text variant="summary" color="muted">
            This branch uses a merge queue, which tests the change once more and
            chooses the merge method.
          </Text>
        )}
        {isActive && !hasQueue && (
          <MergeFields
            methods={methods}
            commit={{method: method.value, title, message}}
            titleError={titleError || undefined}
            onChange={changes => draft.setValue({...draft.value, ...changes})}
          />
        )}
      </Form>
    </>
  );
});

/** Merges the pull request only at `headSha`, the commit that the user saw. */
function MergePullRequest({navigation, route}) {
  const {repoFullName, number, headSha} = route.params;
  const pull = usePullRequest(repoFullName, number);
  const repository = useResource(createRepositoryRequest(repoFullName));
  const resources = [pull.pullResource, repository, pull.rulesResource];
  const missingResource = resources.find(resource => !resource.hasData);

  function renderContent() {
    if (missingResource) {
      return null;
    }
    const {state, head} = pull.pullRequest;
    if (state === 'closed' || head.sha === headSha) {
      return (
        <MergeForm
          navigation={navigation}
          pull={pull}
          repository={repository.data}
          headSha={headSha}
        />
      );
    }
    return (
      <ScrollView>
        <EmptyState
          icon="repo-push"
          title="The branch has changed"
          message="Commits were pushed after you opened this pull request. Nothing was merged."
          action={{
            label: 'View commits',
            variant: 'primary',
            onPress: () => showNewCommits(navigation, head.sha),
          }}
        />
      </ScrollView>
    );
  }

  return (
    <ResourceView resource={missingResource ?? pull.pullResource} layout="fill">
      {renderContent}
    </ResourceView>
  );
}

export default requireSignIn(observer(MergePullRequest), {
  icon: 'git-merge',
  title: 'Sign in to merge',
});
