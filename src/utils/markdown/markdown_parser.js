import MarkdownIt from 'markdown-it';
import footnotePlugin from 'markdown-it-footnote';
import {escapeHtml} from './html_text';

// The tags that GitHub Flavored Markdown disallows. Unclosed, one would swallow the document.
const RAW_TEXT_TAGS =
  'title|textarea|style|xmp|iframe|noembed|noframes|script|plaintext';
const RAW_TEXT_ELEMENT = new RegExp(`<(${RAW_TEXT_TAGS})\\b[^]*?</\\1>`, 'gi');
const RAW_TEXT_TAG = new RegExp(`<(?=/?(${RAW_TEXT_TAGS})[\\s/>])`, 'gi');
const INLINE_MATH =
  /\$`([^`\n]+)`\$|\$\$([^$]+)\$\$|\$([^\s$](?:[^$\n`]*[^\s$`])?)\$(?!\w)/y;

function getLineText(state, line) {
  const start = state.bMarks[line] + state.tShift[line];
  return state.src.slice(start, state.eMarks[line]).trimEnd();
}

/** Reads a `$$ … $$` block as a fence in the language `math`. */
function parseMathBlock(state, startLine, endLine) {
  let text = getLineText(state, startLine);
  if (!text.startsWith('$$')) {
    return false;
  }
  let line = startLine + 1;
  while (!text.includes('$$', 2) && line < endLine && !state.isEmpty(line)) {
    text += `\n${getLineText(state, line)}`;
    line += 1;
  }
  if (text.indexOf('$$', 2) !== text.length - 2) {
    return false;
  }
  Object.assign(state.push('fence', 'code', 0), {
    info: 'math',
    content: text.slice(2, -2).trim(),
    map: [startLine, line],
  });
  state.line = line;
  return true;
}

function parseInlineMath(state, isSilent) {
  const {src, pos} = state;
  if (src[pos] !== '$' || /\w/.test(src[pos - 1] ?? '')) {
    return false;
  }
  INLINE_MATH.lastIndex = pos;
  const match = INLINE_MATH.exec(src);
  if (!match || INLINE_MATH.lastIndex > state.posMax) {
    return false;
  }
  if (!isSilent) {
    state.push('math_inline', 'code', 0).content =
      match[1] ?? match[2] ?? match[3];
  }
  state.pos += match[0].length;
  return true;
}

function renderFootnoteReference(tokens, index, options, {footnoteLabels}) {
  const {label} = tokens[index].meta;
  if (!footnoteLabels.includes(label)) {
    footnoteLabels.push(label);
  }
  const number = footnoteLabels.indexOf(label) + 1;
  return `<sup><a href="#fn-${number}">[${number}]</a></sup>`;
}

export const markdownParser = new MarkdownIt({html: true, linkify: true})
  .use(footnotePlugin)
  .disable(['footnote_inline', 'footnote_tail']);

// As on GitHub, `www.example.com` is a link and `setup.py` is not.
markdownParser.linkify.set({fuzzyLink: false});
// Unsafe schemes lose their link later, in one place for Markdown and HTML.
markdownParser.validateLink = () => true;
markdownParser.block.ruler.before('fence', 'math_block', parseMathBlock);
markdownParser.inline.ruler.before('escape', 'math_inline', parseInlineMath);

Object.assign(markdownParser.renderer.rules, {
  footnote_ref: renderFootnoteReference,
  math_inline: (tokens, index) =>
    `<code data-math>${escapeHtml(tokens[index].content)}</code>`,
  html_inline: (tokens, index) =>
    tokens[index].content.replace(RAW_TEXT_TAG, '&lt;'),
  html_block: (tokens, index) =>
    tokens[index].content
      .replace(RAW_TEXT_ELEMENT, '')
      .replace(RAW_TEXT_TAG, '&lt;'),
});
