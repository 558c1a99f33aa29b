import fc from 'fast-check';
import {
  decodeTextFile,
  encodeTextFile,
  getEditorText,
  restoreFileText,
} from '../../src/utils/text_files';

const OPTIONS = {seed: 1, numRuns: 300};
const fileText = fc.string({
  unit: fc.constantFrom(
    'a',
    ' ',
    '\t',
    '\n',
    '\r\n',
    '\r',
    '\uFEFF',
    '\uFFFD',
    '中',
    '👩‍💻',
  ),
  maxLength: 40,
});
const fileLines = fc
  .array(fc.constantFrom('\n', '\r\n'), {minLength: 2, maxLength: 20})
  .map(endings => endings.map((ending, index) => `line ${index} 🚀${ending}`));

test('any text survives encoding and decoding', () => {
  fc.assert(
    fc.property(fileText, text => {
      const base64 = Buffer.from(text).toString('base64');
      expect(encodeTextFile(text)).toBe(base64);
      expect(decodeTextFile(base64.replace(/.{8}/g, '$&\n'))).toBe(text);
    }),
    OPTIONS,
  );
});

test.each([
  ['Latin-1', [0x63, 0xe9, 0x0a]],
  ['an overlong sequence', [0xc0, 0xaf]],
  ['an encoded surrogate', [0xed, 0xa0, 0x80]],
  ['a truncated sequence', [0xf0, 0x9f, 0x9a]],
  ['UTF-16', [0x61, 0x00, 0x62, 0x00]],
])('%s is not text', (_, bytes) => {
  expect(decodeTextFile(Buffer.from(bytes).toString('base64'))).toBeNull();
});

test('a file that was not edited is restored exactly', () => {
  fc.assert(
    fc.property(fileText, text => {
      expect(restoreFileText(text, getEditorText(text))).toBe(text);
    }),
    OPTIONS,
  );
});

test('a restored file reads as what was typed', () => {
  fc.assert(
    fc.property(fileText, fileText, (text, typedText) => {
      const editorText = `a${getEditorText(typedText)}`;
      expect(getEditorText(restoreFileText(text, editorText))).toBe(editorText);
    }),
    OPTIONS,
  );
});

test('editing lines with mixed endings changes no other byte', () => {
  fc.assert(
    fc.property(fileLines, fc.nat(9), fc.boolean(), (lines, digit, hasBom) => {
      const text = `${hasBom ? '\uFEFF' : ''}${lines.join('')}no final newline`;
      const edit = source =>
        source.replaceAll(`${digit} 🚀`, `${digit} edited`);
      expect(restoreFileText(text, edit(getEditorText(text)))).toBe(edit(text));
    }),
    OPTIONS,
  );
});

test('removing a line with mixed endings changes no other byte', () => {
  fc.assert(
    fc.property(fileLines, fc.nat(), (lines, seed) => {
      const expected = lines.toSpliced(seed % lines.length, 1).join('');
      expect(restoreFileText(lines.join(''), getEditorText(expected))).toBe(
        expected,
      );
    }),
    OPTIONS,
  );
});

test.each([
  ['a CRLF file', 'a\r\n', 'a\nb\n', 'a\r\nb\r\n'],
  ['a mixed file', 'a\nb\r\nc\n', 'a\nb\nnew\nc\n', 'a\nb\r\nnew\r\nc\n'],
  ['a file without a newline', 'a', 'a\nb', 'a\nb'],
  ['an LF file, pasted with CRLF', 'a\n', 'a\nb\r\n', 'a\nb\n'],
])('a new line follows the endings of %s', (_, text, editorText, expected) => {
  expect(restoreFileText(text, editorText)).toBe(expected);
});
