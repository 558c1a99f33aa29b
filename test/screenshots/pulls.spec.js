const {TEST_TOKENS} = require('../../dev/test_logins');
const {getButton} = require('../e2e/support/sign_in');
const {expect, test} = require('./support/fixtures');

const repoFullName = 'acme/pagefold';

async function openPullRequest({app, page}, number, text) {
  await app.navigate('PullRequest', {repoFullName, number});
  await expect(page.getByText(text).last()).toBeVisible();
}

test.describe('signed in', () => {
  test.beforeEach(({app}) => app.open({token: TEST_TOKENS.main}));

  test('the list', async ({app, page, capture}) => {
    await app.navigate('Repository', {repoFullName, tab: 'pulls'});
    await expect(page.getByText('Retry failed uploads')).toBeVisible();
    await capture('pull_list');
  });

  test('an empty list', async ({app, page, capture}) => {
    await app.navigate('Repository', {
      repoFullName: 'sample-dev/dotfiles',
      tab: 'pulls',
    });
    await expect(page.getByText('No open pull requests')).toBeVisible();
    await capture('pull_list_empty');
  });

  test('the rate limit', async ({app, page, github, capture}) => {
    github.setRateLimit({remaining: 0});
    await openPullRequest({app, page}, 482, 'It resets at');
    await capture('pull_rate_limited');
  });

  test('a reader without a fork', async ({app, page, capture}) => {
    await app.navigate('NewPullRequest', {repoFullName: 'contoso/ledgerline'});
    await expect(page.getByText('You need a fork')).toBeVisible();
    await capture('pull_new_no_fork');
  });

  test('the tabs and the reviewers', async ({app, page, capture}) => {
    await openPullRequest({app, page}, 482, '4 checks passed');
    await capture('pull_summary');
    await page.getByText('Activity').scrollIntoViewIfNeeded();
    await capture('pull_summary_sections');
    await getButton(page, 'Request reviewers').click();
    await capture('pull_reviewer_sheet');
    await getButton(page, 'Close').click();
    await page.getByRole('tab', {name: 'Files'}).click();
    await capture('pull_files');
    await page.getByRole('tab', {name: 'Commits'}).click();
    await capture('pull_commits');
  });

  for (const [number, name, text] of [
    [480, 'warnings', 'with warnings'],
    [478, 'draft', 'Still a draft'],
    [476, 'blocked', 'Merging is blocked'],
    [475, 'conflicting', 'has conflicts'],
    [473, 'deleted_fork', 'Fork deleted'],
    [472, 'closed', 'Closed without merging'],
    [469, 'merged', 'By sample-dev'],
  ]) {
    test(`the state ${name}`, async ({app, page, capture}) => {
      await openPullRequest({app, page}, number, text);
      await capture(`pull_${name}`);
    });
  }

  test('a branch that is behind', async ({app, page, github, capture}) => {
    github.commitFiles(repoFullName, {files: {'NOTICE.md': 'New\n'}});
    github.getRepository(repoFullName).protectedBranches.main = {
      requiresUpToDate: true,
    };
    await openPullRequest({app, page}, 479, 'Update branch');
    await capture('pull_behind');
  });

  test('merging a head that moves', async ({app, page, github, capture}) => {
    await openPullRequest({app, page}, 482, '4 checks passed');
    await getButton(page, 'Merge').click();
    await expect(page.getByLabel('Commit title')).toBeVisible();
    await capture('pull_merge');
    github.commitFiles(repoFullName, {
      branch: 'retry-uploads',
      files: {'late.js': '\n'},
    });
    await getButton(page, 'Confirm merge').click();
    await expect(page.getByText('The branch has changed')).toBeVisible();
    await capture('pull_merge_moved');
  });

  test('the merge queue', async ({app, page, capture}) => {
    await app.navigate('PullRequest', {
      repoFullName: 'acme/queuelite',
      number: 31,
    });
    await getButton(page, 'Merge').click();
    await expect(getButton(page, 'Add to merge queue')).toBeVisible();
    await capture('pull_merge_queue');
    await getButton(page, 'Add to merge queue').click();
    await expect(getButton(page, 'Queued')).toBeVisible();
    await capture('pull_queued');
  });

  test('a new pull request', async ({app, page, github, capture}) => {
    github.commitFiles(repoFullName, {
      branch: 'explain-headings',
      message: 'Explain heading levels',
      files: {'docs/headings.md': '# Headings\n\nMarkdown has six levels.\n'},
    });
    await app.navigate('NewPullRequest', {repoFullName});
    await expect(getButton(page, 'From branch: none')).toBeVisible();
    await capture('pull_new_no_branch');
    await getButton(page, 'From branch: none').click();
    await getButton(page, 'explain-headings').click();
    await expect(page.getByLabel('Title', {exact: true})).toBeVisible();
    await capture('pull_new');
    await page.getByRole('tab', {name: 'Files 1'}).click();
    await capture('pull_new_files');
    await app.navigate('NewPullRequest', {repoFullName, head: 'retry-uploads'});
    await expect(page.getByText('is already open')).toBeVisible();
    await capture('pull_new_already_open');
  });
});

test('signed out and offline', async ({app, page, capture}) => {
  await app.open();
  await openPullRequest({app, page}, 474, '2 checks passed');
  await app.setOffline(true);
  await capture('pull_signed_out_offline');
});

test('a token that cannot read checks', async ({app, page, capture}) => {
  await app.open({token: TEST_TOKENS.fineGrained});
  await openPullRequest({app, page}, 474, 'Ready to merge');
  await page.getByText('See all checks on GitHub').scrollIntoViewIfNeeded();
  await capture('pull_checks_unreadable');
});
