const {HttpError, sendError} = require('../errors');
const {
  getQuota,
  getResourceName,
  sendRateLimitError,
  setQuotaHeaders,
} = require('./rate_limits');

const SSO_URL = 'https://github.com/orgs/acme/sso?authorization_request=sample';

function refuseWith(status, message, fields) {
  return ({response, options}) =>
    sendError(
      response,
      new HttpError(
        options.status ?? status,
        options.message ?? message,
        fields,
      ),
    );
}

function sendGraphqlError(type, message) {
  return ({response, options}) =>
    response.json({
      data: options.data ?? null,
      errors: [
        {type: options.type ?? type, message: options.message ?? message},
      ],
    });
}

function createBlock(reason) {
  return {block: {reason, html_url: 'https://github.com/site-policy'}};
}

/** Lets the route run, and passes its reply body to `replaceReply` instead of the client. */
function interceptReply({response, next}, replaceReply) {
  const end = response.end.bind(response);
  response.end = body => replaceReply(Buffer.from(body ?? ''), end);
  next();
}

const FAULTS = {
  unauthorized: refuseWith(401, 'Bad credentials'),
  forbidden: refuseWith(403, 'Forbidden'),
  not_found: refuseWith(404, 'Not Found'),
  not_mergeable: refuseWith(405, 'Pull Request is not mergeable'),
  conflict: refuseWith(409, 'Conflict'),
  gone: refuseWith(410, 'Issues are disabled for this repo'),
  unknown_version: refuseWith(400, 'The API version is not supported.'),
  retired_version: refuseWith(410, 'The API version has been retired.'),
  validation: ({response, options}) =>
    sendError(
      response,
      new HttpError(422, 'Validation Failed', {
        errors: options.errors ?? [
          {code: 'custom', message: options.message ?? 'The value is invalid'},
        ],
      }),
    ),
  server_error: refuseWith(503, 'Service Unavailable'),
  bad_gateway: refuseWith(502, 'Server Error'),
  gateway_timeout: refuseWith(
    504,
    "We couldn't respond to your request in time.",
  ),
  dmca: refuseWith(451, 'Repository access blocked', createBlock('dmca')),
  blocked: refuseWith(403, 'Repository access blocked', createBlock('tos')),
  login_attempts: refuseWith(
    403,
    'Maximum number of login attempts exceeded. Please try again later.',
  ),
  missing_scope: refuseWith(404, 'Not Found', {
    headers: {'X-OAuth-Scopes': '', 'X-Accepted-OAuth-Scopes': 'repo'},
  }),
  fine_grained_permission: refuseWith(
    403,
    'Resource not accessible by personal access token',
    {headers: {'X-Accepted-GitHub-Permissions': 'contents=write'}},
  ),
  saml: refuseWith(
    403,
    'Resource protected by organization SAML enforcement. You must grant your token access to this organization.',
    {headers: {'X-GitHub-SSO': `required; url=${SSO_URL}`}},
  ),
  saml_partial: ({response, next}) => {
    response.set('X-GitHub-SSO', 'partial-results; organizations=21955855');
    next();
  },
  oauth_restriction: refuseWith(
    403,
    'Although you appear to have the correct authorization credentials, the `acme` organization has enabled OAuth App access restrictions, meaning that data access to third-parties is limited.',
  ),
  rate_limit: ({request, options: {status, resetSeconds = 1800}}) =>
    sendRateLimitError(request, {
      status,
      reset: Math.floor(Date.now() / 1000) + resetSeconds,
    }),
  secondary_rate_limit: ({
    request,
    response,
    options: {status = 403, retryAfter = 60},
  }) => {
    setQuotaHeaders(
      request,
      getQuota(request.context.state, null, getResourceName(request.path)),
    );
    sendError(
      response,
      new HttpError(
        status,
        'You have exceeded a secondary rate limit. Please wait a few minutes before you try again.',
        {headers: retryAfter === null ? {} : {'Retry-After': retryAfter}},
      ),
    );
  },
  graphql_error: sendGraphqlError('FORBIDDEN', 'Resource not accessible'),
  oauth_error: ({response, options: {error = 'bad_verification_code'}}) =>
    response.json({error, error_description: error.replaceAll('_', ' ')}),
  accepted: ({response}) => response.status(202).json({}),
  incomplete_results: ({request, next}) => {
    request.context.hasIncompleteResults = true;
    next();
  },
  reply: ({response, options: {status = 200, headers = {}, body}}) =>
    response.status(status).set(headers).send(body),
  malformed_json: ({response}) =>
    response
      .set('Cache-Control', 'no-store')
      .type('json')
      .end('{"id": 1, "name": "trunc'),
  changed_markup: ({response}) =>
    response.send(
      '<html><body><main><div class="grid">Trending</div></main></body></html>',
    ),
  truncated_html: exchange =>
    interceptReply(exchange, (body, end) => {
      exchange.response.removeHeader('Content-Length');
      end(body.subarray(0, body.length / 2));
    }),
  delay: ({response, next, options: {delayMs = 1000, until}}) => {
    if (until) {
      return until.then(() => next());
    }
    const timer = setTimeout(next, delayMs);
    response.on('close', () => clearTimeout(timer));
  },
  timeout: () => {},
  drop_connection: ({request}) => request.socket.destroy(),
  apply_then_hang: exchange => interceptReply(exchange, () => {}),
  apply_then_drop: exchange =>
    interceptReply(exchange, () => exchange.request.socket.destroy()),
};

/** Queues a fault for the next `times` matching requests, after the first `skip` of them. */
function injectFault(
  state,
  {method, path, bodyPattern, fault, times = 1, skip = 0, ...options},
) {
  if (!Object.hasOwn(FAULTS, fault)) {
    throw new Error(
      `Unknown fault "${fault}". Expected one of: ${Object.keys(FAULTS).join(', ')}`,
    );
  }
  state.faults.push({
    method: method?.toUpperCase(),
    path,
    bodyPattern,
    fault,
    times,
    skip,
    options,
  });
}

function matchesRequest({method, path, bodyPattern, times}, request) {
  const matchesPath =
    typeof path === 'string'
      ? [request.path, request.originalUrl].includes(path)
      : (path?.test(request.originalUrl) ?? true);
  const matchesBody = bodyPattern?.test(JSON.stringify(request.body)) ?? true;
  return (
    times > 0 &&
    matchesPath &&
    matchesBody &&
    (!method || method === request.method)
  );
}

function applyFaults(request, response, next) {
  const entry = request.context.state.faults.find(candidate =>
    matchesRequest(candidate, request),
  );
  if (!entry || entry.skip-- > 0) {
    return next();
  }
  entry.times -= 1;
  return FAULTS[entry.fault]({request, response, next, options: entry.options});
}

module.exports = {applyFaults, injectFault};
