const fs = require('node:fs');
const path = require('node:path');
const {BUILD_DIRECTORY, PROJECT_ROOT, getNodeExecutable} = require('./paths');
const {runCommand} = require('./processes');

const PLATFORMS = ['ios', 'android'];
const PLACEHOLDER_VARIABLES = {
  STARWAKE_FEED_URL: 'https://feed.starwake.example',
  STARWAKE_PRIVACY_URL: 'https://starwake.example/privacy',
  STARWAKE_TERMS_URL: 'https://starwake.example/terms',
};
const BYTECODE_TARGET_MB = 7;
const HERMESC_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Bundles index.js and compiles it, with the options of the native release builds. */
async function buildReleaseBundle(platform) {
  const directory = path.join(BUILD_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'main.jsbundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(directory, 'main.hbc');
  fs.mkdirSync(directory, {recursive: true});

  await runCommand(
    getNodeExecutable('react-native'),
    [
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${directory}`,
    ],
    {
      env: {...PLACEHOLDER_VARIABLES, ...process.env},
      isQuiet: true,
    },
  );
  await runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  return {
    code: fs.readFileSync(bundlePath, 'utf8'),
    sourceMap: JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')),
    sizeFigure: {
      name: `Hermes bytecode, ${platform}`,
      value: fs.statSync(bytecodePath).size / 1e6,
      unit: 'MB',
      target: BYTECODE_TARGET_MB,
    },
  };
}

module.exports = {PLATFORMS, buildReleaseBundle};
