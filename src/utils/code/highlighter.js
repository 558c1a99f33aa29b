import {tokenizeText} from './languages';

/** @typedef {{text: string, kind?: string}} CodeToken `kind` is a key of the syntax colours. */

/** Longer lines are minified code or data, on which a grammar can take seconds. */
export const MAX_LINE_LENGTH = 1000;
const SLICE_LENGTH = 3000;
const MAX_SLICE_LENGTH = 100000;
const TERMINATORS =
  '*/ """ \'\'\' ` " \' "# --> ]] -} #> </script> </style>\n=end\n```';
const HEREDOC_OPENER = /<<[-~<]?\s?['"]?([A-Za-z_]\w*)/g;

const TOKEN_TYPES_BY_KIND = {
  comment: 'comment prolog doctype cdata shebang',
  keyword: 'keyword atrule important directive rule',
  string: 'string char attr-value regex url code-snippet scalar',
  constant: 'number boolean constant symbol property attr-name builtin title',
  function: 'function decorator annotation macro coord',
  type: 'class-name variable',
  tag: 'tag selector key inserted',
  deleted: 'deleted',
  plain: 'interpolation script style punctuation',
};
const KINDS_BY_TOKEN_TYPE = new Map(
  Object.entries(TOKEN_TYPES_BY_KIND).flatMap(([kind, types]) =>
    types.split(' ').map(type => [type, kind]),
  ),
);

function getTokenKind({type, alias}, parentKind) {
  const knownType = [type]
    .concat(alias)
    .find(each => KINDS_BY_TOKEN_TYPE.has(each));
  const kind = knownType ? KINDS_BY_TOKEN_TYPE.get(knownType) : parentKind;
  return kind === 'plain' ? undefined : kind;
}

function appendText(tokenLines, content, kind) {
  content.split('\n').forEach((text, index) => {
    if (index > 0) {
      tokenLines.push([]);
    }
    const tokens = tokenLines[tokenLines.length - 1];
    const lastToken = tokens[tokens.length - 1];
    if (lastToken && lastToken.kind === kind) {
      lastToken.text += text;
    } else if (text !== '') {
      tokens.push({text, kind});
    }
  });
}

function appendContent(tokenLines, content, kind) {
  if (typeof content === 'string') {
    appendText(tokenLines, content, kind);
  } else if (Array.isArray(content)) {
    content.forEach(each => appendContent(tokenLines, each, kind));
  } else {
    appendContent(tokenLines, content.content, getTokenKind(content, kind));
  }
}

/**
 * Returns the tokens of each line, and the count of leading lines whose tokens
 * cannot depend on later text. A grammar matches only terminated constructs, so
 * terminators are appended unless `isLastSlice`: a token that reaches them is still open.
 */
function highlightSlice(lines, language, isLastSlice) {
  const text = lines
    .map(line => (line.length > MAX_LINE_LENGTH ? '' : line))
    .join('\n');
  const heredocNames = Array.from(
    text.matchAll(HEREDOC_OPENER),
    match => match[1],
  );
  const suffix = isLastSlice ? [] : [...heredocNames, TERMINATORS];
  const tokenLines = [[]];
  let closedLineCount = 0;
  for (const token of tokenizeText([text, ...suffix].join('\n'), language)) {
    const previousLineCount = tokenLines.length;
    appendContent(tokenLines, token);
    // The slice's last line never counts: an indented block may go on after it.
    const lineCount = Math.min(tokenLines.length, lines.length);
    if (typeof token === 'string' && lineCount > previousLineCount) {
      closedLineCount = lineCount - 1;
    }
    if (tokenLines.length > lines.length) {
      break;
    }
  }
  return {
    closedLineCount,
    tokenLines: lines.map((line, index) =>
      line.length > MAX_LINE_LENGTH ? [{text: line}] : tokenLines[index],
    ),
  };
}

function findSliceEnd(lines, startIndex, sliceLength) {
  let endIndex = startIndex;
  for (let length = 0; endIndex < lines.length && length < sliceLength;) {
    length += Math.min(lines[endIndex].length, MAX_LINE_LENGTH) + 1;
    endIndex += 1;
  }
  return endIndex;
}

/**
 * Yields the CodeToken array of each line, tokenizing one short slice at a time.
 *
 * @param {string[]} lines Without line endings.
 * @param {string | null} language Null gives unstyled tokens.
 */
export function* generateLineTokens(lines, language) {
  if (!language) {
    yield* lines.map(text => [{text}]);
    return;
  }
  let startIndex = 0;
  let sliceLength = SLICE_LENGTH;
  while (startIndex < lines.length) {
    const endIndex = findSliceEnd(lines, startIndex, sliceLength);
    const isLastSlice = endIndex === lines.length;
    const {tokenLines, closedLineCount} = highlightSlice(
      lines.slice(startIndex, endIndex),
      language,
      isLastSlice,
    );
    const isFinal = isLastSlice || sliceLength >= MAX_SLICE_LENGTH;
    const lineCount = isFinal ? tokenLines.length : closedLineCount;
    yield* tokenLines.slice(0, lineCount);
    startIndex += lineCount;
    sliceLength = lineCount > 0 ? SLICE_LENGTH : sliceLength * 2;
  }
}

/** Returns a function that gives the tokens of the line at an index, highlighting only up to it. */
export function createLineHighlighter(lines, language) {
  const iterator = generateLineTokens(lines, language);
  const tokenLines = [];
  return function getLineTokens(lineIndex) {
    while (tokenLines.length <= lineIndex) {
      tokenLines.push(iterator.next().value);
    }
    return tokenLines[lineIndex];
  };
}
