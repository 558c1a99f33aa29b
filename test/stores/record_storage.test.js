import {types} from 'mobx-state-tree';
import {RecordStorage, StorageError} from '../../src/stores/record_storage';
import {createFakeStorage} from '../fakes/storage';

const Note = types.model({text: types.string});

let storage;
let onUnreadable;

function createRecords(options) {
  return new RecordStorage({
    storage,
    name: 'notes',
    type: Note,
    onUnreadable,
    ...options,
  });
}

beforeEach(() => {
  storage = createFakeStorage();
  onUnreadable = jest.fn();
});

test('a record is stored with its format version', async () => {
  await createRecords().save('1', {text: 'a'});

  expect(storage.values.get('notes/1')).toBe(
    '{"version":1,"data":{"text":"a"}}',
  );
});

test('an older format is migrated on load', async () => {
  storage.values.set('notes/1', '{"version":1,"data":"a"}');

  const records = createRecords({migrations: [text => ({text})]});

  expect(await records.loadAll()).toEqual({1: {text: 'a'}});
});

test.each([
  ['truncated JSON', '{"version":1,"da'],
  ['a wrong shape', '{"version":1,"data":{"text":5}}'],
  ['a later version', '{"version":2,"data":{"text":"a"}}'],
])('%s is reported and costs only that record', async (_, text) => {
  await createRecords().save('good', {text: 'a'});
  storage.values.set('notes/bad', text);

  expect(await createRecords().loadAll()).toEqual({good: {text: 'a'}});
  expect(onUnreadable).toHaveBeenCalledWith(1);
});

test('an unreadable record is preserved when its id is written again', async () => {
  storage.values.set('notes/1', 'corrupt');
  const records = createRecords();
  await records.loadAll();

  await records.save('1', {text: 'new'});

  expect([...storage.values.values()]).toContain('corrupt');
});

test('a failed write rejects with a StorageError', async () => {
  storage.isFull = true;

  await expect(createRecords().save('1', {text: 'a'})).rejects.toThrow(
    StorageError,
  );
});
