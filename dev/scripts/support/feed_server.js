const {setTimeout: sleep} = require('node:timers/promises');
const {TEST_TOKENS} = require('../../test_logins');
const {SERVER_DIRECTORY, getVenvExecutable} = require('./paths');
const {LOOPBACK_HOST, findFreePort} = require('./ports');
const {ScriptError, startProcess} = require('./processes');

const STARTUP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

/** Returns the server settings that direct it to a fake GitHub. */
function getFakeGitHubSettings(github) {
  return {
    GITHUB_WEB_URL: github.webUrl,
    GITHUB_API_URL: github.apiUrl,
    GITHUB_CLIENT_ID: github.clientId,
    GITHUB_CLIENT_SECRET: github.clientSecret,
    GITHUB_TOKEN: TEST_TOKENS.worker,
    PAGE_DELAY_SECONDS: '0',
    OAUTH_REQUESTS_PER_MINUTE: '10000',
  };
}

function isResponding(url) {
  return fetch(`${url}/health`).then(
    () => true,
    () => false,
  );
}

/**
 * Starts uvicorn with the settings in `env` and waits until it responds. With
 * `port` 0 it takes any free port.
 */
async function startFeedServer({port, env}) {
  const boundPort = port || (await findFreePort());
  const url = `http://${LOOPBACK_HOST}:${boundPort}`;
  const server = startProcess(
    getVenvExecutable('uvicorn'),
    [
      'starwake.main:app',
      `--host=${LOOPBACK_HOST}`,
      `--port=${boundPort}`,
      '--log-level=warning',
      '--timeout-graceful-shutdown=1',
    ],
    {cwd: SERVER_DIRECTORY, env},
  );

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isResponding(url))) {
    if (!server.isRunning() || Date.now() > deadline) {
      await server.stop();
      throw new ScriptError(`The feed server did not start at ${url}.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return {url, exitCode: server.exitCode, stop: server.stop};
}

module.exports = {getFakeGitHubSettings, startFeedServer};
