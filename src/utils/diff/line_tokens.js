import {createLineHighlighter} from '../code/highlighter';
import {getLanguageForPath} from '../code/languages';
import {markTokens} from '../code/lines';
import {findChangedWords, pairChangedLines} from './changed_words';

// A longer hunk is highlighted in independent blocks, so a jump into it does not tokenize all that precedes.
const BLOCK_LINE_COUNT = 250;
const WORD_MARKS = {added: 'addedWord', removed: 'removedWord'};

/** Highlights one side of a block, since the two sides together are not valid code. */
function createSideHighlighter(lines, startIndex, otherType, language) {
  const {hunkIndex} = lines[startIndex];
  const sideLines = lines
    .slice(startIndex, startIndex + BLOCK_LINE_COUNT)
    .filter(line => line.hunkIndex === hunkIndex && line.type !== otherType);
  const getLineTokens = createLineHighlighter(
    sideLines.map(line => line.text),
    language,
  );
  return line => getLineTokens(sideLines.indexOf(line));
}

function markChangedWords(tokens, line, partner) {
  const [oldLine, newLine] =
    line.type === 'removed' ? [line, partner] : [partner, line];
  const ranges = findChangedWords(oldLine.text, newLine.text)[line.type];
  const mark = WORD_MARKS[line.type];
  const markedTokens = markTokens(
    tokens,
    ranges.map(range => ({...range, mark})),
  );
  // A changed line ending is otherwise invisible.
  const differsByCarriageReturn =
    line.hasCarriageReturn &&
    !partner.hasCarriageReturn &&
    !partner.lacksNewline;
  return differsByCarriageReturn
    ? [...markedTokens, {text: ' CRLF', kind: 'comment', mark}]
    : markedTokens;
}

/**
 * Returns a function that gives the tokens of one of `lines`, with syntax colours and
 * changed words. Nothing is computed until a line is asked for.
 *
 * @param {import('./patches').PatchLine[]} lines
 */
export function createPatchTokenizer(lines, path) {
  const highlighters = new Map();
  const tokensByLine = new Map();
  let partners;

  function highlightLine(line) {
    const offsetInHunk = line.index - line.hunkIndex - 1;
    const startIndex = line.index - (offsetInHunk % BLOCK_LINE_COUNT);
    const otherType = line.type === 'removed' ? 'added' : 'removed';
    const key = `${startIndex} ${otherType}`;
    if (!highlighters.has(key)) {
      const language = getLanguageForPath(path);
      highlighters.set(
        key,
        createSideHighlighter(lines, startIndex, otherType, language),
      );
    }
    return highlighters.get(key)(line);
  }

  return function getTokens(line) {
    if (!tokensByLine.has(line)) {
      partners ??= pairChangedLines(lines);
      const partner = partners.get(line);
      const tokens = highlightLine(line);
      tokensByLine.set(
        line,
        partner ? markChangedWords(tokens, line, partner) : tokens,
      );
    }
    return tokensByLine.get(line);
  };
}
