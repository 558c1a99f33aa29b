const {combineChecks} = require('../model/pull_requests');
const {MINUTE_MS, formatTimestamp} = require('../time');
const {getRepositoryUrls} = require('./repositories');

function presentCheckRun(
  context,
  {id, repository, sha, name, conclusion, startedAt},
) {
  const {url, htmlUrl} = getRepositoryUrls(context, repository);
  return {
    id,
    node_id: `CR_${id}`,
    name,
    head_sha: sha,
    external_id: null,
    url: `${url}/check-runs/${id}`,
    html_url: `${htmlUrl}/runs/${id}`,
    details_url: `${htmlUrl}/runs/${id}`,
    status: conclusion ? 'completed' : 'in_progress',
    conclusion,
    started_at: startedAt,
    completed_at:
      conclusion && formatTimestamp(Date.parse(startedAt) + 2 * MINUTE_MS),
    output: {
      title: null,
      summary: null,
      text: null,
      annotations_count: 0,
      annotations_url: `${url}/check-runs/${id}/annotations`,
    },
    check_suite: null,
    app: null,
    pull_requests: [],
  };
}

function presentStatus(context, check) {
  const {id, repository, sha, name, startedAt} = check;
  const {url, htmlUrl} = getRepositoryUrls(context, repository);
  return {
    id,
    node_id: `SC_${id}`,
    url: `${url}/statuses/${sha}`,
    context: name,
    state: combineChecks([check]),
    description: check.description ?? null,
    target_url: `${htmlUrl}/runs/${id}`,
    avatar_url: null,
    creator: null,
    created_at: startedAt,
    updated_at: startedAt,
  };
}

module.exports = {presentCheckRun, presentStatus};
