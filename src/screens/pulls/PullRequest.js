import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {ScrollView} from 'react-native';
import {createPullFilesRequest} from '../../api/github/pull_files';
import ConversationMenu from '../../components/conversation/conversation_menu';
import ScreenHeader from '../../components/header/screen_header';
import Banner from '../../components/states/banner';
import ErrorState from '../../components/states/error_state';
import ResourceBanner from '../../components/states/resource_banner';
import {DetailSkeleton} from '../../components/states/skeleton';
import {useConversation} from '../../hooks/use_conversation';
import {useResource} from '../../hooks/use_resource';
import {useStore} from '../../hooks/use_store';
import {getPullPermissions} from '../../utils/pulls/permissions';
import PullRequestFiles from '../review/pull_request_files';
import PullActionBar from './pull_action_bar';
import PullCommits from './pull_commits';
import PullHeading from './pull_heading';
import PullSummary from './pull_summary';
import {showNewCommits, useSeenHeadSha} from './seen_head';
import {useHeadRevalidation} from './use_head_revalidation';
import {usePullRequest} from './use_pull_request';
import {useStateActions} from './use_state_actions';

const LoadedPullRequest = observer(function LoadedPullRequest({
  navigation,
  route,
  pull,
  conversation,
  filesResource,
}) {
  const {repoFullName, pullRequest, pullResource, resources} = pull;
  const {connection} = useStore();
  const headSha = pullRequest.head.sha;
  const {tab = 'summary'} = route.params;
  const seenHeadSha = useSeenHeadSha(pullResource);
  const permissions = getPullPermissions({...conversation, pullRequest});
  const stateActions = useStateActions(pull, permissions);

  useHeadRevalidation(filesResource, headSha);

  const hasNewCommits = permissions.canReview && seenHeadSha !== headSha;
  // A failure that is not limited to this request is reported by the tab's own banner.
  const {issueResource} = conversation;
  const showsOwnBanner =
    connection.isOnline && !issueResource.isFetching && !issueResource.error;

  // The Files tab draws it itself, to swap it for the bar of a line selection.
  const actionBar = (
    <PullActionBar
      pull={pull}
      conversation={conversation}
      permissions={permissions}
      stateActions={stateActions}
      showsComment={tab === 'summary'}
      seenHeadSha={seenHeadSha}
    />
  );

  function renderTab() {
    const header = (
      <PullHeading
        pull={pull}
        tab={tab}
        onChangeTab={value => navigation.setParams({tab: value})}
      />
    );
    switch (tab) {
      case 'files':
        return (
          <PullRequestFiles
            repoFullName={repoFullName}
            pullRequest={pullRequest}
            filesResource={filesResource}
            header={header}
            relatedResources={resources}
            actionBar={actionBar}
          />
        );
      case 'commits':
        return <PullCommits pull={pull} header={header} />;
      default:
        return (
          <PullSummary
            pull={pull}
            filesResource={filesResource}
            conversation={conversation}
            permissions={permissions}
            header={header}
          />
        );
    }
  }

  return (
    <>
      <ScreenHeader title={`#${pull.number}`}>
        <ConversationMenu
          conversation={conversation}
          actions={stateActions.menuActions}
        />
      </ScreenHeader>
      {hasNewCommits && (
        <Banner
          icon="repo-push"
          text="The branch has new commits"
          action={{
            label: 'View',
            accessibilityLabel: 'View commits',
            onPress: () => showNewCommits(navigation, headSha),
          }}
        />
      )}
      {showsOwnBanner && <ResourceBanner resource={pullResource} />}
      {renderTab()}
      {tab !== 'files' && actionBar}
    </>
  );
});

function PullRequest({navigation, route}) {
  const {repoFullName} = route.params;
  const number = Number(route.params.number);
  const pull = usePullRequest(repoFullName, number);
  const conversation = useConversation(repoFullName, number);
  const filesResource = useResource(
    createPullFilesRequest(repoFullName, number),
  );
  const {issue, issueResource, repositoryResource, timeline} = conversation;
  const isIssue = Boolean(issue) && !issue.pull_request;

  useEffect(() => {
    if (isIssue) {
      navigation.replace('Issue', route.params);
    }
  }, [navigation, route.params, isIssue]);

  if (pull.pullRequest && issue) {
    return (
      <LoadedPullRequest
        navigation={navigation}
        route={route}
        pull={pull}
        filesResource={filesResource}
        conversation={conversation}
      />
    );
  }
  // An issue's number has no pull request, so that error waits for the issue side.
  const error = issue
    ? !isIssue && pull.pullResource.error
    : issueResource.error;
  const reloadResources = () =>
    [
      issueResource,
      repositoryResource,
      timeline,
      filesResource,
      ...pull.resources,
    ].forEach(resource => resource.refresh());
  return (
    <>
      <ScreenHeader title={`#${number}`} />
      <ScrollView>
        {error ? (
          <ErrorState error={error} source="github" onRetry={reloadResources} />
        ) : (
          <DetailSkeleton />
        )}
      </ScrollView>
    </>
  );
}

export default observer(PullRequest);
