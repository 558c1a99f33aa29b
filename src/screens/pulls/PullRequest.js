import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import ConversationMenu from '../../components/conversation/conversation_menu';
import ScreenHeader from '../../components/header/screen_header';
import Banner from '../../components/states/banner';
import ResourceView from '../../components/states/resource_view';
import {DetailSkeleton} from '../../components/states/skeleton';
import {useConversation} from '../../hooks/use_conversation';
import {getPullPermissions} from '../../utils/pulls/permissions';
import PullRequestFiles from '../review/pull_request_files';
import PullActionBar from './pull_action_bar';
import PullCommits from './pull_commits';
import PullHeading from './pull_heading';
import PullSummary from './pull_summary';
import {usePullRequest} from './use_pull_request';
import {useStateActions} from './use_state_actions';

const LoadedPullRequest = observer(function LoadedPullRequest({
  navigation,
  route,
  pull,
  conversation,
}) {
  const {repoFullName, pullRequest, pullResource, resources} = pull;
  const headSha = pullRequest.head.sha;
  const {tab = 'summary', seenHeadSha} = route.params;
  const permissions = getPullPermissions({...conversation, pullRequest});
  const stateActions = useStateActions(pull, permissions);

  // A background reload must not add commits to a merge unnoticed, so the first current head is kept.
  const isCurrent = pullResource.isComplete;
  useEffect(() => {
    if (isCurrent && !seenHeadSha) {
      navigation.setParams({seenHeadSha: headSha});
    }
  }, [navigation, isCurrent, seenHeadSha, headSha]);
  const hasNewCommits =
    permissions.canMerge && Boolean(seenHeadSha) && seenHeadSha !== headSha;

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
            header={header}
            relatedResources={resources}
          />
        );
      case 'commits':
        return <PullCommits pull={pull} header={header} />;
      default:
        return (
          <PullSummary
            pull={pull}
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
            onPress: () =>
              navigation.setParams({tab: 'commits', seenHeadSha: headSha}),
          }}
        />
      )}
      {renderTab()}
      <PullActionBar
        pull={pull}
        conversation={conversation}
        permissions={permissions}
        stateActions={stateActions}
        showsComment={tab === 'summary'}
        seenHeadSha={seenHeadSha ?? headSha}
      />
    </>
  );
});

function PullRequest({navigation, route}) {
  const {repoFullName} = route.params;
  const number = Number(route.params.number);
  const pull = usePullRequest(repoFullName, number);
  const conversation = useConversation(repoFullName, number);
  const {issue, issueResource} = conversation;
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
        conversation={conversation}
      />
    );
  }
  return (
    <>
      <ScreenHeader title={`#${number}`} />
      <ResourceView
        resource={issue && !isIssue ? pull.pullResource : issueResource}>
        {() => <DetailSkeleton />}
      </ResourceView>
    </>
  );
}

export default observer(PullRequest);
