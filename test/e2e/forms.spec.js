const {TEST_TOKENS} = require('../../dev/test_logins');
const {expect, test} = require('./support/fixtures');

test('the focused field stays in view when the keyboard shrinks the form', async ({
  app,
  page,
}) => {
  await app.open({token: TEST_TOKENS.main});
  await app.navigate('NewRepository');
  const field = page.getByRole('textbox', {name: /^Description/});
  await field.focus();

  await page.setViewportSize({width: 390, height: 280});

  await expect(field).toBeInViewport({ratio: 1});
});
