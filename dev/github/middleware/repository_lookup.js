const {HttpError, requireFound} = require('../errors');
const {canRead} = require('../model/permissions');
const {findRepository, findRepositoryById} = require('../model/repositories');

/** Serves `/repositories/{id}/…` through the routes of `/repos/{owner}/{repo}/…`. */
function rewriteRepositoryId(request, response, next) {
  request.url = request.url.replace(
    /^\/repositories\/(\d+)/,
    (_, id) =>
      `/repos/${requireFound(findRepositoryById(request.context.state, Number(id))).fullName}`,
  );
  next();
}

function requireRepository(context, {owner, repo}) {
  const repository = findRepository(context.state, `${owner}/${repo}`);
  return requireFound(repository && canRead(context, repository) && repository);
}

/** Sets `request.repository`, and redirects a former name to the repository's id. */
function loadRepository(request, response, next) {
  const {context, params} = request;
  const repository = requireRepository(context, params);
  if (
    repository.fullName.toLowerCase() !==
    `${params.owner}/${params.repo}`.toLowerCase()
  ) {
    const url = request.originalUrl.replace(
      request.baseUrl,
      `${context.apiUrl}/repositories/${repository.id}`,
    );
    throw new HttpError(
      request.method === 'GET' ? 301 : 307,
      'Moved Permanently',
      {url, headers: {Location: url}},
    );
  }
  request.repository = repository;
  next();
}

module.exports = {loadRepository, requireRepository, rewriteRepositoryId};
