import fc from 'fast-check';
import {
  createLineHighlighter,
  generateLineTokens,
} from '../../../src/utils/code/highlighter';
import {
  getLanguageForPath,
  LANGUAGE_NAMES,
} from '../../../src/utils/code/languages';

const highlightLines = (lines, language) => [
  ...generateLineTokens(lines, language),
];
const joinText = tokens => tokens.map(token => token.text).join('');
const repeatLine = (line, count) => Array(count).fill(line);

test.each([
  ['src/App.JS', 'jsx'],
  ['types.d.ts', 'typescript'],
  ['deploy/Dockerfile', 'docker'],
  ['CMakeLists.txt', 'cmake'],
  ['notes.txt', null],
  ['constructor', null],
])('the language of %s is %s', (path, language) => {
  expect(getLanguageForPath(path)).toBe(language);
});

test('keywords, strings and comments get their kinds', () => {
  expect(highlightLines(['return "a" # b'], 'python')).toEqual([
    [
      {text: 'return', kind: 'keyword'},
      {text: ' '},
      {text: '"a"', kind: 'string'},
      {text: ' '},
      {text: '# b', kind: 'comment'},
    ],
  ]);
});

describe.each([
  ['jsx', '/*', '*/', 'comment'],
  ['jsx', 'const a = `', '`;', 'string'],
  ['python', 'a = """', '"""', 'string'],
  ['go', 'a := `', '`', 'string'],
  ['markup', '<!--', '-->', 'comment'],
  ['bash', 'cat <<END', 'END', 'string'],
  ['ruby', 'a = <<~SQL', 'SQL', 'string'],
  ['lua', 'a = [[', ']]', 'string'],
  ['rust', 'let a = r#"', '"#;', 'string'],
  ['yaml', 'a: |', 'b: c', 'string'],
])(
  'a %s construct from %s to %s over many slices',
  (language, opener, closer, kind) => {
    const lines = [
      opener,
      ...repeatLine('  if a then b', 1500),
      closer,
      ...repeatLine('a', 9),
    ];
    const tokenLines = highlightLines(lines, language);

    test(`is one ${kind}`, () => {
      const kinds = tokenLines.slice(1, 1501).map(tokens => tokens.at(-1).kind);
      expect(new Set(kinds)).toEqual(new Set([kind]));
    });

    test('ends at its terminator', () => {
      expect(tokenLines.at(-1)).toEqual([{text: 'a'}]);
    });
  },
);

test('a minified line stays plain and the next line is highlighted', () => {
  const line = 'var a=1;'.repeat(60000);
  expect(highlightLines([line, 'return'], 'jsx')).toEqual([
    [{text: line}],
    [{text: 'return', kind: 'keyword'}],
  ]);
});

test('a line highlighter answers in any order', () => {
  const getLineTokens = createLineHighlighter(['"a"', 'pass'], 'python');
  expect([1, 0].map(index => getLineTokens(index)[0].kind)).toEqual([
    'keyword',
    'string',
  ]);
});

test.each(LANGUAGE_NAMES)('the tokens of %s keep every character', language => {
  const unit = fc.constantFrom(
    ...'ab "\'`/*#<>{}$\\=-中'.split(''),
    '"""',
    'if',
  );
  fc.assert(
    fc.property(
      fc.array(fc.string({unit}), {maxLength: 600, size: 'max'}),
      lines => {
        expect(highlightLines(lines, language).map(joinText)).toEqual(lines);
      },
    ),
    {seed: 1, numRuns: 3},
  );
});
