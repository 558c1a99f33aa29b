const {expect, test} = require('./support/fixtures');

const PAGEFOLD = {repoFullName: 'acme/pagefold'};

async function scrollTo(page, text) {
  await page
    .getByText(text)
    .last()
    .evaluate(element => element.scrollIntoView());
}

test('Trending', async ({app, page, capture}) => {
  await app.open();
  await expect(page.getByRole('button', {name: /^Rank 1,/})).toBeVisible();
  await capture('trending');

  await page.getByRole('button', {name: /^Language:/}).click();
  await expect(
    page.getByRole('button', {name: 'C#', exact: true}),
  ).toBeInViewport();
  await capture('trending_languages');

  await app.setOffline(true);
  await app.restart();
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await capture('trending_offline');

  await page.getByRole('tab', {name: 'Week'}).click();
  await expect(page.getByText(/^No data yet/)).toBeVisible();
  await capture('trending_no_data');
});

test('Trending while loading', async ({app, feed, page, capture}) => {
  await page.route(`${feed.url}/trending*`, () => {});
  await app.open();
  await capture('trending_loading');
});

test('Trending with an empty list', async ({app, feed, page, capture}) => {
  await page.route(`${feed.url}/trending*`, async route => {
    const response = await route.fetch();
    await route.fulfill({json: {...(await response.json()), items: []}});
  });
  await app.open();
  await expect(page.getByText('No trends collected yet')).toBeVisible();
  await capture('trending_empty');
});

test('Insight', async ({app, page, capture}) => {
  await app.open({isPro: true});
  await app.navigate('Insight', PAGEFOLD);
  await expect(page.getByText(/^Listed on/)).toBeVisible();
  await capture('insight');

  await page.getByRole('button', {name: 'Why these scores'}).click();
  await expect(page.getByText(/real problem/)).toBeInViewport();
  await capture('insight_evidence');
});

test('Insight without Pro, Deep dive and Share card', async ({
  app,
  page,
  capture,
}) => {
  await app.open();
  await app.navigate('Insight', {repoFullName: 'contoso/ledgerline'});
  await expect(page.getByText('Appearances')).toBeVisible();
  await capture('insight_locked');

  await app.navigate('DeepDive', PAGEFOLD);
  await expect(page.getByText('Core features')).toBeVisible();
  await capture('deep_dive');

  await app.navigate('ShareCard', PAGEFOLD);
  await expect(page.getByRole('button', {name: 'Share image'})).toBeVisible();
  await capture('share_card');
});

test('Discover', async ({app, page, capture}) => {
  await app.open();
  await page.evaluate(async () => {
    const {watchlist} = window.starwakeDev.store;
    await watchlist.watch({repoFullName: 'sample-dev/dotfiles'});
    await watchlist.watch({repoFullName: 'northwind/quill'});
    await watchlist.watch({
      repoFullName: 'acme/pagefold',
      currentRank: 3,
      totalScore: 7,
    });
  });
  await app.navigate('DiscoverTab');
  await expect(page.getByText(/\d changed/)).toBeVisible();
  await capture('discover');

  await scrollTo(page, /^Languages$/);
  await capture('discover_picks');

  await page.getByRole('button', {name: 'Earlier days'}).click();
  await expect(page.getByRole('button', {name: 'Next day'})).toBeEnabled();
  await capture('brief');

  await app.navigate('Watchlist');
  await capture('watchlist');
});

test('Discover without data', async ({app, page, capture}) => {
  await app.open();
  await app.setOffline(true);
  await app.navigate('DiscoverTab');
  await expect(page.getByText(/^No data yet/).last()).toBeVisible();
  await capture('discover_no_data');
});

test('Deep dive past the free allowance', async ({app, page, capture}) => {
  await app.open();
  await page.evaluate(() =>
    ['a/a', 'b/b', 'c/c'].forEach(name =>
      window.starwakeDev.store.deepDives.recordUse(name),
    ),
  );
  await app.navigate('DeepDive', PAGEFOLD);
  await expect(page.getByRole('button', {name: 'See Pro'})).toBeVisible();
  await capture('deep_dive_locked');
});

test('Discover, Insight and Deep dive while loading', async ({
  app,
  feed,
  page,
  capture,
}) => {
  await app.open();
  await page.route(`${feed.url}/**`, () => {});
  await app.navigate('DiscoverTab');
  await capture('discover_loading');

  await app.navigate('Insight', PAGEFOLD);
  await capture('insight_loading');

  await app.navigate('DeepDive', PAGEFOLD);
  await capture('deep_dive_loading');
});

test('a provisional analysis', async ({app, feed, page, capture}) => {
  await page.route(`${feed.url}/*/acme/pagefold`, async route => {
    const response = await route.fetch();
    const changes = {isProvisional: true, coreFeatures: [], useCases: []};
    await route.fulfill({
      response,
      json: {...(await response.json()), ...changes},
    });
  });
  await app.open();
  await app.navigate('DeepDive', PAGEFOLD);
  await expect(page.getByText(/not been analyzed/)).toBeVisible();
  await capture('deep_dive_empty');

  await app.navigate('Insight', PAGEFOLD);
  await expect(page.getByText('Provisional')).toBeVisible();
  await app.setOffline(true);
  await capture('insight_provisional_offline');
});
