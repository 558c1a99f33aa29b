const {HttpError} = require('../errors');
const {findAccount} = require('../model/accounts');

const API_VERSIONS = ['2022-11-28', '2026-03-10'];

/** Checks the mandatory headers and adds `apiVersion`, `token` and `viewer` to the context. */
function authenticate(request, response, next) {
  const {context} = request;
  if (!request.get('User-Agent')) {
    throw new HttpError(
      403,
      'Request forbidden by administrative rules. Please make sure your request has a User-Agent header.',
    );
  }
  context.apiVersion = request.get('X-GitHub-Api-Version') ?? API_VERSIONS[0];
  if (!API_VERSIONS.includes(context.apiVersion)) {
    throw new HttpError(
      400,
      `The API version "${context.apiVersion}" is not supported.`,
    );
  }
  const tokenValue = request
    .get('Authorization')
    ?.match(/^(?:bearer|token)\b ?(.*)$/i)?.[1];
  if (tokenValue !== undefined) {
    const token = context.state.tokens.get(tokenValue);
    if (!token || token.expiresAt <= Date.now()) {
      throw new HttpError(401, 'Bad credentials');
    }
    Object.assign(context, {
      token,
      viewer: findAccount(context.state, token.login),
    });
    if (token.kind !== 'fine-grained') {
      response.set({
        'X-OAuth-Scopes': token.scopes.join(', '),
        'X-Accepted-OAuth-Scopes': '',
      });
    }
  }
  if (request.method === 'GET') {
    response.set({
      'Cache-Control': `${context.viewer ? 'private' : 'public'}, max-age=60`,
      Vary: 'Accept, Authorization',
    });
  }
  next();
}

module.exports = {authenticate};
