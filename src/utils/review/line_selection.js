import {getPatchLines} from '../diff/patches';

/** @typedef {{file: object, startIndex: number, endIndex: number}} LineSelection Indices of PatchLines. */

export function getSelectedLines({file, startIndex, endIndex}) {
  return getPatchLines(file).slice(startIndex, endIndex + 1);
}

/** GitHub accepts a range only within one hunk. */
function isInSameHunk({file, startIndex}, line) {
  return (
    line?.hunkIndex === getPatchLines(file)[startIndex].hunkIndex &&
    line.type !== 'hunk'
  );
}

/**
 * Returns the selection after a tap on `line`. A tap in the same hunk extends it, a tap
 * inside it leaves that line alone selected, and a tap on its only line clears it.
 *
 * @param {LineSelection | null} selection
 */
export function selectLine(selection, file, line) {
  const singleLine = {file, startIndex: line.index, endIndex: line.index};
  if (selection?.file !== file || !isInSameHunk(selection, line)) {
    return singleLine;
  }
  const {startIndex, endIndex} = selection;
  if (line.index < startIndex) {
    return {...selection, startIndex: line.index};
  }
  if (line.index > endIndex) {
    return {...selection, endIndex: line.index};
  }
  return startIndex === endIndex ? null : singleLine;
}

/** Returns the lines `above` and `below` that `selection` can grow to, or null for each. */
export function getAdjacentLines(selection) {
  const lines = getPatchLines(selection.file);
  const getLine = index =>
    isInSameHunk(selection, lines[index]) ? lines[index] : null;
  return {
    above: getLine(selection.startIndex - 1),
    below: getLine(selection.endIndex + 1),
  };
}
