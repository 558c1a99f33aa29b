import fc from 'fast-check';
import {getRouteForUrl, getUrlForReference} from '../../src/utils/github_links';

const WEB_URL = 'http://127.0.0.1:8090';
const SHA = '0a1b2c3d';

test.each([
  ['', 'Repository', {}],
  ['/', 'Repository', {}],
  ['.git', 'Repository', {}],
  ['?tab=readme-ov-file#usage', 'Repository', {anchor: 'usage'}],
  ['/blob/refs/heads/main/a.js', 'Path', {refAndPath: 'main/a.js'}],
  ['/blame/main/a.js#L7', 'Blame', {refAndPath: 'main/a.js', line: 7}],
  ['/tree/release/3.1/docs', 'Path', {refAndPath: 'release/3.1/docs'}],
  ['/blob/main/a.js#L12', 'Path', {refAndPath: 'main/a.js', line: 12}],
  ['/blob/main/a.js#L12C3-L20C9', 'Path', {refAndPath: 'main/a.js', line: 12}],
  [
    '/blob/main/a.md#%E4%B8%AD',
    'Path',
    {refAndPath: 'main/a.md', anchor: '中'},
  ],
  ['/blob/main/100%25%20%231.txt', 'Path', {refAndPath: 'main/100% #1.txt'}],
  ['/blob/main/100%.txt', 'Path', {refAndPath: 'main/100%.txt'}],
  ['/blame/main/a.js', 'Blame', {refAndPath: 'main/a.js'}],
  ['/commits', 'Repository', {tab: 'commits'}],
  ['/commits/next', 'Repository', {tab: 'commits', ref: 'next'}],
  ['/commits/main/a.js', 'FileHistory', {refAndPath: 'main/a.js'}],
  [`/commit/${SHA}`, 'Commit', {sha: SHA}],
  ['/releases', 'Repository', {tab: 'releases'}],
  ['/releases/latest', 'Release', {}],
  ['/releases/tag/cli/v1.0', 'Release', {tag: 'cli/v1.0'}],
  ['/issues', 'Repository', {tab: 'issues'}],
  ['/issues/new/choose', 'NewIssue', {}],
  ['/issues/7#issuecomment-99', 'Issue', {number: 7, commentId: 99}],
  ['/pulls', 'Repository', {tab: 'pulls'}],
  ['/pull/7', 'PullRequest', {number: 7}],
  ['/pull/7/files', 'PullRequest', {number: 7, tab: 'files'}],
  ['/pull/7#discussion_r1', 'PullRequest', {number: 7, tab: 'files'}],
  ['/pull/7/commits', 'PullRequest', {number: 7, tab: 'commits'}],
  [`/pull/7/commits/${SHA}`, 'Commit', {sha: SHA}],
  ['/pull/new/fix/typo', 'NewPullRequest', {head: 'fix/typo'}],
])('the repository URL ending in "%s" opens %s', (suffix, name, params) => {
  expect(getRouteForUrl(`https://github.com/a/b${suffix}`, WEB_URL)).toEqual({
    name,
    params: {repoFullName: 'a/b', ...params},
  });
});

test.each([
  'https://www.github.com/acme',
  'HTTP://GitHub.com/acme/',
  'starwake://github.com/acme',
  'https://github.com/orgs/acme',
  `${WEB_URL}/acme?tab=repositories`,
])('%s opens the account', url => {
  expect(getRouteForUrl(url, WEB_URL)).toEqual({
    name: 'User',
    params: {login: 'acme'},
  });
});

test.each([
  'https://github.com',
  'https://github.com/settings/tokens',
  'https://github.com/Marketplace',
  'https://github.com/features/actions',
  'https://github.com/sponsors/acme',
  'https://github.com/orgs/acme/people',
  'https://github.com/acme.png',
  'https://github.com/a/b/wiki',
  'https://github.com/a/b/constructor',
  'https://github.com/a/b/issues?q=label%3Abug',
  'https://github.com/a/b/issues/new?title=Crash',
  'https://github.com/a/b/pull/7/checks',
  'https://github.com/a/b/pull/7.diff',
  'https://github.com/a/b/releases/download/v1/a.zip',
  'https://github.com/a/b/blob/main/a.png?raw=true',
  'https://github.com/a/b/blob/main/..%2F..%2Fc',
  'https://github.com.example/a/b',
  'https://github.com@example.com/a/b',
  'https://gist.github.com/a/b',
  'starwake://oauth?code=1',
])('%s has no screen', url => {
  expect(getRouteForUrl(url, WEB_URL)).toBeNull();
});

test('no path makes the parser throw', () => {
  const part = fc.oneof(
    fc.constantFrom('a', 'b', 'blob', 'pull', 'issues', '7', '%', '\n'),
    fc.string({unit: 'binary'}),
  );
  fc.assert(
    fc.property(fc.array(part), parts => {
      const route = getRouteForUrl(`${WEB_URL}/${parts.join('/')}`, WEB_URL);
      return route === null || typeof route.name === 'string';
    }),
    {seed: 1},
  );
});

test.each([
  [' a/b ', `${WEB_URL}/a/b`],
  ['a/b#7', `${WEB_URL}/a/b/issues/7`],
  ['a/b#usage', `${WEB_URL}/a/b#usage`],
  ['@acme', `${WEB_URL}/acme`],
  ['github.com/a/b', 'https://github.com/a/b'],
  ['git@github.com:a/b.git', 'https://github.com/a/b.git'],
  ['https://github.com/a/b/wiki', 'https://github.com/a/b/wiki'],
  ['pdf parser', null],
  ['repo:a/b', null],
  ['a/b parser', null],
  ['https://example.com/a/b', null],
])('the typed reference "%s" stands for %s', (text, expected) => {
  expect(getUrlForReference(text, WEB_URL)).toBe(expected);
});
