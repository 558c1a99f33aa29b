const {TEST_TOKENS} = require('../../dev/test_logins');
const {expect, test} = require('./support/fixtures');
const {addStarWithNote, chooseRowAction} = require('./support/stars');

const TITLE = 'Retry failed uploads';

function getNotification(github) {
  return github.listNotifications().find(({title}) => title === TITLE);
}

test.beforeEach(({app}) => app.open({token: TEST_TOKENS.main}));

test('acceptance 10: the inbox is grouped by reason, and marking one read lowers the count', async ({
  app,
  page,
  github,
}) => {
  await app.navigate('InboxTab');
  for (const name of [
    'Review requested 2',
    'Mentioned 2',
    'Assigned 1',
    'Subscribed 2',
  ]) {
    await expect(page.getByRole('heading', {name})).toBeVisible();
  }

  await chooseRowAction(page, TITLE, 'Mark as read');

  await expect(
    page.getByRole('heading', {name: 'Review requested 1'}),
  ).toBeVisible();
  await expect(page.getByRole('tab', {name: 'Unread 6'})).toBeVisible();
  await expect(page.getByRole('tab', {name: /Inbox/})).toContainText('6');
  await expect.poll(() => getNotification(github).isUnread).toBe(false);
});

test('a swipe reveals Done', async ({app, page, github}) => {
  await app.navigate('InboxTab');
  const {y} = await page.getByText(TITLE).boundingBox();
  await page.mouse.move(300, y + 10);
  await page.mouse.down();
  await page.mouse.move(100, y + 10, {steps: 10});
  await page.mouse.up();

  await page.getByText('Done').first().click();

  await expect.poll(() => getNotification(github).isDone).toBe(true);
});

test('acceptance 12: Clear cache leaves size 0, the notes and the sign-in', async ({
  app,
  page,
  github,
}) => {
  const note = {reason: 'for auth ideas', newGroupName: 'Security'};
  await addStarWithNote({page, github}, 'fabrikam/tracepoint', note);
  await expect(page.getByRole('tab', {name: /Inbox/})).toContainText('7');
  await app.navigate('Settings');
  await expect(page.getByText(/^[\d.]+ KB$/)).toBeVisible();

  await page.getByRole('button', {name: /^Clear cache/}).click();

  await expect(page.getByText('0 B', {exact: true})).toBeVisible();
  await app.restart();
  await app.navigate('StarsTab');
  await expect(page.getByText(note.reason)).toBeVisible();
  expect(github.isStarred('fabrikam/tracepoint')).toBe(true);
});
