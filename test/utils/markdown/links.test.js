import {
  resolveImageSource,
  resolveLink,
} from '../../../src/utils/markdown/links';

const REPOSITORY_URL = 'https://github.com/acme/pagefold';
const CONTEXT = {
  webUrl: 'https://github.com',
  repoFullName: 'acme/pagefold',
  ref: 'release/3.1',
  path: 'docs/guide.md',
};

test.each([
  ['setup.md#linux', '/blob/release/3.1/docs/setup.md#linux'],
  ['./api/', '/blob/release/3.1/docs/api'],
  ['/docs/x.md', '/blob/release/3.1/docs/x.md'],
  ['../README.md', '/blob/release/3.1/README.md'],
  ['../../../issues', '/issues'],
  ['a%20b.md', '/blob/release/3.1/docs/a%20b.md'],
  ['100% 中.md', '/blob/release/3.1/docs/100%25%20%E4%B8%AD.md'],
])('the link %s resolves from the directory and ref', (href, expectedPath) => {
  expect(resolveLink(href, CONTEXT)).toBe(REPOSITORY_URL + expectedPath);
});

test.each([
  'javascript',
  ' JaVa\tScript',
  'data',
  'file',
  'intent',
  'starwake',
])('a link with the scheme %j is inert', scheme => {
  expect(resolveLink(`${scheme}:a`, CONTEXT)).toBeNull();
});

test.each([
  ['./images/a.png', 'release/3.1', 'docs/images/a.png'],
  ['/a b.png?raw=true', 'release/3.1', 'a b.png'],
  [`${REPOSITORY_URL}/blob/main/a.png`, 'main', 'a.png'],
  [
    'https://raw.githubusercontent.com/acme/pagefold/refs/heads/v2/b/a.svg',
    'v2',
    'b/a.svg',
  ],
])('the image %s is a file of the repository', (src, ref, path) => {
  expect(resolveImageSource(src, CONTEXT).file).toEqual({
    repoFullName: 'acme/pagefold',
    ref,
    path,
  });
});

test('an image URL with dot segments is never read through the API', () => {
  const src = `${REPOSITORY_URL}/raw/main/%2e%2e/%2e%2e/a.png`;
  expect(resolveImageSource(src, CONTEXT).file).toBeUndefined();
});

test.each([
  ['https://camo.githubusercontent.com/a/b', false],
  ['https://github.com/user-attachments/assets/1', false],
  ['//badges.example.com/a.svg', true],
  ['https://github.com.example.com/a.png', true],
  ['https://github.com@example.com/a.png', true],
  ['https://example.com/github.com/a.png', true],
  ['https://acme.github.io/a.png', true],
])('whether %s is third-party is %s', (src, isThirdParty) => {
  expect(Boolean(resolveImageSource(src, CONTEXT).isThirdParty)).toBe(
    isThirdParty,
  );
});
