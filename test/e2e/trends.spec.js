const {TEST_TOKENS} = require('../../dev/test_logins');
const {expect, test} = require('./support/fixtures');

const EMPTY_STATE = 'No data yet; connect to load trends';

function getRow(page, rank) {
  return page.getByRole('button', {name: new RegExp(`^Rank ${rank},`)});
}

function goBack(page) {
  return page.getByRole('link', {name: /back$/i}).click();
}

async function openDeepDive(page, rank) {
  await getRow(page, rank).click();
  await page.getByRole('button', {name: 'Deep dive'}).click();
}

async function returnToTrending(page) {
  await goBack(page);
  await goBack(page);
}

test('acceptance 1: a fresh install without a network shows the empty state', async ({
  app,
  page,
}) => {
  await app.setOffline(true);

  await app.open();

  await expect(page.getByText(EMPTY_STATE)).toBeVisible();
});

test('acceptance 2: a trending repository shows its summary, radar, record and total', async ({
  app,
  feed,
  page,
}) => {
  const response = await fetch(`${feed.url}/insight/acme/pagefold`);
  const insight = await response.json();
  await app.open({token: TEST_TOKENS.main});

  await getRow(page, 1).click();

  await expect(page.getByText(insight.summary).last()).toBeVisible();
  const radar = page.getByRole('img', {name: /^Scores out of 10/});
  const axisLabels = await radar
    .getByText(/^[A-Z][a-z ]+ (\d|10)$/)
    .allInnerTexts();
  const scores = axisLabels.map(label => Number(label.split(' ').pop()));
  expect(scores).toEqual(Object.values(insight.scores));
  const mean = scores.reduce((sum, score) => sum + score) / 6;
  await expect(page.getByLabel(`Total score ${mean.toFixed(1)}`)).toBeVisible();
  for (const figure of [
    `Appearances: ${insight.appearances}`,
    `Best rank: #${insight.bestRank}`,
    `Streak: ${insight.streakDays} day`,
    'Stars gained: +',
  ]) {
    await expect(page.getByLabel(figure)).toBeVisible();
  }
});

test('acceptance 3: the locked timeline opens the Paywall', async ({
  app,
  page,
}) => {
  await app.open();
  await getRow(page, 1).click();

  await page.getByRole('button', {name: /Unlock the 180-day timeline/}).click();

  await expect(
    page.getByRole('button', {name: 'Restore purchases'}),
  ).toBeVisible();
});

test('acceptance 4: the fourth deep dive opens the Paywall, and the first reopens', async ({
  app,
  page,
}) => {
  await app.open();
  for (const rank of [1, 2, 3]) {
    await openDeepDive(page, rank);
    await expect(
      page.getByText(`${3 - rank} of 3 free deep dives left`),
    ).toBeVisible();
    await returnToTrending(page);
  }

  await openDeepDive(page, 4);
  await expect(
    page.getByRole('button', {name: 'Restore purchases'}),
  ).toBeVisible();

  await returnToTrending(page);
  await openDeepDive(page, 1);
  await expect(page.getByText('Core features')).toBeVisible();
});

test('a feed that never answers shows the cached list as offline', async ({
  app,
  feed,
  page,
}) => {
  await app.open();
  await expect(getRow(page, 1)).toBeVisible();
  await page.evaluate(() => window.starwakeDev.store.api.cache.trim());
  await page.route(`${feed.url}/trending*`, () => {});

  await app.restart();

  await expect(getRow(page, 1)).toBeVisible();
  await expect(page.getByText(/^Offline · updated/)).toBeVisible({
    timeout: 30_000,
  });
});

test('the C# filter lists C# repositories only', async ({app, page}) => {
  await app.open();
  await expect(getRow(page, 1)).toBeVisible();
  await page.getByRole('button', {name: 'Language: All languages'}).click();

  await page.getByRole('button', {name: 'C#', exact: true}).click();

  await expect(getRow(page, 1)).toHaveAccessibleName(/, C#, /);
  const rows = page.getByRole('button', {name: /^Rank \d/});
  await expect(rows.filter({hasNotText: 'C#'})).toHaveCount(0);
});

test('the share card is exported as a PNG image', async ({app, page}) => {
  await app.open();
  await getRow(page, 1).click();
  await page.getByRole('button', {name: 'Share card'}).click();
  const downloading = page.waitForEvent('download');

  await page.getByRole('button', {name: 'Share image'}).click();

  const chunks = await (await (await downloading).createReadStream()).toArray();
  expect(Buffer.concat(chunks).toString('latin1', 1, 4)).toBe('PNG');
});
