import {TEST_TOKENS} from '../../../dev/test_logins';
import {createEditableFileRequest} from '../../../src/api/github/editable_files';
import {commitFile} from '../../../src/api/github/file_writes';
import {createTestStore} from '../../support/create_test_store';
import {setUpTestServers} from '../../support/test_servers';

const NAME = 'acme/pagefold';
const SCRIPT = 'scripts/release.sh';
const servers = setUpTestServers();
let api;

beforeEach(async () => {
  ({api} = await createTestStore(servers, {token: TEST_TOKENS.main}));
});

function buildChange({path = 'README.md', branch = 'main', ...fields} = {}) {
  const sha = servers.github.getEntry(NAME, path, branch)?.sha ?? null;
  return {repoFullName: NAME, branch, message: 'Change', path, sha, ...fields};
}

const readText = (path, ref) =>
  servers.github.readFile(NAME, path, ref)?.toString();
const countCommits = ref => servers.github.listCommits(NAME, ref).length;

test.each([
  ['docs/index.md', 'symlink'],
  ['vendor/ocr', 'notFile'],
  ['docs', 'notFile'],
  ['models/layout.onnx', 'lfs'],
  ['tests/fixtures/latin1.txt', 'notText'],
  ['docs/images/conversion.png', 'notText'],
  ['README.md/child', 'missing'],
  ['absent.txt', 'missing'],
])('%s is refused for editing as %s', async (path, refusal) => {
  const request = createEditableFileRequest({
    repoFullName: NAME,
    ref: 'main',
    path,
  });
  expect(await api.fetchBody(request)).toMatchObject({refusal});
});

test('an oversized file is refused without downloading it', async () => {
  const request = createEditableFileRequest({
    repoFullName: 'sample-dev/large-files',
    ref: 'main',
    path: 'measurements.csv',
  });
  expect(await api.fetchBody(request)).toMatchObject({refusal: 'tooLarge'});
  expect(
    servers.github.requests.filter(({path}) => path.includes('/blobs/')),
  ).toEqual([]);
});

test('a path and a branch that need encoding take a commit', async () => {
  const [path, branch] = ['tests/fixtures/100% done #1.txt', 'docs/中文#1'];
  await commitFile(api, buildChange({path, branch, text: '完成 🎉'}));
  expect(readText(path, branch)).toBe('完成 🎉');
});

test('an edit keeps the executable mode', async () => {
  await commitFile(api, buildChange({path: SCRIPT, text: 'exit 0\n'}));
  expect(readText(SCRIPT)).toBe('exit 0\n');
  expect(servers.github.getEntry(NAME, SCRIPT).mode).toBe('100755');
});

test.each([SCRIPT, 'docs/index.md', 'docs/images/conversion.png'])(
  'renaming %s is one commit that keeps its content and mode',
  async path => {
    const {mode, sha} = servers.github.getEntry(NAME, path);
    const [commitCount, paths] = [
      countCommits(),
      servers.github.listFiles(NAME),
    ];
    await commitFile(api, buildChange({path, newPath: 'moved/file'}));
    expect(servers.github.getEntry(NAME, 'moved/file')).toMatchObject({
      mode,
      sha,
    });
    expect(servers.github.listFiles(NAME).sort()).toEqual(
      paths.map(each => (each === path ? 'moved/file' : each)).sort(),
    );
    expect(countCommits()).toBe(commitCount + 1);
  },
);

test('deleting a symlink keeps its target', async () => {
  const paths = servers.github.listFiles(NAME);
  await commitFile(api, buildChange({path: 'docs/index.md', text: null}));
  expect(servers.github.listFiles(NAME)).toEqual(
    paths.filter(path => path !== 'docs/index.md'),
  );
});

test.each([
  [{newPath: SCRIPT}, `${SCRIPT} already exists on main`],
  [{newPath: 'docs'}, 'docs already exists on main'],
  [
    {newPath: `${SCRIPT}/a`},
    `${SCRIPT} is a file, so it cannot hold other files`,
  ],
  [{sha: null, text: 'a'}, 'README.md already exists on main'],
  [
    {text: 'a', newBranch: 'release/3.1'},
    'A branch named release/3.1 already exists',
  ],
])('%j overwrites nothing', async (fields, message) => {
  const sha = servers.github.getSha(NAME);
  await expect(commitFile(api, buildChange(fields))).rejects.toThrow(message);
  expect(servers.github.getSha(NAME)).toBe(sha);
});

test('an empty repository takes its first file', async () => {
  const repoFullName = 'sample-dev/empty';
  await commitFile(
    api,
    buildChange({repoFullName, sha: null, text: 'First\n'}),
  );
  expect(servers.github.listFiles(repoFullName)).toEqual(['README.md']);
});

test('a workflow file needs the workflow scope', async () => {
  const store = await createTestStore(servers, {token: TEST_TOKENS.publicRepo});
  const change = buildChange({newPath: '.github/workflows/new.yml'});
  await expect(commitFile(store.api, change)).rejects.toMatchObject({
    kind: 'permission',
  });
});

test('a reader is told that write access is missing', async () => {
  const store = await createTestStore(servers, {token: TEST_TOKENS.second});
  await expect(commitFile(store.api, buildChange({text: 'a'}))).rejects.toThrow(
    'You do not have write access',
  );
});

test('a branch rule is not reported as a stale file', async () => {
  const change = buildChange({branch: 'release/3.1', text: 'a'});
  await expect(commitFile(api, change)).rejects.toThrow(
    'through a pull request',
  );
});

test('a new file on a deleted branch names the branch', async () => {
  const change = {...buildChange({path: 'new.txt', text: 'a'}), branch: 'gone'};
  await expect(commitFile(api, change)).rejects.toThrow(
    'The branch gone no longer exists',
  );
});

describe('a commit to a new branch that fails before its last request', () => {
  const commitChange = () =>
    commitFile(api, buildChange({text: 'a', newBranch: 'fix'}));
  let error;

  beforeEach(async () => {
    servers.github.injectFault({path: /git\/commits/, fault: 'server_error'});
    error = await commitChange().catch(commitError => commitError);
  });

  test('says that nothing was committed', () => {
    expect(error.message).toContain('Nothing was committed');
  });

  test('leaves no branch', () => {
    expect(servers.github.listBranches(NAME)).not.toContain('fix');
  });

  test('can be retried', async () => {
    await commitChange();
    expect(readText('README.md', 'fix')).toBe('a');
  });
});

describe.each([
  ['an edit', {text: 'é\r\n'}],
  ['a deletion', {text: null}],
  ['a rename', {newPath: 'GUIDE.md'}],
  ['a commit to a new branch', {text: 'a', newBranch: 'fix'}],
])('%s', (_, fields) => {
  test('is not applied twice', async () => {
    const [change, commitCount] = [buildChange(fields), countCommits()];
    await commitFile(api, change);
    await commitFile(api, change);
    expect(countCommits(fields.newBranch)).toBe(commitCount + 1);
  });

  test('is refused after another change to the file', async () => {
    const change = buildChange(fields);
    servers.github.commitFiles(NAME, {
      files: {'README.md': 'Other'},
      message: 'Other',
    });
    await expect(commitFile(api, change)).rejects.toMatchObject({
      isStaleFile: true,
    });
    expect(readText('README.md')).toBe('Other');
  });
});
