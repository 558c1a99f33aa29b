const {readCommit} = require('./commits');
const {editTree} = require('./trees');

const STATUSES = {
  A: 'added',
  D: 'removed',
  M: 'modified',
  R: 'renamed',
  T: 'changed',
};
const MAX_PATCH_LENGTH = 1024 * 1024;

/** Returns the output of `git diff`. A missing `baseSha` compares with the empty tree. */
function runDiff(git, baseSha, headSha, options = []) {
  return git
    .runGit([
      'diff',
      '--find-renames',
      ...options,
      baseSha ?? editTree(git, null, []),
      headSha,
    ])
    .stdout.toString();
}

function extractPatch(section) {
  const start = section.search(/^@@ /m);
  return start === -1 ? '' : section.slice(start).replace(/\n$/, '');
}

/** Lists changed files as `{path, previousPath, status, sha, patch, additions, deletions}`. */
function listChangedFiles(git, baseSha, headSha) {
  const fields = runDiff(git, baseSha, headSha, [
    '--raw',
    '-z',
    '--no-abbrev',
  ]).split('\0');
  const sections = runDiff(git, baseSha, headSha)
    .split(/(?:^|(?<=\n))diff --git /)
    .slice(1);
  const files = [];
  while (fields.length > 1) {
    const [, , oldSha, newSha, [statusCode]] = fields.shift().split(' ');
    const previousPath = statusCode === 'R' ? fields.shift() : undefined;
    // git prints a type change as a deletion followed by an addition.
    const patch = sections
      .splice(0, statusCode === 'T' ? 2 : 1)
      .map(extractPatch)
      .join('\n');
    const lines = patch.split('\n');
    files.push({
      path: fields.shift(),
      previousPath,
      status: STATUSES[statusCode],
      sha: statusCode === 'D' ? oldSha : newSha,
      patch: patch && patch.length <= MAX_PATCH_LENGTH ? patch : undefined,
      additions: lines.filter(line => line.startsWith('+')).length,
      deletions: lines.filter(line => line.startsWith('-')).length,
    });
  }
  return files;
}

/** Returns a patch's lines as `{text, hunkIndex, LEFT, RIGHT}`, with the line number on each side. */
function parsePatch(patch = '') {
  let hunkIndex, oldLine, newLine;
  return patch.split('\n').map((text, index) => {
    const header = text.match(/^@@ -(\d+)(?:,\d+)? \+(\d+)/);
    if (header) {
      [hunkIndex, oldLine, newLine] = [
        index,
        Number(header[1]),
        Number(header[2]),
      ];
    }
    return {
      text,
      hunkIndex,
      LEFT: /^[ -]/.test(text) ? oldLine++ : null,
      RIGHT: /^[ +]/.test(text) ? newLine++ : null,
    };
  });
}

/** Returns the sha of the merge base, or null for unrelated histories. */
function findMergeBase(git, firstSha, secondSha) {
  return (
    git
      .runGit(['merge-base', firstSha, secondSha], {allowedStatuses: [0, 1]})
      .stdout.toString()
      .trim() || null
  );
}

/** Returns the sha of the merged tree, or null on a conflict. */
function mergeTrees(git, firstSha, secondSha) {
  const {status, stdout} = git.runGit(
    ['merge-tree', '--write-tree', firstSha, secondSha],
    {allowedStatuses: [0, 1]},
  );
  if (status !== 0) {
    return null;
  }
  const treeSha = stdout.toString().trim();
  git.readObject('tree', treeSha);
  return treeSha;
}

/** Returns `git blame` as `{startingLine, endingLine, commit}` ranges. */
function listBlameRanges(git, commitSha, path) {
  const output = git
    .runGit(['blame', '--porcelain', commitSha, '--', path])
    .stdout.toString();
  return Array.from(
    output.matchAll(/^([0-9a-f]{40}) \d+ (\d+) (\d+)$/gm),
    ([, sha, start, count]) => ({
      startingLine: Number(start),
      endingLine: Number(start) + Number(count) - 1,
      commit: readCommit(git, sha),
    }),
  );
}

module.exports = {
  findMergeBase,
  listBlameRanges,
  listChangedFiles,
  mergeTrees,
  parsePatch,
  runDiff,
};
