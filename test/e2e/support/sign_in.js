const {expect} = require('@playwright/test');

function getButton(scope, name) {
  return scope.getByRole('button', {name, exact: true});
}

/** Completes OAuth sign-in from the open sign-in screen. */
async function signInWithOAuth(page) {
  await getButton(page, 'Continue with OAuth').click();
  await getButton(page.frameLocator('iframe'), 'Authorize').click();
  await expect(page.getByText(/^Signed in as /)).toBeVisible();
}

function getStoredCredentials(page) {
  return page.evaluate(async () => {
    const stored = await window.starwakeDev.services.tokenStorage.load();
    return stored?.credentials;
  });
}

module.exports = {getButton, getStoredCredentials, signInWithOAuth};
