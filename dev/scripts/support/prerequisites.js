const fs = require('node:fs');
const path = require('node:path');
const {getVenvExecutable} = require('./paths');
const {ScriptError} = require('./processes');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_CHROMIUM_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findExecutable(name) {
  return process.env.PATH.split(path.delimiter)
    .map(directory => path.join(directory, name))
    .find(fs.existsSync);
}

function requireServerPackages() {
  if (!fs.existsSync(getVenvExecutable('starwake'))) {
    throw new ScriptError(
      "The server's packages are not installed. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt",
    );
  }
}

function requireGit() {
  if (!findExecutable('git')) {
    throw new ScriptError(
      'git is not on PATH. Install it: the fake GitHub keeps its repositories in git.',
    );
  }
}

function getChromiumPath() {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : [...CHROMIUM_NAMES.map(findExecutable), ...MACOS_CHROMIUM_PATHS];
  const chromiumPath = candidates.find(
    candidate => candidate && fs.existsSync(candidate),
  );
  if (!chromiumPath) {
    throw new ScriptError(
      'Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return chromiumPath;
}

module.exports = {getChromiumPath, requireGit, requireServerPackages};
