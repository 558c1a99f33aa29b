const {HttpError, sendError} = require('../errors');

const RESOURCES = {
  core: {limit: 5000, anonymousLimit: 60, windowSeconds: 3600},
  graphql: {limit: 5000, anonymousLimit: 60, windowSeconds: 3600},
  search: {limit: 30, anonymousLimit: 10, windowSeconds: 60},
  code_search: {limit: 10, anonymousLimit: 10, windowSeconds: 60},
};

function getResourceName(path) {
  if (path === '/graphql') {
    return 'graphql';
  }
  if (path === '/search/code') {
    return 'code_search';
  }
  return path.startsWith('/search/') ? 'search' : 'core';
}

/** Returns the mutable `{limit, used, reset}` of `login`, which is null when signed out. */
function getQuota(state, login, resource) {
  const key = `${login ?? ''}:${resource}`;
  const nowSeconds = Math.floor(Date.now() / 1000);
  if (!(state.rateLimits.get(key)?.reset > nowSeconds)) {
    const {limit, anonymousLimit, windowSeconds} = RESOURCES[resource];
    state.rateLimits.set(key, {
      limit: login ? limit : anonymousLimit,
      used: 0,
      reset: nowSeconds + windowSeconds,
    });
  }
  return state.rateLimits.get(key);
}

function setQuotaHeaders(request, {limit, used, reset}) {
  request.res.set({
    'X-RateLimit-Limit': limit,
    'X-RateLimit-Remaining': limit - used,
    'X-RateLimit-Used': used,
    'X-RateLimit-Reset': reset,
    'X-RateLimit-Resource': getResourceName(request.path),
  });
}

function sendRateLimitError(request, {limit = 5000, reset, status = 403}) {
  const message = 'API rate limit exceeded.';
  setQuotaHeaders(request, {limit, used: limit, reset});
  if (request.path === '/graphql') {
    request.res.json({errors: [{type: 'RATE_LIMITED', message}]});
  } else {
    sendError(request.res, new HttpError(status, message));
  }
}

function enforceRateLimit(request, response, next) {
  const {state, viewer} = request.context;
  const quota = getQuota(state, viewer?.login, getResourceName(request.path));
  if (request.path !== '/rate_limit') {
    if (quota.used >= quota.limit) {
      return sendRateLimitError(request, quota);
    }
    quota.used += 1;
    response.on('finish', () => {
      if (viewer && response.statusCode === 304) {
        quota.used -= 1;
      }
    });
  }
  setQuotaHeaders(request, quota);
  next();
}

module.exports = {
  RESOURCES,
  enforceRateLimit,
  getQuota,
  sendRateLimitError,
  setQuotaHeaders,
  getResourceName,
};
