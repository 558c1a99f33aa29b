import {diffArrays} from 'diff/lib/diff/array.js';
import {Base64} from 'js-base64';

const BOM = '\uFEFF';
const LINE_ENDINGS = /\r\n|\r|\n/g;
// Diffing is quadratic in the number of changed lines.
export const MAX_DIFF_EDIT_COUNT = 1000;

/** Returns the text of `base64` with its BOM and line endings, or null unless it is UTF-8 without NUL. */
export function decodeTextFile(base64) {
  const text = Base64.decode(base64);
  // Invalid sequences decode to U+FFFD, which encodes to other bytes.
  const isLossless =
    !text.includes('\uFFFD') ||
    Base64.encode(text) === base64.replace(/\s/g, '');
  return isLossless && !text.includes('\0') ? text : null;
}

export function encodeTextFile(text) {
  return Base64.encode(text);
}

export function normalizeLineEndings(text) {
  return text.replace(/\r\n?/g, '\n');
}

/** Returns `fileText` as an editor shows it: without a BOM, and with LF line endings. */
export function getEditorText(fileText) {
  return normalizeLineEndings(fileText.replace(/^\uFEFF/, ''));
}

/** Returns, for each of `newLines`, the index of the old line that it keeps, replaces or follows. */
function findSourceIndices(oldLines, newLines) {
  const parts = diffArrays(oldLines, newLines, {
    maxEditLength: MAX_DIFF_EDIT_COUNT,
  }) ?? [
    {removed: true, count: oldLines.length},
    {added: true, count: newLines.length},
  ];
  const indices = [];
  let oldIndex = 0;
  let removedCount = 0;
  for (const {added, removed, count} of parts) {
    for (let offset = 0; !removed && offset < count; offset += 1) {
      indices.push(
        added
          ? Math.min(oldIndex - removedCount + offset, oldIndex - 1)
          : oldIndex + offset,
      );
    }
    oldIndex += added ? 0 : count;
    removedCount = removed ? count : 0;
  }
  return indices;
}

function restoreMixedEndings(fileText, editorText, endings) {
  const oldLines = getEditorText(fileText).split('\n').slice(0, -1);
  const newLines = editorText.split('\n');
  const lastLine = newLines.pop();
  const sourceIndices = findSourceIndices(oldLines, newLines);
  let previousEnding;
  const terminatedLines = newLines.map((line, index) => {
    const ending = endings[Math.max(sourceIndices[index], 0)];
    // CR followed by LF would read as a single line ending.
    const isAmbiguous = previousEnding === '\r' && line + ending === '\n';
    previousEnding = isAmbiguous ? '\r\n' : ending;
    return line + previousEnding;
  });
  return terminatedLines.join('') + lastLine;
}

/**
 * The inverse of `getEditorText`: gives `editorText` the BOM and line endings of `fileText`.
 * Where endings are mixed, each line keeps its own and a new line takes its neighbour's.
 */
export function restoreFileText(fileText, editorText) {
  const bom = fileText.startsWith(BOM) ? BOM : '';
  const endings = fileText.match(LINE_ENDINGS) ?? ['\n'];
  const text = normalizeLineEndings(editorText);
  return endings.every(ending => ending === endings[0])
    ? bom + text.replace(/\n/g, endings[0])
    : bom + restoreMixedEndings(fileText, text, endings);
}
