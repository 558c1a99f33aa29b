import {getWatchEntries} from '../../src/utils/watch_changes';
import {createTestStore} from '../support/create_test_store';
import {setUpTestServers} from '../support/test_servers';

const servers = setUpTestServers();
const PAGEFOLD = {repoFullName: 'acme/pagefold', repoId: 1};

let store;

beforeEach(async () => {
  store = await createTestStore(servers);
  await store.watchlist.watch({...PAGEFOLD, currentRank: 3, totalScore: 8.5});
});

test('an item survives a restart with its baseline', async () => {
  const {watchlist} = await createTestStore(servers, {
    services: store.services,
  });

  expect(watchlist.items).toMatchObject([
    {...PAGEFOLD, lastRank: 3, lastScore: 8.5},
  ]);
});

test('an item follows a rename', async () => {
  await store.watchlist.followRename({repoId: 1, repoFullName: 'acme/fold'});

  expect(store.watchlist.items).toMatchObject([{repoFullName: 'acme/fold'}]);
});

test('a repository that took over the name is not watched', () => {
  expect(store.watchlist.isWatching({...PAGEFOLD, repoId: 2})).toBe(false);
});

test('an import keeps the existing item', async () => {
  await store.watchlist.importItems([
    {repoFullName: 'ACME/Pagefold', addedAt: '2026-01-01T00:00:00Z'},
  ]);

  expect(store.watchlist.items).toMatchObject([{...PAGEFOLD, lastRank: 3}]);
});

test('an item that is marked seen while it is being removed stays removed', async () => {
  await Promise.all([
    store.watchlist.unwatch(PAGEFOLD),
    store.watchlist.markSeen({...PAGEFOLD, currentRank: 1, totalScore: 9}),
  ]);

  expect(store.watchlist.items).toEqual([]);
});

test('an item watched before its rank was known does not count as changed', async () => {
  const quill = {repoFullName: 'northwind/quill', repoId: 2, totalScore: 7};
  await store.watchlist.watch(quill);
  const item = store.watchlist.items.find(({repoId}) => repoId === 2);

  const entries = getWatchEntries([item], () => ({...quill, currentRank: 4}));

  expect(entries).toMatchObject([{hasChanged: false, hasEnteredList: false}]);
});
