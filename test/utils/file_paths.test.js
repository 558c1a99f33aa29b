import {listParentPaths, resolveRelativePath} from '../../src/utils/file_paths';

test.each([
  ['a/b/c.md', ['a', 'a/b']],
  ['c.md', []],
])('the parents of %s are %j', (path, expected) => {
  expect(listParentPaths(path)).toEqual(expected);
});

test.each([
  ['docs/link', '../tests/fixtures/', 'tests/fixtures'],
  ['docs/link', './a', 'docs/a'],
  ['docs/link', '..', ''],
  ['docs/link', '../../a', null],
  ['docs/link', '/etc/hosts', null],
])('from %s, %s resolves to %j', (path, target, expected) => {
  expect(resolveRelativePath(path, target)).toBe(expected);
});
