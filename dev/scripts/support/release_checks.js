const {SourceMap} = require('node:module');
const path = require('node:path');
const {PROJECT_ROOT} = require('./paths');

// 10.0.2.2 is the host's loopback interface as an Android emulator sees it.
const LOOPBACK_URL =
  /\/\/(localhost|127(\.\d+){3}|10\.0\.2\.2|\[::1\])(:\d+)?/g;

function toProjectPath(source) {
  return path.relative(PROJECT_ROOT, path.resolve(PROJECT_ROOT, source));
}

function findDevelopmentModules(sourceMap) {
  return sourceMap.sources
    .map(toProjectPath)
    .filter(source => /^(dev|test)\//.test(source))
    .map(source => `the module ${source}`);
}

/** Skips dependencies: React Native and axios have loopback URLs as fallbacks. */
function findLoopbackUrls(code, sourceMap) {
  const positions = new SourceMap(sourceMap);
  return code.split('\n').flatMap((line, lineIndex) =>
    [...line.matchAll(LOOPBACK_URL)].flatMap(match => {
      const {originalSource} = positions.findEntry(lineIndex, match.index);
      const source = toProjectPath(originalSource);
      return source.startsWith('node_modules/')
        ? []
        : [`the loopback address ${match[0].slice(2)} in ${source}`];
    }),
  );
}

/** Describes everything in a bundle that a release must not contain. */
function findReleaseViolations({code, sourceMap, testTokens}) {
  return [
    ...findDevelopmentModules(sourceMap),
    ...findLoopbackUrls(code, sourceMap),
    ...testTokens
      .filter(token => code.includes(token))
      .map(token => `the test login ${token}`),
  ];
}

module.exports = {findReleaseViolations};
