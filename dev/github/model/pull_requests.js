const {isAncestor, listCommits} = require('../git/commits');
const {findMergeBase, listChangedFiles, mergeTrees} = require('../git/diffs');
const {formatTimestamp} = require('../time');
const {addIssue} = require('./issues');
const {commitFiles, getBranchSha} = require('./repositories');
const {createId} = require('./state');

const PASSING_CONCLUSIONS = ['success', 'neutral', 'skipped'];

/**
 * Adds a pull request. `files` are first committed to `headRef`, which starts at `baseRef` if new.
 * `mergeable` reads as unknown for the first `unknownReadCount` reads.
 */
function addPullRequest(
  state,
  repository,
  {files, requestedReviewers = [], ...fields},
) {
  const {
    headRepository = repository,
    baseRef = repository.defaultBranch,
    headRef = `patch-${createId(state)}`,
    title = 'Sample pull request',
    author = 'contributor',
  } = fields;
  if (files) {
    commitFiles(headRepository, {
      branch: headRef,
      from: baseRef,
      files,
      message: title,
      author: author ?? 'former-user',
      date: fields.createdAt,
    });
  }
  const pull = addIssue(state, repository, {
    isPull: true,
    title,
    headRepository,
    headRef,
    baseRef,
    headOwnerLogin: headRepository.owner.login,
    headSha: getBranchSha(headRepository, headRef),
    baseSha: getBranchSha(repository, baseRef),
    isDraft: false,
    isQueued: false,
    maintainerCanModify: headRepository !== repository,
    unknownReadCount: 0,
    mergedAt: null,
    mergedBy: null,
    mergeCommitSha: null,
    asyncMerges: [],
    requestedReviewers: [...requestedReviewers],
    requestedTeams: [],
    reviews: [],
    threads: [],
    ...fields,
  });
  headRepository.outgoingPulls.push(pull);
  return pull;
}

function getBaseSha(pull) {
  return (
    (pull.state === 'open' && getBranchSha(pull.repository, pull.baseRef)) ||
    pull.baseSha
  );
}

function listPullFiles(pull, headSha = pull.headSha) {
  const {git} = pull.repository;
  return listChangedFiles(
    git,
    findMergeBase(git, getBaseSha(pull), headSha),
    headSha,
  );
}

/** Lists the commits of a pull request, oldest first. */
function listPullCommits(pull) {
  return listCommits(pull.repository.git, pull.headSha, {
    excludedSha: getBaseSha(pull),
  }).reverse();
}

/** Adds a check run, or a commit status when `isStatus` is set. A null `conclusion` is in progress. */
function addCheck(state, repository, fields) {
  const check = {
    id: createId(state),
    repository,
    name: 'test',
    conclusion: 'success',
    isStatus: false,
    isRequired: false,
    startedAt: formatTimestamp(),
    ...fields,
  };
  repository.checks.push(check);
  return check;
}

function listChecks(repository, sha) {
  return repository.checks.filter(check => check.sha === sha);
}

/** Returns 'failure', 'pending' or 'success' for `checks` together. */
function combineChecks(checks) {
  if (
    checks.some(
      ({conclusion}) => conclusion && !PASSING_CONCLUSIONS.includes(conclusion),
    )
  ) {
    return 'failure';
  }
  return checks.some(({conclusion}) => !conclusion) ? 'pending' : 'success';
}

/** Returns each reviewer's latest review among those in one of `states`. */
function listLatestReviews(pull, states = ['APPROVED', 'CHANGES_REQUESTED']) {
  const reviews = pull.reviews.filter(review => states.includes(review.state));
  return Array.from(
    new Map(reviews.map(review => [review.author, review])).values(),
  );
}

function getBranchRules(pull) {
  return pull.repository.protectedBranches[pull.baseRef] ?? {};
}

function getReviewDecision(pull) {
  const {requiredApprovals} = getBranchRules(pull);
  const reviews = listLatestReviews(pull);
  if (reviews.some(review => review.state === 'CHANGES_REQUESTED')) {
    return 'CHANGES_REQUESTED';
  }
  if (!requiredApprovals) {
    return null;
  }
  return reviews.length >= requiredApprovals ? 'APPROVED' : 'REVIEW_REQUIRED';
}

function hasConflicts(pull) {
  return !mergeTrees(pull.repository.git, getBaseSha(pull), pull.headSha);
}

/** Returns GraphQL's `mergeStateStatus` once it is computed. */
function computeMergeState(pull) {
  const rules = getBranchRules(pull);
  const checks = listChecks(pull.repository, pull.headSha);
  if (hasConflicts(pull)) {
    return 'DIRTY';
  }
  if (pull.isDraft) {
    return 'DRAFT';
  }
  if (
    (rules.requiredApprovals && getReviewDecision(pull) !== 'APPROVED') ||
    combineChecks(checks.filter(check => check.isRequired)) !== 'success'
  ) {
    return 'BLOCKED';
  }
  if (
    rules.requiresUpToDate &&
    !isAncestor(pull.repository.git, getBaseSha(pull), pull.headSha)
  ) {
    return 'BEHIND';
  }
  return combineChecks(checks) === 'success' ? 'CLEAN' : 'UNSTABLE';
}

/** Returns the merge state for one reply, which counts as one of the unknown reads. */
function readMergeState(pull) {
  if (pull.unknownReadCount > 0) {
    pull.unknownReadCount -= 1;
    return 'UNKNOWN';
  }
  return pull.state === 'open' ? computeMergeState(pull) : 'UNKNOWN';
}

module.exports = {
  addCheck,
  addPullRequest,
  combineChecks,
  computeMergeState,
  getBaseSha,
  getBranchRules,
  getReviewDecision,
  listChecks,
  listLatestReviews,
  listPullCommits,
  listPullFiles,
  readMergeState,
};
