const {createHash, randomBytes} = require('node:crypto');
const {Router} = require('express');
const {HttpError, requireFound} = require('../errors');
const {escapeHtml, renderPage} = require('../html');
const {addToken} = require('../model/accounts');
const {MINUTE_MS} = require('../time');

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const TOKEN_LIFETIME_SECONDS = 28800;
const REFRESH_TOKEN_LIFETIME_SECONDS = 15897600;
const ERROR_DESCRIPTIONS = {
  access_denied: 'The user has denied your application access.',
  application_suspended: 'Your application has been suspended.',
  bad_refresh_token: 'The refresh token passed is incorrect or expired.',
  bad_verification_code: 'The code passed is incorrect or expired.',
  incorrect_client_credentials:
    'The client_id and/or client_secret passed are incorrect.',
  redirect_uri_mismatch:
    'The redirect_uri MUST match the registered callback URL for this application.',
};
const router = Router();

function createError(error) {
  return {error, error_description: ERROR_DESCRIPTIONS[error]};
}

function checkAuthorizationRequest({context, query}) {
  requireFound(query.client_id === context.clientId);
  if (!URL.canParse(query.redirect_uri)) {
    throw new HttpError(400, 'redirect_uri must be an absolute URL');
  }
  if (
    query.code_challenge &&
    (query.code_challenge_method !== 'S256' ||
      query.code_challenge.length !== 43)
  ) {
    throw new HttpError(
      400,
      'code_challenge must have 43 characters and code_challenge_method must be S256',
    );
  }
}

function redirectToClient({query, res: response}, parameters) {
  const url = new URL(query.redirect_uri);
  Object.entries({
    ...parameters,
    ...(query.state && {state: query.state}),
  }).forEach(([name, value]) => url.searchParams.set(name, value));
  response.redirect(url.href);
}

router
  .route('/login/oauth/authorize')
  .get((request, response) => {
    checkAuthorizationRequest(request);
    const {oauth} = request.context.state;
    if (oauth.isSuspended) {
      return redirectToClient(request, createError('application_suspended'));
    }
    response.set('Cache-Control', 'no-store').send(
      renderPage(
        'Authorize Starwake',
        `
      <h1>Authorize Starwake</h1>
      <p>Starwake wants to access the <strong>${escapeHtml(oauth.login)}</strong> account on the fake GitHub.</p>
      <p>Scopes: <code>${escapeHtml(request.query.scope ?? 'none')}</code></p>
      <form method="post"><button name="decision" value="cancel">Cancel</button> <button name="decision" value="authorize">Authorize</button></form>`,
      ),
    );
  })
  .post(request => {
    checkAuthorizationRequest(request);
    const {context, query, body} = request;
    const {oauth} = context.state;
    if (body.decision !== 'authorize') {
      return redirectToClient(request, createError('access_denied'));
    }
    const code = randomBytes(10).toString('hex');
    const requestedScopes = (query.scope ?? '').split(/[ ,]+/).filter(Boolean);
    oauth.codes.set(code, {
      login: oauth.login,
      scopes:
        oauth.grantableScopes ??
        requestedScopes.filter(scope => scope !== 'offline_access').sort(),
      isExpiring:
        oauth.expiresTokens || requestedScopes.includes('offline_access'),
      redirectUri: query.redirect_uri,
      challenge: query.code_challenge,
      expiresAt: Date.now() + CODE_LIFETIME_MS,
    });
    redirectToClient(request, {code});
  });

function issueToken(state, {login, scopes, isExpiring}) {
  const token = addToken(state, {kind: 'oauth', login, scopes, isExpiring});
  const reply = {
    access_token: token.value,
    token_type: 'bearer',
    scope: scopes.join(','),
  };
  if (!isExpiring) {
    return reply;
  }
  token.expiresAt = Date.now() + TOKEN_LIFETIME_SECONDS * 1000;
  token.refreshToken = `ghr_${randomBytes(36).toString('hex')}`;
  return {
    ...reply,
    expires_in: TOKEN_LIFETIME_SECONDS,
    refresh_token: token.refreshToken,
    refresh_token_expires_in: REFRESH_TOKEN_LIFETIME_SECONDS,
  };
}

function exchangeCode(
  state,
  {code, code_verifier: verifier = '', redirect_uri: redirectUri},
) {
  const grant = state.oauth.codes.get(code);
  state.oauth.codes.delete(code);
  const challenge = createHash('sha256').update(verifier).digest('base64url');
  if (
    !grant ||
    grant.expiresAt < Date.now() ||
    (grant.challenge && grant.challenge !== challenge)
  ) {
    return createError('bad_verification_code');
  }
  return redirectUri && redirectUri !== grant.redirectUri
    ? createError('redirect_uri_mismatch')
    : issueToken(state, grant);
}

function rotateToken(state, refreshToken) {
  const token = Array.from(state.tokens.values()).find(
    candidate => refreshToken && candidate.refreshToken === refreshToken,
  );
  if (!token) {
    return createError('bad_refresh_token');
  }
  state.tokens.delete(token.value);
  return issueToken(state, token);
}

function answerTokenRequest(request) {
  const {state, clientId, clientSecret} = request.context;
  const parameters = {...request.query, ...request.body};
  const basicCredentials = request
    .get('Authorization')
    ?.match(/^Basic (.+)/)?.[1];
  const credentials = basicCredentials
    ? Buffer.from(basicCredentials, 'base64').toString()
    : `${parameters.client_id}:${parameters.client_secret}`;
  if (credentials !== `${clientId}:${clientSecret}`) {
    return createError('incorrect_client_credentials');
  }
  return parameters.grant_type === 'refresh_token'
    ? rotateToken(state, parameters.refresh_token)
    : exchangeCode(state, parameters);
}

router.post('/login/oauth/access_token', (request, response) => {
  const reply = answerTokenRequest(request);
  if (request.get('Accept')?.includes('application/json')) {
    response.json(reply);
  } else {
    response
      .type('application/x-www-form-urlencoded')
      .send(new URLSearchParams(reply).toString());
  }
});

module.exports = router;
