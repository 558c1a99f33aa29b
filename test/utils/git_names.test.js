import {spawnSync} from 'node:child_process';
import fc from 'fast-check';
import {
  cleanFilePath,
  cleanName,
  getBranchNameError,
  getFilePathError,
  getRepositoryNameError,
} from '../../src/utils/git_names';

test.each([
  [' docs / 使用 指南.md ', 'docs/使用 指南.md'],
  ['/docs/a.md', 'docs/a.md'],
  ['./.gitignore', '.gitignore'],
])('the typed path "%s" is the valid path %s', (typedPath, expected) => {
  expect(cleanFilePath(typedPath)).toBe(expected);
  expect(getFilePathError(expected)).toBeUndefined();
});

test.each([
  ['', 'Enter a file name'],
  ['docs/', 'Enter a file name'],
  ['a//b', 'two slashes'],
  ['../a', 'without . or ..'],
  ['a/.GIT/config', 'reserves'],
  ['a\tb', 'tabs'],
  ['中'.repeat(86), '255 bytes'],
])('the path "%s" is refused with its cause', (path, cause) => {
  expect(getFilePathError(path)).toContain(cause);
});

test('the words of a name are joined with hyphens', () => {
  expect(cleanName('  fix the  typo\n')).toBe('fix-the-typo');
});

test.each([
  ['', 'Enter a branch name'],
  ['a..b', 'cannot contain ..'],
  ['what?', 'cannot contain ?'],
  ['-a', 'cannot start with -'],
  ['refs/heads/a', 'cannot start with refs/'],
  ['a.lock', 'cannot end with .lock'],
  ['HEAD', 'reserves'],
  ['a'.repeat(245), '244 bytes'],
])('the branch name "%s" is refused with its cause', (name, cause) => {
  expect(getBranchNameError(name)).toContain(cause);
});

test('a branch name is valid exactly when git accepts it', () => {
  const unit = fc.constantFrom(
    'a',
    'b',
    '中',
    '#',
    '.',
    '/',
    '@',
    '{',
    '.lock',
    '~',
  );
  fc.assert(
    fc.property(fc.string({unit, minLength: 2, maxLength: 5}), name => {
      const {status} = spawnSync('git', [
        'check-ref-format',
        `refs/heads/${name}`,
      ]);
      expect(getBranchNameError(name) === undefined).toBe(status === 0);
    }),
    {seed: 1},
  );
});

test.each([
  ['', 'Enter a repository name'],
  ['go🚀', 'not 🚀'],
  ['..', 'reserves'],
  ['app.git', 'cannot end with .git'],
  ['a'.repeat(101), '100 characters'],
])('the repository name "%s" is refused with its cause', (name, cause) => {
  expect(getRepositoryNameError(name)).toContain(cause);
});
