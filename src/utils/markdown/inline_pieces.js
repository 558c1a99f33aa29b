import {replaceEmojiCodes} from './emoji';
import {getSourceUrl, resolveImageSource, resolveLink} from './links';
import {linkReferences, shortenItemUrl} from './references';

/**
 * A run of text, an image, or with neither a line break. Only what a piece holds
 * is ever drawn, which is what makes scripts, frames and attributes inert.
 *
 * @typedef {{text?: string, image?: MarkdownImage, marks: string[], href?: string}} Piece
 *
 * @typedef {object} MarkdownImage
 * @property {{light: object | null, dark: object | null}} sources From `resolveImageSource`.
 * @property {string} alt
 * @property {number | string} [width] Points, or a percentage.
 * @property {number} [height]
 * @property {string} [onlyTheme] The one theme in which the image shows.
 */

const MARKS_BY_TAG = new Map(
  Object.entries({
    strong: 'b strong',
    em: 'i em cite var dfn',
    code: 'code tt samp kbd',
    del: 'del s strike',
    u: 'ins u',
    small: 'sub small',
    sup: 'sup',
    mark: 'mark',
  }).flatMap(([mark, tags]) => tags.split(' ').map(tag => [tag, mark])),
);
const MAX_INLINE_IMAGE_SIZE = 32;
const MAX_PIECES_PER_GROUP = 120;
const MAX_GROUP_LENGTH = 3000;
const MAX_IMAGES_PER_GROUP = 24;
// At most 3,000 characters, ending at a space where there is one.
const TEXT_SEGMENT = /[^]{1,3000}(?: |$)|[^]{1,3000}/gu;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SEPARATOR_TEXT = /^[\s|·•/,-]*$/;

/** Returns the marks and link that apply inside `element`. */
export function getInlineStyle({name, attribs}, {marks, href}, context) {
  const mark = MARKS_BY_TAG.get(name);
  let ownHref;
  if (name === 'a' && attribs.href !== undefined) {
    ownHref = resolveLink(attribs.href, context);
  } else if ('data-math' in attribs) {
    ownHref = href ?? getSourceUrl(context);
  }
  return {
    marks: mark && !marks.includes(mark) ? [...marks, mark] : marks,
    href: ownHref ?? href,
  };
}

export function createTextPieces(rawText, style, context) {
  const isLiteral = rawText === style.href || style.marks.includes('code');
  const text = (isLiteral ? rawText : replaceEmojiCodes(rawText)).replace(
    /[ \t\r\n]+/g,
    ' ',
  );
  if (context.isComment && text === style.href) {
    return [{...style, text: shortenItemUrl(text, context)}];
  }
  // Text cannot be raised on a phone, and a lowered exponent reads as another number.
  if (style.marks.includes('sup') && /^\d+$/.test(text)) {
    const digits = text.replace(/\d/g, digit => SUPERSCRIPT_DIGITS[digit]);
    return [{...style, text: digits}];
  }
  const isLinkable = !style.href && !style.marks.includes('code');
  const segments =
    text.length > MAX_GROUP_LENGTH ? text.match(TEXT_SEGMENT) : [text];
  return segments
    .flatMap(segment =>
      isLinkable ? linkReferences(segment, context) : {text: segment},
    )
    .map(part => ({...style, ...part}));
}

function parseLength(element, name) {
  const declaration = new RegExp(`(?:^|[;\\s])${name}:([^;]+)`);
  const {[name]: attribute, style = ''} = element.attribs;
  const value = attribute ?? declaration.exec(style)?.[1] ?? '';
  const [, number, unit] = /^\s*(\d+\.?\d*)(%|px)?;?\s*$/.exec(value) ?? [];
  if (!(number > 0)) {
    return undefined;
  }
  return unit === '%' ? `${Math.min(number, 100)}%` : Number(number);
}

function resolveThemeSource(element, theme, context) {
  const siblings =
    element.parent.name === 'picture' ? element.parent.children : [];
  const {attribs} =
    siblings.find(
      ({name, attribs: {media} = {}}) =>
        name === 'source' &&
        new RegExp(`^\\W*prefers-color-scheme:\\s*${theme}`).test(media),
    ) ?? element;
  const src = attribs.src ?? attribs.srcset?.trim().split(/,?\s/)[0] ?? '';
  return resolveImageSource(src, context);
}

/** @returns {MarkdownImage} */
export function createImage(element, context) {
  const {alt = '', src = ''} = element.attribs;
  const height = parseLength(element, 'height');
  return {
    sources: {
      light: resolveThemeSource(element, 'light', context),
      dark: resolveThemeSource(element, 'dark', context),
    },
    alt: alt.trim(),
    width: parseLength(element, 'width'),
    height: typeof height === 'number' ? height : undefined,
    onlyTheme: /#gh-(light|dark)-mode-only$/.exec(src)?.[1],
  };
}

function isBlank({text, image}) {
  return !image && (text === undefined || text.trim() === '');
}

// A phone clips an image that is taller than its line of text.
function needsOwnRow({image}) {
  return image && !((image.height ?? image.width) <= MAX_INLINE_IMAGE_SIZE);
}

function trimPieces(pieces) {
  const start = pieces.findIndex(piece => !isBlank(piece));
  const end = pieces.findLastIndex(piece => !isBlank(piece));
  return start < 0 ? [] : pieces.slice(start, end + 1);
}

function isSeparator({text, image}) {
  return !image && SEPARATOR_TEXT.test(text ?? '');
}

function createGroup(pieces) {
  const imagePieces = pieces.filter(piece => piece.image);
  const hasText = pieces.some(piece => !piece.image && !isSeparator(piece));
  return imagePieces.length > 0 && !hasText
    ? {type: 'images', pieces: imagePieces}
    : {type: 'text', pieces: trimPieces(pieces)};
}

/** Splits the pieces of a paragraph into short groups of text and groups of images. */
export function groupPieces(pieces) {
  const groups = [];
  let current = [];
  let imageCount = 0;
  let textLength = 0;
  for (const piece of pieces) {
    const isBreak = !piece.image && piece.text === undefined;
    const isText = !piece.image && !isSeparator(piece);
    const endsImages = imageCount >= MAX_IMAGES_PER_GROUP || isBreak || isText;
    const endsText =
      needsOwnRow(piece) ||
      current.length >= MAX_PIECES_PER_GROUP ||
      textLength >= MAX_GROUP_LENGTH;
    if (imageCount > 0 ? endsImages : endsText) {
      groups.push(current);
      current = [];
      imageCount = 0;
      textLength = 0;
    }
    current.push(piece);
    textLength += piece.text?.length ?? 0;
    imageCount += needsOwnRow(piece) ? 1 : 0;
  }
  return [...groups, current]
    .map(createGroup)
    .filter(group => group.pieces.length > 0);
}
