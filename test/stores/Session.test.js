import {waitFor} from '@testing-library/react-native';
import {createHash} from 'node:crypto';
import {MAIN_LOGIN, SECOND_LOGIN, TEST_TOKENS} from '../../dev/test_logins';
import {createGitHubRequest} from '../../src/api/requests';
import {createTestStore} from '../support/create_test_store';
import {grantConsent, serveOAuthRoutes} from '../support/oauth_stand_in';
import {setUpTestServers} from '../support/test_servers';
import {createTestServices} from '../support/test_services';

const servers = setUpTestServers();
const NINE_HOURS_MS = 9 * 60 * 60 * 1000;
const WAIT = {timeout: 20000};
let issuedPairs;
let store;

function fetchPath(path = '/user') {
  return store.api.fetchBody(createGitHubRequest(path));
}

function getFeedBodies(url) {
  return servers.feed.requests
    .filter(request => request.url === url)
    .map(request => request.body);
}

function answerRefresh(status, body = {detail: 'Failed'}) {
  servers.feed.setHandler('/oauth/refresh', (_, response) =>
    response.status(status).json(body),
  );
}

function dropConnection(url) {
  servers.feed.setHandler(url, request => request.socket.destroy());
}

function expectFirstTokenRevoked() {
  const {accessToken} = issuedPairs[0];
  return waitFor(
    () => expect(getFeedBodies('/oauth/revoke')).toEqual([{accessToken}]),
    WAIT,
  );
}

function breakKeychain(method) {
  jest
    .spyOn(store.services.tokenStorage, method)
    .mockRejectedValue(new Error('Keystore failure'));
}

beforeEach(async () => {
  issuedPairs = serveOAuthRoutes(servers);
  store = await createTestStore(servers);
  store.services.browser.openAuthSession.mockImplementation(grantConsent);
});
afterEach(() => jest.restoreAllMocks());

describe('token sign-in', () => {
  test.each([
    `  ${TEST_TOKENS.main} `,
    `${TEST_TOKENS.main}\r\n`,
    `\u200B${TEST_TOKENS.main}\u00A0`,
    TEST_TOKENS.main.replace('Main', '\nMain'),
  ])('accepts %j', async pastedToken => {
    await store.session.signInWithToken(pastedToken);

    expect(store.session.account.login).toBe(MAIN_LOGIN);
  });

  test.each(['ghp_unknown', 'tökén', ''])('rejects %j', async pastedToken => {
    await expect(store.session.signInWithToken(pastedToken)).rejects.toThrow(
      'Token rejected',
    );
  });

  test.each([
    ['fineGrained', null],
    ['noScopes', []],
    ['publicRepo', ['public_repo']],
  ])('the %s token has the scopes %j', async (name, expectedScopes) => {
    await store.session.signInWithToken(TEST_TOKENS[name]);

    expect(store.session.scopes).toEqual(expectedScopes);
  });

  test('survives a restart', async () => {
    await store.session.signInWithToken(TEST_TOKENS.main);

    store = await createTestStore(servers, {services: store.services});

    expect((await fetchPath()).login).toBe(MAIN_LOGIN);
  });

  test('a revoked token signs out with a message', async () => {
    await store.session.signInWithToken(TEST_TOKENS.main);
    servers.github.revokeToken(TEST_TOKENS.main);

    await expect(fetchPath()).rejects.toMatchObject({kind: 'unauthorized'});

    expect(await store.services.tokenStorage.load()).toBeNull();
    expect(store.messages.toast.text).toBe(
      'GitHub ended your sign-in. Your notes are kept.',
    );
  });
});

describe('OAuth sign-in', () => {
  function getAuthorizeQuery(callIndex = 0) {
    const [url] = store.services.browser.openAuthSession.mock.calls[callIndex];
    return Object.fromEntries(new URL(url).searchParams);
  }

  test('sends the S256 challenge of the verifier that the server receives', async () => {
    await store.session.signInWithOAuth();

    const [{codeVerifier}] = getFeedBodies('/oauth/token');
    expect(getAuthorizeQuery()).toMatchObject({
      scope: 'repo read:org workflow user:follow',
      code_challenge_method: 'S256',
      code_challenge: createHash('sha256')
        .update(codeVerifier)
        .digest('base64url'),
    });
  });

  test('each attempt has its own state', async () => {
    await store.session.signInWithOAuth();
    await store.session.signInWithOAuth();

    expect(getAuthorizeQuery(0).state).not.toBe(getAuthorizeQuery(1).state);
  });

  test('a callback with another state is not exchanged', async () => {
    store.services.browser.openAuthSession.mockResolvedValue(
      'starwake://oauth?code=abc&state=other',
    );

    await expect(store.session.signInWithOAuth()).rejects.toThrow(
      'another sign-in',
    );
    expect(getFeedBodies('/oauth/token')).toEqual([]);
  });

  test('a server without an OAuth app points to token sign-in', async () => {
    servers.feed.setFixture('/oauth/config', {clientId: null});

    await expect(store.session.signInWithOAuth()).rejects.toThrow(
      'Use an access token instead',
    );
  });
});

