import {
  cleanQuery,
  findMatchRanges,
  getQueryError,
  setIssueType,
} from '../../src/utils/search_queries';

test('curled quotes and stray spaces are cleaned', () => {
  expect(cleanQuery('  “pdf  parser”\n')).toBe('"pdf parser"');
});

test.each([
  [
    '256 characters and a qualifier',
    `${'🚀'.repeat(256)} label:"good first issue"`,
  ],
  ['five operators', 'a OR b OR c OR d OR e NOT f "g OR h"'],
])('a query with %s is accepted', (_, query) => {
  expect(getQueryError(query)).toBeUndefined();
});

test.each([
  ['a'.repeat(257), 'this has 257'],
  [`${'a OR '.repeat(6)}b`, 'up to 5'],
])('a query past a limit is refused', (query, cause) => {
  expect(getQueryError(query)).toContain(cause);
});

test('the scope replaces a typed issue type, except in a phrase', () => {
  expect(setIssueType('is:pr is:open "a is:pr b"', 'issue')).toBe(
    'is:open "a is:pr b" is:issue',
  );
});

test.each([
  ['UTF-16 units', [3, 7]],
  ['bytes', [7, 11]],
])('a match is located when its indices count %s', (_, indices) => {
  const textMatch = {fragment: '中文 font', matches: [{text: 'font', indices}]};
  expect(findMatchRanges(textMatch)).toEqual([{start: 3, end: 7}]);
});
