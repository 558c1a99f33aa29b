import {reaction, when} from 'mobx';
import {TEST_TOKENS} from '../../../dev/test_logins';
import {
  createComposedRequest,
  createGitHubRequest,
} from '../../../src/api/requests';
import {createResource} from '../../../src/stores/models/Resource';
import {createTestStore} from '../../support/create_test_store';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const REPOSITORY = createGitHubRequest('/repos/acme/pagefold');
const STAR_PAGES = {query: {per_page: 5}};

let store;

async function loadResource(request) {
  const resource = createResource(store.api, request);
  await resource.load();
  return resource;
}

function getStatuses(path) {
  return servers.github.requests
    .filter(request => request.method === 'GET' && request.path === path)
    .map(request => request.status);
}

beforeEach(async () => {
  store = await createTestStore(servers, {token: TEST_TOKENS.main});
});

test('after a restart the cached body shows before the reply', async () => {
  await loadResource(REPOSITORY);
  await store.api.cache.trim();
  const {api} = await createTestStore(servers, {services: store.services});
  const resource = createResource(api, REPOSITORY);

  const loading = resource.load();
  await when(() => resource.hasData);

  expect(resource).toMatchObject({isFetching: true, data: {name: 'pagefold'}});
  await loading;
});

test('an unchanged body is revalidated with a 304', async () => {
  await loadResource(REPOSITORY);

  const resource = await loadResource(REPOSITORY);

  expect(getStatuses(REPOSITORY.url)).toEqual([200, 304]);
  expect(resource.data.name).toBe('pagefold');
});

test('identical requests in flight are sent once', async () => {
  await Promise.all([loadResource(REPOSITORY), loadResource(REPOSITORY)]);

  expect(getStatuses(REPOSITORY.url)).toEqual([200]);
});

test('cancelling one of two sharers leaves the other its reply', async () => {
  servers.github.injectFault({
    path: REPOSITORY.url,
    fault: 'delay',
    delayMs: 100,
  });
  const cancelledResource = createResource(store.api, REPOSITORY);
  cancelledResource.load();
  const loading = loadResource(REPOSITORY);
  await new Promise(resolve => setTimeout(resolve, 10));

  cancelledResource.cancel();

  expect((await loading).data.name).toBe('pagefold');
  expect(cancelledResource).toMatchObject({hasData: false, error: null});
});

test('a request without a reply fails as a timeout', async () => {
  servers.github.injectFault({path: REPOSITORY.url, fault: 'timeout'});

  const resource = await loadResource(REPOSITORY);

  expect(resource.error.kind).toBe('timeout');
});

test('a failure keeps the cached body', async () => {
  await loadResource(REPOSITORY);
  servers.github.injectFault({path: REPOSITORY.url, fault: 'server_error'});

  const resource = await loadResource(REPOSITORY);

  expect(resource).toMatchObject({
    data: {name: 'pagefold'},
    error: {kind: 'server'},
  });
});

test('a 404 discards the cached body', async () => {
  await loadResource(REPOSITORY);
  servers.github.deleteRepository('acme/pagefold');

  const resource = await loadResource(REPOSITORY);

  expect(resource).toMatchObject({hasData: false, error: {kind: 'notFound'}});
});

test('a status in nullStatuses gives null data', async () => {
  const resource = await loadResource(
    createGitHubRequest('/repos/acme/missing', {nullStatuses: [404]}),
  );

  expect(resource).toMatchObject({hasData: true, data: null, error: null});
});

test('a body younger than maxAgeMs is not revalidated', async () => {
  await loadResource(REPOSITORY);

  await loadResource({...REPOSITORY, maxAgeMs: 60000});

  expect(getStatuses(REPOSITORY.url)).toEqual([200]);
});

test('loadMore appends the next page', async () => {
  const resource = await loadResource(
    createGitHubRequest('/user/starred', STAR_PAGES),
  );

  await resource.loadMore();

  expect(resource.items).toHaveLength(10);
});

test('an item that moves to the next page is listed once', async () => {
  const resource = await loadResource(
    createGitHubRequest('/user/starred', STAR_PAGES),
  );
  servers.github.addStar('acme/pagefold');

  await resource.loadMore();

  expect(resource.items).toHaveLength(9);
});

test('loadsAllPages completes with every item', async () => {
  const resource = await loadResource(
    createGitHubRequest('/user/starred', {...STAR_PAGES, loadsAllPages: true}),
  );

  expect(resource.isComplete).toBe(true);
  expect(resource.items).toHaveLength(servers.github.listStars().length);
});

test('a failed page leaves the listing incomplete', async () => {
  servers.github.injectFault({path: /page=2/, fault: 'server_error'});

  const resource = await loadResource(
    createGitHubRequest('/user/starred', {...STAR_PAGES, loadsAllPages: true}),
  );

  expect(resource).toMatchObject({isComplete: false, error: {kind: 'server'}});
});

test('a composed request is cached as one result', async () => {
  const request = createComposedRequest(['name'], async fetchBody => {
    const repository = await fetchBody(REPOSITORY);
    return repository.name;
  });
  await loadResource(request);

  expect(createResource(store.api, request).data).toBe('pagefold');
});

test('a failed refresh is cleared by the next load, even within `maxAgeMs`', async () => {
  const resource = await loadResource({...REPOSITORY, maxAgeMs: 60000});
  servers.github.injectFault({fault: 'drop_connection'});
  await resource.refresh();

  await resource.load();

  expect(resource.error).toBeNull();
});

test('pages that are unchanged do not notify the observers of `items`', async () => {
  const resource = await loadResource(
    createGitHubRequest('/user/starred', {...STAR_PAGES, loadsAllPages: true}),
  );
  const onChange = jest.fn();
  const dispose = reaction(() => resource.items, onChange);

  await resource.refresh();
  dispose();

  expect(onChange).not.toHaveBeenCalled();
});

test.each([
  ['`select`', {select: body => body.missing.name, selectKey: 'name'}],
  ['`getItems`', {getItems: body => body.missing}],
])('a body that does not suit %s is malformed', async (_, options) => {
  const resource = await loadResource(
    createGitHubRequest(REPOSITORY.url, options),
  );

  expect(resource).toMatchObject({hasData: false, error: {kind: 'malformed'}});
});
