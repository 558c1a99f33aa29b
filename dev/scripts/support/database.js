const path = require('node:path');
const {SERVER_DIRECTORY, getVenvExecutable} = require('./paths');
const {ScriptError, runCommand} = require('./processes');
const {getServerSetting} = require('./server_settings');

const DEFAULT_DATABASE_URL =
  'postgresql://postgres:postgres@localhost:5432/starwake';

/** Starts the comment of every database that these scripts may drop. */
const DISPOSABLE_MARKER = 'Disposable Starwake development data';

/** Returns DATABASE_URL with `nameSuffix` appended to the database's name. */
function getDatabaseUrl(nameSuffix = '') {
  const value = getServerSetting('DATABASE_URL') || DEFAULT_DATABASE_URL;
  const match = value.match(
    /^postgres(?:ql)?(?:\+psycopg)?(:\/\/[^/]*\/[^?]+)(\?.*)?$/,
  );
  if (!match) {
    throw new ScriptError(
      `DATABASE_URL must have the form ${DEFAULT_DATABASE_URL}.`,
    );
  }
  const [, address, query = ''] = match;
  return `postgresql${address}${nameSuffix}${query}`;
}

function getDatabaseName(databaseUrl) {
  return databaseUrl.split('?')[0].split('/').at(-1);
}

async function runAdminCommand(databaseUrl, ...args) {
  const output = await runCommand(
    getVenvExecutable('python'),
    [path.join(__dirname, 'database_admin.py'), ...args],
    {env: {DATABASE_URL: databaseUrl}, isQuiet: true},
  );
  const result = JSON.parse(output);
  if (result.error) {
    throw new ScriptError(
      `Cannot use PostgreSQL. Start it, or check DATABASE_URL: ${result.error}`,
    );
  }
  return result;
}

function migrateDatabase(databaseUrl) {
  return runCommand(getVenvExecutable('alembic'), ['upgrade', 'head'], {
    cwd: SERVER_DIRECTORY,
    env: {DATABASE_URL: databaseUrl},
    isQuiet: true,
  });
}

/** Creates the database for live data if it is missing, and migrates it. */
async function prepareLiveDatabase(databaseUrl) {
  const {exists, comment} = await runAdminCommand(databaseUrl, 'describe');
  if (comment?.startsWith(DISPOSABLE_MARKER)) {
    throw new ScriptError(
      `The database ${getDatabaseName(databaseUrl)} holds sample data. Set DATABASE_URL to another database for live data.`,
    );
  }
  if (!exists) {
    await runAdminCommand(databaseUrl, 'create', 'Starwake live data');
  }
  await migrateDatabase(databaseUrl);
}

/**
 * Recreates a database and fills it by calling `seed`, unless it was already
 * seeded for `version`. Refuses a database that this function did not create.
 */
async function prepareDisposableDatabase(databaseUrl, {version, seed}) {
  const seededComment = `${DISPOSABLE_MARKER}, version ${version}`;
  const {exists, comment} = await runAdminCommand(databaseUrl, 'describe');
  if (comment === seededComment) {
    return;
  }
  if (exists && !comment?.startsWith(DISPOSABLE_MARKER)) {
    throw new ScriptError(
      `The database ${getDatabaseName(databaseUrl)} exists and was not created by this script. Rename it, or change the name in DATABASE_URL.`,
    );
  }
  if (exists) {
    await runAdminCommand(databaseUrl, 'drop');
  }
  await runAdminCommand(databaseUrl, 'create', DISPOSABLE_MARKER);
  await migrateDatabase(databaseUrl);
  await seed();
  await runAdminCommand(databaseUrl, 'comment', seededComment);
}

module.exports = {
  getDatabaseName,
  getDatabaseUrl,
  prepareDisposableDatabase,
  prepareLiveDatabase,
  runAdminCommand,
};
