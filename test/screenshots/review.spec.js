const {TEST_TOKENS} = require('../../dev/test_logins');
const {expect, test} = require('./support/fixtures');

const REPOSITORY = 'acme/pagefold';

async function openFiles(app, number, options = {token: TEST_TOKENS.main}) {
  await app.open(options);
  await app.navigate('PullRequest', {
    repoFullName: REPOSITORY,
    number,
    tab: 'files',
  });
}

function getButton(page, name) {
  return page.getByRole('button', {name, exact: true}).last();
}

test('Files and threads', async ({app, page, capture}) => {
  await openFiles(app, 482);
  await expect(getButton(page, 'Apply suggestion')).toBeVisible();
  await capture('review_files');

  await getButton(page, 'Jump to file').click();
  await expect(getButton(page, 'src/utils/retry.js, added')).toBeInViewport();
  await capture('review_jump_list');

  await getButton(page, 'src/utils/retry.js, added').click();
  await expect(page.getByRole('dialog', {name: 'Jump to file'})).toBeHidden();
  await expect(page.getByText('Outdated')).toBeInViewport();
  await capture('review_outdated_thread');

  await page.getByRole('button', {name: 'Reply'}).last().click();
  await page.getByLabel('Your reply').fill('Thanks, that reads well.');
  await capture('review_reply');
});

test('Writing a review', async ({app, page, capture}) => {
  await openFiles(app, 482);
  await getButton(page, /^Line 17: export/).click();
  await getButton(page, /^Added line 18: const/).click();
  await capture('review_selection');

  await getButton(page, 'Comment on lines 17–18').click();
  await page.getByLabel('Your comment').fill('Could this be a **parameter**?');
  await getButton(page, 'Suggest a change').click();
  await capture('review_line_comment');

  await page.getByRole('tab', {name: 'Preview'}).click();
  await capture('review_line_comment_preview');

  await getButton(page, 'Add to review').click();
  await page.getByText(/^Pending/).scrollIntoViewIfNeeded();
  await capture('review_pending_comment');

  await page.getByRole('button', {name: /^Review/}).click();
  await page.getByRole('radio', {name: 'Approve'}).click();
  await capture('review_submit');
});

test('Reactions in a thread', async ({app, page, capture}) => {
  await openFiles(app, 479);
  await expect(getButton(page, 'Reply')).toBeVisible();
  await getButton(page, 'Actions for the comment by reviewer').click();
  await page.getByRole('menuitem', {name: 'Add a reaction'}).click();
  await getButton(page, 'Thumbs up, 0').click();
  await expect(getButton(page, 'Thumbs up, 1')).toBeVisible();
  await capture('review_reaction');
});

test('Renamed, deleted and binary files', async ({app, page, capture}) => {
  await openFiles(app, 480);
  await expect(getButton(page, 'Jump to file')).toBeVisible();
  await capture('review_file_kinds');
});

test('Files when signed out', async ({app, page, capture}) => {
  await openFiles(app, 479, {});
  await expect(page.getByText('Suggested change')).toBeVisible();
  await capture('review_signed_out');
});

test('Files while loading', async ({app, github, page, capture}) => {
  github.injectFault({path: /\/files/, fault: 'timeout', times: Infinity});
  await openFiles(app, 482);
  await expect(page.getByRole('tab', {name: /^Files/})).toBeVisible();
  await capture('review_loading');
});

test('Files after a failure', async ({app, github, page, capture}) => {
  github.injectFault({path: /\/files/, fault: 'server_error', times: Infinity});
  await openFiles(app, 482);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('review_error');
});

test('A suggestion that was applied', async ({app, page, capture}) => {
  await openFiles(app, 482);
  await getButton(page, 'Apply suggestion').click();
  await expect(page.getByText('The branch has new commits')).toBeVisible();
  await capture('review_applied');

  await getButton(page, 'Review').click();
  await expect(page.getByText(/^New commits are not/)).toBeVisible();
  await capture('review_submit_moved');
});
