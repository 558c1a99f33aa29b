const {createValidationError} = require('../errors');
const {listChangedFiles, parsePatch} = require('../git/diffs');
const {listPullCommits, listPullFiles} = require('./pull_requests');

function listPatchLines(pull, commitSha, path) {
  const file = listPullFiles(pull, commitSha).find(
    candidate => candidate.path === path,
  );
  return file && parsePatch(file.patch);
}

function refuseAnchor(field, message) {
  throw createValidationError(
    'PullRequestReviewComment',
    `pull_request_review_thread.${field}`,
    'custom',
    message,
  );
}

/** Refuses a comment whose lines are not in one hunk of the diff at `commitSha`. */
function checkAnchor(
  pull,
  {
    commitSha = pull.headSha,
    path,
    line,
    side = 'RIGHT',
    startLine,
    startSide = side,
    subjectType = 'line',
  },
) {
  if (!listPullCommits(pull).some(commit => commit.sha === commitSha)) {
    refuseAnchor('end_commit_oid', 'commit_id is not part of the pull request');
  }
  const lines = listPatchLines(pull, commitSha, path);
  if (!lines) {
    refuseAnchor('path', 'could not be resolved');
  }
  if (subjectType === 'file') {
    return;
  }
  const endIndex = lines.findIndex(
    patchLine => line && patchLine[side] === line,
  );
  if (endIndex === -1) {
    refuseAnchor(
      'line',
      'pull_request_review_thread.line must be part of the diff',
    );
  }
  if (!startLine) {
    return;
  }
  const startIndex = lines.findIndex(
    patchLine => patchLine[startSide] === startLine,
  );
  if (lines[startIndex]?.hunkIndex !== lines[endIndex].hunkIndex) {
    refuseAnchor(
      'start_line',
      'pull_request_review_thread.start_line must be part of the same hunk as the line.',
    );
  }
  if (startIndex >= endIndex) {
    refuseAnchor(
      'start_line',
      'pull_request_review_thread.start_line must precede the end line.',
    );
  }
}

/** Returns where `line` moved through a patch, or null if the patch changed it. */
function mapLine(patchLines, line) {
  const patchLine = patchLines.find(candidate => candidate.LEFT === line);
  if (patchLine) {
    return patchLine.RIGHT;
  }
  const hunkEnd = patchLines.findLast(
    candidate => candidate.LEFT && candidate.RIGHT && candidate.LEFT < line,
  );
  return hunkEnd ? line + hunkEnd.RIGHT - hunkEnd.LEFT : line;
}

/** Returns a thread's `line` and `startLine` at the current head, which are null when it `isOutdated`. */
function locateThread({
  pull,
  commitSha,
  path,
  line,
  side,
  startLine,
  startSide,
  subjectType,
}) {
  if (commitSha === pull.headSha || subjectType === 'file') {
    return {line, startLine, isOutdated: false};
  }
  const change = listChangedFiles(
    pull.repository.git,
    commitSha,
    pull.headSha,
  ).find(file => file.path === path);
  const patchLines = parsePatch(change?.patch);
  const moveLine = (number, lineSide) =>
    lineSide === 'LEFT' ? number : mapLine(patchLines, number);
  const newLine = moveLine(line, side);
  const newStartLine = startLine && moveLine(startLine, startSide);
  const isRangeChanged =
    startLine &&
    startSide === 'RIGHT' &&
    (newLine - newStartLine !== line - startLine ||
      patchLines.some(
        ({LEFT, RIGHT}) => LEFT >= startLine && LEFT <= line && !RIGHT,
      ));
  const isInDiff =
    newLine &&
    listPatchLines(pull, pull.headSha, path)?.some(
      patchLine => patchLine[side] === newLine,
    );
  return isInDiff && !isRangeChanged
    ? {line: newLine, startLine: newStartLine, isOutdated: false}
    : {line: null, startLine: null, isOutdated: true};
}

/** Returns the hunk that a thread was written on, cut after its line, and that line's `position`. */
function getOriginalHunk({pull, commitSha, path, line, side}) {
  const lines = listPatchLines(pull, commitSha, path) ?? [];
  const position = lines.findIndex(
    patchLine => line && patchLine[side] === line,
  );
  const hunkLines =
    position === -1 ? [] : lines.slice(lines[position].hunkIndex, position + 1);
  return {
    text: hunkLines.map(patchLine => patchLine.text).join('\n'),
    position: Math.max(position, 1),
  };
}

module.exports = {checkAnchor, getOriginalHunk, locateThread};
