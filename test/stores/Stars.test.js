import {waitFor} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../dev/test_logins';
import {createTestStore} from '../support/create_test_store';
import {loadStarListing, starWithReason} from '../support/star_helpers';
import {setUpTestServers} from '../support/test_servers';

const servers = setUpTestServers();
const NAME = 'fabrikam/tracepoint';
const REASON = 'for auth ideas';
const WAIT = {timeout: 20000};
let store;
let repository;

function getNote() {
  return store.stars.notes.getRecord(repository.repoId);
}

function getGroupNames() {
  return store.stars.groups.items.map(group => group.name);
}

function pressUndo() {
  store.messages.toast.action.onPress();
}

async function restartStore(token) {
  store = await createTestStore(servers, {services: store.services, token});
}

beforeEach(async () => {
  store = await createTestStore(servers, {token: TEST_TOKENS.main});
  repository = await starWithReason(servers.github, store, NAME, {
    reason: REASON,
    newGroupName: 'Security',
  });
});

describe('a note survives', () => {
  test('a 401', async () => {
    servers.github.injectFault({fault: 'unauthorized'});
    await loadStarListing(store);
    expect(store.session.isSignedIn).toBe(false);

    await restartStore(TEST_TOKENS.main);

    expect(getNote()).toMatchObject({reason: REASON, isOrphaned: false});
  });

  test('sign-out', async () => {
    await store.session.signOut();

    await restartStore(TEST_TOKENS.main);

    expect(getNote().reason).toBe(REASON);
    expect(getGroupNames()).toEqual(['Security']);
  });

  test('Clear cache', async () => {
    await store.api.cache.clear();

    await restartStore();

    expect(getNote().reason).toBe(REASON);
  });

  test('a kill between saving a new group and saving the note', async () => {
    const {storage} = store.services;
    const {setMany} = storage;
    await new Promise(resolveAtKill => {
      storage.setMany = texts =>
        Object.keys(texts)[0].startsWith('starNotes/')
          ? new Promise(() => resolveAtKill())
          : setMany(texts);
      store.stars.saveNote(repository, {reason: 'edit', newGroupName: 'Later'});
    });
    storage.setMany = setMany;

    await restartStore();

    expect(getNote().reason).toBe(REASON);
    expect(store.stars.groups.getRecord(getNote().groupId).name).toBe(
      'Security',
    );
  });

  test('another record’s corruption, which is reported and preserved', async () => {
    const corruptKey = `starNotes/${store.session.accountId}/1`;
    store.services.storage.values.set(corruptKey, '{"version":1,"da');

    await restartStore();

    expect(getNote().reason).toBe(REASON);
    expect(store.messages.toast.text).toMatch(/1 saved note could not be read/);
    expect(store.services.storage.values.has(corruptKey)).toBe(true);
  });

  test('an edit that races with a rename', async () => {
    servers.github.renameRepository(NAME, 'fabrikam/spanlight');
    const listing = await loadStarListing(store);

    await Promise.all([
      store.stars.saveNote(repository, {reason: 'edited', groupId: null}),
      store.stars.reconcileListing(listing),
    ]);

    expect(getNote()).toMatchObject({
      reason: 'edited',
      repoFullName: 'fabrikam/spanlight',
    });
  });
});

describe('a listing', () => {
  test('gives a note the new name of its repository', async () => {
    servers.github.renameRepository(NAME, 'fabrikam/spanlight');

    await loadStarListing(store);

    expect(getNote()).toMatchObject({
      repoFullName: 'fabrikam/spanlight',
      isOrphaned: false,
    });
  });

  test('that is complete orphans the note of a star removed elsewhere', async () => {
    servers.github.removeStar(NAME);

    await loadStarListing(store);

    expect(getNote()).toMatchObject({reason: REASON, isOrphaned: true});
  });

  test('reattaches an orphaned note once the star is back', async () => {
    servers.github.removeStar(NAME);
    await loadStarListing(store);
    servers.github.addStar(NAME);

    await loadStarListing(store);

    expect(getNote().isOrphaned).toBe(false);
  });

  test('that single sign-on cut short orphans nothing', async () => {
    servers.github.removeStar(NAME);
    servers.github.injectFault({path: '/user/starred', fault: 'saml_partial'});

    await loadStarListing(store);

    expect(getNote().isOrphaned).toBe(false);
  });

  test('by a token that cannot see private repositories keeps their notes', async () => {
    repository = await starWithReason(
      servers.github,
      store,
      'sample-dev/private-notes',
      {reason: REASON},
    );
    await loadStarListing(store);
    await store.session.signInWithToken(TEST_TOKENS.publicRepo);

    const listing = await loadStarListing(store);

    expect(listing.items).not.toContainEqual(
      expect.objectContaining(repository),
    );
    expect(getNote().isOrphaned).toBe(false);
  });

  test('caches only the fields that the list needs', async () => {
    const listing = await loadStarListing(store);

    expect(Object.keys(listing.data[0])).toEqual([
      'repoId',
      'repoFullName',
      'isPrivate',
      'description',
      'starredAt',
    ]);
  });
});

