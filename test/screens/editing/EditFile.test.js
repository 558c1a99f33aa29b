import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../../dev/test_logins';
import {renderApp} from '../../support/render_app';
import {pressControl} from '../../support/screen_actions';
import {setUpTestServers} from '../../support/test_servers';

const NAME = 'acme/pagefold';
const PARAMS = {repoFullName: NAME, branch: 'main', path: 'README.md'};
const servers = setUpTestServers();

const findEditor = () => screen.findByLabelText('File contents');

function openEditor(params, token = TEST_TOKENS.main) {
  return renderApp(servers, {
    token,
    route: 'EditFile',
    params: {...PARAMS, ...params},
  });
}

async function openCommitSheet(params, token) {
  const app = await openEditor(params, token);
  fireEvent.changeText(await findEditor(), 'Edited\n');
  await pressControl('Review and commit');
  await screen.findByLabelText('Commit message');
  return app;
}

test('the keyboard rewrites nothing in the editor', async () => {
  await openEditor();
  expect((await findEditor()).props).toMatchObject({
    autoCapitalize: 'none',
    autoCorrect: false,
    keyboardType: 'ascii-capable',
    smartInsertDelete: false,
  });
});

test('a file that is not UTF-8 has no editor', async () => {
  await openEditor({path: 'tests/fixtures/latin1.txt'});
  await screen.findByText('This file is not UTF-8 text');
  expect(screen.queryByLabelText('File contents')).toBeNull();
});

test('a paste past the size limit is refused whole', async () => {
  await openEditor();
  fireEvent.changeText(await findEditor(), 'Edited\n');
  fireEvent.changeText(await findEditor(), '中'.repeat(90000));
  await screen.findByText(/up to 256 KB/);
  expect(await findEditor()).toHaveDisplayValue('Edited');
});

test('a draft outlives the deletion of its file', async () => {
  const {store} = await openEditor();
  fireEvent.changeText(await findEditor(), 'Edited\n');
  servers.github.commitFiles(NAME, {
    files: {'README.md': null},
    message: 'Delete',
  });
  await act(async () => store.connection.recordWrite());
  await pressControl('Re-apply your edit');
  await screen.findByText(/Committing creates it again/);
  expect(await findEditor()).toHaveDisplayValue('Edited');
});

test('a deleted file is created again with its BOM and line endings', async () => {
  const path = 'build.bat';
  servers.github.commitFiles(NAME, {files: {[path]: '\uFEFFa\r\nb\r\n'}});
  const {store} = await openEditor({path});
  fireEvent.changeText(await findEditor(), 'a\nc\n');
  servers.github.commitFiles(NAME, {files: {[path]: null}});
  await act(async () => store.connection.recordWrite());
  await pressControl('Re-apply your edit');
  await screen.findByText(/Committing creates it again/);

  await pressControl('Review and commit');
  await pressControl('Commit');

  await screen.findByText('Committed to main');
  expect(String(servers.github.readFile(NAME, path))).toBe('\uFEFFa\r\nc\r\n');
});

test('text typed during a slow commit stays as a draft', async () => {
  const {navigate} = await openCommitSheet();
  const reply = {};
  const until = new Promise(resolve => (reply.release = resolve));
  servers.github.injectFault({method: 'PUT', fault: 'delay', until});
  await pressControl('Commit');
  await pressControl('Close');
  fireEvent.changeText(await findEditor(), 'Edited again');
  reply.release();
  await screen.findByText('Committed to main');
  await navigate('EditFile', PARAMS);
  expect(await findEditor()).toHaveDisplayValue('Edited again');
});

test('a commit that fails after its sheet was closed says so', async () => {
  await openCommitSheet();
  servers.github.injectFault({
    method: 'PUT',
    fault: 'validation',
    message: 'Refused',
  });
  await pressControl('Commit');
  await pressControl('Close');
  await waitFor(() =>
    expect(screen.queryByLabelText('Close')).not.toBeOnTheScreen(),
  );
  expect(await screen.findByText('Refused')).toBeOnTheScreen();
});

test('a commit needs a message', async () => {
  await openCommitSheet();
  fireEvent.changeText(screen.getByLabelText('Commit message'), '  ');
  await pressControl('Commit');
  expect(await screen.findByText('Enter a commit message')).toBeOnTheScreen();
});

test('a protected branch suggests a new branch', async () => {
  await openCommitSheet({branch: 'release/3.1'});
  await screen.findByText(/release\/3.1 is protected/);
  expect(screen.getByRole('tab', {name: 'New branch'})).toBeSelected();
});

test('a commit refused by a branch rule offers a new branch', async () => {
  await openCommitSheet({branch: 'release/3.1'});
  fireEvent.press(screen.getByRole('tab', {name: 'This branch'}));
  await pressControl('Commit');
  await pressControl('Use a new branch');
  expect(screen.getByLabelText('Branch name')).toBeOnTheScreen();
});

test('a workflow file names the missing scope', async () => {
  const path = '.github/workflows/check.yml';
  servers.github.commitFiles(NAME, {
    files: {[path]: 'on: push\n'},
    message: 'Add',
  });
  await openCommitSheet({path}, TEST_TOKENS.publicRepo);
  await pressControl('Commit');
  expect(await screen.findByText(/the workflow scope/)).toBeOnTheScreen();
});
