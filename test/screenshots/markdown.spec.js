const {expect, test} = require('./support/fixtures');

const PAGEFOLD = {repoFullName: 'acme/pagefold', ref: 'main'};
const README = {...PAGEFOLD, path: 'README.md'};

for (const [anchor, text] of [
  ['install', 'All options'],
  ['how-it-works', 'Never invent it.'],
]) {
  test(`Markdown at ${anchor}`, async ({app, page, capture}) => {
    await app.open();
    await app.navigate('Path', {...README, anchor});
    await expect(page.getByText(text)).toBeVisible();
    await capture(`markdown_${anchor.replaceAll('-', '_')}`);
  });
}

test('Markdown images without the proxy', async ({
  app,
  github,
  page,
  capture,
}) => {
  github.injectFault({
    path: '/markdown',
    fault: 'server_error',
    times: Infinity,
  });
  await app.open();
  await app.navigate('Path', README);
  await expect(page.getByRole('button', {name: /^Load Build/})).toBeVisible();
  await capture('markdown_images_on_tap');
});

test('Select text', async ({app, page, capture}) => {
  await app.open();
  await app.navigate('Repository', PAGEFOLD);
  await page.getByRole('button', {name: 'Select text'}).click();
  await expect(page.getByTitle('Selectable text')).toBeVisible();
  await capture('select_text');
});
