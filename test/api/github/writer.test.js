import {TEST_TOKENS} from '../../../dev/test_logins';
import {createTestStore} from '../../support/create_test_store';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const STAR = {method: 'PUT', path: '/user/starred/acme/pagefold'};

function createStore(token = TEST_TOKENS.main) {
  return createTestStore(servers, {token});
}

function countWrites() {
  return servers.github.requests.filter(({method}) => method === 'PUT').length;
}

/** Sends a write that is applied, and whose result can be found only later. Resolves with that write. */
async function loseReply(api) {
  servers.github.injectFault({method: 'PUT', fault: 'apply_then_drop'});
  const findResult = jest
    .fn()
    .mockRejectedValueOnce(new Error('offline'))
    .mockResolvedValue({id: 7});
  const write = {...STAR, findResult};
  await api.write(write).catch(() => {});
  return write;
}

test('a write makes GitHub resources revalidate', async () => {
  const {api, connection} = await createStore();
  const revision = connection.getRevision('github');

  await api.write(STAR);

  expect(connection.getRevision('github')).toBeGreaterThan(revision);
});

test('a token without the scope is refused before sending', async () => {
  const {api} = await createStore(TEST_TOKENS.noScopes);

  await expect(api.write(STAR)).rejects.toThrow(
    'Your sign-in lacks permission',
  );
  expect(countWrites()).toBe(0);
});

test('a fine-grained token is tried although it reports no scopes', async () => {
  const {api} = await createStore(TEST_TOKENS.fineGrained);

  await api.write(STAR);

  expect(servers.github.isStarred('acme/pagefold')).toBe(true);
});

test('a 404 that names a missing scope is a permission error', async () => {
  const {api} = await createStore();
  servers.github.injectFault({method: 'PUT', fault: 'missing_scope'});

  await expect(api.write(STAR)).rejects.toMatchObject({kind: 'permission'});
});

test('nothing is sent while offline', async () => {
  const {api, services} = await createStore();
  services.network.setOnline(false);

  await expect(api.write(STAR)).rejects.toMatchObject({kind: 'offline'});
  expect(countWrites()).toBe(0);
});

test('an unconfirmed write says that it may have gone through', async () => {
  const {api} = await createStore();
  servers.github.injectFault({method: 'PUT', fault: 'apply_then_drop'});

  await expect(api.write(STAR)).rejects.toThrow('may have gone through');
});

test('an internal GraphQL error leaves a mutation unconfirmed', async () => {
  const {api} = await createStore();
  const message = 'Something went wrong while executing your query.';
  servers.github.injectFault({
    path: '/graphql',
    fault: 'reply',
    body: {data: null, errors: [{message}]},
  });

  await expect(api.mutate('mutation {}')).rejects.toThrow(
    'may have gone through',
  );
});

test('a write that succeeds with full storage shows no error', async () => {
  const {api, messages, services} = await createStore();
  services.storage.isFull = true;

  await api.write({...STAR, findResult: async () => null});

  expect(messages.toast).toBeNull();
});

test('with full storage a retry is not sent when the first attempt was applied', async () => {
  const {api, services} = await createStore();
  services.storage.isFull = true;
  const write = await loseReply(api);

  await api.write(write);

  expect(countWrites()).toBe(1);
});

test('an unconfirmed write succeeds when its result is found', async () => {
  const {api} = await createStore();
  servers.github.injectFault({method: 'PUT', fault: 'apply_then_drop'});

  const result = await api.write({...STAR, findResult: async () => ({id: 7})});

  expect(result).toEqual({id: 7});
});

test('a retry after a restart is not sent when the first attempt was applied', async () => {
  const {api, services} = await createStore();
  const write = await loseReply(api);

  const restartedStore = await createTestStore(servers, {services});
  await restartedStore.api.write(write);

  expect(countWrites()).toBe(1);
});

test('a write that is repeated while in flight is sent once', async () => {
  const {api} = await createStore();
  const write = {...STAR, findResult: async () => null};

  await Promise.all([api.write(write), api.write(write)]);

  expect(countWrites()).toBe(1);
});
