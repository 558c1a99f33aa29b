const {HttpError} = require('../errors');
const {readCommit, writeCommit} = require('../git/commits');
const {mergeTrees} = require('../git/diffs');
const {createSignature} = require('./accounts');
const {addEvent, closeIssue} = require('./issues');
const {
  computeMergeState,
  getBaseSha,
  listPullCommits,
} = require('./pull_requests');
const {updateRef} = require('./repositories');

const REFUSALS_BY_STATE = {
  DIRTY: 'Pull Request has merge conflicts',
  DRAFT: 'Pull Request is still a draft',
  BLOCKED:
    'Repository rule violations found\n\nRequired reviews or status checks are missing.\n\n',
  BEHIND: 'Head branch is not up to date with the base branch',
};
const METHOD_NAMES = {
  merge: 'Merge commits',
  squash: 'Squash merges',
  rebase: 'Rebase merges',
};

/** Refuses a merge as the synchronous route does. */
function checkMerge(pull, {method, sha}) {
  if (!METHOD_NAMES[method]) {
    throw new HttpError(
      422,
      `Invalid request.\n\n${method} is not a member of ["merge", "squash", "rebase"].`,
    );
  }
  if (pull.state !== 'open') {
    throw new HttpError(405, 'Pull Request is not mergeable');
  }
  if (sha && sha !== pull.headSha) {
    throw new HttpError(
      409,
      'Head branch was modified. Review and try the merge again.',
    );
  }
  if (!pull.repository.mergeMethods.includes(method)) {
    throw new HttpError(
      405,
      `${METHOD_NAMES[method]} are not allowed on this repository.`,
    );
  }
  const refusal = REFUSALS_BY_STATE[computeMergeState(pull)];
  if (refusal) {
    throw new HttpError(405, refusal);
  }
}

function writeRebasedCommits(pull, committer) {
  const {git} = pull.repository;
  return listPullCommits(pull)
    .filter(commit => commit.parents.length === 1)
    .reduce((tipSha, commit) => {
      // Giving the tip's tree the commit's parent makes the merge a cherry-pick.
      const graftSha = writeCommit(git, {
        ...commit,
        tree: readCommit(git, tipSha).tree,
        message: 'Graft',
      });
      const tree = mergeTrees(git, graftSha, commit.sha);
      if (!tree) {
        throw new HttpError(405, "This branch can't be rebased");
      }
      return writeCommit(git, {...commit, tree, parents: [tipSha], committer});
    }, getBaseSha(pull));
}

function writeMergeCommit(pull, committer, {method, title, message}) {
  const {git} = pull.repository;
  const baseSha = getBaseSha(pull);
  const defaults =
    method === 'squash'
      ? {
          parents: [baseSha],
          author: createSignature(pull.author ?? 'ghost'),
          title: `${pull.title} (#${pull.number})`,
          message: '',
        }
      : {
          parents: [baseSha, pull.headSha],
          author: committer,
          title: `Merge pull request #${pull.number} from ${pull.headOwnerLogin}/${pull.headRef}`,
          message: pull.title,
        };
  return writeCommit(git, {
    ...defaults,
    committer,
    tree: mergeTrees(git, baseSha, pull.headSha),
    message: `${title || defaults.title}\n\n${message || defaults.message}`,
  });
}

/** Merges by `options.method` on behalf of `actor`, and returns the new tip of the base branch. */
function mergePullRequest(state, pull, actor, options) {
  checkMerge(pull, options);
  const committer = createSignature(actor);
  const sha =
    options.method === 'rebase'
      ? writeRebasedCommits(pull, committer)
      : writeMergeCommit(pull, committer, options);
  Object.assign(pull, {
    baseSha: getBaseSha(pull),
    mergedAt: committer.date,
    mergedBy: actor,
    mergeCommitSha: sha,
    isQueued: false,
  });
  addEvent(state, pull, {event: 'merged', actor, commit_id: sha});
  closeIssue(state, pull, {actor});
  updateRef(pull.repository, `heads/${pull.baseRef}`, sha);
  return sha;
}

/** Merges the base branch into the head branch on behalf of `actor`. */
function updateBranch(pull, actor, expectedHeadSha = pull.headSha) {
  if (expectedHeadSha !== pull.headSha) {
    throw new HttpError(
      422,
      "expected head sha didn't match current head ref.",
    );
  }
  const {git} = pull.repository;
  const baseSha = getBaseSha(pull);
  const tree = mergeTrees(git, baseSha, pull.headSha);
  if (!tree) {
    throw new HttpError(422, 'merge conflict between base and head');
  }
  const signature = createSignature(actor);
  const sha = writeCommit(git, {
    tree,
    parents: [pull.headSha, baseSha],
    author: signature,
    committer: signature,
    message: `Merge branch '${pull.baseRef}' into ${pull.headRef}`,
  });
  updateRef(pull.headRepository, `heads/${pull.headRef}`, sha);
}

module.exports = {checkMerge, mergePullRequest, updateBranch};
