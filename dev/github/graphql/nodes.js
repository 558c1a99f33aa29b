const {requireFound} = require('../errors');
const {canRead} = require('../model/permissions');
const {listRepositories} = require('../model/repositories');
const {listReviewComments} = require('../model/reviews');

const listPulls = issues => issues.filter(issue => issue.isPull);
const LISTERS_BY_PREFIX = {
  I: issues => issues,
  PR: listPulls,
  IC: issues => issues.flatMap(issue => issue.comments),
  PRR: issues => listPulls(issues).flatMap(pull => pull.reviews),
  PRRT: issues => listPulls(issues).flatMap(pull => pull.threads),
  PRRC: issues => listPulls(issues).flatMap(listReviewComments),
};

/** Returns the model object of a global id such as `PRRT_1200`, if its prefix is among `prefixes`. */
function requireByNodeId(context, nodeId, prefixes) {
  const [prefix, id] = (nodeId ?? '').split('_');
  const issues = listRepositories(context.state)
    .filter(repository => canRead(context, repository))
    .flatMap(repository => repository.issues);
  const item =
    prefixes.includes(prefix) &&
    LISTERS_BY_PREFIX[prefix](issues).find(
      candidate => String(candidate.id) === id,
    );
  return requireFound(
    item,
    `Could not resolve to a node with the global id of '${nodeId}'`,
  );
}

module.exports = {requireByNodeId};
