const {TEST_TOKENS} = require('../../dev/test_logins');
const {expect, test} = require('./support/fixtures');

const REPOSITORY = 'acme/pagefold';

async function openFiles(app, number) {
  await app.open({token: TEST_TOKENS.main});
  await app.navigate('PullRequest', {
    repoFullName: REPOSITORY,
    number,
    tab: 'files',
  });
}

/** Adds a pull request whose three files are each taller than the screen. */
function addLongPullRequest(github) {
  const createText = name =>
    Array.from({length: 150}, (_, index) => `${name} ${index + 1}\n`).join('');
  const files = Object.fromEntries(
    ['a', 'b', 'c'].map(name => [`${name}.txt`, createText(name)]),
  );
  return github.addPullRequest(REPOSITORY, {title: 'Long files', files});
}

test('acceptance 9: Apply commits a suggestion to the branch and resolves its thread', async ({
  app,
  github,
  page,
}) => {
  const readUpload = () =>
    github.readFile(REPOSITORY, 'src/upload.js', 'retry-uploads');
  const expectedBytes = Buffer.from(
    readUpload().toString().replace('maxAttempts = 10;', 'maxAttempts = 3;'),
  );
  const previousSha = github.getSha(REPOSITORY, 'retry-uploads');
  await openFiles(app, 482);

  await page.getByRole('button', {name: 'Apply suggestion'}).click();
  await expect(page.getByText('Suggestion applied')).toBeVisible();

  expect(readUpload()).toEqual(expectedBytes);
  const [commit] = github.listCommits(REPOSITORY, 'retry-uploads');
  expect(commit.parents).toEqual([previousSha]);
  expect(commit.message).toMatch(/^Co-authored-by: reviewer <\d+\+reviewer@/m);
  expect(github.listReviewThreads(REPOSITORY, 482)).toContainEqual(
    expect.objectContaining({path: 'src/upload.js', isResolved: true}),
  );
  await expect(page.getByText('Resolved by sample-dev')).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Added line 18: const maxAttempts = 3;'}),
  ).toBeVisible();
});

test('the jump list scrolls to the start of a file', async ({
  app,
  github,
  page,
}) => {
  await openFiles(app, addLongPullRequest(github).number);

  await page.getByRole('button', {name: 'Jump to file'}).click();
  await page.getByRole('button', {name: 'c.txt, added'}).click();
  await expect(page.getByRole('dialog', {name: 'Jump to file'})).toBeHidden();

  await expect(
    page.getByRole('button', {name: 'Added line 1: c 1', exact: true}),
  ).toBeInViewport();
});

test('marking a file as viewed from its stuck header brings up the next file', async ({
  app,
  github,
  page,
}) => {
  await openFiles(app, addLongPullRequest(github).number);
  await page.getByRole('button', {name: 'Added line 5: a 5'}).hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByLabel('Added line 100: a 100')).toBeInViewport();

  await page.getByRole('checkbox', {name: 'Viewed a.txt'}).last().click();

  await expect(
    page.getByRole('button', {name: 'Added line 1: b 1', exact: true}),
  ).toBeInViewport();
});

test('the whole comment field shows in the height that a keyboard leaves', async ({
  app,
  github,
  page,
}) => {
  await openFiles(app, addLongPullRequest(github).number);
  await page.getByLabel('Added line 1: a 1', {exact: true}).click();
  await page.getByLabel('Added line 12: a 12').click();
  await page.getByRole('button', {name: /^Comment on (old )?line/}).click();

  await page.setViewportSize({width: 375, height: 400});

  await expect(page.getByLabel('Your comment')).toBeInViewport({ratio: 1});
});
