const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {PROJECT_ROOT} = require('../scripts/support/paths');

function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    {...context, preferNativePlatform: false},
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(PROJECT_ROOT), {
  // Build errors reach the caller as exceptions, and the browser as responses.
  reporter: {update() {}},
  resolver: {
    blockList: [/\/server\/\.venv\//, /\/test-results\//],
    platforms: ['web'],
    resolveRequest,
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
  },
  serializer: {getModulesRunBeforeMainModule: () => []},
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    // A module name instead of the default absolute path, which is part of the
    // cache key: every checkout on a machine then shares one transform cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
  watchFolders: [PROJECT_ROOT],
});
