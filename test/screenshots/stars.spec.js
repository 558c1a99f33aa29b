const {TEST_TOKENS} = require('../../dev/test_logins');
const {getButton} = require('../e2e/support/sign_in');
const {addStarWithNote, chooseRowAction} = require('../e2e/support/stars');
const {expect, test} = require('./support/fixtures');

const NOTES = {
  'fabrikam/tracepoint': {reason: 'for auth ideas', newGroupName: 'Security'},
  'acme/pagefold': {
    reason: 'Try this on the invoice archive before writing our own parser',
    newGroupName: 'Weekend projects',
  },
  'sample-dev/private-notes': {
    reason: 'Replace the family spreadsheet',
    newGroupName: 'Weekend projects',
  },
};

test.describe('with notes', () => {
  test.beforeEach(async ({app, page, github}) => {
    await app.open({token: TEST_TOKENS.main});
    for (const [name, note] of Object.entries(NOTES)) {
      await addStarWithNote({page, github}, name, note);
    }
  });

  test('the list and its sheets', async ({app, page, capture}) => {
    await app.navigate('StarsTab');
    await expect(page.getByRole('heading', {name: 'Ungrouped'})).toBeVisible();
    await capture('stars');

    await chooseRowAction(page, 'acme/pagefold', 'Edit reason');
    await capture('stars_edit_sheet');
    await getButton(page, 'Close').click();

    await chooseRowAction(page, 'acme/pagefold', 'Move to group');
    await capture('stars_move_sheet');
    await getButton(page, 'Close').click();

    await page.getByLabel('Search names and reasons').fill('zebra');
    await capture('stars_no_match');
  });

  test('an orphaned note, offline', async ({app, page, github, capture}) => {
    github.removeStar('sample-dev/private-notes');
    await app.navigate('StarsTab');
    await expect(page.getByText('No longer starred')).toBeVisible();
    await app.setOffline(true);
    await capture('stars_orphaned_offline');
  });

  test('a failed listing', async ({app, page, github, capture}) => {
    github.injectFault({path: '/user/starred', fault: 'rate_limit'});
    await app.navigate('StarsTab');
    await expect(page.getByText(/rate limit is reached/)).toBeVisible();
    await capture('stars_rate_limited');
  });

  test('the group manager', async ({app, page, capture}) => {
    await app.navigate('StarGroups');
    await capture('star_groups');

    await chooseRowAction(page, 'Security', 'Rename');
    await page.getByLabel('Group name').fill('weekend projects');
    await getButton(page, 'Rename').click();
    await capture('star_groups_duplicate');
  });

  test('starring with a reason', async ({app, page, github, capture}) => {
    github.injectFault({method: 'PUT', fault: 'missing_scope'});
    await app.navigate('Insight', {repoFullName: 'northwind/quill'});
    await getButton(page, 'Star with reason').click();
    await page
      .getByLabel('Reason', {exact: true})
      .fill('Compare its plugin API');
    await getButton(page, 'New group').click();
    await page.getByLabel('Group name').fill('Editors');
    await capture('star_sheet');

    await getButton(page, 'Star and save').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await capture('star_sheet_refused');

    await getButton(page, 'Star and save').click();
    await expect(page.getByLabel('Group name')).toBeHidden();
    await capture('star_button_starred');
  });
});

test('signed out', async ({app, capture}) => {
  await app.open();
  await app.navigate('StarsTab');
  await capture('stars_signed_out');
});

test('loading', async ({app, github, capture}) => {
  github.injectFault({path: '/user/starred', fault: 'timeout'});
  await app.open({token: TEST_TOKENS.main});
  await app.navigate('StarsTab');
  await capture('stars_loading');
});

test('empty', async ({app, page, github, capture}) => {
  github.clearStars();
  await app.open({token: TEST_TOKENS.main});
  await app.navigate('StarsTab');
  await expect(page.getByText('No stars yet')).toBeVisible();
  await capture('stars_empty');

  await getButton(page, 'Manage groups').click();
  await capture('star_groups_empty');
});
