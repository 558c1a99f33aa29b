const {createHash} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const {PROJECT_ROOT} = require('./paths');

function hashText(text) {
  return createHash('sha256').update(text).digest('hex').slice(0, 12);
}

function describeFiles(filePath) {
  const stats = fs.statSync(filePath, {throwIfNoEntry: false});
  if (!stats || path.basename(filePath) === '__pycache__') {
    return [];
  }
  if (!stats.isDirectory()) {
    return [`${filePath} ${stats.size} ${stats.mtimeMs}`];
  }
  return fs
    .readdirSync(filePath)
    .flatMap(name => describeFiles(path.join(filePath, name)));
}

/**
 * Returns a hash that changes when a file under `inputPaths` is added, removed
 * or modified. Relative paths start at the project root.
 */
function getFingerprint(inputPaths) {
  return hashText(
    inputPaths
      .flatMap(inputPath =>
        describeFiles(path.resolve(PROJECT_ROOT, inputPath)),
      )
      .join('\n'),
  );
}

module.exports = {getFingerprint, hashText};
