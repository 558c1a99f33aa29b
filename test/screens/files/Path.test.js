import {StackActions} from '@react-navigation/native';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../../dev/test_logins';
import {renderApp} from '../../support/render_app';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const NAME = 'acme/pagefold';
const SOURCE_PATH = 'pagefold/convert.py';
const RECORDS = {repoFullName: 'sample-dev/large-files', path: 'records'};

function openPath(params, token) {
  return renderApp(servers, {
    token,
    route: 'Path',
    params: {repoFullName: NAME, ...params},
  });
}

function openNewFile(path, content) {
  const repoFullName = 'sample-dev/dotfiles';
  servers.github.commitFiles(repoFullName, {files: {[path]: content}});
  return openPath({repoFullName, path});
}

async function openMenu(label = 'File actions') {
  fireEvent.press(await screen.findByLabelText(label));
}

function waitForResponses() {
  return waitFor(() =>
    expect(servers.github.requests.every(({status}) => status)).toBe(true),
  );
}

describe('what a path holds', () => {
  test.each([
    ['tests/fixtures/report.pdf', 'Binary file'],
    ['tests/fixtures/latin1.txt', /^Not UTF-8/],
    ['models/layout.onnx', 'Stored with Git LFS'],
    ['docs/index.md', /^Symbolic link to /],
    ['docs/fixtures', 'Symbolic link'],
    ['vendor/ocr', 'Submodule'],
    ['docs/images/logo-light.svg', / × /],
    ['missing.txt', /^main has no missing.txt/],
  ])('%s shows %s', async (path, text) => {
    await openPath({path});

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('a hidden repository is not reported as a missing path', async () => {
    await openPath({repoFullName: 'sample-dev/private-notes', path: 'a.md'});

    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });

  test('a bitmap is measured from its bytes', async () => {
    const gif = Buffer.from('GIF89a\x03\0\x02\0\0\0\0;', 'latin1');

    await openNewFile('dot.gif', gif);

    expect(await screen.findByText(/^3 × 2 /)).toBeOnTheScreen();
  });

  test('a file without bytes says that it is empty', async () => {
    await openNewFile('.keep', '');

    expect(await screen.findByText('This file is empty')).toBeOnTheScreen();
  });

  test.each([
    ['text', 'first row\n', 'first row'],
    ['binary', '\0', 'Binary file'],
  ])('a %s file over 1 MB loads on request', async (_, start, text) => {
    await openNewFile('data', start + `${'x'.repeat(999)}\n`.repeat(1100));

    fireEvent.press(await screen.findByLabelText('Show file'));

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('a file over 5 MB is left to GitHub', async () => {
    await openNewFile('data', 'x'.repeat(6e6));

    expect(await screen.findByText('Too large to show')).toBeOnTheScreen();
  });

  test('a symlink to a directory can be followed', async () => {
    await openPath({path: 'docs/fixtures'});

    fireEvent.press(await screen.findByLabelText('Follow link'));

    expect(await screen.findByText('report.pdf')).toBeOnTheScreen();
  });

  test('a directory over 1,000 entries is complete', async () => {
    await openPath(RECORDS);

    expect(
      await screen.findByLabelText('Filter 1,200 entries'),
    ).toBeOnTheScreen();
  });

  test('a directory whose tree fails says that it is incomplete', async () => {
    servers.github.injectFault({path: /git\/trees/, fault: 'server_error'});

    await openPath(RECORDS);

    expect(await screen.findByText(/^Only the first 1,000/)).toBeOnTheScreen();
  });
});

describe('a link’s ref and path', () => {
  const PATH = 'notes/100% 完成 #1.txt';

  test.each(['main', 'docs/中文#1', 'release/3.1'])(
    'split on the branch %s',
    async branch => {
      servers.github.commitFiles(NAME, {branch, files: {[PATH]: 'found'}});

      await openPath({refAndPath: `${branch}/${PATH}`});

      expect(await screen.findByText('found')).toBeOnTheScreen();
    },
  );

  test.each([
    ['a tag with a slash', () => 'cli/1.0'],
    ['HEAD', () => 'HEAD'],
    ['an abbreviated sha', sha => sha.slice(0, 8)],
  ])('split on %s', async (_, getRef) => {
    const sha = servers.github.commitFiles(NAME, {files: {[PATH]: 'found'}});
    servers.github.addRelease(NAME, {tag: 'cli/1.0'});

    await openPath({refAndPath: `${getRef(sha)}/${PATH}`});

    expect(await screen.findByText('found')).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  test('Markdown switches to its source', async () => {
    await openNewFile('notes.md', '# Title');
    await screen.findByText('Title');

    fireEvent.press(screen.getByRole('tab', {name: 'Source'}));

    expect(screen.getByText('# Title')).toBeOnTheScreen();
  });

  test('Find counts matches', async () => {
    await openNewFile('notes.md', 'tea\ncoffee\nTea\n');

    fireEvent.press(await screen.findByLabelText('Find'));
    fireEvent.changeText(screen.getByLabelText('Find in file'), 'tea');

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  });

  test('the wrap button changes the setting', async () => {
    const {store} = await openPath({path: SOURCE_PATH});

    fireEvent.press(await screen.findByLabelText('Unwrap lines'));

    expect(store.settings.wrapsCode).toBe(false);
  });

  test('Copy contents keeps line endings', async () => {
    const {services} = await openNewFile('a.bat', 'a\r\nb\r\n');

    await openMenu();
    fireEvent.press(screen.getByRole('menuitem', {name: 'Copy contents'}));

    expect(services.clipboard.setText).toHaveBeenCalledWith('a\r\nb\r\n');
  });

  test('Select text shows markup in code as text', async () => {
    await openNewFile('a.html', '<b>a</b>\n');

    await openMenu();
    fireEvent.press(screen.getByRole('menuitem', {name: 'Select text'}));

    const webView = await screen.findByLabelText('Selectable text');
    expect(webView.props.html).toContain('&lt;b&gt;a&lt;/b&gt;');
  });

  test('Back leaves fullscreen before it leaves the file', async () => {
    const {navigation} = await openPath({path: SOURCE_PATH});
    fireEvent.press(await screen.findByLabelText('Fullscreen'));

    await act(async () => navigation.goBack());

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Path',
      params: {isFullscreen: false},
    });
  });

  test('a covered fullscreen file does not stop its stack from closing', async () => {
    const {navigation, navigate} = await openPath({path: SOURCE_PATH});
    fireEvent.press(await screen.findByLabelText('Fullscreen'));
    await navigate('Repository', {repoFullName: NAME});

    await act(async () => navigation.dispatch(StackActions.popToTop()));

    expect(navigation.getCurrentRoute().name).toBe('Trending');
  });
});

describe('write entries', () => {
  test.each([
    ['the default branch', undefined, 'main', TEST_TOKENS.main],
    ['another branch', 'docs/中文#1', 'docs/中文#1', TEST_TOKENS.main],
    ['a token without scopes', undefined, 'main', TEST_TOKENS.noScopes],
  ])('Edit opens the editor for %s', async (_, ref, branch, token) => {
    const {navigation} = await openPath({ref, path: SOURCE_PATH}, token);

    fireEvent.press(await screen.findByLabelText('Edit'));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'EditFile',
      params: {repoFullName: NAME, branch, path: SOURCE_PATH},
    });
  });

  test.each([
    ['signed out', {}, undefined],
    ['with read access', {}, TEST_TOKENS.second],
    ['on a tag', {ref: 'v3.2.0'}, TEST_TOKENS.main],
    ['through a symlink', {path: 'docs/index.md'}, TEST_TOKENS.main],
    [
      'in an archived repository',
      {repoFullName: 'acme/legacy-converter', path: 'README.rst'},
      TEST_TOKENS.main,
    ],
  ])('a file cannot be changed %s', async (_, params, token) => {
    await openPath({path: SOURCE_PATH, ...params}, token);
    await screen.findByLabelText('File actions');
    await waitForResponses();

    await openMenu();

    expect(screen.getByRole('menuitem', {name: 'History'})).toBeOnTheScreen();
    expect(screen.queryByRole('menuitem', {name: 'Delete'})).toBeNull();
  });

  test('a file that is not UTF-8 can be renamed but not edited', async () => {
    await openPath({path: 'tests/fixtures/latin1.txt'}, TEST_TOKENS.main);

    await openMenu();

    await screen.findByRole('menuitem', {name: 'Rename'});
    expect(screen.queryByLabelText('Edit')).toBeNull();
  });

  test('New file starts in the open directory', async () => {
    const {navigation} = await openPath({path: 'docs'}, TEST_TOKENS.main);

    await openMenu('Folder actions');
    fireEvent.press(await screen.findByRole('menuitem', {name: 'New file'}));

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'NewFile',
      params: {repoFullName: NAME, branch: 'main', directory: 'docs'},
    });
  });
});
