const {TEST_TOKENS} = require('../../dev/test_logins');
const {expect, test} = require('./support/fixtures');
const {
  getButton,
  getStoredCredentials,
  signInWithOAuth,
} = require('./support/sign_in');

async function openSignIn(app, tabName) {
  await app.open();
  await app.navigate(tabName);
  await getButton(app.page, 'Sign in').click();
}

function getStarMenus(page) {
  return page.getByRole('button', {name: /^Actions for /});
}

test('OAuth sign-in returns to the screen that asked for it', async ({
  app,
  page,
}) => {
  await openSignIn(app, 'StarsTab');

  await signInWithOAuth(page);

  await expect(getStarMenus(page).first()).toBeVisible();
});

test('sign-in from the Profile tab leads to Trending', async ({app, page}) => {
  await openSignIn(app, 'ProfileTab');

  await getButton(page, 'Use access token').click();
  await page.getByLabel('Access token').fill(` ${TEST_TOKENS.fineGrained} `);
  await getButton(page, 'Sign in with token').click();

  await expect(page.getByRole('tab', {name: 'Trending'})).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('denied consent returns with a message', async ({app, page}) => {
  await openSignIn(app, 'StarsTab');

  await getButton(page, 'Continue with OAuth').click();
  await getButton(page.frameLocator('iframe'), 'Cancel').click();

  await expect(page.getByRole('alert')).toHaveText(/Access was not granted/);
});

test('closing the browser returns with a message', async ({app, page}) => {
  await openSignIn(app, 'StarsTab');

  await getButton(page, 'Continue with OAuth').click();
  await getButton(page, 'Close browser').click();

  await expect(page.getByRole('alert')).toHaveText('Sign-in was cancelled');
});

test.describe('after OAuth sign-in', () => {
  let accessToken;

  test.beforeEach(async ({app, page}) => {
    await openSignIn(app, 'ProfileTab');
    await signInWithOAuth(page);
    ({accessToken} = await getStoredCredentials(page));
  });

  test('an expired token is refreshed once', async ({
    app,
    page,
    github,
    feed,
  }) => {
    github.expireToken(accessToken);

    await app.navigate('StarsTab');

    await expect(getStarMenus(page).first()).toBeVisible();
    expect(
      feed.requests.filter(({path}) => path === '/oauth/refresh'),
    ).toMatchObject([{status: 200}]);
  });

  test('a refused refresh signs out with a message', async ({
    app,
    page,
    github,
  }) => {
    github.revokeToken(accessToken);

    await app.navigate('StarsTab');

    await expect(page.getByText(/GitHub ended your sign-in/)).toBeVisible();
    expect(await getStoredCredentials(page)).toBeUndefined();
  });

  test('a GitHub outage during the refresh keeps the sign-in', async ({
    app,
    page,
    github,
  }) => {
    github.injectFault({
      path: '/login/oauth/access_token',
      fault: 'bad_gateway',
      times: Infinity,
    });
    github.expireToken(accessToken);

    await app.navigate('StarsTab');

    await expect(page.getByText('The server is having trouble')).toBeVisible();
    expect(await getStoredCredentials(page)).toMatchObject({accessToken});
  });

  test('sign-out revokes the token on GitHub', async ({page, github}) => {
    await page.evaluate(() => window.starwakeDev.store.session.signOut());

    await expect.poll(() => github.state.tokens.has(accessToken)).toBe(false);
  });
});
