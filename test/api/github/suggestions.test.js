import {waitFor} from '@testing-library/react-native';
import {TEST_TOKENS} from '../../../dev/test_logins';
import {applySuggestion} from '../../../src/api/github/suggestions';
import {createTestStore} from '../../support/create_test_store';
import {setUpTestServers} from '../../support/test_servers';

const servers = setUpTestServers();
const REPOSITORY = 'acme/pagefold';
const BRANCH = 'suggestion-target';
const PATH = 'notes/list.txt';

/** Opens a pull request that adds PATH, with a thread on `b` or on the given lines. */
async function setUpSuggestion({
  content = 'a\nb\nc\n',
  position = {line: 2},
  headFullName = REPOSITORY,
  token = TEST_TOKENS.main,
  ...pullFields
} = {}) {
  const {github} = servers;
  const {number} = github.addPullRequest(REPOSITORY, {
    title: 'Add a list',
    headRef: BRANCH,
    headFullName,
    files: {[PATH]: content},
    ...pullFields,
  });
  github.addReviewThread(REPOSITORY, number, {
    path: PATH,
    body: 'See the suggestion',
    ...position,
  });
  const getThread = () => github.listReviewThreads(REPOSITORY, number)[0];
  const {api} = await createTestStore(servers, {token});
  return {
    number,
    getThread,
    readText: () => github.readFile(headFullName, PATH, BRANCH).toString(),
    pushText: text =>
      github.commitFiles(headFullName, {
        branch: BRANCH,
        message: 'Push meanwhile',
        files: {[PATH]: text},
      }),
    apply: (suggestedLines, expectedLines = ['b']) =>
      applySuggestion(
        api,
        {repoFullName: REPOSITORY, number, login: 'sample-dev'},
        {
          threadId: getThread().id,
          author: {id: 7, login: 'reviewer'},
          expectedLines,
          suggestedLines,
        },
      ),
  };
}

test.each([
  ['one line', 'a\nb\nc\n', ['x'], 'a\nx\nc\n'],
  ['a deletion', 'a\nb\nc\n', [], 'a\nc\n'],
  ['a CRLF file', 'a\r\nb\r\n', ['x', 'y'], 'a\r\nx\r\ny\r\n'],
  ['a BOM and no final newline', '\uFEFFa\nb', ['é'], '\uFEFFa\né'],
])('commits the exact bytes for %s', async (_, content, lines, expected) => {
  const {apply, readText} = await setUpSuggestion({content});

  await apply(lines);

  expect(readText()).toBe(expected);
});

test('replaces a range', async () => {
  const {apply, readText} = await setUpSuggestion({
    position: {startLine: 1, line: 2},
  });

  await apply(['x'], ['a', 'b']);

  expect(readText()).toBe('x\nc\n');
});

test('credits the suggestion’s author', async () => {
  const {apply} = await setUpSuggestion();

  await apply(['x']);

  expect(servers.github.listCommits(REPOSITORY, BRANCH)[0].message).toContain(
    '\n\nCo-authored-by: reviewer <7+reviewer@users.noreply.github.com>',
  );
});

test('keeps an executable file executable', async () => {
  const {apply} = await setUpSuggestion({
    content: {content: 'a\nb\n', mode: '100755'},
  });

  await apply(['x']);

  expect(servers.github.getEntry(REPOSITORY, PATH, BRANCH).mode).toBe('100755');
});

test.each([
  ['an ordinary file', 'a\nb\nc\n'],
  ['an executable', {content: 'a\nb\nc\n', mode: '100755'}],
])('commits %s to a fork that allows maintainer edits', async (_, content) => {
  const {apply, readText} = await setUpSuggestion({
    content,
    headFullName: 'newcomer/pagefold',
    maintainerCanModify: true,
  });

  await apply(['x']);

  expect(readText()).toBe('a\nx\nc\n');
});

test('follows its line when a push has moved it', async () => {
  const {apply, pushText, readText} = await setUpSuggestion();
  pushText('b\nnew\na\nb\nc\n');

  await apply(['x']);

  expect(readText()).toBe('b\nnew\na\nx\nc\n');
});

test('refuses when a push has changed its line', async () => {
  const {apply, pushText, readText} = await setUpSuggestion();
  pushText('a\nB\nc\n');

  await expect(apply(['x'])).rejects.toThrow('These lines have changed');
  expect(readText()).toBe('a\nB\nc\n');
});

test('does not overwrite a push that lands just before its commit', async () => {
  const {apply, pushText, readText} = await setUpSuggestion();
  let releaseWrite;
  servers.github.injectFault({
    method: 'PUT',
    fault: 'delay',
    until: new Promise(resolve => (releaseWrite = resolve)),
  });
  const result = apply(['x']);
  await waitFor(() =>
    expect(servers.github.requests.at(-1).method).toBe('PUT'),
  );

  pushText('a\nb\nc\nd\n');
  releaseWrite();

  await expect(result).rejects.toThrow('has changed on GitHub');
  expect(readText()).toBe('a\nb\nc\nd\n');
});

test('commits once when the reply is lost', async () => {
  const {apply, readText} = await setUpSuggestion();
  servers.github.injectFault({method: 'PUT', fault: 'apply_then_drop'});

  await apply(['b', 'x']);

  expect(readText()).toBe('a\nb\nx\nc\n');
});

test('a failed resolve leaves the commit and says so', async () => {
  const {apply, readText} = await setUpSuggestion();
  servers.github.injectFault({
    path: '/graphql',
    fault: 'server_error',
    skip: 1,
  });

  expect(await apply(['x'])).toEqual({hasFailedToResolve: true});
  expect(readText()).toBe('a\nx\nc\n');
});

test.each([
  ['read access only', {token: TEST_TOKENS.second}, 'You cannot commit'],
  ['a token without scopes', {token: TEST_TOKENS.noScopes}, 'lacks permission'],
  [
    'a fork that allows no maintainer edits',
    {headFullName: 'newcomer/pagefold', maintainerCanModify: false},
    'You cannot commit',
  ],
  [
    'a file that is not UTF-8',
    {content: Buffer.from('caf\xe9\nb\n', 'latin1')},
    'is not UTF-8 text',
  ],
  [
    'a resolved thread',
    {position: {line: 2, resolvedBy: 'reviewer'}},
    'resolved',
  ],
])('refuses with %s', async (_, options, expectedMessage) => {
  const {apply, readText} = await setUpSuggestion(options);
  const textBefore = readText();

  await expect(apply(['x'])).rejects.toThrow(expectedMessage);
  expect(readText()).toBe(textBefore);
});

test('refuses once the pull request is closed', async () => {
  const {apply, number} = await setUpSuggestion();
  servers.github.getPullRequest(REPOSITORY, number).state = 'closed';

  await expect(apply(['x'])).rejects.toThrow('no longer open');
});

test('refuses once the fork is deleted', async () => {
  const {apply} = await setUpSuggestion({headFullName: 'newcomer/pagefold'});
  servers.github.deleteRepository('newcomer/pagefold');

  await expect(apply(['x'])).rejects.toThrow(/deleted|no longer open/);
});
