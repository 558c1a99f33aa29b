import {TEST_TOKENS} from '../../dev/test_logins';
import {createBackup, mergeBackup} from '../../src/stores/backup';
import {serializeBackup} from '../../src/utils/backup_file';
import {createTestStore} from '../support/create_test_store';
import {buildDeepDive, buildInsight} from '../support/feed_fixtures';
import {renderApp} from '../support/render_app';
import {expectText, pressControl, typeInto} from '../support/screen_actions';
import {starWithReason} from '../support/star_helpers';
import {setUpTestServers} from '../support/test_servers';

const servers = setUpTestServers();
const MESSAGE = 'Could not save on this device';
const NAME = 'fabrikam/tracepoint';
const PAGEFOLD = {repoFullName: 'acme/pagefold'};
const TIME = '2027-01-10T09:00:00.000Z';
const BACKUP = {
  groups: ['Games'],
  notes: [
    {
      ...PAGEFOLD,
      repoId: 1,
      isPrivate: false,
      reason: 'imported',
      group: 'Games',
      starredAt: TIME,
      updatedAt: TIME,
    },
  ],
  watchlist: [],
};
let store;

async function renderWithFullStorage(route, params) {
  const {services} = store;
  services.storage.isFull = true;
  ({store} = await renderApp(servers, {services, route, params}));
}

async function chooseAction(rowName, title) {
  await pressControl(`Actions for ${rowName}`);
  await pressControl(title, 'menuitem');
}

beforeEach(async () => {
  servers.github.clearStars();
  servers.feed.setFixture('/insight/acme/pagefold', buildInsight());
  servers.feed.setFixture('/deepdive/acme/pagefold', buildDeepDive());
  store = await createTestStore(servers, {token: TEST_TOKENS.main});
  await starWithReason(servers.github, store, NAME, {
    reason: 'for auth ideas',
    newGroupName: 'Security',
  });
  await store.stars.groups.createGroup('Tools');
});

test.each([
  {
    title: 'editing a reason',
    route: 'StarsTab',
    async perform() {
      await chooseAction(NAME, 'Edit reason');
      await typeInto('Reason', 'edited');
      await pressControl('Save');
    },
  },
  {
    title: 'moving a star',
    route: 'StarsTab',
    async perform() {
      await chooseAction(NAME, 'Move to group');
      await pressControl('Tools');
    },
  },
  {
    title: 'creating a group',
    route: 'StarGroups',
    async perform() {
      await pressControl('New group');
      await typeInto('Group name', 'Games');
      await pressControl('Create group');
    },
  },
  {
    title: 'renaming a group',
    route: 'StarGroups',
    async perform() {
      await chooseAction('Tools', 'Rename');
      await typeInto('Group name', 'Games');
      await pressControl('Rename');
    },
  },
  {
    title: 'reordering groups',
    route: 'StarGroups',
    perform: () => pressControl('Move Tools up'),
  },
  {
    title: 'watching',
    route: 'Insight',
    params: PAGEFOLD,
    perform: () => pressControl('Watch'),
  },
  {
    title: 'importing',
    route: 'Settings',
    async perform() {
      store.services.filePicker.pickFile.mockResolvedValue({
        sizeBytes: 1,
        readText: async () => serializeBackup(BACKUP),
      });
      await pressControl(/^Import from a file/);
    },
  },
])('$title says so and changes nothing', async ({route, params, perform}) => {
  const expectedData = createBackup(store);
  await renderWithFullStorage(route, params);

  await perform();

  await expectText(MESSAGE);
  expect(createBackup(store)).toEqual(expectedData);
});

test('an import that filled the storage midway is completed by the next', async () => {
  const {storage} = store.services;
  const {setMany} = storage;
  jest
    .spyOn(storage, 'setMany')
    .mockImplementationOnce(setMany)
    .mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(mergeBackup(store, BACKUP)).rejects.toThrow(MESSAGE);

  await mergeBackup(store, BACKUP);

  expect(createBackup(store).notes).toContainEqual(BACKUP.notes[0]);
});

test('an export says that it failed', async () => {
  await renderWithFullStorage('Settings');
  store.services.share.shareTextFile.mockRejectedValue(new Error('ENOSPC'));

  await pressControl(/^Export notes/);

  await expectText('Nothing was exported');
});

test('a setting applies, and says that it was not saved', async () => {
  await renderWithFullStorage('Settings');

  await pressControl('Dark', 'tab');

  await expectText(MESSAGE);
  expect(store.settings.theme).toBe('dark');
});

test('a deep dive opens although its count was not saved', async () => {
  await renderWithFullStorage('DeepDive', PAGEFOLD);

  await expectText(MESSAGE);
  await expectText('Core features');
});

test('a reminder that was not saved is not left scheduled', async () => {
  store.services.storage.isFull = true;

  await store.reminder.setOn(true);

  expect(store.reminder.isOn).toBe(false);
  expect(store.services.notifier.calls.at(-1)).toEqual(['cancel']);
});
