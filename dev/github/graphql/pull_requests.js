const {canPush, hasRole} = require('../model/permissions');
const pulls = require('../model/pull_requests');
const {canSeeReview} = require('../model/reviews');
const {measurePull} = require('../presenters/pull_requests');
const {createActorNode} = require('./actors');
const {findCheckRollupNode} = require('./checks');
const {createConnection} = require('./connections');
const {createCommitNode, findRefNode} = require('./git_objects');
const {createIssueNode} = require('./issues');
const {createReviewNode, createThreadNode} = require('./reviews');

const MERGEABLE_BY_STATE = {UNKNOWN: 'UNKNOWN', DIRTY: 'CONFLICTING'};
const CHANGE_TYPES = {
  added: 'ADDED',
  removed: 'DELETED',
  modified: 'MODIFIED',
  renamed: 'RENAMED',
  changed: 'CHANGED',
};

function createMergeFields(context, pull) {
  let mergeState;
  const getMergeState = () => (mergeState ??= pulls.readMergeState(pull));
  return {
    mergeStateStatus: getMergeState,
    mergeable: () => MERGEABLE_BY_STATE[getMergeState()] ?? 'MERGEABLE',
    canBeRebased: () => !MERGEABLE_BY_STATE[getMergeState()],
    merged: Boolean(pull.mergedAt),
    mergedAt: pull.mergedAt,
    mergedBy: () => createActorNode(context, pull.mergedBy),
    mergeCommit: () =>
      pull.mergeCommitSha &&
      createCommitNode(context, pull.repository, pull.mergeCommitSha),
    isMergeQueueEnabled: Boolean(pulls.getBranchRules(pull).hasMergeQueue),
    isInMergeQueue: pull.isQueued,
    mergeQueueEntry: pull.isQueued
      ? {id: `MQE_${pull.id}`, position: 1, state: 'QUEUED'}
      : null,
    autoMergeRequest: null,
    viewerCanMergeAsAdmin: false,
    viewerCanEnableAutoMerge: false,
  };
}

function createReviewFields(context, pull) {
  const listReviews = (reviews, args) =>
    createConnection(reviews, args, review =>
      createReviewNode(context, review),
    );
  const requestedReviewers = [
    ...pull.requestedReviewers.map(login => createActorNode(context, login)),
    ...pull.requestedTeams.map(slug => ({
      __typename: 'Team',
      id: `T_${slug}`,
      slug,
      name: slug,
      combinedSlug: `${pull.repository.owner.login}/${slug}`,
      avatarUrl: null,
    })),
  ];
  return {
    reviewDecision: () => pulls.getReviewDecision(pull),
    reviews: args =>
      listReviews(
        pull.reviews.filter(
          review =>
            canSeeReview(context, review) &&
            (args.states?.includes(review.state) ?? true) &&
            (!args.author || review.author === args.author),
        ),
        args,
      ),
    latestReviews: args =>
      listReviews(
        pulls
          .listLatestReviews(pull, [
            'APPROVED',
            'CHANGES_REQUESTED',
            'COMMENTED',
            'DISMISSED',
          ])
          .filter(review => !pull.requestedReviewers.includes(review.author)),
        args,
      ),
    latestOpinionatedReviews: args =>
      listReviews(pulls.listLatestReviews(pull), args),
    reviewRequests: args =>
      createConnection(requestedReviewers, args, requestedReviewer => ({
        requestedReviewer,
        asCodeOwner: false,
      })),
    reviewThreads: args =>
      createConnection(
        pull.threads.filter(thread =>
          canSeeReview(context, thread.comments[0].review),
        ),
        args,
        thread => createThreadNode(context, thread),
      ),
    suggestedReviewers: [],
  };
}

/** `createRepositoryNode` is a parameter because repository nodes in turn hold pull requests. */
function createPullNode(context, pull, createRepositoryNode) {
  const {repository, headRepository} = pull;
  const canEditHead =
    pull.state === 'open' &&
    Boolean(headRepository) &&
    !repository.isArchived &&
    canPush(context, headRepository, pull.headRef);
  return {
    ...createIssueNode(context, pull),
    ...createMergeFields(context, pull),
    ...createReviewFields(context, pull),
    __typename: 'PullRequest',
    state: pull.mergedAt ? 'MERGED' : pull.state.toUpperCase(),
    isDraft: pull.isDraft,
    repository: () => createRepositoryNode(context, repository),
    baseRepository: () => createRepositoryNode(context, repository),
    baseRefName: pull.baseRef,
    baseRefOid: pulls.getBaseSha(pull),
    baseRef: () => findRefNode(context, repository, pull.baseRef),
    headRefName: pull.headRef,
    headRefOid: pull.headSha,
    headRef: () =>
      headRepository && findRefNode(context, headRepository, pull.headRef),
    headRepository: () =>
      headRepository && createRepositoryNode(context, headRepository),
    headRepositoryOwner: () => createActorNode(context, pull.headOwnerLogin),
    isCrossRepository: headRepository !== repository,
    maintainerCanModify: pull.maintainerCanModify,
    additions: () => measurePull(pull).additions,
    deletions: () => measurePull(pull).deletions,
    changedFiles: () => measurePull(pull).fileCount,
    files: args =>
      createConnection(pulls.listPullFiles(pull), args, file => ({
        ...file,
        changeType: CHANGE_TYPES[file.status],
        viewerViewedState: 'UNVIEWED',
      })),
    commits: args =>
      createConnection(pulls.listPullCommits(pull), args, ({sha}) => ({
        commit: createCommitNode(context, repository, sha),
      })),
    statusCheckRollup: () =>
      findCheckRollupNode(context, repository, pull.headSha),
    viewerCanApplySuggestion: canEditHead,
    viewerCanEditFiles: canEditHead,
    viewerCanUpdateBranch: () =>
      canEditHead && pulls.computeMergeState(pull) === 'BEHIND',
    viewerCanDeleteHeadRef:
      pull.state === 'closed' &&
      Boolean(headRepository) &&
      hasRole(context, headRepository, 'write'),
  };
}

module.exports = {createPullNode};
