const {expect, test} = require('./support/fixtures');

test('unreadable storage', async ({app, page, capture}) => {
  await app.open();
  await page.evaluate(() => {
    const {services, store} = window.starwakeDev;
    services.storage.getAllKeys = () => Promise.reject(new Error('I/O error'));
    return store.start();
  });
  await expect(page.getByText(/could not be opened/)).toBeVisible();
  await capture('state_unreadable_storage');
});

test('a render error', async ({app, feed, page, capture}) => {
  await page.route(`${feed.url}/insight/**`, route =>
    route.fulfill({json: {}}),
  );
  await app.open();
  await app.navigate('Insight', {repoFullName: 'acme/pagefold'});
  await expect(page.getByText('This screen could not be shown')).toBeVisible();
  await capture('state_render_error');
});
