import {createChangePreview} from '../../src/utils/change_preview';

test.each([
  [
    {sha: 'a', oldText: 'a\nb\n', text: 'a\nc\n'},
    {
      status: 'modified',
      additions: 1,
      deletions: 1,
      patch: '@@ -1,2 +1,2 @@\n a\n-b\n+c',
    },
  ],
  [
    {sha: null, text: 'a'},
    {
      status: 'added',
      patch: '@@ -0,0 +1,1 @@\n+a\n\\ No newline at end of file',
    },
  ],
  [
    {sha: 'a', oldText: 'a\n', text: null},
    {status: 'removed', patch: '@@ -1,1 +0,0 @@\n-a'},
  ],
  [
    {sha: 'a', newPath: 'new'},
    {status: 'renamed', filename: 'new', previous_filename: 'old', patch: ''},
  ],
])('the change %j is previewed', (change, expected) => {
  expect(createChangePreview({path: 'old', ...change})).toMatchObject(expected);
});

test('a rewrite beyond the diff limit is previewed as a replacement', () => {
  const change = {
    path: 'a',
    sha: 'a',
    oldText: 'a\n'.repeat(2000),
    text: 'b\n'.repeat(3000),
  };
  expect(createChangePreview(change)).toMatchObject({
    additions: 3000,
    deletions: 2000,
  });
});