describe('a second account', () => {
  beforeEach(() => store.session.signInWithToken(TEST_TOKENS.second));

  test('sees no note or group of the first', () => {
    expect(store.stars.notes.items).toEqual([]);
    expect(getGroupNames()).toEqual([]);
  });

  test('does not orphan the first account’s notes', async () => {
    await loadStarListing(store);

    await restartStore(TEST_TOKENS.main);

    expect(getNote().isOrphaned).toBe(false);
  });

  test('does not change the first account’s note on the same repository', async () => {
    await starWithReason(servers.github, store, NAME, {reason: 'mine'});
    await store.stars.removeStar(repository);

    await restartStore(TEST_TOKENS.main);

    expect(getNote().reason).toBe(REASON);
  });
});

describe('unstarring', () => {
  test('removes the star and the note', async () => {
    await store.stars.removeStar(repository);

    expect(servers.github.isStarred(NAME)).toBe(false);
    expect(getNote()).toBeUndefined();
  });

  test('is undone with the reason and the group', async () => {
    const {groupId} = getNote();
    await store.stars.removeStar(repository);

    pressUndo();

    await waitFor(() => expect(getNote().isOrphaned).toBe(false), WAIT);
    expect(getNote()).toMatchObject({reason: REASON, groupId});
    expect(servers.github.isStarred(NAME)).toBe(true);
  });

  test('keeps the reason as an orphan when Undo fails', async () => {
    await store.stars.removeStar(repository);
    store.services.network.setOnline(false);

    pressUndo();

    await waitFor(
      () => expect(store.messages.toast.text).toBe('Offline'),
      WAIT,
    );
    expect(getNote()).toMatchObject({reason: REASON, isOrphaned: true});
  });
});

test('starring again uses the repository’s current name', async () => {
  servers.github.removeStar(NAME);
  servers.github.renameRepository(NAME, 'fabrikam/spanlight');
  servers.github.addRepository({fullName: NAME});

  await store.stars.restoreStar(repository);

  expect(servers.github.isStarred('fabrikam/spanlight')).toBe(true);
  expect(servers.github.isStarred(NAME)).toBe(false);
});

describe('groups', () => {
  test.each([
    ['security', '“Security” already exists'],
    ['  SECURITY ', '“Security” already exists'],
    ['Ｓｅｃｕｒｉｔｙ', '“Security” already exists'],
    ['ungrouped', '“Ungrouped” already exists'],
    ['   ', 'Enter a name'],
    ['x'.repeat(41), 'holds 40 characters; this one has 41'],
  ])('the name %j is refused', async (name, expectedMessage) => {
    await expect(store.stars.groups.createGroup(name)).rejects.toThrow(
      expectedMessage,
    );
  });

  test('a new group in the star sheet reuses one with the same name', async () => {
    await store.stars.saveNote(repository, {
      reason: REASON,
      newGroupName: ' security ',
    });

    expect(getGroupNames()).toEqual(['Security']);
  });

  test('a rename may change only the letter case', async () => {
    await store.stars.groups.renameGroup(getNote().groupId, 'SECURITY');

    expect(getGroupNames()).toEqual(['SECURITY']);
  });

  test('the order is stored', async () => {
    await store.stars.groups.createGroup('Tools');
    const {id} = await store.stars.groups.createGroup('Games');

    await store.stars.groups.moveGroup(id, -1);
    await restartStore();

    expect(getGroupNames()).toEqual(['Security', 'Games', 'Tools']);
  });
});
