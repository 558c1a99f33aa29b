const {expect, test} = require('./support/fixtures');

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

function setBillingState(page, state) {
  return page.evaluate(changes => {
    Object.assign(window.starwakeDev.services.billing, changes);
  }, state);
}

test('the Paywall and its outcomes', async ({app, page, capture}) => {
  await app.open();
  await app.navigate('Paywall');
  const subscribeButton = page.getByRole('button', {name: /^Subscribe for/});
  await expect(subscribeButton).toBeVisible();
  await capture('paywall');

  await page.getByRole('button', {name: 'Restore purchases'}).click();
  await capture('paywall_nothing_to_restore');

  for (const purchaseOutcome of ['cancelled', 'failed', 'pending']) {
    await setBillingState(page, {purchaseOutcome});
    await subscribeButton.click();
    await expect(page.getByRole('alert')).toBeVisible();
    await capture(`paywall_${purchaseOutcome}`);
  }
});

test('the Paywall without the store', async ({app, page, capture}) => {
  await app.open();
  await setBillingState(page, {isReachable: false});
  await app.navigate('Paywall');
  await expect(page.getByText('Prices are not available')).toBeVisible();
  await capture('paywall_unreachable');
});

test('a subscriber', async ({app, page, capture}) => {
  await app.open({isPro: true});
  await app.navigate('Paywall');
  await expect(page.getByText('You have Starwake Pro')).toBeVisible();
  await capture('paywall_active');
});

test('the reminder without permission', async ({app, page, capture}) => {
  await app.open({isPro: true});
  await page.evaluate(() => {
    window.starwakeDev.services.notifier.permission = 'denied';
  });
  await app.navigate('Settings');
  await page.getByRole('switch', {name: 'Daily reminder'}).click();
  await expect(page.getByText(/^Notifications are off/)).toBeVisible();
  await capture('settings_reminder_denied');
});

test('the Paywall while prices load', async ({app, page, capture}) => {
  await app.open();
  await page.evaluate(() => {
    window.starwakeDev.services.billing.products = () => new Promise(() => {});
  });
  await app.navigate('Paywall', {next: {name: 'DeepDive'}});
  await capture('paywall_loading');
});

test('a paused subscription', async ({app, page, capture}) => {
  await app.open({isPro: true});
  await app.navigate('Settings');
  await expect(page.getByText('Active')).toBeVisible();
  await setBillingState(page, {isReachable: false});
  await page.clock.setSystemTime(Date.now() + EIGHT_DAYS_MS);
  await page.evaluate(() => window.starwakeDev.store.pro.verifyEntitlement());
  await capture('settings_paused');

  await app.navigate('Paywall');
  await expect(page.getByText(/^Your Pro is paused/)).toBeVisible();
  await capture('paywall_paused');
});
