const {TEST_TOKENS} = require('../../dev/test_logins');
const {getButton} = require('../e2e/support/sign_in');
const {expect, test} = require('./support/fixtures');

const repoFullName = 'acme/pagefold';
const SOURCE = {repoFullName, path: 'pagefold/convert.py'};
const LARGE_FILES = 'sample-dev/large-files';

test.beforeEach(({app}) => app.open({token: TEST_TOKENS.main}));

test('file viewer', async ({app, page, capture}) => {
  await app.navigate('Path', SOURCE);
  await expect(getButton(page, 'Edit')).toBeVisible();
  await capture('file');

  await getButton(page, 'Fullscreen').click();
  await getButton(page, 'Unwrap lines').click();
  await capture('file_fullscreen');

  await getButton(page, 'Exit fullscreen').click();
  await getButton(page, 'Find').click();
  await page.getByLabel('Find in file').fill('page');
  await capture('file_find');
});

test('history and blame', async ({app, page, capture}) => {
  await app.navigate('FileHistory', SOURCE);
  await expect(page.getByRole('button', {name: /ago$/}).first()).toBeVisible();
  await capture('file_history');

  await app.navigate('Blame', SOURCE);
  await expect(page.getByTestId('code-line').first()).toBeVisible();
  await capture('file_blame');
});

const STATES = [
  ['directory', {path: 'docs'}, 'images'],
  ['large_directory', {repoFullName: LARGE_FILES, path: 'records'}, / B$/],
  ['markdown', {path: 'docs/index.md'}, /^Symbolic link to/],
  ['image', {path: 'docs/images/conversion.png'}, /×/],
  ['svg', {path: 'docs/images/logo-light.svg'}, /×/],
  ['binary', {path: 'tests/fixtures/report.pdf'}, 'Binary file'],
  ['latin1', {path: 'tests/fixtures/latin1.txt'}, 'Not UTF-8'],
  ['lfs', {path: 'models/layout.onnx'}, 'Git LFS'],
  ['symlink', {path: 'docs/fixtures'}, 'Follow link'],
  ['submodule', {path: 'vendor/ocr'}, 'at commit'],
  ['missing', {path: 'docs/removed.md'}, 'Nothing at this path'],
  ['large', {repoFullName: LARGE_FILES, path: 'measurements.csv'}, 'Show file'],
];

for (const [state, params, text] of STATES) {
  test(`path, ${state}`, async ({app, page, capture}) => {
    await app.navigate('Path', {repoFullName, ...params});
    await expect(page.getByText(text).first()).toBeVisible();
    await capture(`path_${state}`);
  });
}

test('path, loading', async ({app, github, page, capture}) => {
  github.injectFault({path: /contents/, fault: 'timeout'});
  await app.navigate('Path', SOURCE);
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await capture('path_loading');
});

test('blame, signed out', async ({app, page, capture}) => {
  await page.evaluate(() => window.starwakeDev.store.session.signOut());
  await app.navigate('Blame', SOURCE);
  await expect(page.getByText('Sign in to continue')).toBeVisible();
  await capture('file_blame_signed_out');
});

test('history of a path without commits', async ({app, page, capture}) => {
  await app.navigate('FileHistory', {repoFullName, path: 'absent.txt'});
  await expect(page.getByText('No commits for this path')).toBeVisible();
  await capture('file_history_empty');
});
