import fc from 'fast-check';
import {formatRef, splitRefAndPath} from '../../src/utils/refs';

test.each([
  ['main/docs/a.md', ['main'], {ref: 'main', path: 'docs/a.md'}],
  [
    'release/3.1/a',
    ['release/3', 'release/3.1'],
    {ref: 'release/3.1', path: 'a'},
  ],
  ['v1/beta/a', ['v1', 'v1/beta'], {ref: 'v1/beta', path: 'a'}],
  ['release/3.1', ['release/3.1'], {ref: 'release/3.1', path: ''}],
  ['main/docs/', ['main'], {ref: 'main', path: 'docs'}],
  ['maintenance/a', ['main'], null],
])('%s splits by the refs %j', (refAndPath, refNames, expected) => {
  expect(splitRefAndPath(refAndPath, refNames)).toEqual(expected);
});

test('any joined ref and path split back', () => {
  const name = fc
    .array(fc.stringMatching(/^[a-z #%中.]{1,6}$/), {minLength: 1})
    .map(segments => segments.join('/'));
  fc.assert(
    fc.property(name, name, (ref, path) => {
      expect(splitRefAndPath(`${ref}/${path}`, [ref])).toEqual({ref, path});
    }),
    {seed: 1},
  );
});

test.each([
  ['a'.repeat(40), 'aaaaaaa'],
  ['deadbeefcafe', 'deadbeefcafe'],
])('the ref %s is shown as %s', (ref, expected) => {
  expect(formatRef(ref)).toBe(expected);
});
