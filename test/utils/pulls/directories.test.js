import {rankDirectories} from '../../../src/utils/pulls/directories';

test.each([
  ['no files', {}, []],
  [
    'most changed lines first',
    {'a/x.js': 2, 'b/x.js': 3, 'a/y.js': 2, 'z.js': 1},
    ['a', 'b', ''],
  ],
  [
    'two levels at most',
    {'src/api/github/x.js': 2, 'test/x.js': 1},
    ['src/api', 'test'],
  ],
  [
    'one level below a shared directory',
    {'a/b/c/d/x.js': 2, 'a/b/e/x.js': 1},
    ['a/b/c', 'a/b/e'],
  ],
  [
    'without generated files',
    {'package-lock.json': 900, 'src/x.js': 1},
    ['src'],
  ],
])('directories are ranked: %s', (_, additionsByPath, expected) => {
  const files = Object.entries(additionsByPath).map(
    ([filename, additions]) => ({filename, additions, deletions: 0}),
  );

  expect(rankDirectories(files).map(({path}) => path)).toEqual(expected);
});
