const {TEST_TOKENS} = require('../../dev/test_logins');
const {submitSearch} = require('../e2e/support/editing');
const {getButton} = require('../e2e/support/sign_in');
const {expect, test} = require('./support/fixtures');

test('each scope and state', async ({app, page, capture}) => {
  await app.open({token: TEST_TOKENS.main});
  await app.navigate('Search');
  await capture('search_start');

  await submitSearch(page, 'zebra');
  await expect(page.getByText('No repositories found')).toBeVisible();
  await capture('search_empty');

  await submitSearch(page, 'page');
  for (const scope of ['Repositories', 'Code', 'Issues', 'PRs']) {
    await page.getByRole('tab', {name: scope}).click();
    await expect(page.getByRole('heading', {name: /^\d+ /})).toBeVisible();
    await capture(`search_${scope.toLowerCase()}`);
  }

  await getButton(page, 'Clear search').click();
  await capture('search_recent');
  await page.getByLabel('Search or paste a link').fill('acme/pagefold');
  await capture('search_reference');
});

test('code search, signed out', async ({app, page, capture}) => {
  await app.open();
  await app.navigate('Search', {query: 'font', scope: 'code'});
  await expect(page.getByText('Sign in to search code')).toBeVisible();
  await capture('search_signed_out');
});

test('incomplete, loading and rate-limited results', async ({
  app,
  github,
  page,
  capture,
}) => {
  github.injectFault({path: /search/, fault: 'incomplete_results'});
  await app.open();
  await app.navigate('Search', {query: 'page'});
  await expect(page.getByText(/results may be missing/)).toBeVisible();
  await capture('search_incomplete');

  github.injectFault({path: /search/, fault: 'timeout'});
  await submitSearch(page, 'font');
  await capture('search_loading');

  github.injectFault({path: /search/, fault: 'rate_limit'});
  await submitSearch(page, 'table');
  await expect(page.getByText(/^It resets at/)).toBeVisible();
  await capture('search_rate_limited');
});
