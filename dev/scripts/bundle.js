// npm run bundle: builds both release bundles and checks what they contain.
const {TEST_TOKENS} = require('../test_logins');
const {reportFigure} = require('./support/figures');
const {ScriptError, runScript} = require('./support/processes');
const {PLATFORMS, buildReleaseBundle} = require('./support/release_bundle');
const {findReleaseViolations} = require('./support/release_checks');

async function main() {
  const testTokens = Object.values(TEST_TOKENS);
  for (const platform of PLATFORMS) {
    console.log(`Building the ${platform} release bundle…`);
    const {code, sourceMap, sizeFigure} = await buildReleaseBundle(platform);
    const violations = findReleaseViolations({code, sourceMap, testTokens});
    if (violations.length > 0) {
      throw new ScriptError(
        `The ${platform} release bundle contains:\n  ${violations.join('\n  ')}`,
      );
    }
    reportFigure(sizeFigure);
  }
}

runScript(main);
