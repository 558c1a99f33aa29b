// npm run dev: the app and the server on sample data, against the fake GitHub.
const path = require('node:path');
const {startFakeGitHub} = require('../github');
const {TEST_TOKENS} = require('../test_logins');
const {getDatabaseName, getDatabaseUrl} = require('./support/database');
const {
  exitOnSignal,
  failOnExit,
  getStackPorts,
  printSection,
  startStack,
} = require('./support/development_stack');
const {getFakeGitHubSettings} = require('./support/feed_server');
const {getConfiguredPort} = require('./support/ports');
const {requireGit, requireServerPackages} = require('./support/prerequisites');
const {runScript} = require('./support/processes');
const {
  prepareRecordedDatabase,
  prepareSampleDatabase,
} = require('./support/seed');

async function prepareDatabase(sampleDataDirectory) {
  const databaseUrl = getDatabaseUrl(
    sampleDataDirectory ? '_recorded' : '_sample',
  );
  console.log(`Preparing the database ${getDatabaseName(databaseUrl)}…`);
  if (sampleDataDirectory) {
    await prepareRecordedDatabase(databaseUrl, sampleDataDirectory);
  } else {
    await prepareSampleDatabase(databaseUrl);
  }
  return databaseUrl;
}

async function main() {
  let github;
  exitOnSignal(() => github?.stop());
  requireServerPackages();
  requireGit();
  const ports = await getStackPorts();
  // The fake GitHub serves its website and its API on consecutive ports.
  const githubPort = await getConfiguredPort('FAKE_GITHUB_PORT', 8090, {
    portCount: 2,
  });
  const sampleDataDirectory = process.env.SAMPLE_DATA_DIR
    ? path.resolve(process.env.SAMPLE_DATA_DIR)
    : undefined;

  const databaseUrl = await prepareDatabase(sampleDataDirectory);
  github = await startFakeGitHub({port: githubPort, sampleDataDirectory});
  try {
    const {feedServer, preview} = await startStack({
      ...ports,
      github,
      env: {DATABASE_URL: databaseUrl, ...getFakeGitHubSettings(github)},
    });
    printSection(
      'Test logins: paste a token on the sign-in screen.',
      Object.entries(TEST_TOKENS),
    );
    printSection('Starwake is running. Ctrl-C stops it.', [
      ['App', preview.url],
      ['Feed API', `${feedServer.url}/docs`],
      ['Fake GitHub', `${github.webUrl} (API: ${github.apiUrl})`],
    ]);
    await failOnExit('feed server', feedServer);
  } finally {
    await github.stop();
  }
}

runScript(main);
