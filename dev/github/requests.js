const {HttpError, requireFound} = require('./errors');
const {findAccount} = require('./model/accounts');
const {requireViewer} = require('./model/permissions');
const {getRefs, resolveRef} = require('./model/repositories');

/** Returns the account of the `login` parameter, or the viewer on a route without one. */
function requireAccount({context, params}) {
  return params.login
    ? requireFound(findAccount(context.state, params.login))
    : requireViewer(context);
}

function requireOrganization(request) {
  const account = requireAccount(request);
  return requireFound(account.type === 'Organization' && account);
}

function refuseEmptyRepository(repository) {
  if (getRefs(repository).size === 0) {
    throw new HttpError(409, 'Git Repository is empty.');
  }
}

function requireCommitSha(
  repository,
  ref,
  {status = 404, message = 'Not Found'} = {},
) {
  refuseEmptyRepository(repository);
  const sha = resolveRef(repository, ref);
  if (!sha) {
    throw new HttpError(status, message);
  }
  return sha;
}

/** Returns the item whose `id` equals the route parameter `id`, or throws 404. */
function requireById(items, id) {
  return requireFound(items.find(item => String(item.id) === String(id)));
}

module.exports = {
  refuseEmptyRepository,
  requireAccount,
  requireById,
  requireCommitSha,
  requireOrganization,
};
