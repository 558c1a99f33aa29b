const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {startFakeGitHub} = require('../../github');
const {writeSampleHistory} = require('../../sample_data/history');
const {prepareDisposableDatabase} = require('./database');
const {getFakeGitHubSettings} = require('./feed_server');
const {getFingerprint} = require('./fingerprint');
const {SERVER_DIRECTORY, getVenvExecutable} = require('./paths');
const {ScriptError, runCommand} = require('./processes');

const SERVER_INPUTS = ['server/starwake', 'server/migrations'];
const SAMPLE_INPUTS = ['dev/github', 'dev/sample_data'];

function runServerCommand(args, env) {
  return runCommand(getVenvExecutable('starwake'), args, {
    cwd: SERVER_DIRECTORY,
    env,
    isQuiet: true,
  });
}

/** The data is dated relative to the clock, so a version expires with its UTC hour. */
function getDataVersion(inputPaths) {
  const utcHour = new Date().toISOString().slice(0, 13);
  return `${utcHour} ${getFingerprint([...SERVER_INPUTS, ...inputPaths])}`;
}

async function importSampleHistory(databaseUrl) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'starwake-history-'));
  try {
    const historyPath = path.join(directory, 'history.jsonl');
    await writeSampleHistory(historyPath);
    await runServerCommand(['import-history', historyPath], {
      DATABASE_URL: databaseUrl,
    });
  } finally {
    fs.rmSync(directory, {recursive: true});
  }
}

async function ingestFromFakeGitHub(databaseUrl) {
  const github = await startFakeGitHub({port: 0});
  try {
    await runServerCommand(['ingest'], {
      DATABASE_URL: databaseUrl,
      ...getFakeGitHubSettings(github),
    });
  } finally {
    await github.stop();
  }
}

/** Fills a disposable database with the sample history and today's sample lists. */
function prepareSampleDatabase(databaseUrl) {
  return prepareDisposableDatabase(databaseUrl, {
    version: getDataVersion(SAMPLE_INPUTS),
    async seed() {
      await importSampleHistory(databaseUrl);
      await ingestFromFakeGitHub(databaseUrl);
    },
  });
}

/** Fills a disposable database with the recorded data in `dataDirectory`. */
function prepareRecordedDatabase(databaseUrl, dataDirectory) {
  const historyPath = path.join(dataDirectory, 'trending_history.jsonl.gz');
  const repositoriesPath = path.join(dataDirectory, 'repositories');
  const inputPaths = [historyPath, repositoriesPath];
  const missingPath = inputPaths.find(inputPath => !fs.existsSync(inputPath));
  if (missingPath) {
    throw new ScriptError(
      `SAMPLE_DATA_DIR is set, but ${missingPath} does not exist.`,
    );
  }
  return prepareDisposableDatabase(databaseUrl, {
    version: getDataVersion(inputPaths),
    seed: () =>
      runServerCommand(
        ['import-history', historyPath, '--repositories', repositoriesPath],
        {DATABASE_URL: databaseUrl},
      ),
  });
}

module.exports = {prepareRecordedDatabase, prepareSampleDatabase};
