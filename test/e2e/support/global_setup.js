const {buildBundle} = require('../../../dev/preview/bundler');
const {getDatabaseUrl} = require('../../../dev/scripts/support/database');
const {hashText} = require('../../../dev/scripts/support/fingerprint');
const {PROJECT_ROOT} = require('../../../dev/scripts/support/paths');
const {
  requireGit,
  requireServerPackages,
} = require('../../../dev/scripts/support/prerequisites');
const {prepareSampleDatabase} = require('../../../dev/scripts/support/seed');

/** Builds the bundle and seeds this checkout's database, once for all workers. */
module.exports = async function setUpRun(config) {
  requireServerPackages();
  requireGit();
  const databaseUrl = getDatabaseUrl(`_e2e_${hashText(PROJECT_ROOT)}`);
  const [bundlePath] = await Promise.all([
    buildBundle({isMinified: Boolean(config.metadata.isMinified)}),
    prepareSampleDatabase(databaseUrl),
  ]);
  process.env.E2E_BUNDLE_PATH = bundlePath;
  process.env.E2E_DATABASE_URL = databaseUrl;
};
