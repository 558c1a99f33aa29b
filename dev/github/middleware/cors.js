const EXPOSED_HEADERS = [
  'Date',
  'ETag',
  'Link',
  'Location',
  'Retry-After',
  'X-Accepted-GitHub-Permissions',
  'X-Accepted-OAuth-Scopes',
  'X-GitHub-SSO',
  'X-OAuth-Scopes',
  'X-Poll-Interval',
  'X-RateLimit-Limit',
  'X-RateLimit-Remaining',
  'X-RateLimit-Reset',
  'X-RateLimit-Resource',
  'X-RateLimit-Used',
];

function allowCrossOrigin(request, response, next) {
  response.set({
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Expose-Headers': EXPOSED_HEADERS.join(', '),
  });
  if (request.method !== 'OPTIONS') {
    return next();
  }
  response.set({
    'Access-Control-Allow-Methods': 'GET, POST, PATCH, PUT, DELETE',
    'Access-Control-Allow-Headers':
      request.get('Access-Control-Request-Headers') ?? '',
    'Access-Control-Max-Age': '86400',
  });
  response.status(204).end();
}

module.exports = {allowCrossOrigin};
