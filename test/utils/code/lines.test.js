import {
  countLines,
  createCodeRows,
  findMatches,
  getColumnCount,
  markTokens,
  MAX_MATCH_COUNT,
  splitLines,
} from '../../../src/utils/code/lines';

test.each([
  ['a\r\nb\r\n', ['a', 'b']],
  ['a\n\n', ['a', '']],
  ['', ['']],
])('%j has the lines %j', (text, lines) => {
  expect(splitLines(text)).toEqual(lines);
});

test.each(['', 'a', 'a\n', 'a\r\nb\r\n', 'a\n\n', '\n'])(
  'the line count of %j matches its lines',
  text => {
    expect(countLines(text)).toBe(splitLines(text).length);
  },
);

test('tabs and CJK characters cover several columns', () => {
  expect(getColumnCount('\ta中')).toBe(7);
});

test('a long line is split into rows between code points', () => {
  expect(createCodeRows([`${'a'.repeat(999)}😀b`, ''])).toEqual([
    {lineIndex: 0, start: 0, end: 1001},
    {lineIndex: 0, start: 1001, end: 1002},
    {lineIndex: 1, start: 0, end: 0},
  ]);
});

test('find is literal and ignores case', () => {
  expect(findMatches(['axb(', 'A.b( a.B('], 'a.b(')).toEqual([
    {lineIndex: 1, start: 0, end: 4},
    {lineIndex: 1, start: 5, end: 9},
  ]);
});

test('find stops at the match limit', () => {
  expect(findMatches(['a'.repeat(50000)], 'a')).toHaveLength(MAX_MATCH_COUNT);
});

test('a range is marked across tokens', () => {
  const tokens = [{text: 'ab', kind: 'keyword'}, {text: 'cd'}];
  expect(markTokens(tokens, [{start: 11, end: 13, mark: 'match'}], 10)).toEqual(
    [
      {text: 'a', kind: 'keyword'},
      {text: 'b', kind: 'keyword', mark: 'match'},
      {text: 'c', mark: 'match'},
      {text: 'd'},
    ],
  );
});
