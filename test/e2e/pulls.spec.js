const {MAIN_LOGIN, TEST_TOKENS} = require('../../dev/test_logins');
const {expect, test} = require('./support/fixtures');
const {getButton} = require('./support/sign_in');

const PAGEFOLD = 'acme/pagefold';
const COMMENT = 'Should this come from the settings?';

test('a review request goes from the inbox through a line comment and an approval to a merge', async ({
  app,
  page,
  github,
}) => {
  const pull = github.getPullRequest(PAGEFOLD, 482);
  await app.open({token: TEST_TOKENS.main});
  await app.navigate('InboxTab');
  await page.getByText('Retry failed uploads').click();
  await expect(page.getByText('Awaiting review')).toBeAttached();

  await page.getByRole('tab', {name: 'Files'}).click();
  await page
    .getByRole('button', {name: /^Added line 18:/})
    .first()
    .click();
  await getButton(page, /^Comment on line/).click();
  await page.getByLabel('Your comment').fill(COMMENT);
  await getButton(page, 'Add to review').click();

  await getButton(page, 'Review · 1').click();
  await page.getByRole('radio', {name: /^Approve/}).click();
  await getButton(page, 'Submit review').click();
  await expect(getButton(page, 'Review')).toBeVisible();

  await getButton(page, 'Merge').click();
  await getButton(page, 'Confirm merge').click();
  await expect(page.getByText('Pull request merged')).toBeVisible();
  await expect(page.getByText('Merged', {exact: true})).toBeVisible();

  expect(github.listReviewThreads(PAGEFOLD, 482).at(-1)).toMatchObject({
    path: 'src/upload.js',
    line: 18,
    side: 'RIGHT',
    comments: [{author: MAIN_LOGIN, body: COMMENT}],
  });
  expect(pull.reviews.at(-1)).toMatchObject({
    author: MAIN_LOGIN,
    state: 'APPROVED',
  });
  expect(pull).toMatchObject({mergedBy: MAIN_LOGIN, requestedReviewers: []});
  expect(github.listCommits(PAGEFOLD)[0].parents).toContain(pull.headSha);
  expect(
    github.listNotifications().find(({title}) => title === pull.title),
  ).toMatchObject({isUnread: false});
});
