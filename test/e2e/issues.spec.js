const {TEST_TOKENS} = require('../../dev/test_logins');
const {expect, test} = require('./support/fixtures');

const repoFullName = 'acme/pagefold';

test('a maintainer files a bug from its form, labels it and closes it', async ({
  app,
  page,
  github,
}) => {
  await app.open({token: TEST_TOKENS.main});
  await app.navigate('NewIssue', {repoFullName});
  await page.getByRole('button', {name: /^Bug report/}).click();
  await page.getByLabel('Title').fill('Blank pages');
  await page.getByLabel('Version').fill('3.2.0');
  await page.getByLabel('What happened?').fill('Page 2 is blank.');
  await page.getByRole('checkbox', {name: /^I searched/}).click();
  await page.getByRole('button', {name: 'Create issue'}).click();

  await page.getByRole('button', {name: 'Labels: bug'}).click();
  await page.getByRole('button', {name: /^tables/}).click();
  await page.getByRole('button', {name: 'Save'}).click();
  await page.getByRole('button', {name: 'Close issue'}).click();
  await page.getByRole('button', {name: /^Completed/}).click();

  await expect(page.getByRole('button', {name: 'Reopen issue'})).toBeVisible();
  expect(github.listIssues(repoFullName).at(-1)).toMatchObject({
    title: 'Blank pages',
    state: 'closed',
    labels: [{name: 'bug'}, {name: 'tables'}],
  });
});

test('a comment posted to a long issue is scrolled into view', async ({
  app,
  page,
}) => {
  await app.open({token: TEST_TOKENS.main});
  await app.navigate('Issue', {repoFullName, number: 471});
  await page.getByRole('button', {name: 'Add a comment'}).click();
  await page.getByLabel('Your comment').fill('The last word');

  await page.getByRole('button', {name: 'Post comment'}).click();

  await expect(page.getByLabel('Your comment')).toBeHidden();
  await expect(page.getByText('The last word')).toBeInViewport();
});

test('a link to a comment on a later page scrolls to it', async ({
  app,
  page,
  github,
}) => {
  const {id, body} = github.getIssue(repoFullName, 471).comments[110];
  await app.open();

  await app.navigate('Issue', {repoFullName, number: 471, commentId: id});

  await expect(page.getByText(body)).toBeInViewport();
});

test('Jump to latest shows the last comment', async ({app, page}) => {
  await app.open();
  await app.navigate('Issue', {repoFullName, number: 471});
  await page.getByRole('button', {name: 'More actions'}).click();

  await page.getByRole('menuitem', {name: 'Jump to latest'}).click();

  await expect(page.getByText(/^Sample 120 /)).toBeInViewport();
});

test('a comment that times out after GitHub took it is posted once', async ({
  app,
  page,
  github,
}) => {
  await app.open({token: TEST_TOKENS.main});
  await app.navigate('Issue', {repoFullName, number: 483});
  await page.getByRole('button', {name: 'Add a comment'}).click();
  await page.getByLabel('Your comment').fill('Once');
  github.injectFault({
    method: 'POST',
    path: /comments$/,
    fault: 'apply_then_hang',
  });

  await page.getByRole('button', {name: 'Post comment'}).dblclick();

  await expect(page.getByLabel('Your comment')).toBeHidden({timeout: 20_000});
  expect(github.getIssue(repoFullName, 483).comments).toHaveLength(1);
});
