import {diffWordsWithSpace} from 'diff/lib/diff/word.js';
import {MAX_LINE_LENGTH} from '../code/highlighter';

const MAX_EDIT_LENGTH = 40;
// Below this share of unchanged text a line was rewritten, and marks would cover most of it.
const MINIMUM_COMMON_RATIO = 0.4;

/** Returns the removed and added lines that replace each other, as a map in both directions. */
export function pairChangedLines(lines) {
  const partners = new Map();
  let removedLines = [];
  let addedCount = 0;
  for (const line of lines) {
    if (line.type === 'added') {
      const removedLine = removedLines[addedCount];
      addedCount += 1;
      if (removedLine) {
        partners.set(line, removedLine).set(removedLine, line);
      }
    } else if (line.type === 'removed') {
      removedLines.push(line);
    } else {
      removedLines = [];
      addedCount = 0;
    }
  }
  return partners;
}

function countVisibleCharacters(text) {
  return text.replace(/\s/g, '').length;
}

function isRewrite(changes, oldText, newText) {
  const commonText = changes
    .filter(change => !change.added && !change.removed)
    .map(change => change.value)
    .join('');
  const longerLength = Math.max(
    countVisibleCharacters(oldText),
    countVisibleCharacters(newText),
  );
  return (
    countVisibleCharacters(commonText) < longerLength * MINIMUM_COMMON_RATIO
  );
}

/**
 * Returns the `{start, end}` ranges of the words that differ between two versions of a line.
 *
 * @returns {{removed: object[], added: object[]}} Ranges in `oldText` and in `newText`.
 */
export function findChangedWords(oldText, newText) {
  const ranges = {removed: [], added: []};
  const changes =
    Math.max(oldText.length, newText.length) <= MAX_LINE_LENGTH &&
    diffWordsWithSpace(oldText, newText, {maxEditLength: MAX_EDIT_LENGTH});
  if (!changes || isRewrite(changes, oldText, newText)) {
    return ranges;
  }
  let oldOffset = 0;
  let newOffset = 0;
  for (const {value, added, removed} of changes) {
    if (removed) {
      ranges.removed.push({start: oldOffset, end: oldOffset + value.length});
    } else if (added) {
      ranges.added.push({start: newOffset, end: newOffset + value.length});
    }
    oldOffset += added ? 0 : value.length;
    newOffset += removed ? 0 : value.length;
  }
  return ranges;
}
