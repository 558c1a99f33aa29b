// npm run check:native: checks the native projects as far as is possible without their SDKs.
const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../../package.json');
const {
  BUILD_DIRECTORY,
  PROJECT_ROOT,
  getNodeExecutable,
} = require('./support/paths');
const {ScriptError, runCommand, runScript} = require('./support/processes');
const {PLATFORMS} = require('./support/release_bundle');

const CODEGEN_DIRECTORY = path.join(BUILD_DIRECTORY, 'codegen');

/** For each platform: the generated billing spec, its implementation, and a pattern for their method names. */
const BILLING_MODULES = {
  ios: {
    specName: 'StarwakeSpec.h',
    specPattern: /^- \(void\)(\w+):\(\w+ ?\*?\)\w+\n/gm,
    implementationPath: 'ios/Starwake/Billing/RCTStoreBilling.mm',
    getDeclaration: name => `- (void)${name}:`,
  },
  android: {
    specName: 'NativeStoreBillingSpec.java',
    specPattern: /public abstract void (\w+)\(/g,
    implementationPath:
      'android/app/src/main/java/com/starwake/billing/StoreBillingModule.kt',
    getDeclaration: name => `override fun ${name}(`,
  },
};

function readProjectFile(filePath) {
  return fs.readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8');
}

function findFiles(directory, suffix) {
  return fs
    .readdirSync(path.resolve(PROJECT_ROOT, directory), {recursive: true})
    .filter(name => name.endsWith(suffix))
    .map(name => path.join(directory, name));
}

function runReactNative(args) {
  return runCommand(getNodeExecutable('react-native'), args, {isQuiet: true});
}

function assertEmpty(problems, description) {
  if (problems.length > 0) {
    throw new ScriptError(`${description}:\n  ${problems.join('\n  ')}`);
  }
}

async function checkAutolinking() {
  const linked = JSON.parse(await runReactNative(['config'])).dependencies;
  const nativePackages = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      fs.existsSync(path.join(PROJECT_ROOT, 'node_modules', name, 'android')),
  );
  assertEmpty(
    nativePackages.flatMap(name =>
      PLATFORMS.filter(platform => !linked[name]?.platforms[platform]).map(
        platform => `${name} on ${platform}`,
      ),
    ),
    'Not autolinked',
  );
  console.log(`Autolinked ${nativePackages.length} packages on both platforms`);
}

async function checkCodegen(platform) {
  const {specName, specPattern, implementationPath, getDeclaration} =
    BILLING_MODULES[platform];
  const outputDirectory = path.join(CODEGEN_DIRECTORY, platform);
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  await runReactNative([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const methodNames = findFiles(outputDirectory, specName).flatMap(specPath =>
    [...readProjectFile(specPath).matchAll(specPattern)].map(match => match[1]),
  );
  if (methodNames.length === 0) {
    throw new ScriptError(`Codegen wrote no methods to ${specName}`);
  }
  const implementation = readProjectFile(implementationPath);
  assertEmpty(
    methodNames.filter(name => !implementation.includes(getDeclaration(name))),
    `Methods of ${specName} that ${implementationPath} lacks`,
  );
  console.log(
    `Generated ${specName}; its ${methodNames.length} methods are implemented`,
  );
}

function checkXcodeSources() {
  const project = readProjectFile('ios/Starwake.xcodeproj/project.pbxproj');
  const filePaths = ['.swift', '.mm'].flatMap(suffix =>
    findFiles('ios/Starwake', suffix),
  );
  assertEmpty(
    filePaths.filter(
      filePath =>
        !project.includes(`/* ${path.basename(filePath)} in Sources */,`),
    ),
    'Not in the Xcode target',
  );
}

function checkSwiftSyntax() {
  const Parser = require('tree-sitter');
  const parser = new Parser();
  parser.setLanguage(require('tree-sitter-swift'));
  const filePaths = findFiles('ios/Starwake', '.swift');
  assertEmpty(
    filePaths.filter(
      filePath => parser.parse(readProjectFile(filePath)).rootNode.hasError,
    ),
    'Swift syntax errors in',
  );
  console.log(`Parsed ${filePaths.length} Swift files`);
}

async function checkKotlinSyntax() {
  const filePaths = findFiles('android/app/src', '.kt');
  await runCommand('ktlint', filePaths, {isQuiet: true});
  console.log(`Linted ${filePaths.length} Kotlin files`);
}

async function main() {
  await checkAutolinking();
  for (const platform of PLATFORMS) {
    await checkCodegen(platform);
  }
  checkXcodeSources();
  checkSwiftSyntax();
  await checkKotlinSyntax();
}

runScript(main);
