const {TEST_TOKENS} = require('../../dev/test_logins');
const {getButton} = require('../e2e/support/sign_in');
const {expect, test} = require('./support/fixtures');

const repoFullName = 'acme/pagefold';

function getTab(page, name) {
  return page.getByRole('tab', {name, exact: true});
}

test.beforeEach(({app}) => app.open({token: TEST_TOKENS.main}));

test('repository tabs', async ({app, page, capture}) => {
  await app.navigate('Repository', {repoFullName});
  await expect(page.getByTestId('markdown-row').first()).toBeVisible();
  await expect(getButton(page, 'Insight')).toBeVisible();
  await capture('repository');

  await getTab(page, 'Code').click();
  await expect(getButton(page, 'docs, Folder')).toBeVisible();
  await capture('repository_code');

  await getButton(page, 'Branch or tag: main').click();
  await expect(page.getByText('Default branch')).toBeVisible();
  await capture('repository_ref_picker');
});

test('commits', async ({app, page, capture}) => {
  await app.navigate('Repository', {repoFullName, tab: 'commits'});
  const row = page.getByRole('button', {name: /ago$/}).first();
  await expect(row).toBeVisible();
  await capture('repository_commits');

  await row.click();
  await expect(getButton(page, 'Copy commit SHA')).toBeVisible();
  await capture('commit');
});

test('releases', async ({app, page, capture}) => {
  await app.navigate('Repository', {repoFullName, tab: 'releases'});
  await expect(page.getByText('Latest')).toBeVisible();
  await capture('repository_releases');

  await page.getByText('Latest').click();
  await expect(page.getByText('Assets')).toBeVisible();
  await capture('release');
});

const STATES = [
  ['empty', 'sample-dev/empty', 'This repository is empty'],
  ['no_readme', 'sample-dev/no-readme', 'No README'],
  ['private', 'sample-dev/private-notes', 'Select text'],
  ['archived', 'acme/legacy-converter', 'Use pagefold instead.'],
  ['missing', 'acme/missing', 'Not found'],
];

for (const [state, name, text] of STATES) {
  test(`repository, ${state}`, async ({app, page, capture}) => {
    await app.navigate('Repository', {repoFullName: name});
    await expect(page.getByText(text).first()).toBeVisible();
    await capture(`repository_${state}`);
  });
}

test('repository, offline and never opened', async ({app, page, capture}) => {
  await app.setOffline(true);
  await app.navigate('Repository', {repoFullName});
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('repository_offline');
});

test('fork with a long name', async ({app, page, github, capture}) => {
  const name = 'newcomer/pagefold-with-experimental-formula-recognition';
  github.renameRepository('newcomer/pagefold', name);
  await app.navigate('Repository', {repoFullName: name});
  await expect(page.getByTestId('markdown-row').first()).toBeVisible();
  await app.setOffline(true);
  await capture('repository_fork_offline');
});

test('repository, loading', async ({app, page, github, capture}) => {
  github.injectFault({path: `/repos/${repoFullName}`, fault: 'timeout'});
  await app.navigate('Repository', {repoFullName});
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await capture('repository_loading');
});

for (const [state, fault, text] of [
  ['error', 'server_error', 'GitHub is unavailable'],
  ['rate_limited', 'rate_limit', 'It resets at'],
]) {
  test(`README, ${state}`, async ({app, page, github, capture}) => {
    github.injectFault({path: /readme/, fault});
    await app.navigate('Repository', {repoFullName: 'sample-dev/dotfiles'});
    await expect(page.getByText(text)).toBeVisible();
    await capture(`repository_readme_${state}`);
  });
}

for (const tab of ['commits', 'releases']) {
  test(`no ${tab}`, async ({app, page, capture}) => {
    await app.navigate('Repository', {repoFullName: 'sample-dev/empty', tab});
    await expect(page.getByText(`No ${tab} yet`)).toBeVisible();
    await capture(`repository_no_${tab}`);
  });
}

test('a search of many branches, signed out', async ({
  app,
  page,
  github,
  capture,
}) => {
  for (let index = 0; index < 400; index += 1) {
    github.createBranch(repoFullName, `bot/update-${index}`);
  }
  await page.evaluate(() => window.starwakeDev.store.session.signOut());
  await app.navigate('Repository', {repoFullName, tab: 'code'});
  await getButton(page, 'Branch or tag: main').click();
  await page.getByLabel('Search branches').fill('re');
  await expect(page.getByText('release/3.1')).toBeVisible();
  await capture('repository_ref_search');
});
