// npm run test:android: this directory's tests again, with the modules of Android.
const baseConfig = require('../../jest.config');

module.exports = {
  ...baseConfig,
  rootDir: '../..',
  haste: {defaultPlatform: 'android', platforms: ['android', 'ios', 'native']},
  testMatch: ['<rootDir>/test/native/**/*.test.js'],
};
