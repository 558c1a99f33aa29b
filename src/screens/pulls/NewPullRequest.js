import {observer} from 'mobx-react-lite';
import {useRef} from 'react';
import {ScrollView} from 'react-native';
import {createPullTemplateRequest} from '../../api/github/pull_templates';
import {
  createComparisonRequest,
  createPullRequestsRequest,
} from '../../api/github/pulls';
import DiscardDraftButton from '../../components/header/discard_draft_button';
import Banner from '../../components/states/banner';
import EmptyState from '../../components/states/empty_state';
import {requireSignIn} from '../../components/states/require_sign_in';
import ResourceFallback from '../../components/states/resource_fallback';
import ResourceView from '../../components/states/resource_view';
import {DetailSkeleton} from '../../components/states/skeleton';
import {useDraft} from '../../hooks/use_draft';
import {useOpenInBrowser} from '../../hooks/use_open_url';
import {useRepository} from '../../hooks/use_repository';
import {useResource} from '../../hooks/use_resource';
import {splitHead} from '../../utils/pulls/proposals';
import {normalizeRepoFullName} from '../../utils/repository_names';
import BranchPickers from './branch_pickers';
import ProposalForm from './proposal_form';
import {useHeadRepositories} from './use_head_repositories';

const NO_HEAD_BRANCH = {
  icon: 'git-compare',
  title: 'Choose the branch with your changes',
  message: 'Its commits and diff appear here, ready to propose.',
};

const NO_FORK = {
  icon: 'repo-forked',
  title: 'You need a fork to propose changes',
  message:
    'Fork this repository on GitHub, commit to a branch there, then come back.',
};

function getBranches({repository, headRepositories, params, draft}) {
  const defaultOwner = (headRepositories[0] ?? repository).owner.login;
  const head = params.head
    ? splitHead(params.head, repository.owner.login)
    : {owner: defaultOwner, branch: null};
  const {
    base = params.base ?? repository.default_branch,
    headOwner = head.owner,
    headBranch = head.branch,
  } = draft.value;
  return {base, headOwner, headBranch};
}

/** Returns the EmptyState props that say why `branches` make no new pull request, or null. */
function findObstacle({branches, comparison, openPullRequest, onOpen}) {
  const {base, headBranch} = branches;
  if (!headBranch) {
    return NO_HEAD_BRANCH;
  }
  if (openPullRequest) {
    const {number, title} = openPullRequest;
    return {
      icon: 'git-pull-request',
      title: 'A pull request is already open',
      message: `#${number} ${title}`,
      action: {
        label: 'View pull request',
        variant: 'primary',
        onPress: () => onOpen(number),
      },
    };
  }
  if (comparison === null) {
    return {
      icon: 'git-compare',
      title: 'These branches cannot be compared',
      message: 'One of them was deleted, or they share no history.',
    };
  }
  if (comparison?.total_commits === 0) {
    return {
      icon: 'git-compare',
      title: 'Nothing to compare',
      message: `${base} already has every commit of ${headBranch}. Choose another branch.`,
    };
  }
  return null;
}

const Proposal = observer(function Proposal({
  navigation,
  params,
  repository,
  draft,
}) {
  const openInBrowser = useOpenInBrowser();
  const repoFullName = repository.full_name;
  const {headRepositories, restriction, forkResource} =
    useHeadRepositories(repository);
  const branches = getBranches({repository, headRepositories, params, draft});
  const {base, headOwner, headBranch} = branches;
  const range = headBranch && {base, head: `${headOwner}:${headBranch}`};
  const comparison = useResource(
    range && createComparisonRequest(repoFullName, range),
  );
  const openPullRequests = useResource(
    range && createPullRequestsRequest(repoFullName, {state: 'open', ...range}),
  );
  const template = useResource(createPullTemplateRequest(repoFullName));
  // The form waits for the template, which typed text would replace, but not for a retry.
  const isTemplateSettled = useRef(false);
  isTemplateSettled.current ||= template.hasData || Boolean(template.error);

  if (restriction) {
    return <EmptyState {...restriction} />;
  }
  if (headRepositories.length === 0 && !params.head) {
    return forkResource.request && !forkResource.hasData ? (
      <ResourceFallback resource={forkResource} />
    ) : (
      <ScrollView>
        <EmptyState
          {...NO_FORK}
          action={{
            label: 'Fork on GitHub',
            icon: 'link-external',
            onPress: () => openInBrowser(`${repository.html_url}/fork`),
          }}
        />
      </ScrollView>
    );
  }

  const {parent} = repository;
  const header = (
    <>
      {parent && (
        <Banner
          icon="repo-forked"
          text={`This is a fork of ${parent.full_name}`}
          action={{
            label: 'Propose there',
            onPress: () =>
              navigation.push('NewPullRequest', {
                repoFullName: parent.full_name,
                head: range?.head,
              }),
          }}
        />
      )}
      <BranchPickers
        repository={repository}
        headRepositories={headRepositories}
        branches={branches}
        onChange={changes => draft.setValue({...draft.value, ...changes})}
      />
    </>
  );
  const obstacle = findObstacle({
    branches,
    comparison: comparison.data,
    openPullRequest: openPullRequests.items[0],
    onOpen: number => navigation.replace('PullRequest', {repoFullName, number}),
  });
  if (obstacle || !comparison.hasData || !isTemplateSettled.current) {
    return (
      <ScrollView>
        {header}
        {obstacle ? (
          <EmptyState {...obstacle} />
        ) : (
          <ResourceFallback
            resource={comparison}
            skeleton={<DetailSkeleton />}
          />
        )}
      </ScrollView>
    );
  }
  return (
    <ProposalForm
      repoFullName={repoFullName}
      range={range}
      headBranch={headBranch}
      comparison={comparison}
      template={template}
      draft={draft}
      header={header}
    />
  );
});

/** `head` is a branch, or `owner:branch` in a fork. The draft holds only what the user changed. */
function NewPullRequest({navigation, route: {params}}) {
  const repository = useRepository(params.repoFullName);
  const draft = useDraft(
    `pull/${normalizeRepoFullName(params.repoFullName)}/new/${params.head ?? ''}`,
    {},
  );
  return (
    <>
      <DiscardDraftButton draft={draft} />
      <ResourceView resource={repository} layout="fill">
        {data => (
          <Proposal
            navigation={navigation}
            params={params}
            repository={data}
            draft={draft}
          />
        )}
      </ResourceView>
    </>
  );
}

export default requireSignIn(observer(NewPullRequest), {
  icon: 'git-pull-request',
  title: 'Sign in to open a pull request',
});
