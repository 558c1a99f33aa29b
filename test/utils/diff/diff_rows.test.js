import fc from 'fast-check';
import {createDiffRows, getDiffRowKey} from '../../../src/utils/diff/diff_rows';
import {getLinePosition} from '../../../src/utils/diff/patches';
import {
  fileFormat,
  joinLines,
  lineText,
  runGitDiff,
} from '../../support/git_diff';

const PROPERTY_OPTIONS = {seed: 482, numRuns: 120};

// Most lines stay, so that a patch has several hunks.
const lineEdit = fc.oneof(
  {weight: 12, arbitrary: lineText.map(text => [text, text])},
  lineText.map(text => [text, null]),
  lineText.map(text => [null, text]),
);

const fileChange = fc
  .tuple(
    fc.array(lineEdit, {maxLength: 80, size: 'max'}),
    fileFormat,
    fileFormat,
  )
  .map(([edits, oldFormat, {hasFinalNewline}]) => {
    const getSide = index =>
      edits.map(edit => edit[index]).filter(text => text !== null);
    const [LEFT, RIGHT] = [getSide(0), getSide(1)];
    const patch = runGitDiff(
      joinLines(LEFT, oldFormat),
      joinLines(RIGHT, {...oldFormat, hasFinalNewline}),
    );
    return {linesBySide: {LEFT, RIGHT}, patch};
  });

function createRows(patch, annotations = []) {
  const file = {filename: 'a.js', additions: 1, deletions: 1, patch};
  return createDiffRows([file], {annotations, isCollapsed: () => false}).rows;
}

function listLines(patch) {
  return createRows(patch)
    .filter(row => row.type === 'line')
    .map(row => row.line);
}

test('each row’s side and line number address its text in the file that git compared', () => {
  fc.assert(
    fc.property(fileChange, ({linesBySide, patch}) => {
      const lines = listLines(patch);

      expect(lines.map(line => line.text)).toEqual(
        lines
          .map(getLinePosition)
          .map(({side, line}) => linesBySide[side][line - 1]),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('the rows hold every change: without them the two files are equal', () => {
  fc.assert(
    fc.property(fileChange, ({linesBySide, patch}) => {
      const changes = listLines(patch)
        .filter(line => line.type !== 'context')
        .map(getLinePosition);
      const listUnchangedLines = side =>
        linesBySide[side].filter(
          (_, index) =>
            !changes.some(
              each => each.side === side && each.line === index + 1,
            ),
        );

      expect(listUnchangedLines('LEFT')).toEqual(listUnchangedLines('RIGHT'));
    }),
    PROPERTY_OPTIONS,
  );
});

test('syntax colours and word marks leave each line’s text as it is', () => {
  fc.assert(
    fc.property(fileChange, ({patch}) => {
      const rows = createRows(patch).filter(row => row.type === 'line');
      const joinTokens = ({line, patch: {getTokens}}) =>
        getTokens(line)
          .map(token => token.text)
          .join('');

      expect(rows.map(joinTokens)).toEqual(rows.map(row => row.line.text));
    }),
    {...PROPERTY_OPTIONS, numRuns: 40},
  );
});

test('an annotation follows the last row of a very long line', () => {
  const rows = createRows(`@@ -0,0 +1,2 @@\n+${'x'.repeat(1500)}\n+y`, [
    {key: 'note', path: 'a.js', lineIndex: 1},
  ]);

  expect(rows.map(row => row.type).join(' ')).toBe(
    'file hunk line line annotation line',
  );
});

test('every row has its own key', () => {
  const rows = createRows(`@@ -1 +1,2 @@\n-x\n+${'x'.repeat(1500)}\n+x`);

  expect(new Set(rows.map(getDiffRowKey)).size).toBe(rows.length);
});

test.each([
  ['a changed number', 'const max = 10;', 'const max = 3;', ['10', '3']],
  ['a change of indentation', '  run();', '    run();', ['  ', '    ']],
  ['a changed line ending', 'run();\r', 'run();', [' CRLF']],
  ['a rewritten line', 'return post(file);', 'const limit = 10;', []],
])('marks the changed words of %s', (_, oldText, newText, expectedWords) => {
  const markedWords = createRows(`@@ -1 +1 @@\n-${oldText}\n+${newText}`)
    .filter(row => row.type === 'line')
    .flatMap(row => row.patch.getTokens(row.line))
    .filter(token => token.mark)
    .map(token => token.text);

  expect(markedWords).toEqual(expectedWords);
});
