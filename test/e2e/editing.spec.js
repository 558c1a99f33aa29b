const {TEST_TOKENS} = require('../../dev/test_logins');
const {commitChange, getEditor, replaceInEditor} = require('./support/editing');
const {expect, test} = require('./support/fixtures');
const {getButton} = require('./support/sign_in');

const NAME = 'acme/pagefold';
const NOTES = {repoFullName: NAME, branch: 'main', path: 'notes.txt'};

function readText(github, path, ref) {
  return github.readFile(NAME, path, ref)?.toString();
}

function writeNotes(github, text) {
  github.commitFiles(NAME, {
    files: {'notes.txt': text},
    message: 'Write notes',
  });
}

async function editReadme({app, page}) {
  await app.navigate('Path', {repoFullName: NAME, path: 'README.md'});
  await getButton(page, 'Edit').click();
  await replaceInEditor(page, /$/, 'A new last line.\n');
}

async function chooseFileAction({app, page}, path, title) {
  await app.navigate('Path', {repoFullName: NAME, path: 'scripts'});
  await app.navigate('Path', {repoFullName: NAME, path});
  await expect(getButton(page, 'Edit')).toBeVisible();
  await getButton(page, 'File actions').click();
  await page.getByRole('menuitem', {name: title}).click();
}

test('acceptance 7: a token without the repo scope commits nothing', async ({
  app,
  page,
  github,
}) => {
  const headSha = github.getSha(NAME);
  await app.open({token: TEST_TOKENS.noScopes});
  await editReadme({app, page});

  await commitChange(page);

  await expect(page.getByText('Your sign-in lacks permission')).toBeVisible();
  await expect(getButton(page, 'Sign in again')).toBeVisible();
  expect(github.getSha(NAME)).toBe(headSha);
});

test.describe('with write access', () => {
  test.beforeEach(({app}) => app.open({token: TEST_TOKENS.main}));

  test('acceptance 8: a commit to a new branch opens a prefilled pull request', async ({
    app,
    page,
    github,
  }) => {
    const headSha = github.getSha(NAME);
    await editReadme({app, page});

    await commitChange(page, {newBranch: 'docs-fix'});

    await expect(page.getByLabel('Title', {exact: true})).toHaveValue(
      'Update README.md',
    );
    await expect(getButton(page, 'From branch: docs-fix')).toBeVisible();
    await expect(getButton(page, 'Into branch: main')).toBeVisible();
    expect(github.getSha(NAME)).toBe(headSha);
    expect(github.listCommits(NAME, 'docs-fix')[0]).toMatchObject({
      message: 'Update README.md',
      parents: [headSha],
    });
    expect(readText(github, 'README.md', 'docs-fix')).toBe(
      `${readText(github, 'README.md')}A new last line.\n`,
    );
  });

  test('an edit keeps the BOM, mixed line endings and emoji', async ({
    app,
    page,
    github,
  }) => {
    writeNotes(github, '\uFEFFone 👩‍💻\r\ntwo\nthree\r\nfour');
    await app.navigate('EditFile', NOTES);
    await replaceInEditor(page, 'three', '"3" --');

    await commitChange(page);

    await expect(page.getByText('Committed to main')).toBeVisible();
    expect(readText(github, 'notes.txt')).toBe(
      '\uFEFFone 👩‍💻\r\ntwo\n"3" --\r\nfour',
    );
  });

  test('a draft survives a restart and merges with a later change', async ({
    app,
    page,
    github,
  }) => {
    writeNotes(github, 'one\ntwo\nthree\n');
    await app.navigate('EditFile', NOTES);
    await replaceInEditor(page, 'one', 'mine');
    await page.evaluate(() => window.starwakeDev.store.drafts.flush());
    writeNotes(github, 'one\ntwo\ntheirs\n');

    await app.restart();
    await app.navigate('EditFile', NOTES);
    await getButton(page, 'Re-apply your edit').click();

    await expect(getEditor(page)).toHaveValue('mine\ntwo\ntheirs\n');
  });

  test('a stale commit is re-applied once its conflict is resolved', async ({
    app,
    page,
    github,
  }) => {
    writeNotes(github, 'one\ntwo\nthree\n');
    await app.navigate('EditFile', NOTES);
    await replaceInEditor(page, 'one', 'mine');
    writeNotes(github, 'theirs\ntwo\nthree\nfour\n');

    await commitChange(page);
    await getButton(page, 'Reload and re-apply').click();
    await page.getByRole('tab', {name: 'Both'}).click();
    await getButton(page, 'Apply choices').click();
    await commitChange(page);

    await expect(page.getByText('Committed to main')).toBeVisible();
    expect(readText(github, 'notes.txt')).toBe(
      'mine\ntheirs\ntwo\nthree\nfour\n',
    );
  });

  test('the first file of an empty repository opens after its commit', async ({
    app,
    page,
    github,
  }) => {
    const repoFullName = 'sample-dev/empty';
    await app.navigate('NewFile', {
      repoFullName,
      branch: 'main',
      directory: '',
    });
    await page.getByLabel('File path').fill(' docs/first.txt ');
    await getEditor(page).fill('First line\n');

    await commitChange(page);

    await expect(getButton(page, 'File actions')).toBeVisible();
    expect(github.listFiles(repoFullName)).toEqual(['docs/first.txt']);
  });

  test('a small phone’s keyboard leaves room to write a new file', async ({
    app,
    page,
  }) => {
    await app.navigate('NewFile', {
      repoFullName: NAME,
      branch: 'main',
      directory: '',
    });
    await getEditor(page).focus();

    // The height that a keyboard of 260 pt leaves of 568 pt.
    await page.setViewportSize({width: 320, height: 308});

    await expect(getEditor(page)).toBeInViewport({ratio: 1});
    expect((await getEditor(page).boundingBox()).height).toBeGreaterThan(100);
  });

  test('a renamed file opens in place of its old path', async ({
    app,
    page,
    github,
  }) => {
    await chooseFileAction({app, page}, 'scripts/release.sh', 'Rename');
    await page.getByLabel('New path').fill('scripts/publish.sh');

    await commitChange(page);

    await expect(getButton(page, 'File actions')).toBeVisible();
    expect(github.getEntry(NAME, 'scripts/publish.sh').mode).toBe('100755');
    await page.getByRole('link', {name: /back/i}).click();
    await expect(page.getByRole('button', {name: /publish\.sh/})).toBeVisible();
  });

  test('a deleted file leaves its directory listing', async ({
    app,
    page,
    github,
  }) => {
    await chooseFileAction({app, page}, 'scripts/build.bat', 'Delete');

    await commitChange(page);

    await expect(page.getByRole('button', {name: /release\.sh/})).toBeVisible();
    await expect(page.getByRole('button', {name: /build\.bat/})).toBeHidden();
    expect(github.readFile(NAME, 'scripts/build.bat')).toBeNull();
  });
});
