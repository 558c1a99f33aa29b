const {randomBytes} = require('node:crypto');
const {test: baseTest, expect} = require('@playwright/test');
const {
  getDatabaseUrl,
  prepareDisposableDatabase,
  prepareLiveDatabase,
  runAdminCommand,
} = require('../../dev/scripts/support/database');

const test = baseTest.extend({
  async databaseUrl({}, use) {
    const databaseUrl = getDatabaseUrl(`_${randomBytes(6).toString('hex')}`);
    await use(databaseUrl);
    await runAdminCommand(databaseUrl, 'drop');
  },
});

/** Prepares a disposable database and returns whether it was seeded. */
async function prepareVersion(databaseUrl, version) {
  let wasSeeded = false;
  await prepareDisposableDatabase(databaseUrl, {
    version,
    seed: () => {
      wasSeeded = true;
    },
  });
  return wasSeeded;
}

test('a development database is seeded once for each version', async ({
  databaseUrl,
}) => {
  expect(await prepareVersion(databaseUrl, 'first')).toBe(true);
  expect(await prepareVersion(databaseUrl, 'first')).toBe(false);
  expect(await prepareVersion(databaseUrl, 'second')).toBe(true);
});

test('a database whose seeding failed is seeded again', async ({
  databaseUrl,
}) => {
  const seed = () => Promise.reject(new Error('interrupted'));
  await expect(
    prepareDisposableDatabase(databaseUrl, {version: 'first', seed}),
  ).rejects.toThrow('interrupted');

  expect(await prepareVersion(databaseUrl, 'first')).toBe(true);
});

test('sample data never replaces a live database', async ({databaseUrl}) => {
  await prepareLiveDatabase(databaseUrl);

  await expect(prepareVersion(databaseUrl, 'first')).rejects.toThrow(
    'was not created by this script',
  );
});

test('live data never enters a sample database', async ({databaseUrl}) => {
  await prepareVersion(databaseUrl, 'first');

  await expect(prepareLiveDatabase(databaseUrl)).rejects.toThrow(
    'holds sample data',
  );
});
