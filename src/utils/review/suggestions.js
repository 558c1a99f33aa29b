import {fenceCode} from '../issue_text';
import {markdownParser} from '../markdown/markdown_parser';

const BOM = '\uFEFF';
const LINE_ENDING = /\r?\n$/;

/** A suggestion that cannot be applied. `message` is shown to the user. */
export class SuggestionError extends Error {
  name = 'SuggestionError';
}

function isSuggestionToken({type, info, level}) {
  return type === 'fence' && level === 0 && info.trim() === 'suggestion';
}

/**
 * Splits a comment into Markdown and suggestions. A quoted suggestion stays Markdown.
 *
 * @returns {({source: string} | {suggestedLines: string[]})[]} No lines means a deletion.
 */
export function splitSuggestions(body) {
  const sourceLines = body.split(/\r\n?|\n/);
  const tokens = body.includes('suggestion')
    ? markdownParser.parse(body, {}).filter(isSuggestionToken)
    : [];
  const parts = [];
  let lineIndex = 0;
  for (const {content, map} of tokens) {
    parts.push(
      {source: sourceLines.slice(lineIndex, map[0]).join('\n')},
      {suggestedLines: splitKeepingEndings(content).map(removeEnding)},
    );
    lineIndex = map[1];
  }
  parts.push({source: sourceLines.slice(lineIndex).join('\n')});
  return parts.filter(part => part.suggestedLines || part.source.trim());
}

/** Returns `body` followed by a suggestion of `text`, in a fence that `text` cannot close. */
export function appendSuggestion(body, text) {
  const block = fenceCode(removeBom(text), 'suggestion');
  return body.trim() ? `${body.trimEnd()}\n\n${block}` : block;
}

function splitKeepingEndings(text) {
  return text.match(/[^\n]*\n|[^\n]+/g) ?? [];
}

function removeEnding(line) {
  return line.replace(LINE_ENDING, '');
}

function getEnding(line = '') {
  return line.match(LINE_ENDING)?.[0] ?? '';
}

function removeBom(text) {
  return text.startsWith(BOM) ? text.slice(BOM.length) : text;
}

function hasLinesAt(lines, startIndex, expectedLines) {
  return expectedLines.every(
    (text, offset) => lines[startIndex + offset] === text,
  );
}

/** A suggestion that only adds lines around its own leaves its thread current once applied. */
function isApplied(lines, startIndex, expectedLines, suggestedLines) {
  const addedCount = suggestedLines.length - expectedLines.length;
  // A blank neighbour is too common to show that an added blank line is there.
  if (addedCount > 0 && suggestedLines.join('') === expectedLines.join('')) {
    return false;
  }
  for (let offset = 0; offset <= addedCount; offset += 1) {
    if (hasLinesAt(lines, startIndex - offset, suggestedLines)) {
      return true;
    }
  }
  return false;
}

/**
 * Returns `text` with `expectedLines`, from the 1-based `startLine` on, replaced by
 * `suggestedLines`. The BOM, the line endings and the final newline stay as they are.
 *
 * @throws {SuggestionError} If the lines are not as expected, or are already as suggested.
 */
export function replaceLines(text, {startLine, expectedLines, suggestedLines}) {
  const bom = text.startsWith(BOM) ? BOM : '';
  const lines = splitKeepingEndings(removeBom(text));
  const bareLines = lines.map(removeEnding);
  const startIndex = startLine - 1;
  const endIndex = startIndex + expectedLines.length;
  const removeFileBom = (line, offset) =>
    startIndex + offset === 0 ? removeBom(line) : line;
  const newLines = suggestedLines.map(removeFileBom);
  if (!hasLinesAt(bareLines, startIndex, expectedLines.map(removeFileBom))) {
    throw new SuggestionError(
      'These lines have changed, so the suggestion was not applied',
    );
  }
  if (isApplied(bareLines, startIndex, expectedLines, newLines)) {
    throw new SuggestionError('The file already has this change');
  }
  const ending =
    getEnding(lines[startIndex]) || getEnding(lines[startIndex - 1]) || '\n';
  const replacement =
    newLines.length > 0
      ? newLines.join(ending) + getEnding(lines[endIndex - 1])
      : '';
  return [
    bom,
    lines.slice(0, startIndex).join(''),
    replacement,
    lines.slice(endIndex).join(''),
  ].join('');
}

/** Returns why no suggestion of a thread can be applied, or null. `state` is from GraphQL. */
export function getApplyRefusal(state) {
  const {pullRequest} = state;
  if (pullRequest.state !== 'OPEN') {
    return 'This pull request is no longer open';
  }
  if (!pullRequest.headRepository) {
    return 'The fork of this pull request was deleted';
  }
  if (!pullRequest.viewerCanApplySuggestion) {
    return 'You cannot commit to this pull request’s branch';
  }
  if (state.isOutdated || !state.line) {
    return 'These lines have changed, so the suggestion was not applied';
  }
  if (state.isResolved) {
    return 'This conversation is resolved';
  }
  const isOnNewLines =
    state.subjectType === 'LINE' &&
    state.diffSide === 'RIGHT' &&
    state.startDiffSide !== 'LEFT';
  return isOnNewLines ? null : 'A suggestion cannot replace deleted lines';
}

/** Returns the patch lines that show `oldLines`, from a patch, replaced by `suggestedLines`. */
export function createSuggestionDiff(oldLines, suggestedLines) {
  const startNumber = oldLines[0]?.newNumber ?? 1;
  return [
    ...oldLines.map(({text, newNumber}) => ({
      type: 'removed',
      text,
      oldNumber: newNumber,
    })),
    ...suggestedLines.map((text, offset) => ({
      type: 'added',
      text,
      newNumber: startNumber + offset,
    })),
  ];
}

/** Credits `author`, a REST user, as GitHub does, unless they commit it or are deleted. */
export function createSuggestionCommitMessage({path, author, login}) {
  const subject = `Apply suggestion to ${path}`;
  if (!author?.login || author.login === login) {
    return subject;
  }
  const email = `${author.id}+${author.login}@users.noreply.github.com`;
  return `${subject}\n\nCo-authored-by: ${author.login} <${email}>`;
}
