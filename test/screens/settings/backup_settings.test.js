import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../../dev/test_logins';
import BackupSettings from '../../../src/screens/settings/backup_settings';
import {createBackup} from '../../../src/stores/backup';
import {serializeBackup} from '../../../src/utils/backup_file';
import {createTestStore} from '../../support/create_test_store';
import {renderComponent} from '../../support/render_app';
import {starWithReason} from '../../support/star_helpers';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const NAME = 'fabrikam/tracepoint';
let backup;
let store;

function addNote(targetStore, name, note) {
  return act(() => starWithReason(servers.github, targetStore, name, note));
}

/** Resolves with the text of the toast that ends the import. */
async function importFile(text, {sizeBytes = text.length} = {}) {
  store.messages.toasts.forEach(({id}) => store.messages.dismissToast(id));
  store.services.filePicker.pickFile.mockResolvedValue({
    sizeBytes,
    readText: async () => text,
  });
  await act(async () =>
    fireEvent.press(screen.getByText('Import from a file')),
  );
  await waitFor(() => expect(store.messages.toast).not.toBeNull());
  return store.messages.toast.text;
}

beforeEach(async () => {
  const otherDevice = await createTestStore(servers, {token: TEST_TOKENS.main});
  await addNote(otherDevice, NAME, {
    reason: 'for auth ideas',
    newGroupName: 'Security',
  });
  await otherDevice.watchlist.watch({repoFullName: 'acme/pagefold'});
  backup = createBackup(otherDevice);
  ({store} = await renderComponent(servers, <BackupSettings />, {
    token: TEST_TOKENS.main,
  }));
});

test('an imported file is exported unchanged', async () => {
  await importFile(serializeBackup(backup));

  await act(async () =>
    fireEvent.press(screen.getByText('Export notes and watchlist')),
  );

  expect(store.services.share.shareTextFile).toHaveBeenCalledWith({
    fileName: expect.stringMatching(/^starwake-[\d-]{10}\.json$/),
    mimeType: 'application/json',
    text: serializeBackup(backup),
  });
});

test('an import says what it added', async () => {
  expect(await importFile(serializeBackup(backup))).toBe(
    'Imported 1 note, 1 group, 1 watchlist item.',
  );
});

test('a second import adds nothing', async () => {
  await importFile(serializeBackup(backup));

  expect(await importFile(serializeBackup(backup))).toBe(
    'Nothing new to import.',
  );
});

test('an import keeps a reason that differs, and says so', async () => {
  await addNote(store, NAME, {reason: 'my own'});

  const message = await importFile(serializeBackup(backup));

  expect(createBackup(store).notes).toMatchObject([
    {reason: 'my own', group: 'Security'},
  ]);
  expect(message).toMatch(/Kept this device’s reason for 1 star/);
});

test('an import joins a group whose name differs only in case', async () => {
  await addNote(store, 'acme/pagefold', {reason: '', newGroupName: 'SECURITY'});

  await importFile(serializeBackup(backup));

  expect(createBackup(store)).toMatchObject({
    groups: ['SECURITY'],
    notes: [{group: 'SECURITY'}, {group: 'SECURITY'}],
  });
});

test('a fault at the end of a file changes nothing', async () => {
  const storedValues = new Map(store.services.storage.values);

  const message = await importFile(
    serializeBackup({...backup, watchlist: [7]}),
  );

  expect(message).toBe('Nothing was imported. watchlist[0] must be an object.');
  expect(store.services.storage.values).toEqual(storedValues);
});

test('an oversized file is refused', async () => {
  expect(await importFile('', {sizeBytes: 2 ** 30})).toBe(
    'Nothing was imported. The file is larger than 20 MB.',
  );
});

test('notes are not imported while signed out', async () => {
  await act(() => store.session.signOut());

  expect(await importFile(serializeBackup(backup))).toMatch(/Sign in first/);
});
