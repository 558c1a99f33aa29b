import {TEST_TOKENS} from '../../dev/test_logins';
import {createTestStore} from '../support/create_test_store';
import {setUpTestServers} from '../support/test_servers';

const servers = setUpTestServers();

async function loadInbox(options = {token: TEST_TOKENS.main}) {
  const store = await createTestStore(servers, options);
  store.inbox.reset();
  await store.inbox.poll();
  return store;
}

function addNotification(overrides) {
  servers.github.addNotification({
    fullName: 'acme/pagefold',
    reason: 'mention',
    type: 'Issue',
    title: 'Added',
    subjectId: 1,
    ...overrides,
  });
}

function listUnreadTitles() {
  return servers.github
    .listNotifications()
    .filter(thread => thread.isUnread)
    .map(thread => thread.title);
}

function countListRequests() {
  return servers.github.requests.filter(({path}) => path === '/notifications')
    .length;
}

afterEach(() => jest.restoreAllMocks());

test('the count goes past the first page of 50', async () => {
  Array.from({length: 113}, () => addNotification());

  const {inbox} = await loadInbox();

  expect(inbox.unreadThreads).toHaveLength(120);
});

test.each([
  [119, 1],
  [121, 2],
])(
  '%d s into a poll interval of 120 s, %d requests are made',
  async (seconds, expectedCount) => {
    servers.github.state.pollInterval = 120;
    const {inbox} = await loadInbox();
    jest
      .spyOn(Date, 'now')
      .mockReturnValue(inbox.unread.updatedAt + seconds * 1000);

    await inbox.poll();

    expect(countListRequests()).toBe(expectedCount);
  },
);

test('a mark shows before GitHub answers', async () => {
  const {inbox} = await loadInbox();

  const marking = inbox.markRead(inbox.unreadThreads[0]);

  expect(inbox.badgeText).toBe('6');
  await marking;
});

test('a failed mark all read is rolled back', async () => {
  const {inbox} = await loadInbox();
  servers.github.injectFault({method: 'PUT', fault: 'forbidden'});

  await inbox.markAllRead(inbox.unreadThreads);

  expect(inbox.badgeText).toBe('7');
});

test('mark all read leaves a notification that arrived after the load', async () => {
  const {inbox} = await loadInbox();
  addNotification({title: 'Late arrival'});

  await inbox.markAllRead(inbox.unreadThreads);

  expect(listUnreadTitles()).toEqual(['Late arrival']);
});

test('new activity makes a read thread unread again', async () => {
  const {inbox} = await loadInbox();
  const [thread] = inbox.unreadThreads;
  await inbox.markRead(thread);

  const updatedThread = {...thread, updatedAt: '2099-01-01T00:00:00Z'};

  expect(inbox.applyMarks([updatedThread])).toEqual([updatedThread]);
});

test('a mark is kept by a restart without GitHub', async () => {
  const {api, inbox, services} = await loadInbox();
  await inbox.markRead(inbox.unreadThreads[0]);
  await api.cache.trim();
  servers.github.injectFault({fault: 'drop_connection', times: Infinity});

  const restartedStore = await loadInbox({services});

  expect(restartedStore.inbox.badgeText).toBe('6');
});

describe('after a restart, a done thread', () => {
  let inbox;
  let thread;

  beforeEach(async () => {
    const store = await loadInbox();
    [thread] = store.inbox.unreadThreads;
    await store.inbox.markDone(thread);
    ({inbox} = await loadInbox({services: store.services}));
  });

  test('stays hidden', () => {
    expect(inbox.applyMarks([thread])).toEqual([]);
  });

  test('returns with new activity', () => {
    const updatedThread = {...thread, updatedAt: '2099-01-01T00:00:00Z'};

    expect(inbox.applyMarks([updatedThread])).toEqual([updatedThread]);
  });
});

test('the badge ends with the sign-in', async () => {
  const {inbox, session} = await loadInbox();

  await session.signOut();

  expect(inbox.badgeText).toBeUndefined();
});

test('a failed Read does not undo a later Done', async () => {
  const {inbox} = await loadInbox();
  const [thread] = inbox.unreadThreads;
  servers.github.injectFault({method: 'PATCH', fault: 'server_error'});

  await Promise.all([inbox.markRead(thread), inbox.markDone(thread)]);

  expect(inbox.applyMarks([thread])).toEqual([]);
});
