// npm run dev:live: the app, the server and its worker against the real GitHub.
const {
  getDatabaseName,
  getDatabaseUrl,
  prepareLiveDatabase,
} = require('./support/database');
const {
  exitOnSignal,
  failOnExit,
  getStackPorts,
  printSection,
  startStack,
} = require('./support/development_stack');
const {SERVER_DIRECTORY, getVenvExecutable} = require('./support/paths');
const {requireServerPackages} = require('./support/prerequisites');
const {ScriptError, runScript, startProcess} = require('./support/processes');
const {getServerSetting} = require('./support/server_settings');

async function main() {
  exitOnSignal();
  requireServerPackages();
  if (!getServerSetting('GITHUB_TOKEN')) {
    throw new ScriptError(
      'GITHUB_TOKEN is not set. Create a token without scopes at https://github.com/settings/tokens, or use `npm run dev`.',
    );
  }
  const ports = await getStackPorts();
  const github = {
    apiUrl: getServerSetting('GITHUB_API_URL') || 'https://api.github.com',
    webUrl: getServerSetting('GITHUB_WEB_URL') || 'https://github.com',
  };

  const databaseUrl = getDatabaseUrl();
  console.log(`Preparing the database ${getDatabaseName(databaseUrl)}…`);
  await prepareLiveDatabase(databaseUrl);

  const env = {DATABASE_URL: databaseUrl};
  const {feedServer, preview} = await startStack({...ports, github, env});
  printSection('Starwake is running. Ctrl-C stops it.', [
    ['App', preview.url],
    ['Feed API', `${feedServer.url}/docs`],
  ]);
  console.log('\nThe lists appear as the worker reads them from GitHub.\n');
  const worker = startProcess(getVenvExecutable('starwake'), ['worker'], {
    cwd: SERVER_DIRECTORY,
    env,
  });
  await Promise.race([
    failOnExit('feed server', feedServer),
    failOnExit('worker', worker),
  ]);
}

runScript(main);
