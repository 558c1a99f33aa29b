import {TEST_TOKENS} from '../../dev/test_logins';
import {createTestStore} from '../support/create_test_store';
import {setUpTestServers} from '../support/test_servers';

const servers = setUpTestServers();

let store;

beforeEach(async () => {
  store = await createTestStore(servers, {token: TEST_TOKENS.main});
  store.drafts.setDraft('comment', 'Half a thought');
});

afterEach(() => store.drafts.flush());

test('a draft survives a restart', async () => {
  await store.drafts.flush();

  const {drafts} = await createTestStore(servers, {services: store.services});

  expect(drafts.getDraft('comment')).toBe('Half a thought');
});

test('another account does not see the draft', async () => {
  await store.session.signInWithToken(TEST_TOKENS.second);

  expect(store.drafts.getDraft('comment')).toBeUndefined();
});

test('a failed save is shown', async () => {
  store.services.storage.isFull = true;

  await store.drafts.flush();

  expect(store.messages.toast.text).toMatch('Could not save on this device');
});

test('a draft that could not be saved is stored once there is room', async () => {
  const {services} = store;
  services.storage.isFull = true;
  await store.drafts.flush();
  services.storage.isFull = false;

  await store.drafts.flush();

  const {drafts} = await createTestStore(servers, {services});
  expect(drafts.getDraft('comment')).toBe('Half a thought');
});
