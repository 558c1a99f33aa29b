import {
  MEMORY_CHARACTER_LIMIT,
  ResponseCache,
} from '../../src/api/response_cache';
import {createFakeCacheFiles} from '../fakes/cache_files';
import {createFakeStorage} from '../fakes/storage';

const ENTRY = {body: 'x'.repeat(100), fetchedAt: 1};
const ENTRY_BYTES = JSON.stringify(ENTRY).length;

let storage;
let files;

function createCache(limitBytes = Infinity) {
  return new ResponseCache({files, getLimitBytes: () => limitBytes});
}

function getAddress(key, source = 'feed') {
  return {source, key};
}

beforeEach(() => {
  storage = createFakeStorage();
  files = createFakeCacheFiles(storage);
});

test('an entry is readable after a restart', async () => {
  await createCache().write(getAddress('a'), ENTRY);

  expect(await createCache().read(getAddress('a'))).toEqual(ENTRY);
});

test('reading does not list the directory', async () => {
  jest.spyOn(files, 'list');

  await createCache().read(getAddress('a'));

  expect(files.list).not.toHaveBeenCalled();
});

test('the oldest entry is removed when the limit is exceeded', async () => {
  const cache = createCache(2 * ENTRY_BYTES);
  for (const key of ['a', 'b', 'a', 'c']) {
    await cache.write(getAddress(key), ENTRY);
  }

  const restartedCache = createCache();
  const entries = await Promise.all(
    ['a', 'b', 'c'].map(key => restartedCache.read(getAddress(key))),
  );

  expect(entries).toEqual([ENTRY, undefined, ENTRY]);
});

test('clearing one source keeps the other', async () => {
  const cache = createCache();
  await cache.write(getAddress('a', 'feed'), ENTRY);
  await cache.write(getAddress('a', 'github'), ENTRY);

  await cache.clear('github');

  expect(await cache.read(getAddress('a', 'github'))).toBeUndefined();
  expect(await cache.read(getAddress('a', 'feed'))).toEqual(ENTRY);
});

test('a pending write does not outlive a clear', async () => {
  const cache = createCache();

  cache.write(getAddress('a'), ENTRY);
  await cache.clear();

  expect(await cache.trim()).toBe(0);
});

test('a truncated file is a miss', async () => {
  await createCache().write(getAddress('a'), ENTRY);
  const [{name}] = await files.list();
  await files.write(name, '{"body": "xx');

  expect(await createCache().read(getAddress('a'))).toBeUndefined();
});

test('on full storage the entry stays available in memory', async () => {
  const cache = createCache();
  storage.isFull = true;

  await cache.write(getAddress('a'), ENTRY);

  expect(await cache.read(getAddress('a'))).toEqual(ENTRY);
});

test('large entries leave memory oldest first', () => {
  const cache = createCache();
  const largeEntry = {body: 'x'.repeat(MEMORY_CHARACTER_LIMIT * 0.4)};
  const keys = ['a', 'b', 'c'];

  keys.forEach(key => cache.write(getAddress(key), largeEntry));

  expect(keys.filter(key => cache.peek(getAddress(key)))).toEqual(['b', 'c']);
});
