const {TEST_TOKENS} = require('../../dev/test_logins');
const {
  commitChange,
  getEditor,
  replaceInEditor,
} = require('../e2e/support/editing');
const {getButton} = require('../e2e/support/sign_in');
const {expect, test} = require('./support/fixtures');

const repoFullName = 'acme/pagefold';
const FILE = {repoFullName, branch: 'main', path: 'src/upload.js'};

test('a commit without permission', async ({app, page, capture}) => {
  await app.open({token: TEST_TOKENS.noScopes});
  await app.navigate('EditFile', FILE);
  await replaceInEditor(page, 'uploadFile', 'sendFile');
  await commitChange(page);
  await expect(getButton(page, 'Sign in again')).toBeVisible();
  await capture('editing_no_permission');
});

test('an editor without a sign-in', async ({app, page, capture}) => {
  await app.open();
  await app.navigate('EditFile', FILE);
  await expect(page.getByText('Sign in to continue')).toBeVisible();
  await capture('editing_signed_out');
});

test.describe('with write access', () => {
  test.beforeEach(({app}) => app.open({token: TEST_TOKENS.main}));

  test('an edit, its commit and a conflict', async ({
    app,
    page,
    github,
    capture,
  }) => {
    await app.navigate('EditFile', FILE);
    await replaceInEditor(page, 'uploadFile', 'sendFile');
    await capture('editing_editor');

    await getButton(page, 'Review and commit').click();
    await capture('editing_commit_sheet');

    const text = github.readFile(repoFullName, FILE.path).toString();
    github.commitFiles(repoFullName, {
      files: {[FILE.path]: text.replace('uploadFile', 'postDocument')},
      message: 'Rename',
    });
    await getButton(page, 'Commit').click();
    await expect(getButton(page, 'Reload and re-apply')).toBeVisible();
    await capture('editing_stale');

    await getButton(page, 'Reload and re-apply').click();
    await page.getByRole('tab', {name: 'Yours'}).click();
    await capture('editing_conflict');
  });

  test('an edit offline', async ({app, page, capture}) => {
    await app.navigate('EditFile', FILE);
    await replaceInEditor(page, 'uploadFile', 'sendFile');
    await app.setOffline(true);
    await capture('editing_offline');
    await getButton(page, 'Review and commit').click();
    await capture('editing_offline_sheet');
  });

  test('a deletion on a protected branch', async ({app, page, capture}) => {
    await app.navigate('DeleteFile', {
      ...FILE,
      branch: 'release/3.1',
      path: 'README.md',
    });
    await expect(getButton(page, 'Review and delete')).toBeVisible();
    await capture('editing_delete');
    await commitChange(page);
    await capture('editing_protected_branch');
  });

  test('a file that cannot be edited', async ({app, page, capture}) => {
    await app.navigate('EditFile', {
      ...FILE,
      path: 'tests/fixtures/latin1.txt',
    });
    await expect(page.getByText('This file is not UTF-8 text')).toBeVisible();
    await capture('editing_refusal');
  });

  test('a new file', async ({app, page, capture}) => {
    await app.navigate('NewFile', {
      repoFullName,
      branch: 'main',
      directory: 'docs',
    });
    await getEditor(page).fill('# Fonts\n\nEmbedded fonts are cached.\n');
    await getButton(page, 'Review and commit').click();
    await capture('editing_new_file');
  });

  test('a rename', async ({app, page, capture}) => {
    await app.navigate('RenameFile', FILE);
    await page.getByLabel('New path').fill('src/network/upload.js');
    await capture('editing_rename');
    await getButton(page, 'Review and commit').click();
    await capture('editing_rename_sheet');
  });

  test('a new branch and a new repository', async ({app, page, capture}) => {
    await app.navigate('NewBranch', {repoFullName});
    await page.getByLabel('Branch name').fill('fix table headers');
    await capture('editing_new_branch');
    await app.navigate('NewRepository');
    await page.getByLabel('Repository name').fill('invoice archive');
    await capture('editing_new_repository');
  });
});
