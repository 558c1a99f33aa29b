const {combineChecks, listChecks} = require('../model/pull_requests');
const {presentCheckRun, presentStatus} = require('../presenters/checks');
const {createConnection} = require('./connections');

function createCheckNode(context, check) {
  const {isRequired} = check;
  if (check.isStatus) {
    const status = presentStatus(context, check);
    return {
      __typename: 'StatusContext',
      id: status.node_id,
      context: check.name,
      state: status.state.toUpperCase(),
      description: status.description,
      targetUrl: status.target_url,
      createdAt: status.created_at,
      isRequired,
    };
  }
  const run = presentCheckRun(context, check);
  return {
    __typename: 'CheckRun',
    id: run.node_id,
    databaseId: run.id,
    name: run.name,
    title: null,
    status: run.status.toUpperCase(),
    conclusion: run.conclusion?.toUpperCase(),
    detailsUrl: run.details_url,
    url: run.html_url,
    permalink: run.html_url,
    startedAt: run.started_at,
    completedAt: run.completed_at,
    isRequired,
  };
}

/** Returns a commit's `statusCheckRollup`, which is null without checks. */
function findCheckRollupNode(context, repository, sha) {
  const checks = listChecks(repository, sha);
  return checks.length === 0
    ? null
    : {
        state: combineChecks(checks).toUpperCase(),
        contexts: args =>
          createConnection(checks, args, check =>
            createCheckNode(context, check),
          ),
      };
}

module.exports = {findCheckRollupNode};
