const path = require('node:path');
const {getChromiumPath} = require('./dev/scripts/support/prerequisites');

module.exports = {
  testDir: path.join(__dirname, 'test/e2e'),
  testMatch: '*.spec.js',
  globalSetup: require.resolve('./test/e2e/support/global_setup'),
  outputDir: path.join(__dirname, 'test-results'),
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? '50%' : 1,
  reporter: 'list',
  timeout: 60_000,
  expect: {timeout: 10_000},
  use: {
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: getChromiumPath(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--font-render-hinting=none',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
};
