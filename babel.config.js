const path = require('node:path');
const {inlineBuildVariables} = require('./build.config');

const ENTRY_PATH = path.join(__dirname, 'index.js');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // htmlparser2 uses `export * as name from`.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    // Keeps the unused Paper components out of the bundle.
    production: {plugins: ['react-native-paper/babel']},
  },
  overrides: [
    {
      test: filePath => filePath === ENTRY_PATH,
      plugins: [inlineBuildVariables],
    },
  ],
};
