import {markdownParser} from './markdown_parser';

const WINDOW_LENGTH = 8000;
// A block longer than its window is parsed again, so the window grows fast.
const WINDOW_GROWTH = 8;
const TOKENS_PER_CHUNK = 100;
const FRONT_MATTER = /^---\n([\w-]+:[^]*?)\n---(?=\n|$)/;
const DEFINITION = /^ {0,3}\[[^\]\n]+\]:\s*\S.*$/gm;
const ALERT_MARKER = /^\[!(note|tip|important|warning|caution)\](\\\n)?\s*/i;
const TASK_MARKER = /^\[([ x])\]\s+/i;

function parseBlocks(text, environment) {
  const tokens = [];
  markdownParser.block.parse(text, markdownParser, environment, tokens);
  return tokens;
}

function findLineEnd(text, offset) {
  return text.indexOf('\n', offset) + 1 || text.length;
}

/**
 * Yields the block tokens of `text` a window at a time. The last block of a window
 * may continue past it, so the next window starts with that block.
 */
function* generateBlockTokens(text, environment) {
  let offset = 0;
  let windowLength = WINDOW_LENGTH;
  while (offset < text.length) {
    const end = findLineEnd(text, offset + windowLength);
    const tokens = parseBlocks(text.slice(offset, end), environment);
    if (end === text.length) {
      yield tokens;
      return;
    }
    const lastBlock = tokens.findLast(token => token.level === 0 && token.map);
    const lineCount = lastBlock?.map[0] ?? 0;
    if (lineCount > 0) {
      yield tokens.slice(0, tokens.indexOf(lastBlock));
    }
    for (let line = 0; line < lineCount; line += 1) {
      offset = findLineEnd(text, offset);
    }
    windowLength = lineCount > 0 ? WINDOW_LENGTH : windowLength * WINDOW_GROWTH;
  }
}

/** Moves a leading `[!NOTE]` or `[x]` from a paragraph's text to an attribute of its parent. */
function moveMarkerToParent(inlineToken, parentToken) {
  const [pattern, attribute] =
    {
      blockquote_open: [ALERT_MARKER, 'data-alert'],
      list_item_open: [TASK_MARKER, 'data-task'],
    }[parentToken?.type] ?? [];
  const match = pattern?.exec(inlineToken.content);
  if (match) {
    parentToken.attrSet(attribute, match[1].toLowerCase());
    inlineToken.content = inlineToken.content.slice(match[0].length);
  }
}

function* renderTokens(tokens, options, environment) {
  tokens.forEach((token, index) => {
    if (token.type === 'paragraph_open') {
      moveMarkerToParent(tokens[index + 1], tokens[index - 1]);
    }
  });
  for (let start = 0; start < tokens.length; start += TOKENS_PER_CHUNK) {
    const chunk = tokens
      .slice(start, start + TOKENS_PER_CHUNK)
      .flatMap(token =>
        token.type === 'inline'
          ? markdownParser.parseInline(token.content, environment)
          : token,
      );
    yield markdownParser.renderer.render(chunk, options, environment);
  }
}

/** Returns `tokens` without footnote definitions, which go into `tokensByLabel`. */
function extractFootnotes(tokens, tokensByLabel) {
  const targets = [[]];
  for (const token of tokens) {
    if (token.type === 'footnote_reference_open') {
      targets.unshift([]);
      tokensByLabel.set(token.meta.label, targets[0]);
    } else if (token.type === 'footnote_reference_close') {
      targets.shift();
    } else if (token.type !== 'reference_definition') {
      targets[0].push(token);
    }
  }
  return targets[0];
}

/**
 * Yields the unsanitized HTML of Markdown `source` in short chunks, parsing on demand.
 *
 * @param {{isComment?: boolean}} options In a comment a soft line break is a line break.
 */
export function* generateMarkdownHtml(source, {isComment = false} = {}) {
  let text = source.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  if (!isComment) {
    text = text.replace(FRONT_MATTER, '````yaml\n$1\n````');
  }
  const options = {...markdownParser.options, breaks: isComment};
  const environment = {footnoteLabels: []};
  // A link or footnote may be defined after its use, so definitions are read first.
  parseBlocks((text.match(DEFINITION) ?? []).join('\n\n'), environment);

  const footnoteTokens = new Map();
  for (const tokens of generateBlockTokens(text, environment)) {
    const bodyTokens = extractFootnotes(tokens, footnoteTokens);
    yield* renderTokens(bodyTokens, options, environment);
  }
  const {footnoteLabels} = environment;
  for (let index = 0; index < footnoteLabels.length; index += 1) {
    const tokens = footnoteTokens.get(footnoteLabels[index]) ?? [];
    yield `${index === 0 ? '<hr><ol>' : ''}<li id="fn-${index + 1}">`;
    yield* renderTokens(tokens, options, environment);
  }
}

/** Yields `html` in short chunks. */
export function* splitHtml(html) {
  for (let start = 0; start < html.length; start += WINDOW_LENGTH) {
    yield html.slice(start, start + WINDOW_LENGTH);
  }
}
