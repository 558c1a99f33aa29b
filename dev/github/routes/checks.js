const {Router} = require('express');
const {HttpError} = require('../errors');
const {combineChecks, listChecks} = require('../model/pull_requests');
const {paginate, sendPage} = require('../pagination');
const {presentCheckRun, presentStatus} = require('../presenters/checks');
const {
  getRepositoryUrls,
  presentMinimalRepository,
} = require('../presenters/repositories');
const {requireCommitSha} = require('../requests');

// Routers load by file name, so these routes precede `commits/*ref` in commits.js.
const router = Router();

function loadChecks({repository, params}, isStatus) {
  const sha = requireCommitSha(repository, params.ref.join('/'));
  return {
    sha,
    checks: listChecks(repository, sha).filter(
      check => check.isStatus === isStatus,
    ),
  };
}

router.get(
  '/repos/:owner/:repo/commits/*ref/check-runs',
  (request, response) => {
    const {context} = request;
    if (context.token?.kind === 'fine-grained') {
      throw new HttpError(
        403,
        'Resource not accessible by personal access token',
      );
    }
    const {checks} = loadChecks(request, false);
    response.json({
      total_count: checks.length,
      check_runs: paginate(request, checks).map(check =>
        presentCheckRun(context, check),
      ),
    });
  },
);

router.get('/repos/:owner/:repo/commits/*ref/statuses', request => {
  sendPage(request, loadChecks(request, true).checks, presentStatus);
});

router.get('/repos/:owner/:repo/commits/*ref/status', (request, response) => {
  const {context, repository} = request;
  const {sha, checks} = loadChecks(request, true);
  const commitUrl = `${getRepositoryUrls(context, repository).url}/commits/${sha}`;
  response.json({
    // GitHub reports a commit without statuses as pending.
    state: checks.length > 0 ? combineChecks(checks) : 'pending',
    sha,
    total_count: checks.length,
    statuses: checks.map(check => presentStatus(context, check)),
    repository: presentMinimalRepository(context, repository),
    commit_url: commitUrl,
    url: `${commitUrl}/status`,
  });
});

module.exports = router;
