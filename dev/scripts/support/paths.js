const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../../..');
const SERVER_DIRECTORY = path.join(PROJECT_ROOT, 'server');
const BUILD_DIRECTORY = path.join(PROJECT_ROOT, 'build');

/** Returns the path of an executable in the server's virtual environment. */
function getVenvExecutable(name) {
  return path.join(SERVER_DIRECTORY, '.venv/bin', name);
}

/** Returns the path of an executable that an npm package provides. */
function getNodeExecutable(name) {
  return path.join(PROJECT_ROOT, 'node_modules/.bin', name);
}

module.exports = {
  BUILD_DIRECTORY,
  PROJECT_ROOT,
  SERVER_DIRECTORY,
  getNodeExecutable,
  getVenvExecutable,
};
