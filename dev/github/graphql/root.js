const {requireFound} = require('../errors');
const {getQuota} = require('../middleware/rate_limits');
const {canRead} = require('../model/permissions');
const {findRepository} = require('../model/repositories');
const {formatTimestamp} = require('../time');
const {createActorNode} = require('./actors');
const {requireByNodeId} = require('./nodes');
const {createIssueOrPullNode, createRepositoryNode} = require('./repositories');
const {createThreadNode} = require('./reviews');

const MUTATIONS = {
  ...require('./commit_mutations'),
  ...require('./issue_mutations'),
};

/** Returns the resolvers of the Query and Mutation types. */
function createRoot(context) {
  const {state, viewer} = context;
  const mutations = Object.entries(MUTATIONS).map(([name, mutate]) => [
    name,
    ({input}) => ({
      clientMutationId: input.clientMutationId,
      ...mutate(context, input),
    }),
  ]);
  return {
    ...Object.fromEntries(mutations),
    viewer: () => createActorNode(context, viewer.login),
    user: ({login}) =>
      requireFound(
        createActorNode(context, login),
        `Could not resolve to a User with the login of '${login}'.`,
      ),
    node({id}) {
      const item = requireByNodeId(context, id, ['I', 'PR', 'PRRT']);
      return item.pull
        ? createThreadNode(context, item)
        : createIssueOrPullNode(context, item);
    },
    rateLimit() {
      const {limit, used, reset} = getQuota(state, viewer.login, 'graphql');
      return {
        cost: 1,
        limit,
        used,
        remaining: limit - used,
        resetAt: formatTimestamp(reset * 1000),
      };
    },
    repository({owner, name}) {
      const repository = findRepository(state, `${owner}/${name}`);
      requireFound(
        repository && canRead(context, repository),
        `Could not resolve to a Repository with the name '${owner}/${name}'.`,
      );
      return createRepositoryNode(context, repository);
    },
  };
}

module.exports = {createRoot};
