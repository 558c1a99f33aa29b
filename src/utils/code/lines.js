import {MAX_LINE_LENGTH} from './highlighter';

export const MAX_MATCH_COUNT = 10000;
export const TAB_SPACES = '    ';
const WIDE_CHARACTERS =
  /[\u1100-\u115f\u2600-\u27bf\u2e80-\ud7a3\uf900-\uff60]/g;
const LOW_SURROGATE = /[\udc00-\udfff]/;

/** Splits at LF and CRLF, as git numbers lines. A final line ending adds no line. */
export function splitLines(text) {
  return text.replace(/\r?\n$/, '').split(/\r?\n/);
}

/** Returns the length of `splitLines(text)` without creating the lines. */
export function countLines(text) {
  return (text.match(/\n(?!$)/g)?.length ?? 0) + 1;
}

/** Returns the monospace columns that `text` covers. */
export function getColumnCount(text) {
  return text.replace(WIDE_CHARACTERS, '  ').replace(/\t/g, TAB_SPACES).length;
}

/**
 * Returns one row for each line, and several for a line over MAX_LINE_LENGTH.
 *
 * @returns {{lineIndex: number, start: number, end: number}[]} Offsets are within the line.
 */
export function createCodeRows(lines) {
  const rows = [];
  lines.forEach((line, lineIndex) => {
    let start = 0;
    do {
      let end = Math.min(start + MAX_LINE_LENGTH, line.length);
      if (end < line.length && LOW_SURROGATE.test(line[end])) {
        end += 1;
      }
      rows.push({lineIndex, start, end});
      start = end;
    } while (start < line.length);
  });
  return rows;
}

/** Returns up to MAX_MATCH_COUNT `{lineIndex, start, end}` ranges of the literal `query`, ignoring case. */
export function findMatches(lines, query) {
  const matches = [];
  if (query === '') {
    return matches;
  }
  const pattern = new RegExp(
    query.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'),
    'gi',
  );
  lines.forEach((line, lineIndex) => {
    let match;
    while (matches.length < MAX_MATCH_COUNT && (match = pattern.exec(line))) {
      matches.push({lineIndex, start: match.index, end: pattern.lastIndex});
    }
  });
  return matches;
}

/**
 * Splits `tokens` at the ends of `ranges` and gives the covered parts the range's `mark`.
 *
 * @param {{start: number, end: number, mark: string}[]} ranges Sorted and disjoint.
 * @param {number} [startOffset] The offset of the first token within its line.
 */
export function markTokens(tokens, ranges, startOffset = 0) {
  const markedTokens = [];
  let offset = startOffset;
  let rangeIndex = 0;
  for (const token of tokens) {
    const tokenStart = offset;
    const tokenEnd = offset + token.text.length;
    while (offset < tokenEnd) {
      while (ranges[rangeIndex]?.end <= offset) {
        rangeIndex += 1;
      }
      const range = ranges[rangeIndex];
      const isInside = range?.start <= offset;
      const boundary = (isInside ? range.end : range?.start) ?? tokenEnd;
      const end = Math.min(boundary, tokenEnd);
      markedTokens.push({
        ...token,
        text: token.text.slice(offset - tokenStart, end - tokenStart),
        mark: isInside ? range.mark : undefined,
      });
      offset = end;
    }
  }
  return markedTokens;
}
