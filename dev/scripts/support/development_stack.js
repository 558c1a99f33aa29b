const {startWatchingBundleSource} = require('../../preview/bundler');
const {startPreviewServer} = require('../../preview/server');
const {startFeedServer} = require('./feed_server');
const {getConfiguredPort} = require('./ports');
const {ScriptError} = require('./processes');

const LABEL_WIDTH = 16;

/** Returns the ports of the preview and the feed, after checking that they are free. */
async function getStackPorts() {
  return {
    previewPort: await getConfiguredPort('PREVIEW_PORT', 8080),
    feedPort: await getConfiguredPort('FEED_PORT', 8000),
  };
}

/** On Ctrl-C or SIGTERM, awaits `cleanUp` and exits, which ends every child process. */
function exitOnSignal(cleanUp = () => {}) {
  let isExiting = false;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, async () => {
      // npm forwards the signal that the terminal has already sent.
      if (!isExiting) {
        isExiting = true;
        await cleanUp();
        process.exit(0);
      }
    });
  }
}

/** Starts the feed and the preview, and builds the app so that its first load is quick. */
async function startStack({previewPort, feedPort, github, env}) {
  console.log('Starting the server and building the app…');
  const [feedServer, bundleSource] = await Promise.all([
    startFeedServer({port: feedPort, env}),
    startWatchingBundleSource(),
  ]);
  const preview = await startPreviewServer({
    port: previewPort,
    feedUrl: feedServer.url,
    github,
    bundleSource,
  });
  const response = await fetch(`${preview.url}${bundleSource.bundleUrl}`);
  const body = await response.text();
  if (!response.ok) {
    console.error(`The app failed to build: ${JSON.parse(body).message}`);
  }
  return {feedServer, preview};
}

function printSection(title, entries) {
  console.log(`\n${title}`);
  for (const [label, value] of entries) {
    console.log(`  ${label.padEnd(LABEL_WIDTH)} ${value}`);
  }
}

/** Rejects when the process in `child` exits: the stack is of no use without it. */
async function failOnExit(name, child) {
  const exitCode = await child.exitCode;
  throw new ScriptError(`The ${name} stopped with exit code ${exitCode}.`);
}

module.exports = {
  exitOnSignal,
  failOnExit,
  getStackPorts,
  printSection,
  startStack,
};
