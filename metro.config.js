const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {VARIABLE_NAMES} = require('./build.config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The build variables are inlined, so a cached transform is valid only for the same values.
  cacheVersion: JSON.stringify(VARIABLE_NAMES.map(name => process.env[name])),
});
