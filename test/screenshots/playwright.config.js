const baseConfig = require('../../playwright.config');

module.exports = {
  ...baseConfig,
  testDir: __dirname,
  timeout: 180_000,
  use: {...baseConfig.use, deviceScaleFactor: 2},
};