describe('OAuth sign-out', () => {
  beforeEach(() => store.session.signInWithOAuth());

  test('revokes the token', async () => {
    await store.session.signOut();

    await expectFirstTokenRevoked();
  });

  test('offline, it revokes the token on reconnection', async () => {
    store.services.network.setOnline(false);
    const send = jest.spyOn(store.api.feed, 'send');
    await store.session.signOut();
    expect(send).not.toHaveBeenCalled();

    store.services.network.setOnline(true);

    await expectFirstTokenRevoked();
  });

  test('deletes the token even if the revocation fails', async () => {
    dropConnection('/oauth/revoke');

    await store.session.signOut();

    expect(await store.services.tokenStorage.load()).toBeNull();
  });

  test('points to GitHub’s settings if the revocation fails', async () => {
    dropConnection('/oauth/revoke');

    await store.session.signOut();

    await waitFor(
      () =>
        expect(store.messages.toast.error).toMatchObject({
          message: expect.stringContaining('could not be revoked'),
          actionUrl: `${servers.github.webUrl}/settings/applications`,
        }),
      WAIT,
    );
  });
});

describe('refresh', () => {
  beforeEach(async () => {
    await store.session.signInWithOAuth();
    servers.github.expireToken(issuedPairs[0].accessToken);
  });

  test('runs once for all waiting requests', async () => {
    await Promise.all(['/user', '/user/repos', '/user/orgs'].map(fetchPath));

    expect(getFeedBodies('/oauth/refresh')).toEqual([
      {refreshToken: issuedPairs[0].refreshToken},
    ]);
  });

  test('stores the rotated pair', async () => {
    await fetchPath();

    const {credentials} = await store.services.tokenStorage.load();
    expect(credentials).toMatchObject(issuedPairs[1]);
  });

  test('comes first when the token is known to have expired', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + NINE_HOURS_MS);

    await fetchPath();

    expect(servers.github.requests.map(({status}) => status)).not.toContain(
      401,
    );
  });

  test('signs out when GitHub refuses', async () => {
    answerRefresh(400, {error: 'bad_refresh_token', detail: 'Refused'});

    await expect(fetchPath()).rejects.toMatchObject({kind: 'unauthorized'});

    expect(store.session.isSignedIn).toBe(false);
  });

  test.each([400, 404, 422, 429, 502, 503])(
    'keeps the session after a %i without a refusal code',
    async status => {
      answerRefresh(status);

      await expect(fetchPath()).rejects.toThrow();

      expect(store.session.isSignedIn).toBe(true);
    },
  );

  test('is tried again after a network failure', async () => {
    dropConnection('/oauth/refresh');
    await expect(fetchPath()).rejects.toMatchObject({kind: 'offline'});
    serveOAuthRoutes(servers);

    expect((await fetchPath()).login).toBe(MAIN_LOGIN);
  });

  test('does not undo a sign-out that started during it', async () => {
    const renewal = store.session.renewAccessToken(issuedPairs[0].accessToken);

    await Promise.all([renewal, store.session.signOut()]);

    expect(await store.services.tokenStorage.load()).toBeNull();
    expect(await store.session.getAccessToken()).toBeNull();
  });

  test('uses the rotated pair even if the keychain cannot store it', async () => {
    breakKeychain('save');

    expect((await fetchPath()).login).toBe(MAIN_LOGIN);
    expect(store.messages.toast.text).toMatch(/sign in again next time/);
  });
});

describe('signing in again', () => {
  test('a rejected token keeps the current sign-in', async () => {
    await store.session.signInWithToken(TEST_TOKENS.main);

    await expect(store.session.signInWithToken('ghp_bad')).rejects.toThrow();

    expect((await fetchPath()).login).toBe(MAIN_LOGIN);
  });

  test('revokes the OAuth token that it replaces', async () => {
    await store.session.signInWithOAuth();

    await store.session.signInWithToken(TEST_TOKENS.main);

    await expectFirstTokenRevoked();
  });

  test('as another account deletes the first account’s cache', async () => {
    await store.session.signInWithToken(TEST_TOKENS.main);
    await fetchPath('/user/repos');

    await store.session.signInWithToken(TEST_TOKENS.second);

    expect(store.session.account.login).toBe(SECOND_LOGIN);
    expect(await store.services.cacheFiles.list()).toEqual([]);
  });
});

describe('a keychain failure', () => {
  test('at launch opens the app signed out, with a message', async () => {
    const services = createTestServices();
    services.tokenStorage.load = () => Promise.reject(new Error('Locked'));

    store = await createTestStore(servers, {services});

    expect(store.status).toBe('ready');
    expect(store.messages.toast.text).toMatch(/could not be read/);
  });

  test('at sign-in leaves the user signed out', async () => {
    breakKeychain('save');

    await expect(
      store.session.signInWithToken(TEST_TOKENS.main),
    ).rejects.toThrow('could not be saved in the keychain');

    expect(store.session.isSignedIn).toBe(false);
  });

  test('at sign-out says that the user is still signed in', async () => {
    await store.session.signInWithToken(TEST_TOKENS.main);
    breakKeychain('clear');

    await store.session.signOut();

    expect(store.session.isSignedIn).toBe(true);
    expect(store.messages.toast.text).toMatch(/still signed in/);
  });
});
