const {SECOND_LOGIN, TEST_TOKENS} = require('../../dev/test_logins');
const {expect, test} = require('./support/fixtures');
const {addStarWithNote} = require('./support/stars');

const NAME = 'fabrikam/tracepoint';
const REASON = '认证 ideas 🔑';

test('an exported file moves notes to another account', async ({
  app,
  page,
  github,
}) => {
  await app.open({token: TEST_TOKENS.main});
  await addStarWithNote({page, github}, NAME, {
    reason: REASON,
    newGroupName: 'Security',
  });
  github.addStar(NAME, {login: SECOND_LOGIN});
  await app.navigate('Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByText('Export notes and watchlist').click(),
  ]);
  await page.evaluate(
    token => window.starwakeDev.signIn(token),
    TEST_TOKENS.second,
  );

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByText('Import from a file').click(),
  ]);
  await fileChooser.setFiles(await download.path());

  await expect(page.getByText('Imported 1 note, 1 group.')).toBeVisible();
  await app.navigate('StarsTab');
  await expect(page.getByRole('heading', {name: 'Security 1'})).toBeVisible();
  await expect(page.getByText(REASON)).toBeVisible();
});
