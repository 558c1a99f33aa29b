const {TEST_TOKENS} = require('../../dev/test_logins');
const {submitSearch} = require('./support/editing');
const {expect, test} = require('./support/fixtures');
const {getButton} = require('./support/sign_in');

test.beforeEach(async ({app, page}) => {
  await app.open({token: TEST_TOKENS.main});
  await getButton(page, 'Search GitHub').click();
});

test('a code result opens its file at the match', async ({page}) => {
  await page.getByRole('tab', {name: 'Code'}).click();
  await submitSearch(page, 'uploadFile repo:acme/pagefold');

  await getButton(page, 'src/upload.js in acme/pagefold').click();

  await expect(
    page.getByText('uploadFile', {exact: true}).last(),
  ).toBeInViewport();
  await expect(page.getByLabel('Find in file')).toHaveValue('uploadFile');
});

test('a recent search survives a restart', async ({app, page}) => {
  await submitSearch(page, 'pagefold');
  await expect(page.getByText('2 repositories')).toBeVisible();

  await app.restart();
  await app.navigate('Search');
  await page.getByRole('button', {name: /^pagefold/}).click();

  await expect(page.getByText('2 repositories')).toBeVisible();
});
