/** @jest-environment node */
const {createHash} = require('node:crypto');
const {setUpClient} = require('./client');

const VERIFIER = 'v'.repeat(43);
const REDIRECT_URI = 'starwake://oauth';

const client = setUpClient();

async function submitConsent(decision, parameters) {
  const query = new URLSearchParams({
    client_id: client.github.clientId,
    redirect_uri: REDIRECT_URI,
    scope: 'repo read:org',
    state: 'nonce',
    code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
    code_challenge_method: 'S256',
    ...parameters,
  });
  const {status, headers} = await client.send(
    `POST ${client.github.webUrl}/login/oauth/authorize?${query}`,
    {body: {decision}},
  );
  return status === 302
    ? Object.fromEntries(new URL(headers.get('Location')).searchParams)
    : {status};
}

function requestToken(parameters) {
  const {webUrl, clientId, clientSecret} = client.github;
  return client.send(`POST ${webUrl}/login/oauth/access_token`, {
    token: null,
    headers: {Accept: 'application/json'},
    body: {client_id: clientId, client_secret: clientSecret, ...parameters},
  });
}

async function signIn(parameters) {
  const {code} = await submitConsent('authorize');
  return requestToken({
    code,
    code_verifier: VERIFIER,
    redirect_uri: REDIRECT_URI,
    ...parameters,
  });
}

async function getUserStatus(token) {
  return (await client.send('GET /user', {token})).status;
}

test('consent gives an expiring token with the requested scopes', async () => {
  const {body} = await signIn();
  expect(body).toMatchObject({scope: 'read:org,repo', expires_in: 28800});
  expect(await getUserStatus(body.access_token)).toBe(200);
});

test('Cancel returns access_denied with the state', async () => {
  expect(await submitConsent('cancel')).toMatchObject({
    error: 'access_denied',
    state: 'nonce',
  });
});

test('a plain code challenge is refused', async () => {
  expect(
    await submitConsent('authorize', {code_challenge_method: 'plain'}),
  ).toEqual({status: 400});
});

test.each([
  [{code_verifier: 'wrong'}, 'bad_verification_code'],
  [{client_secret: 'wrong'}, 'incorrect_client_credentials'],
  [{redirect_uri: 'starwake://other'}, 'redirect_uri_mismatch'],
])('an exchange with %j gets %s under HTTP 200', async (parameters, error) => {
  expect(await signIn(parameters)).toMatchObject({status: 200, body: {error}});
});

test('a refresh ends the old pair of tokens', async () => {
  const {body: oldPair} = await signIn();
  const refresh = {
    grant_type: 'refresh_token',
    refresh_token: oldPair.refresh_token,
  };
  const {body: newPair} = await requestToken(refresh);
  expect(await getUserStatus(newPair.access_token)).toBe(200);
  expect(await getUserStatus(oldPair.access_token)).toBe(401);
  expect((await requestToken(refresh)).body.error).toBe('bad_refresh_token');
});

test('the app can revoke a token', async () => {
  const {clientId, clientSecret} = client.github;
  const {access_token} = (await signIn()).body;
  await client.send(`DELETE /applications/${clientId}/token`, {
    body: {access_token},
    headers: {Authorization: `Basic ${btoa(`${clientId}:${clientSecret}`)}`},
  });
  expect(await getUserStatus(access_token)).toBe(401);
});
