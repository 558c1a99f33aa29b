const fs = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');
const {SERVER_DIRECTORY} = require('./paths');

const ENV_FILE_PATH = path.join(SERVER_DIRECTORY, '.env');

/** Reads a setting as the server does: from the environment, then from server/.env. */
function getServerSetting(name) {
  const fileSettings = fs.existsSync(ENV_FILE_PATH)
    ? parseEnv(fs.readFileSync(ENV_FILE_PATH, 'utf8'))
    : {};
  return (process.env[name] || fileSettings[name])?.trim();
}

module.exports = {getServerSetting};
