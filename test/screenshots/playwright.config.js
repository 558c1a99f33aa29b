const baseConfig = require('../../playwright.config');

module.exports = {
  ...baseConfig,
  testDir: __dirname,
  timeout: 180_000,
  // Chromium applies `text-size-adjust` only to a mobile page.
  use: {...baseConfig.use, deviceScaleFactor: 2, isMobile: true},
};
