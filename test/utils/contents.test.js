import fc from 'fast-check';
import {
  getSubmoduleRepository,
  readContent,
  readTreeEntries,
} from '../../src/utils/contents';

const POINTER =
  'version https://git-lfs.github.com/spec/v1\noid sha256:ab\nsize 4096\n';

function buildFile(path, data) {
  const bytes = Buffer.from(data);
  return {
    type: 'file',
    path,
    size: bytes.length,
    encoding: 'base64',
    content: bytes.toString('base64').replace(/.{1,60}/g, '$&\n'),
  };
}

test.each([
  ['an empty file', 'a.txt', '', {kind: 'text', text: ''}],
  ['a BOM', 'a.csv', '\uFEFFa', {kind: 'text', text: 'a', isUtf8: true}],
  ['Latin-1', 'a.txt', [0x63, 0xe9], {text: 'cé', isUtf8: false}],
  ['a NUL', 'a.txt', [0x61, 0], {kind: 'binary'}],
  ['a bitmap', 'A.PNG', [0x89, 0], {kind: 'image', base64: 'iQA='}],
  ['an LFS pointer', 'a.png', POINTER, {kind: 'lfs', size: 4096}],
  ['a quoted LFS pointer', 'a.md', `Example:\n${POINTER}`, {kind: 'text'}],
])('%s is recognized', (_, path, data, expected) => {
  expect(readContent(buildFile(path, data))).toMatchObject(expected);
});

test('a file whose content GitHub leaves out is large, not empty', () => {
  const body = {...buildFile('a.csv', ''), encoding: 'none', size: 2e6};

  expect(readContent(body)).toEqual({path: 'a.csv', size: 2e6, kind: 'large'});
});

test('any bytes read as text or as binary', () => {
  fc.assert(
    fc.property(fc.uint8Array({maxLength: 200}), bytes => {
      expect(readContent(buildFile('a', bytes)).kind).toBe(
        bytes.includes(0) ? 'binary' : 'text',
      );
    }),
    {seed: 1},
  );
});

test('tree entries sort directories first, ignoring case', () => {
  const tree = [
    {path: 'Z.md', mode: '100644'},
    {path: 'a.sh', mode: '100755'},
    {path: 'link', mode: '120000'},
    {path: 'src', mode: '040000'},
    {path: 'vendor', mode: '160000'},
  ];

  expect(readTreeEntries({tree})).toEqual([
    {name: 'src', type: 'dir'},
    {name: 'vendor', type: 'submodule'},
    {name: 'a.sh', type: 'file'},
    {name: 'link', type: 'symlink'},
    {name: 'Z.md', type: 'file'},
  ]);
});

test.each([
  ['https://github.com/acme/ocr.git', 'acme/ocr'],
  ['https://github.com/acme/ocr.js/', 'acme/ocr.js'],
  ['git@github.com:acme/ocr.git', 'acme/ocr'],
  ['ssh://git@github.com/acme/ocr', 'acme/ocr'],
  ['../ocr.git', 'acme/ocr'],
  ['../../contoso/ocr', 'contoso/ocr'],
  ['https://git.example.com/acme/ocr.git', null],
  [null, null],
])('the submodule URL %s names the repository %s', (gitUrl, expected) => {
  expect(getSubmoduleRepository(gitUrl, 'acme/pagefold')).toBe(expected);
});
