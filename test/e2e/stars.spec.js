const {TEST_TOKENS} = require('../../dev/test_logins');
const {expect, test} = require('./support/fixtures');
const {getButton} = require('./support/sign_in');
const {addStarWithNote, chooseRowAction} = require('./support/stars');

const NAME = 'fabrikam/tracepoint';
const REASON = 'for auth ideas';
const NOTE = {reason: REASON, newGroupName: 'Security'};

function getRow(page) {
  return page.getByRole('button', {name: `${NAME}, reason: ${REASON}`});
}

/** Expects the row of `NAME` directly below the section header `title`. */
async function expectFirstInSection(page, title) {
  const header = page.getByRole('heading', {name: title});
  await expect(async () => {
    const headerBox = await header.boundingBox();
    const rowBox = await getRow(page).boundingBox();
    expect(Math.abs(rowBox.y - headerBox.y - headerBox.height)).toBeLessThan(3);
  }).toPass({timeout: 20_000});
}

test.beforeEach(({app}) => app.open({token: TEST_TOKENS.main}));

test('acceptance 5: a star with a reason appears in its new group', async ({
  app,
  page,
  github,
}) => {
  await app.navigate('Insight', {repoFullName: NAME});

  await getButton(page, 'Star with reason').click();
  await page.getByLabel('Reason', {exact: true}).fill(REASON);
  await getButton(page, 'New group').click();
  await page.getByLabel('Group name').fill('Security');
  await getButton(page, 'Star and save').click();
  await expect(page.getByLabel('Group name')).toBeHidden();
  await page.getByRole('tab', {name: 'Stars'}).click();

  await expectFirstInSection(page, 'Security 1');
  expect(github.isStarred(NAME)).toBe(true);
});

test('acceptance 6: deleting a group moves its star to Ungrouped with the reason', async ({
  app,
  page,
  github,
}) => {
  await addStarWithNote({page, github}, NAME, NOTE);
  await app.navigate('StarsTab');

  await getButton(page, 'Manage groups').click();
  await chooseRowAction(page, 'Security', 'Delete');
  await getButton(page, 'Delete group').click();
  await expect(page.getByText('No groups yet')).toBeVisible();
  await app.restart();
  await app.navigate('StarsTab');

  await expectFirstInSection(page, 'Ungrouped 13');
  await expect(page.getByRole('heading', {name: 'Security'})).toBeHidden();
  expect(github.isStarred(NAME)).toBe(true);
});

test('Undo brings back an unstarred row with its reason and group', async ({
  app,
  page,
  github,
}) => {
  await addStarWithNote({page, github}, NAME, NOTE);
  await app.navigate('StarsTab');
  await chooseRowAction(page, NAME, 'Unstar');
  await expect(getRow(page)).toBeHidden();
  expect(github.isStarred(NAME)).toBe(false);

  await getButton(page, 'Undo').click();

  await expectFirstInSection(page, 'Security 1');
  expect(github.isStarred(NAME)).toBe(true);
});

test('a reason is still there after the sheet is dismissed', async ({
  app,
  page,
}) => {
  await app.navigate('Insight', {repoFullName: NAME});
  const reasonField = page.getByLabel('Reason', {exact: true});
  await getButton(page, 'Star with reason').click();
  await reasonField.fill(REASON);

  await page.touchscreen.tap(195, 100);
  await expect(reasonField).toBeHidden();
  await getButton(page, 'Star with reason').click();

  await expect(reasonField).toHaveValue(REASON);
});

test('search finds a star by its reason', async ({app, page, github}) => {
  await addStarWithNote({page, github}, NAME, NOTE);
  await app.navigate('StarsTab');
  await expect(page.getByRole('heading', {name: 'Ungrouped 12'})).toBeVisible();

  await page.getByLabel('Search names and reasons').fill(' AUTH ideas');

  await expect(page.getByRole('button', {name: /^Actions for/})).toHaveCount(1);
  await expect(getRow(page)).toBeVisible();
});

test('the group manager refuses a duplicate name', async ({
  app,
  page,
  github,
}) => {
  await addStarWithNote({page, github}, NAME, NOTE);
  await app.navigate('StarGroups');

  await getButton(page, 'New group').click();
  await page.getByLabel('Group name').fill(' security ');
  await getButton(page, 'Create group').click();

  await expect(page.getByText('“Security” already exists')).toBeVisible();
});
