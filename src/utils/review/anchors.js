import {MAX_LINE_LENGTH} from '../code/highlighter';
import {findPatchLine, getLinePosition, getPatchLines} from '../diff/patches';
import {hashText} from '../hashes';
import {getBodyError} from '../issue_text';

const MAX_EXCERPT_LINE_COUNT = 12;

/**
 * What an unsent comment refers to. It is stored with the comment. Without `line`
 * it is the whole file.
 *
 * @typedef {object} Anchor
 * @property {string} path
 * @property {string} commitSha The head whose diff the line numbers belong to.
 * @property {string} fileVersion From `getFileVersion`.
 * @property {'LEFT' | 'RIGHT'} [side]
 * @property {number} [line]
 * @property {'LEFT' | 'RIGHT'} [startSide]
 * @property {number} [startLine] Absent for a single line.
 * @property {object[]} excerpt The last of its lines, for display.
 * @property {string} [suggestibleText] The text that a suggestion would replace.
 */

/** Returns a value that changes when the diff of a REST file does. */
export function getFileVersion({sha, additions, deletions, patch = ''}) {
  // The first hunk header and the size of the patch reveal a new base under the same blob.
  const header = patch.slice(0, patch.indexOf('@@', 2) + 2);
  const content = sha ?? hashText(patch);
  return [content, additions, deletions, patch.length, header].join(' ');
}

/** Returns the last of `lines`, shortened for display and storage. */
export function createExcerpt(lines, lineCount = MAX_EXCERPT_LINE_COUNT) {
  return lines
    .filter(line => line.type !== 'hunk')
    .slice(-Math.min(lineCount, MAX_EXCERPT_LINE_COUNT))
    .map(({type, text, oldNumber, newNumber}) => ({
      type,
      text: text.slice(0, MAX_LINE_LENGTH),
      oldNumber,
      newNumber,
    }));
}

/** Returns those of `lines` that are in the new file. */
export function getNewLines(lines) {
  return lines.filter(line => line.newNumber !== undefined);
}

export function createFileAnchor(file, headSha) {
  return {
    path: file.filename,
    commitSha: file.commitSha ?? headSha,
    fileVersion: getFileVersion(file),
    excerpt: [],
  };
}

/** Returns `{side, line, startSide, startLine}` for consecutive lines of a patch. */
export function getRangePosition(lines) {
  const start = lines.length > 1 ? getLinePosition(lines[0]) : {};
  return {
    ...getLinePosition(lines[lines.length - 1]),
    startSide: start.side,
    startLine: start.line,
  };
}

/** @returns {Anchor} */
export function createLineAnchor(file, lines, headSha) {
  const position = getRangePosition(lines);
  const text = getNewLines(lines)
    .map(line => line.text)
    .join('\n');
  const canSuggest =
    position.side === 'RIGHT' &&
    position.startSide !== 'LEFT' &&
    getBodyError(text) === null;
  return {
    ...createFileAnchor(file, headSha),
    ...position,
    excerpt: createExcerpt(lines),
    suggestibleText: canSuggest ? text : undefined,
  };
}

/** Returns the lines of a patch from the start of `position` to its end, or null if either is absent. */
export function findRangeLines(lines, {side, line, startSide, startLine}) {
  const end = findPatchLine(lines, {side, line});
  const start = startLine
    ? findPatchLine(lines, {side: startSide ?? side, line: startLine})
    : end;
  return start && end && start.index <= end.index
    ? lines.slice(start.index, end.index + 1)
    : null;
}

/** Returns the lines of `file` that `anchor` was written on, or null if its diff has changed. */
export function findAnchorLines(anchor, file) {
  const lines =
    anchor.fileVersion === getFileVersion(file) &&
    findRangeLines(getPatchLines(file), anchor);
  const isUnchanged =
    lines &&
    JSON.stringify(createExcerpt(lines)) === JSON.stringify(anchor.excerpt);
  return isUnchanged ? lines : null;
}

/** Returns `anchor` for `commitSha` if `file`, from that commit, is as it was; otherwise as it is. */
export function moveAnchor(anchor, file, commitSha) {
  return findAnchorLines(anchor, file) ? {...anchor, commitSha} : anchor;
}

/** "Line 18", "Old lines 3–5", "Old line 3 to line 7" or "Whole file". */
export function describePosition({side, line, startSide, startLine}) {
  if (!line) {
    return 'Whole file';
  }
  const noun = side === 'LEFT' ? 'Old line' : 'Line';
  if (!startLine) {
    return `${noun} ${line}`;
  }
  const startNoun = startSide === 'LEFT' ? 'Old line' : 'Line';
  return startNoun === noun
    ? `${noun}s ${startLine}–${line}`
    : `${startNoun} ${startLine} to ${noun.toLowerCase()} ${line}`;
}

/** Returns the `{text, newNumber}` lines that a suggestion at `anchor` replaces. */
export function getAnchorOldLines({suggestibleText, startLine, line}) {
  return (suggestibleText?.split('\n') ?? []).map((text, offset) => ({
    text,
    newNumber: (startLine ?? line) + offset,
  }));
}
