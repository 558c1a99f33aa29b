const {TEST_TOKENS} = require('../../dev/test_logins');
const {getButton} = require('../e2e/support/sign_in');
const {expect, test} = require('./support/fixtures');

test('sign-in', async ({app, page, capture}) => {
  await app.open();
  await app.navigate('SignIn');
  await expect(getButton(page, 'Continue with OAuth')).toBeVisible();
  await capture('sign_in');

  await getButton(page, 'Use access token').click();
  await page.getByLabel('Access token').fill('ghp_unknown');
  await getButton(page, 'Sign in with token').click();
  await expect(page.getByText('Token rejected')).toBeVisible();
  await capture('sign_in_token_rejected');
});

test('signing in again, denied', async ({app, page, capture}) => {
  await app.open({token: TEST_TOKENS.noScopes});
  await app.navigate('SignIn');
  await getButton(page, 'Continue with OAuth').click();
  await getButton(page.frameLocator('iframe'), 'Cancel').click();
  await expect(page.getByText(/Access was not granted/)).toBeVisible();
  await capture('sign_in_again_denied');
});
