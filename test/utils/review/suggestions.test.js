import fc from 'fast-check';
import {
  appendSuggestion,
  createSuggestionCommitMessage,
  replaceLines,
  splitSuggestions,
} from '../../../src/utils/review/suggestions';
import {fileFormat, joinLines, lineText} from '../../support/git_diff';

const PROPERTY_OPTIONS = {seed: 482, numRuns: 300};
const someLines = minLength => fc.array(lineText, {minLength, maxLength: 6});

describe('splitSuggestions', () => {
  test.each([
    [
      'text around it',
      'Try:\n```suggestion\na\n```\nThanks',
      [{source: 'Try:'}, {suggestedLines: ['a']}, {source: 'Thanks'}],
    ],
    ['no lines', '```suggestion\n```', [{suggestedLines: []}]],
    ['one blank line', '```suggestion\n\n```', [{suggestedLines: ['']}]],
    [
      'CRLF',
      '```suggestion\r\n\ta\r\nb\r\n```\r\n',
      [{suggestedLines: ['\ta', 'b']}],
    ],
    [
      'a longer fence',
      '````suggestion\n```js\n```\n````',
      [{suggestedLines: ['```js', '```']}],
    ],
    ['no closing fence', '```suggestion\na', [{suggestedLines: ['a']}]],
    [
      'a second one',
      '```suggestion\na\n```\n~~~ suggestion \nb\n~~~',
      [{suggestedLines: ['a']}, {suggestedLines: ['b']}],
    ],
  ])('reads a suggestion with %s', (_, body, expectedParts) => {
    expect(splitSuggestions(body)).toEqual(expectedParts);
  });

  test.each([
    ['quoted', '> ```suggestion\n> a\n> ```'],
    ['inside another fence', '````\n```suggestion\na\n```\n````'],
  ])('leaves a suggestion that is %s as Markdown', (_, body) => {
    expect(splitSuggestions(body)).toEqual([{source: body}]);
  });

  test('reads back whatever lines appendSuggestion wrote', () => {
    fc.assert(
      fc.property(someLines(1), lines => {
        const body = appendSuggestion('Try this', lines.join('\n'));

        expect(splitSuggestions(body)[1]).toEqual({suggestedLines: lines});
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('replaceLines', () => {
  test('changes no byte outside the suggestion’s lines', () => {
    const input = fc.record({
      bom: fc.constantFrom('', '\uFEFF'),
      format: fileFormat,
      before: someLines(0),
      expectedLines: someLines(1),
      suggestedLines: someLines(0).map(lines => lines.map(line => `${line}!`)),
      after: someLines(0),
    });
    fc.assert(
      fc.property(input, ({bom, format, before, after, ...change}) => {
        const {expectedLines, suggestedLines} = change;
        const terminated = {...format, hasFinalNewline: true};
        const endsFile = after.length === 0 && expectedLines.at(-1) !== '';
        const buildText = lines =>
          bom +
          joinLines(before, terminated) +
          joinLines(lines, endsFile ? format : terminated) +
          joinLines(after, format);
        // The only line of a file without a final newline says nothing about its endings.
        fc.pre(buildText(expectedLines).includes('\n'));

        const text = replaceLines(buildText(expectedLines), {
          ...change,
          startLine: before.length + 1,
        });

        expect(text).toBe(buildText(suggestedLines));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps the endings of other lines in a file that mixes them', () => {
    const change = {
      startLine: 2,
      expectedLines: ['b'],
      suggestedLines: ['x', 'y'],
    };

    expect(replaceLines('a\nb\r\nc\n', change)).toBe('a\nx\r\ny\r\nc\n');
  });

  test('keeps one BOM when the patch shows it as part of line 1', () => {
    const change = {
      startLine: 1,
      expectedLines: ['\uFEFFa'],
      suggestedLines: ['\uFEFFx'],
    };

    expect(replaceLines('\uFEFFa\n', change)).toBe('\uFEFFx\n');
  });

  test('adds a blank line beside an existing one', () => {
    const change = {
      startLine: 1,
      expectedLines: ['a'],
      suggestedLines: ['a', ''],
    };

    expect(replaceLines('a\n\nb\n', change)).toBe('a\n\n\nb\n');
  });

  test.each([
    ['a line differs', 'a\nB\n', 2, ['x'], /have changed/],
    ['the file is shorter', 'a\n', 2, ['x'], /have changed/],
    ['it changes nothing', 'a\nb\n', 2, ['b'], /already has/],
    ['its added line follows', 'a\nb\nx\n', 2, ['b', 'x'], /already has/],
    ['its added line precedes', 'a\nx\nb\n', 3, ['x', 'b'], /already has/],
  ])('refuses when %s', (_, text, startLine, suggestedLines, message) => {
    expect(() =>
      replaceLines(text, {startLine, expectedLines: ['b'], suggestedLines}),
    ).toThrow(message);
  });
});

test.each([
  ['a deleted account', null],
  ['the committer', {id: 1, login: 'me'}],
])('a suggestion by %s adds no co-author', (_, author) => {
  expect(
    createSuggestionCommitMessage({path: 'a.js', author, login: 'me'}),
  ).toBe('Apply suggestion to a.js');
});
