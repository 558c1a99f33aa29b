import {TEST_TOKENS} from '../../../dev/test_logins';
import {
  createGitHubRequest,
  createGraphqlRequest,
} from '../../../src/api/requests';
import {createTestStore} from '../../support/create_test_store';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const REPOSITORY = createGitHubRequest('/repos/acme/pagefold');
const SEARCH = createGitHubRequest('/search/repositories', {query: {q: 'pdf'}});
const VIEWER = createGraphqlRequest('{viewer {login}}', {});

let store;

beforeEach(async () => {
  store = await createTestStore(servers, {token: TEST_TOKENS.main});
});

test.each([
  ['server_error', 'server'],
  ['bad_gateway', 'server'],
  ['malformed_json', 'malformed'],
  ['drop_connection', 'offline'],
  ['not_found', 'notFound'],
  ['forbidden', 'forbidden'],
  ['rate_limit', 'rateLimited'],
  ['secondary_rate_limit', 'rateLimited'],
  ['fine_grained_permission', 'permission'],
  ['saml', 'sso'],
  ['oauth_restriction', 'organization'],
  ['dmca', 'blocked'],
  ['blocked', 'blocked'],
  ['conflict', 'conflict'],
  ['validation', 'invalid'],
])('the fault %s has the kind %s', async (fault, kind) => {
  servers.github.injectFault({fault});

  await expect(store.api.fetchBody(REPOSITORY)).rejects.toMatchObject({kind});
});

test('a 422 carries the message of each field error', async () => {
  servers.github.injectFault({
    fault: 'validation',
    errors: [
      {message: 'name already exists'},
      {field: 'title', code: 'missing_field'},
    ],
  });

  await expect(store.api.fetchBody(REPOSITORY)).rejects.toThrow(
    'name already exists\ntitle: missing field',
  );
});

test('a single sign-on refusal carries the authorization page', async () => {
  servers.github.injectFault({fault: 'saml'});

  await expect(store.api.fetchBody(REPOSITORY)).rejects.toMatchObject({
    actionUrl: expect.stringContaining('/orgs/acme/sso'),
  });
});

test('a secondary limit resets after Retry-After', async () => {
  servers.github.injectFault({fault: 'secondary_rate_limit', retryAfter: 600});

  const error = await store.api.fetchBody(REPOSITORY).catch(each => each);

  expect(Math.ceil((error.resetAt - Date.now()) / 60000)).toBe(10);
});

test('no request is sent until a rate limit resets', async () => {
  servers.github.injectFault({fault: 'rate_limit'});
  await store.api.fetchBody(REPOSITORY).catch(() => {});
  const requestCount = servers.github.requests.length;

  await expect(store.api.fetchBody(REPOSITORY)).rejects.toMatchObject({
    kind: 'rateLimited',
  });
  expect(servers.github.requests).toHaveLength(requestCount);
});

test('a spent search quota does not block other requests', async () => {
  servers.github.injectFault({path: /^\/search/, fault: 'rate_limit'});
  await store.api.fetchBody(SEARCH).catch(() => {});

  expect(await store.api.fetchBody(REPOSITORY)).toMatchObject({
    name: 'pagefold',
  });
});

test.each([
  ['RATE_LIMITED', 'rateLimited'],
  ['INSUFFICIENT_SCOPES', 'permission'],
  ['NOT_FOUND', 'notFound'],
])(
  'the GraphQL error %s under HTTP 200 has the kind %s',
  async (type, kind) => {
    servers.github.injectFault({
      path: '/graphql',
      fault: 'graphql_error',
      type,
    });

    await expect(store.api.fetchBody(VIEWER)).rejects.toMatchObject({kind});
  },
);

test('a next-page link to another host is not followed', async () => {
  servers.github.injectFault({
    path: '/user/starred',
    fault: 'reply',
    headers: {Link: `<${servers.feed.url}/page2>; rel="next"`},
    body: [],
  });
  const request = createGitHubRequest('/user/starred', {loadsAllPages: true});

  await expect(store.api.fetchBody(request)).rejects.toMatchObject({
    kind: 'malformed',
  });
  expect(servers.feed.requests.map(({url}) => url)).not.toContain('/page2');
});

test('a reply that arrives after sign-out is neither returned nor cached', async () => {
  let releaseReply;
  const until = new Promise(resolve => (releaseReply = resolve));
  servers.github.injectFault({path: REPOSITORY.url, fault: 'delay', until});
  const result = store.api.fetchBody(REPOSITORY).catch(error => error);
  await new Promise(resolve => setImmediate(resolve));

  await store.session.signOut();
  releaseReply();

  expect(await result).toMatchObject({kind: 'cancelled'});
  expect(await store.api.cache.trim()).toBe(0);
});
