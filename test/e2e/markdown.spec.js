const {expect, test} = require('./support/fixtures');

const PAGEFOLD = {repoFullName: 'acme/pagefold'};
const LARGE_FILES = {repoFullName: 'sample-dev/large-files', ref: 'main'};
const FILLER = 'A paragraph of filler text.\n\n'.repeat(2000);

async function openDocument({app, github}, source, params) {
  github.commitFiles('acme/pagefold', {files: {'notes.md': source}});
  await app.open();
  await app.navigate('Path', {
    ...PAGEFOLD,
    ref: 'main',
    path: 'notes.md',
    ...params,
  });
}

test('a section link scrolls to a heading far below', async ({
  app,
  github,
  page,
}) => {
  await openDocument(
    {app, github},
    `[Skip](#the-end)\n\n${FILLER}## The end\n\n${FILLER}`,
  );

  await page.getByRole('link', {name: 'Skip'}).click();

  await expect(page.getByText('The end')).toBeInViewport();
});

test('a document opens at the section that its link names', async ({
  app,
  github,
  page,
}) => {
  await openDocument({app, github}, `${FILLER}## 安装\n\n${FILLER}`, {
    anchor: '%E5%AE%89%E8%A3%85',
  });

  await expect(page.getByText('安装')).toBeInViewport();
});

test('a section stays at the top when an image above it loads', async ({
  app,
  github,
  page,
}) => {
  await openDocument(
    {app, github},
    `${FILLER}![Page](docs/images/conversion.png)\n\n## Usage\n\n${FILLER}`,
    {anchor: 'usage'},
  );
  await page.getByTestId('bitmap-image').waitFor();

  const listTop = (await page.getByTestId('markdown-document').boundingBox()).y;
  await expect
    .poll(async () => (await page.getByText('Usage').boundingBox()).y - listTop)
    .toBeCloseTo(24, -1);
});

test("a repository's link opens its README at the section", async ({
  app,
  github,
  page,
}) => {
  github.commitFiles('acme/pagefold', {
    files: {'README.md': `${FILLER}## Usage\n\n${FILLER}`},
  });
  await openDocument(
    {app, github},
    '[More](https://github.com/acme/pagefold#usage)',
  );

  await page.getByRole('link', {name: 'More'}).click();

  await expect(page.getByText('Usage')).toBeInViewport();
});

test('a relative link opens its file inside the app', async ({
  app,
  github,
  page,
}) => {
  await openDocument({app, github}, '[Guide](/docs/guide.md)');

  await page.getByRole('link', {name: 'Guide'}).click();

  await expect(page.getByText('Convert a directory')).toBeVisible();
});

test('a GitHub link opens its repository inside the app', async ({
  app,
  github,
  page,
}) => {
  await openDocument(
    {app, github},
    '[Quill](https://github.com/northwind/quill)',
  );

  await page.getByRole('link', {name: 'Quill'}).click();

  await expect(page.getByRole('tab', {name: /^Commits/})).toBeVisible();
});

test("a README's SVG badges draw", async ({app, page}) => {
  await app.open();
  await app.navigate('Repository', PAGEFOLD);

  await expect(
    page.getByRole('img', {name: 'Build'}).locator('svg'),
  ).toContainText('passing');
});

test('all rows of a wide table scroll together', async ({
  app,
  github,
  page,
}) => {
  const createRow = text => `${`|${text}`.repeat(8)}\n`;
  await openDocument(
    {app, github},
    createRow('Heading') +
      createRow('-') +
      createRow('Body').repeat(9) +
      `${'|Last'.repeat(7)}|Corner`,
  );

  await page.getByText('Heading').last().scrollIntoViewIfNeeded();

  await expect(page.getByText('Corner')).toBeInViewport();
});

test("a README's text can be selected across paragraphs", async ({
  app,
  page,
}) => {
  await app.open();
  await app.navigate('Repository', PAGEFOLD);
  await page.getByRole('button', {name: 'Select text'}).click();
  const body = page
    .getByTitle('Selectable text')
    .contentFrame()
    .locator('body');

  await body.getByText('Why').waitFor();
  await body.selectText();

  expect(await body.evaluate(() => String(getSelection()))).toMatch(
    /Why\s+Copying text/,
  );
});

test('a long file opens at the line that its link names', async ({
  app,
  page,
}) => {
  await app.open();
  await app.navigate('Path', {...LARGE_FILES, path: 'long.js', line: 15000});

  await expect(page.getByText('15000', {exact: true}).first()).toBeInViewport();
});

test('find scrolls to a match at the end of a minified line', async ({
  app,
  github,
  page,
}) => {
  github.commitFiles(LARGE_FILES.repoFullName, {
    files: {'a.min.js': `${'a=1;'.repeat(125000)}needle`},
  });
  await app.open();
  await app.navigate('Path', {...LARGE_FILES, path: 'a.min.js'});
  await page.getByRole('button', {name: 'Find', exact: true}).click();

  await page.getByPlaceholder('Find in file').fill('needle');

  await expect(page.getByText('needle', {exact: true})).toBeInViewport();
});
