const {Router} = require('express');
const {
  HttpError,
  createValidationError,
  requireFields,
  requireFound,
} = require('../errors');
const {isAncestor} = require('../git/commits');
const {findMergeBase, runDiff} = require('../git/diffs');
const {
  checkIssueFields,
  editIssue,
  requireIssueWrite,
} = require('../model/issue_edits');
const {matchesState, sortIssues} = require('../model/issue_queries');
const {addEvent} = require('../model/issues');
const {
  hasRole,
  listCollaborators,
  requireWrite,
} = require('../model/permissions');
const {
  addPullRequest,
  getBaseSha,
  listPullCommits,
  listPullFiles,
} = require('../model/pull_requests');
const {getBranchSha, resolveHead} = require('../model/repositories');
const {sendPage} = require('../pagination');
const {presentTeam} = require('../presenters/accounts');
const {presentChangedFile, presentCommit} = require('../presenters/commits');
const {presentFullPull, presentPull} = require('../presenters/pull_requests');
const {requirePull} = require('../requests');

const MAX_FILES = 3000;
const MAX_COMMITS = 250;
const router = Router();

function refusePull(message) {
  throw createValidationError('PullRequest', undefined, 'custom', message);
}

function checkBranches(repository, baseRef, headRepository, headRef) {
  const baseSha = getBranchSha(repository, baseRef);
  const headSha = headRepository && getBranchSha(headRepository, headRef);
  if (!baseSha || !headSha) {
    throw createValidationError(
      'PullRequest',
      baseSha ? 'head' : 'base',
      'invalid',
    );
  }
  if (isAncestor(repository.git, headSha, baseSha)) {
    refusePull(`No commits between ${baseRef} and ${headRef}`);
  }
  if (
    headRepository.outgoingPulls.some(
      pull =>
        pull.state === 'open' &&
        pull.repository === repository &&
        pull.headRef === headRef &&
        pull.baseRef === baseRef,
    )
  ) {
    refusePull(
      `A pull request already exists for ${headRepository.owner.login}:${headRef}.`,
    );
  }
}

router
  .route('/repos/:owner/:repo/pulls')
  .get(request => {
    const {repository, query} = request;
    requireFound(repository.hasPullRequests);
    // GitHub ignores a `head` filter that lacks the owner.
    const pulls = repository.issues.filter(
      issue =>
        issue.isPull &&
        matchesState(issue, query.state) &&
        (!query.base || issue.baseRef === query.base) &&
        (!query.head?.includes(':') ||
          `${issue.headOwnerLogin}:${issue.headRef}` === query.head),
    );
    const defaultDirection =
      (query.sort ?? 'created') === 'created' ? 'desc' : 'asc';
    sendPage(
      request,
      sortIssues(pulls, query.sort, query.direction ?? defaultDirection),
      presentPull,
    );
  })
  .post(({context, repository, body}, response) => {
    requireWrite(context, repository, 'pull_requests');
    requireFound(repository.hasPullRequests);
    requireFields(body, ['title', 'head', 'base']);
    checkIssueFields(context, repository, body);
    const {headRepository, branch} = resolveHead(
      context.state,
      repository,
      body.head,
    );
    checkBranches(repository, body.base, headRepository, branch);
    if (
      !hasRole(
        context,
        repository.pullRequestCreationPolicy === 'ALL'
          ? headRepository
          : repository,
        'write',
      )
    ) {
      refusePull('must be a collaborator');
    }
    const pull = addPullRequest(context.state, repository, {
      title: body.title,
      body: body.body || null,
      author: context.viewer.login,
      isDraft: Boolean(body.draft),
      headRepository,
      headRef: branch,
      baseRef: body.base,
      unknownReadCount: 1,
      maintainerCanModify:
        headRepository !== repository && body.maintainer_can_modify !== false,
    });
    response.status(201).json(presentFullPull(context, pull));
  });

router
  .route('/repos/:owner/:repo/pulls/:number')
  .get((request, response) => {
    const {
      context,
      repository: {git},
    } = request;
    const pull = requirePull(request);
    if (context.mediaType === 'diff') {
      return response
        .type('text')
        .send(
          runDiff(
            git,
            findMergeBase(git, getBaseSha(pull), pull.headSha),
            pull.headSha,
          ),
        );
    }
    response.json(presentFullPull(context, pull));
  })
  .patch((request, response) => {
    const {title, body, state} = request.body;
    const pull = requirePull(request);
    editIssue(request.context, pull, {title, body, state});
    response.json(presentFullPull(request.context, pull));
  });

router.get('/repos/:owner/:repo/pulls/:number/files', request => {
  const pull = requirePull(request);
  sendPage(request, listPullFiles(pull).slice(0, MAX_FILES), (context, file) =>
    presentChangedFile(context, pull.repository, pull.headSha, file),
  );
});

router.get('/repos/:owner/:repo/pulls/:number/commits', request => {
  sendPage(
    request,
    listPullCommits(requirePull(request)).slice(0, MAX_COMMITS),
    (context, commit) => presentCommit(context, request.repository, commit),
  );
});

function checkReviewers(pull, logins, slugs) {
  const {repository} = pull;
  if (logins.includes(pull.author)) {
    throw new HttpError(
      422,
      'Review cannot be requested from pull request author.',
    );
  }
  if (
    logins.some(login => !listCollaborators(repository).includes(login)) ||
    slugs.some(slug => !repository.owner.teams.includes(slug))
  ) {
    throw new HttpError(
      422,
      `Reviews may only be requested from collaborators. One or more of the users or teams you specified is not a collaborator of the ${repository.fullName} repository.`,
    );
  }
}

function writeReviewers(request, response) {
  const {
    context,
    body: {reviewers = [], team_reviewers: teams = []},
  } = request;
  const pull = requirePull(request);
  const isAddition = request.method === 'POST';
  requireIssueWrite(context, pull, 'triage');
  if (isAddition) {
    checkReviewers(pull, reviewers, teams);
  }
  const applyChange = (names, sentNames, getDetails) => {
    const changedNames = sentNames.filter(
      name => names.includes(name) !== isAddition,
    );
    const actor = context.viewer.login;
    changedNames.forEach(name =>
      addEvent(context.state, pull, {
        event: isAddition ? 'review_requested' : 'review_request_removed',
        actor,
        review_requester: actor,
        ...getDetails(name),
      }),
    );
    return isAddition
      ? [...names, ...changedNames]
      : names.filter(name => !changedNames.includes(name));
  };
  pull.requestedReviewers = applyChange(
    pull.requestedReviewers,
    reviewers,
    login => ({requested_reviewer: login}),
  );
  pull.requestedTeams = applyChange(pull.requestedTeams, teams, slug => ({
    requested_team: presentTeam(context, pull.repository.owner, slug),
  }));
  response.status(isAddition ? 201 : 200).json(presentPull(context, pull));
}

router
  .route('/repos/:owner/:repo/pulls/:number/requested_reviewers')
  .get((request, response) => {
    const {requested_reviewers: users, requested_teams: teams} = presentPull(
      request.context,
      requirePull(request),
    );
    response.json({users, teams});
  })
  .post(writeReviewers)
  .delete(writeReviewers);

module.exports = router;
