import {getPatchLines} from '../../../src/utils/diff/patches';
import {createLineAnchor} from '../../../src/utils/review/anchors';
import {
  createAnnotations,
  groupThreads,
} from '../../../src/utils/review/threads';

const FILE = {
  filename: 'a.js',
  sha: 'blob',
  commitSha: 'head',
  patch: '@@ -1,2 +1,3 @@\n start\n-old\n+first\n+second',
};

function buildComment(fields) {
  return {
    id: 1,
    path: 'a.js',
    commit_id: 'head',
    side: 'RIGHT',
    line: 2,
    diff_hunk: '@@ -1,2 +1,3 @@\n start\n-old\n+first',
    ...fields,
  };
}

function annotate({comments = [], ...options}) {
  return createAnnotations({
    files: [FILE],
    threads: groupThreads(comments),
    drafts: [],
    headSha: 'head',
    hasAllFiles: true,
    ...options,
  });
}

function getTexts(annotation) {
  return annotation.lines?.map(line => line.text) ?? null;
}

test.each([
  ['an added line', {}, ['first']],
  ['a removed line', {side: 'LEFT', diff_hunk: '@@ -2 +1,0 @@\n-old'}, ['old']],
  [
    'the left of an unchanged line',
    {side: 'LEFT', line: 1, diff_hunk: '@@ -1 +1 @@\n start'},
    ['start'],
  ],
  ['a range', {start_line: 1, start_side: 'RIGHT'}, ['start', 'old', 'first']],
])('a thread on %s is placed there', (_, fields, expectedTexts) => {
  const [annotation] = annotate({comments: [buildComment(fields)]});

  expect(getTexts(annotation)).toEqual(expectedTexts);
});

test.each([
  ['is outdated', {line: null, original_line: 2}],
  ['was read at another head', {commit_id: 'newer'}],
  ['names a line with other text', {line: 3}],
  ['names a line outside the diff', {line: 40}],
  ['is on the whole file', {subject_type: 'file'}],
])('a thread that %s is on no line', (_, fields) => {
  const [annotation] = annotate({comments: [buildComment(fields)]});

  expect(annotation).toMatchObject({path: 'a.js', lineIndex: undefined});
});

test('replies join the thread of their first comment', () => {
  const threads = groupThreads([
    buildComment({id: 1}),
    buildComment({id: 2}),
    buildComment({id: 3, in_reply_to_id: 1}),
  ]);

  expect(threads.map(({comments}) => comments.map(({id}) => id))).toEqual([
    [1, 3],
    [2],
  ]);
});

test.each([
  [false, 0],
  [true, 1],
])(
  'with hasAllFiles %s, a thread on another file gives %i annotations',
  (hasAllFiles, count) => {
    const comments = [buildComment({path: 'reverted.js'})];

    expect(annotate({comments, hasAllFiles})).toHaveLength(count);
  },
);

test.each([
  [
    'keeps its line after a push to other files',
    {commitSha: 'newer'},
    ['first'],
  ],
  ['leaves its line when its file changes', {sha: 'newer blob'}, null],
])('an unsent comment %s', (_, fileFields, expectedTexts) => {
  const anchor = createLineAnchor(FILE, [getPatchLines(FILE)[3]], 'head');
  const storedDraft = JSON.parse(JSON.stringify({startedAt: 1, anchor}));

  const [annotation] = annotate({
    files: [{...FILE, ...fileFields}],
    drafts: [storedDraft],
  });

  expect(getTexts(annotation)).toEqual(expectedTexts);
});
