const fs = require('node:fs');
const path = require('node:path');
const express = require('express');
const {getFingerprint} = require('../scripts/support/fingerprint');
const {BUILD_DIRECTORY, PROJECT_ROOT} = require('../scripts/support/paths');

const ENTRY_FILE = 'dev/index.js';
const BUNDLE_INPUTS = [
  'app.json',
  'babel.config.js',
  'dev',
  'package-lock.json',
  'src',
  'test/fakes',
];

/** Loads Metro on demand: the test workers only serve a finished bundle. */
function loadMetro() {
  return {Metro: require('metro'), config: require('./metro.config')};
}

/**
 * Builds the preview in production mode and returns the bundle's path. The last
 * bundle is reused if no source file has changed.
 */
async function buildBundle({isMinified}) {
  const directory = path.join(
    BUILD_DIRECTORY,
    isMinified ? 'preview_minified' : 'preview',
  );
  const bundlePath = path.join(
    directory,
    `${getFingerprint(BUNDLE_INPUTS)}.bundle`,
  );
  if (!fs.existsSync(bundlePath)) {
    const {Metro, config} = loadMetro();
    const {code} = await Metro.runBuild(config, {
      entry: ENTRY_FILE,
      platform: 'web',
      dev: false,
      minify: isMinified,
    });
    fs.rmSync(directory, {recursive: true, force: true});
    fs.mkdirSync(directory, {recursive: true});
    fs.writeFileSync(bundlePath, code);
  }
  return bundlePath;
}

/** Returns a bundle source that serves the output of `buildBundle`. */
function createStaticBundleSource(bundlePath) {
  const code = fs.readFileSync(bundlePath);
  const bundleUrl = '/index.bundle';
  const middleware = express.Router();
  middleware.get(bundleUrl, (request, response) =>
    response.type('js').end(code),
  );
  for (const directory of ['node_modules', 'src']) {
    middleware.use(
      `/assets/${directory}`,
      express.static(path.join(PROJECT_ROOT, directory)),
    );
  }
  return {bundleUrl, middleware};
}

/** Returns a bundle source that rebuilds in development mode as files change. */
async function startWatchingBundleSource() {
  const {Metro, config} = loadMetro();
  const {middleware, end} = await Metro.createConnectMiddleware(config, {
    watch: true,
  });
  return {
    bundleUrl: '/dev/index.bundle?platform=web&dev=true',
    middleware,
    stop: end,
  };
}

module.exports = {
  buildBundle,
  createStaticBundleSource,
  startWatchingBundleSource,
};
