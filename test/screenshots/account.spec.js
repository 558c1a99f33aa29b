const {TEST_TOKENS} = require('../../dev/test_logins');
const {signInWithOAuth} = require('../e2e/support/sign_in');
const {expect, test} = require('./support/fixtures');

test('Inbox', async ({app, page, capture}) => {
  await app.open({token: TEST_TOKENS.main});
  await app.navigate('InboxTab');
  await expect(page.getByText('Review requested')).toBeVisible();
  await capture('inbox');

  await app.setOffline(true);
  await capture('inbox_offline');
  await app.setOffline(false);

  await page.getByRole('button', {name: 'Mark all as read'}).click();
  await expect(page.getByText(/^Mark 7 notifications/)).toBeVisible();
  await capture('inbox_confirmation');

  await page.getByRole('button', {name: 'Mark as read'}).click();
  await expect(page.getByText('All caught up')).toBeVisible();
  await capture('inbox_empty');

  await page.getByRole('tab', {name: 'All'}).click();
  await expect(page.getByText('Review requested')).toBeVisible();
  await capture('inbox_all');
});

test('Inbox with a fine-grained token', async ({app, capture}) => {
  await app.open({token: TEST_TOKENS.fineGrained});
  await app.navigate('InboxTab');
  await capture('inbox_fine_grained');
});

test('Inbox and Profile while loading', async ({app, github, capture}) => {
  github.injectFault({
    path: '/notifications',
    fault: 'timeout',
    times: Infinity,
  });
  await app.open({token: TEST_TOKENS.main});
  await app.navigate('InboxTab');
  await capture('inbox_loading');

  github.injectFault({path: '/user', fault: 'timeout'});
  await app.navigate('ProfileTab');
  await capture('profile_loading');
});

test('Inbox without the scope', async ({app, capture}) => {
  await app.open({token: TEST_TOKENS.noScopes});
  await app.navigate('InboxTab');
  await capture('inbox_no_permission');
});

test('Inbox and Profile signed out', async ({app, capture}) => {
  await app.open();
  await app.navigate('InboxTab');
  await capture('inbox_signed_out');

  await app.navigate('ProfileTab');
  await capture('profile_signed_out');
});

test('Profile', async ({app, github, page, capture}) => {
  await app.open({token: TEST_TOKENS.main});
  await app.navigate('ProfileTab');
  await expect(page.getByText('dotfiles')).toBeVisible();
  await capture('profile');

  await page.getByRole('button', {name: /^Followers/}).click();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await capture('followers');

  await app.navigate('User', {login: 'acme'});
  await expect(page.getByText('legacy-converter').last()).toBeVisible();
  await capture('organization');

  await page.getByRole('button', {name: /^Followers/}).click();
  await expect(page.getByText('No followers yet')).toBeVisible();
  await capture('followers_empty');

  github.injectFault({path: '/users/contoso', fault: 'server_error'});
  await app.navigate('User', {login: 'contoso'});
  await expect(page.getByText('GitHub is unavailable')).toBeVisible();
  await capture('state_server_error');

  github.injectFault({path: '/users/contoso', fault: 'rate_limit'});
  await page.getByRole('button', {name: 'Retry'}).click();
  await expect(page.getByText(/^It resets at/)).toBeVisible();
  await capture('state_rate_limited');

  await app.navigate('User', {login: 'acme'});
  await expect(page.getByText(/^Rate limit reached/)).toBeVisible();
  await capture('state_rate_limited_cached');
});

test('Settings', async ({app, page, capture}) => {
  await app.open({token: TEST_TOKENS.main});
  await app.navigate('Settings');
  await capture('settings');

  await page.getByRole('button', {name: /^Clear cache/}).click();
  await page.getByText(/independent of GitHub/).scrollIntoViewIfNeeded();
  await capture('settings_storage');

  await page.getByRole('button', {name: /^Cache limit/}).click();
  await capture('settings_cache_limit');
});

test('signing out offline', async ({app, page, capture}) => {
  await app.open();
  await app.navigate('SignIn');
  await signInWithOAuth(page);
  await app.setOffline(true);
  await app.navigate('Settings');
  await page.getByRole('button', {name: 'Sign out'}).click();
  await capture('settings_sign_out_offline');
});
