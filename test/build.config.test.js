import {transformFileSync} from '@babel/core';
import {getBuildVariables} from '../build.config';

const RELEASE_ENVIRONMENT = {
  STARWAKE_FEED_URL: 'https://feed.starwake.example',
  STARWAKE_PRIVACY_URL: 'https://starwake.example/privacy',
  STARWAKE_TERMS_URL: 'https://starwake.example/terms',
};

function getReleaseVariables(changes) {
  return getBuildVariables(
    {...RELEASE_ENVIRONMENT, ...changes},
    {isRelease: true},
  );
}

function compileEntry(envName) {
  return transformFileSync(require.resolve('../index'), {envName}).code;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['STARWAKE_FEED_URL', undefined],
  ['STARWAKE_FEED_URL', 'feed.starwake.example'],
  ['STARWAKE_FEED_URL', 'http://feed.starwake.example'],
  ['STARWAKE_FEED_URL', 'https://localhost:8000'],
  ['STARWAKE_PRIVACY_URL', ''],
  ['STARWAKE_TERMS_URL', undefined],
])('a release refuses %s=%s', (name, value) => {
  expect(() => getReleaseVariables({[name]: value})).toThrow(name);
});

test('spaces and a trailing slash are removed', () => {
  expect(
    getReleaseVariables({
      STARWAKE_FEED_URL: ' https://starwake.example/feed/ ',
    }),
  ).toMatchObject({STARWAKE_FEED_URL: 'https://starwake.example/feed'});
});

test('a release cannot be pointed at another GitHub', () => {
  expect(
    getReleaseVariables({STARWAKE_GITHUB_API_URL: 'https://starwake.example'}),
  ).toMatchObject({STARWAKE_GITHUB_API_URL: 'https://api.github.com'});
});

test('the entry does not compile for release without the addresses', () => {
  jest.replaceProperty(process, 'env', {});

  expect(() => compileEntry('production')).toThrow('STARWAKE_FEED_URL');
});

test('the entry compiles for debug with the address of the development server', () => {
  jest.replaceProperty(process, 'env', {});

  expect(compileEntry('development')).toContain('"http://127.0.0.1:8000"');
});
