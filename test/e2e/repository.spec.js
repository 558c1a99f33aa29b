const {expect, test} = require('./support/fixtures');
const {getButton} = require('./support/sign_in');

const repoFullName = 'acme/pagefold';

test('signed out, a repository leads to a file, its history and a diff', async ({
  app,
  page,
}) => {
  await app.open();
  await app.navigate('Insight', {repoFullName});

  await getButton(page, 'Open repository').click();
  await page.getByRole('tab', {name: 'Code'}).click();
  await getButton(page, 'pagefold, Folder').click();
  await page.getByRole('button', {name: /^convert\.py/}).click();
  await getButton(page, 'File actions').click();
  await page.getByRole('menuitem', {name: 'History'}).click();
  await page.getByRole('button', {name: /ago$/}).first().click();

  await expect(getButton(page, 'Copy commit SHA')).toBeVisible();
});

test('an image file is drawn', async ({app, page}) => {
  await app.open();

  await app.navigate('Path', {
    repoFullName,
    path: 'docs/images/conversion.png',
  });

  await expect(page.getByRole('img', {name: 'conversion.png'})).toBeVisible();
});

test('fullscreen hides the navigation bar and the tab bar', async ({
  app,
  page,
}) => {
  await app.open();
  await app.navigate('Path', {repoFullName, path: 'pagefold/convert.py'});
  await expect(getButton(page, 'File actions')).toBeVisible();

  await getButton(page, 'Fullscreen').click();

  await expect(getButton(page, 'File actions')).toBeHidden();
  await expect(page.getByText('Discover')).toBeHidden();
});

test('all six tabs fit at 320 pt', async ({app, page}) => {
  await page.setViewportSize({width: 320, height: 568});
  await app.open();

  await app.navigate('Repository', {repoFullName});

  await expect(page.getByRole('tab', {name: 'Releases'})).toBeInViewport({
    ratio: 1,
  });
});

test('offline after a restart, a repository opened before still reads', async ({
  app,
  page,
}) => {
  const readmeRow = page.getByTestId('markdown-row').first();
  await app.open();
  await app.navigate('Repository', {repoFullName});
  await expect(readmeRow).toBeVisible();
  // Resolves once the queued cache writes have finished.
  await page.evaluate(() => window.starwakeDev.store.api.cache.trim());

  await app.setOffline(true);
  await app.restart();
  await app.navigate('Repository', {repoFullName});

  await expect(readmeRow).toBeVisible();
  await expect(page.getByText(/^Offline · updated/).last()).toBeVisible();
});

test('offline, a repository never opened asks for a connection', async ({
  app,
  page,
}) => {
  await app.open();
  await app.setOffline(true);

  await app.navigate('Repository', {repoFullName});

  await expect(page.getByText('Connect to load this page.')).toBeVisible();
  await expect(page.getByText('No README')).toBeHidden();
});

test('a section link scrolls a README that arrived after the header', async ({
  app,
  page,
  github,
}) => {
  github.injectFault({path: /readme/, fault: 'delay', delayMs: 1000});
  await app.open();
  await app.navigate('Repository', {repoFullName});

  await page.getByRole('link', {name: 'Usage'}).click();

  await expect(page.getByRole('heading', {name: 'Usage'})).toBeInViewport();
});

for (const [tab, title] of [
  ['Issues', 'Tables lose their header row'],
  ['PRs', 'Retry failed uploads'],
]) {
  test(`the ${tab} tab lists its items`, async ({app, page}) => {
    await app.open();
    await app.navigate('Repository', {repoFullName});

    await page.getByRole('tab', {name: tab}).click();

    await expect(page.getByText(title)).toBeVisible();
  });
}
