const {expect, test} = require('./support/fixtures');

const DAY_MS = 24 * 60 * 60 * 1000;

function getButton(page, name) {
  return page.getByRole('button', {name});
}

function getReminderSwitch(page) {
  return page.getByRole('switch', {name: 'Daily reminder'});
}

async function expectPlan(app, plan) {
  await app.navigate('Settings');
  await expect(getButton(app.page, /^Starwake Pro/)).toContainText(plan);
}

/** Moves the clock and returns to the app, which asks the store again. */
async function resumeAt(page, time) {
  await page.clock.setSystemTime(time);
  await page.evaluate(() => window.starwakeDev.store.connection.recordResume());
}

test('acceptance 11: a denied permission turns the reminder off and explains', async ({
  app,
  page,
}) => {
  await app.open();
  await page.evaluate(() => {
    window.starwakeDev.services.notifier.permission = 'denied';
  });
  await app.navigate('Settings');
  await expect(page.getByLabel('Reminder time')).toHaveValue('09:00');

  await getReminderSwitch(page).click();

  await expect(page.getByText(/^Notifications are off/)).toBeVisible();
  await expect(getReminderSwitch(page)).not.toBeChecked();
  await getButton(page, 'Open settings').click();
  expect(
    await page.evaluate(() => window.starwakeDev.services.notifier.calls),
  ).toEqual([['requestPermission'], ['openSettings']]);
});

test('the reminder keeps its time across a restart', async ({app, page}) => {
  await app.open();
  await app.navigate('Settings');
  await getReminderSwitch(page).click();
  await page.getByLabel('Reminder time').fill('07:45');

  await app.restart();

  await expect
    .poll(() => page.evaluate(() => window.starwakeDev.services.notifier.calls))
    .toEqual([['scheduleDaily', '07:45']]);
});

test('a purchase returns to the timeline, unlocked', async ({app, page}) => {
  await app.open();
  await getButton(page, /^Rank 1,/).click();
  await getButton(page, /Unlock the 180-day timeline/).click();

  await getButton(page, /^Subscribe for/).click();

  await expect(page.getByRole('img', {name: /^Rank history/})).toBeVisible();
});

test('a purchase continues to the fourth deep dive', async ({app, page}) => {
  await app.open();
  await page.evaluate(async () => {
    for (const name of ['sample/one', 'sample/two', 'sample/three']) {
      await window.starwakeDev.store.deepDives.recordUse(name);
    }
  });
  await getButton(page, /^Rank 1,/).click();
  await getButton(page, 'Deep dive').click();

  await getButton(page, /^Subscribe for/).click();

  await expect(
    page.getByRole('heading', {name: 'Core features'}),
  ).toBeVisible();
});

test('a purchase survives a restart', async ({app, page}) => {
  await app.open();
  await app.navigate('Paywall');
  await getButton(page, /^Subscribe for/).click();
  await expect(page.getByText('Starwake Pro is active')).toBeVisible();

  await app.restart();

  await expectPlan(app, 'Active');
});

test('Restore purchases finds a subscription from another device', async ({
  app,
  page,
}) => {
  await app.open();
  await expectPlan(app, 'Free');
  await page.evaluate(() =>
    window.starwakeDev.services.billing.addSubscription(),
  );

  await getButton(page, 'Restore purchases').click();

  await expect(getButton(page, /^Starwake Pro/)).toContainText('Active');
});

test('an expiry locks the timeline at the next launch', async ({app, page}) => {
  await app.open({isPro: true});
  await expectPlan(app, 'Active');
  await page.evaluate(() => window.starwakeDev.services.billing.expire());

  await app.restart();

  await getButton(page, /^Rank 1,/).click();
  await expect(getButton(page, /Unlock the 180-day timeline/)).toBeVisible();
});

test('with the store unreachable, Pro lasts through day 7 and pauses on day 8', async ({
  app,
  page,
}) => {
  await app.open({isPro: true});
  await expectPlan(app, 'Active');
  await page.evaluate(() => {
    window.starwakeDev.services.billing.isReachable = false;
  });
  const proRow = getButton(page, /^Starwake Pro/);

  await resumeAt(page, Date.now() + 6.9 * DAY_MS);
  await expect(proRow).toContainText(/last confirmed.*Active/);

  await resumeAt(page, Date.now() + 7.1 * DAY_MS);
  await expect(proRow).toContainText('Paused until');
});
