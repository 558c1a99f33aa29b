import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {ScrollView} from 'react-native';
import ScreenHeader from '../../components/header/screen_header';
import Banner from '../../components/states/banner';
import ErrorState from '../../components/states/error_state';
import {DetailSkeleton} from '../../components/states/skeleton';
import {useConversation} from '../../hooks/use_conversation';
import {getPullPermissions} from '../../utils/pulls/permissions';
import PullRequestFiles from '../review/pull_request_files';
import {useReview} from '../review/use_review';
import PullActionBar from './pull_action_bar';
import PullCommits from './pull_commits';
import PullHeader from './pull_header';
import PullHeading from './pull_heading';
import PullSummary from './pull_summary';
import {showNewCommits, useSeenHeadSha} from './seen_head';
import {useHeadRevalidation} from './use_head_revalidation';
import {usePullRequest} from './use_pull_request';

const LoadedPullRequest = observer(function LoadedPullRequest({
  navigation,
  tab,
  pull,
  conversation,
  review,
  seenHeadSha,
}) {
  const {pullRequest, pullResource} = pull;
  const {filesResource} = review;
  const headSha = pullRequest.head.sha;
  const permissions = getPullPermissions({...conversation, pullRequest});

  useHeadRevalidation(filesResource, headSha);

  const hasNewCommits = permissions.canReview && seenHeadSha !== headSha;

  // The Files tab draws it itself, to swap it for the bar of a line selection.
  const actionBar = (
    <PullActionBar
      pull={pull}
      conversation={conversation}
      permissions={permissions}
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
            review={review}
            pullRequest={pullRequest}
            header={header}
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
      <PullHeader conversation={conversation} pullResource={pullResource} />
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
      {renderTab()}
      {tab !== 'files' && actionBar}
    </>
  );
});

function PullRequest({navigation, route}) {
  const {repoFullName, tab = 'summary'} = route.params;
  const number = Number(route.params.number);
  const pull = usePullRequest(repoFullName, number);
  const conversation = useConversation(repoFullName, number);
  const review = useReview(conversation, {
    pullResources: pull.resources,
    loadsThreads: tab === 'files',
  });
  const seenHeadSha = useSeenHeadSha(pull.pullResource);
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
        tab={tab}
        pull={pull}
        conversation={conversation}
        review={review}
        seenHeadSha={seenHeadSha}
      />
    );
  }
  // An issue's number has no pull request, so that error waits for the issue side.
  const error = issue
    ? !isIssue && pull.pullResource.error
    : issueResource.error;
  const reloadResources = () =>
    [issueResource, repositoryResource, timeline, ...review.resources].forEach(
      resource => resource.refresh(),
    );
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
