const {TEST_TOKENS} = require('../../dev/test_logins');
const {expect, test} = require('./support/fixtures');

function getFirstRow(page) {
  return page.getByRole('button', {name: /^Rank 1,/});
}

test('the preview draws Trending from the feed server', async ({
  app,
  feed,
  page,
}) => {
  await app.open();

  await expect(getFirstRow(page)).toBeVisible();
  expect(feed.requests).toContainEqual(
    expect.objectContaining({path: '/trending', status: 200}),
  );
});

test('an offline restart loads the app but reaches no server', async ({
  app,
  feed,
  page,
}) => {
  await app.open();
  await expect(getFirstRow(page)).toBeVisible();
  await app.setOffline(true);
  feed.requests.length = 0;

  await app.restart();

  await expect(page.getByText(/^Offline/)).toBeVisible();
  expect(feed.requests.filter(({status}) => status !== null)).toEqual([]);
});

test('the token given to the first launch is not given to a restart', async ({
  app,
  page,
}) => {
  const isSignedIn = () =>
    page.evaluate(() => window.starwakeDev.store.session.isSignedIn);
  await app.open({token: TEST_TOKENS.main});
  expect(await isSignedIn()).toBe(true);
  await page.evaluate(() => window.starwakeDev.store.session.signOut());

  await app.restart();

  expect(await isSignedIn()).toBe(false);
});
