import {groupBy} from '../collections';
import {getPatchLines, parsePatch} from '../diff/patches';
import {findAnchorLines, findRangeLines} from './anchors';

/**
 * @typedef {object} Thread
 * @property {object[]} comments REST review comments, oldest first.
 * @property {string} path
 * @property {string} commitSha The head whose diff `position` belongs to.
 * @property {object} position `{side, line, startSide, startLine}` at that head.
 * @property {object} originalPosition The same, when the thread was written.
 * @property {import('../diff/patches').PatchLine[]} originalLines Its hunk then, up to its last line.
 * @property {boolean} isFileLevel
 * @property {boolean} isOutdated
 */

function createThread(comments) {
  const [comment] = comments;
  const isFileLevel = comment.subject_type === 'file';
  const createPosition = (line, startLine) =>
    isFileLevel
      ? {}
      : {side: comment.side, line, startSide: comment.start_side, startLine};
  return {
    comments,
    path: comment.path,
    commitSha: comment.commit_id,
    position: createPosition(comment.line, comment.start_line),
    originalPosition: createPosition(
      comment.original_line,
      comment.original_start_line,
    ),
    originalLines: isFileLevel ? [] : parsePatch(comment.diff_hunk),
    isFileLevel,
    isOutdated: !isFileLevel && !comment.line,
  };
}

/** @returns {Thread[]} */
export function groupThreads(comments) {
  const commentsByThread = groupBy(
    comments,
    comment => comment.in_reply_to_id ?? comment.id,
  );
  return [...commentsByThread.values()].map(createThread);
}

function getLastText(lines) {
  return lines[lines.length - 1]?.text;
}

/**
 * Returns the lines of `file` that `thread` is on, or null. Files and comments are
 * separate reads, so a line number counts only if both are of the same head and the
 * line still reads as the thread's hunk does.
 */
function findThreadLines(thread, file, headSha) {
  const lines =
    thread.commitSha === (file.commitSha ?? headSha) &&
    findRangeLines(getPatchLines(file), thread.position);
  return lines && getLastText(lines) === getLastText(thread.originalLines)
    ? lines
    : null;
}

/**
 * Returns the annotations of a diff: one for each thread and each unsent comment. One
 * whose lines are not certain has no `lines`, and starts its file.
 *
 * @param {object} options
 * @param {boolean} options.hasAllFiles Then those on other files follow the last file.
 */
export function createAnnotations({
  files,
  threads,
  drafts,
  headSha,
  hasAllFiles,
}) {
  const filesByPath = new Map(files.map(file => [file.filename, file]));

  function createAnnotation(fields, path, findLines) {
    const file = filesByPath.get(path);
    const lines = file ? findLines(file) : null;
    return {
      ...fields,
      path: file?.filename,
      lines,
      lineIndex: lines?.[lines.length - 1].index,
    };
  }

  return [
    ...threads.map(thread =>
      createAnnotation(
        {key: `thread ${thread.comments[0].id}`, thread},
        thread.path,
        file => findThreadLines(thread, file, headSha),
      ),
    ),
    ...drafts.map(draft =>
      createAnnotation(
        {key: `draft ${draft.startedAt}`, draft},
        draft.anchor.path,
        file => findAnchorLines(draft.anchor, file),
      ),
    ),
  ].filter(annotation => hasAllFiles || annotation.path !== undefined);
}
