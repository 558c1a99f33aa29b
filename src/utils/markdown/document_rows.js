import GithubSlugger from 'github-slugger';
import {generateCodeRows, generateTableRows} from './block_rows';
import {DomReader, getTextContent} from './dom_reader';
import {generateMarkdownHtml, splitHtml} from './html_chunks';
import {
  createImage,
  createTextPieces,
  getInlineStyle,
  groupPieces,
} from './inline_pieces';
import {normalizeAnchor, resolveLink} from './links';

/**
 * A document is a flat sequence of short rows, so that a list can virtualize it
 * however deeply its content is nested.
 *
 * @typedef {object} DocumentRow
 * @property {number} id
 * @property {'text' | 'images' | 'code' | 'table' | 'summary' | 'alertTitle' | 'rule'} type
 * @property {{kind: 'quote' | 'item', alert?: string, marker?: string, task?: string}[]} frames
 *   The quotes and list items around the row, outermost first.
 * @property {number} continuedFrameCount How many of `frames` began in an earlier row.
 * @property {{isOpen: boolean}[]} folds The `details` elements around the row.
 * @property {string[]} anchors The fragments that scroll to the row.
 * @property {string} tag `p` or a heading.
 * @property {'left' | 'center' | 'right'} [align]
 */

const createTagSet = tags => new Set(tags.split(' '));
const IGNORED_TAGS = createTagSet(
  'script style iframe object embed template head title textarea select svg source track',
);
const BLOCK_TAGS = createTagSet(
  'address article aside blockquote center dd details div dl dt figcaption figure footer ' +
    'h1 h2 h3 h4 h5 h6 header hr li main nav ol p pre section summary table td th tr ul',
);
const HEADING_TAG = /^h[1-6]$/;
const BULLETS = ['•', '◦', '▪'];
const MAX_DEPTH = 60;
const MAX_FRAME_COUNT = 8;
const ROOT_SCOPE = {
  frames: [],
  folds: [],
  tag: 'p',
  style: {marks: []},
  depth: 0,
};

function getAlignment({name, attribs: {align, style = ''}}) {
  const value =
    name === 'center' ? name : (align ?? style.split('text-align:')[1]);
  return /^\s*(left|center|right)/.exec(value?.toLowerCase())?.[1];
}

function addFrame(scope, frame) {
  return {...scope, frames: [...scope.frames, frame].slice(0, MAX_FRAME_COUNT)};
}

class RowBuilder {
  #reader;
  #context;
  #slugger = new GithubSlugger();
  #startedFrames = new WeakSet();
  #pieces = [];
  #anchors = [];
  #rowCount = 0;

  constructor(reader, context) {
    this.#reader = reader;
    this.#context = context;
  }

  /** Yields the rows of the children of `parent`, ending the paragraph that they leave open. */
  *readBlock(parent, scope) {
    yield* this.#readChildren(parent, scope);
    yield* this.#flushPieces(scope);
  }

  *#readChildren(parent, scope) {
    for (const child of this.#reader.readChildren(parent)) {
      if (child.type === 'text') {
        this.#addText(this.#reader.readNode(child).data, scope.style);
      } else if (child.attribs && !IGNORED_TAGS.has(child.name)) {
        yield* this.#readElement(child, {...scope, depth: scope.depth + 1});
      }
    }
  }

  *#readElement(element, scope) {
    const {name, attribs} = element;
    if (BLOCK_TAGS.has(name)) {
      yield* this.#flushPieces(scope);
    }
    this.#addAnchor(attribs.id ?? attribs.name);
    if (scope.depth > MAX_DEPTH) {
      this.#addText(this.#readText(element), scope.style);
    } else if (BLOCK_TAGS.has(name)) {
      const align = (name !== 'table' && getAlignment(element)) || scope.align;
      yield* this.#readBlockElement(element, {...scope, align});
    } else if (name === 'br') {
      this.#pieces.push({marks: []});
    } else if (name === 'img') {
      const image = createImage(element, this.#context);
      this.#pieces.push({...scope.style, image});
    } else if (name === 'video' || name === 'audio') {
      this.#addMediaLink(this.#reader.readNode(element));
    } else {
      const style = getInlineStyle(element, scope.style, this.#context);
      yield* this.#readChildren(element, {...scope, style});
    }
  }

  *#readBlockElement(element, scope) {
    const {name, attribs} = element;
    switch (name) {
      case 'hr':
        return yield this.#createRow({type: 'rule'}, scope);
      case 'pre':
        return yield* this.#createRows(
          generateCodeRows(this.#reader.readNode(element)),
          scope,
        );
      case 'table':
        return yield* this.#readTable(element, scope);
      case 'details':
        return yield* this.#readDetails(element, scope);
      case 'blockquote':
        return yield* this.#readQuote(element, scope);
      case 'ul':
      case 'ol':
        return yield* this.readBlock(element, {
          ...scope,
          list: name === 'ol' && {number: Number(attribs.start ?? 1) || 0},
        });
      case 'li':
      case 'dd':
        return yield* this.#readListItem(element, scope);
      case 'summary':
        return element.parent.name === 'details'
          ? undefined
          : yield* this.readBlock(element, scope);
      default:
        if (!HEADING_TAG.test(name)) {
          return yield* this.readBlock(element, {...scope, isTight: false});
        }
        this.#addAnchor(this.#slugger.slug(this.#readText(element)));
        return yield* this.readBlock(element, {...scope, tag: name});
    }
  }

  *#readListItem(element, scope) {
    const level = scope.frames.filter(frame => frame.kind === 'item').length;
    let marker = element.name === 'li' ? BULLETS[level % BULLETS.length] : '';
    if (scope.list) {
      marker = `${scope.list.number}.`;
      scope.list.number += 1;
    }
    const frame = {kind: 'item', marker, task: element.attribs['data-task']};
    const itemScope = {...addFrame(scope, frame), align: 'left', isTight: true};
    yield* this.readBlock(element, itemScope);
  }

  *#readQuote(element, scope) {
    const alert = element.attribs['data-alert'];
    const quoteScope = addFrame(scope, {kind: 'quote', alert});
    if (alert) {
      yield this.#createRow({type: 'alertTitle', alert}, quoteScope);
    }
    yield* this.readBlock(element, quoteScope);
  }

  *#readDetails(element, scope) {
    let summary;
    for (const child of this.#reader.readChildren(element)) {
      if (child.name === 'summary') {
        summary = child;
        break;
      }
    }
    const summaryRows = summary ? [...this.readBlock(summary, ROOT_SCOPE)] : [];
    const pieces = summaryRows.flatMap(row => row.pieces ?? []);
    const label = pieces.map(({text, image}) => text ?? image?.alt ?? ' ');
    this.#anchors.push(...summaryRows.flatMap(row => row.anchors));
    const fold = {isOpen: 'open' in element.attribs};
    const text = label.join('').replace(/ +/g, ' ').trim() || 'Details';
    yield this.#createRow(
      {type: 'summary', fold, pieces: [{text, marks: []}]},
      scope,
    );
    yield* this.readBlock(element, {...scope, folds: [...scope.folds, fold]});
  }

  *#readTable(element, scope) {
    const cellAnchors = [];
    const createCellRows = cell => {
      const rows = [
        ...this.readBlock(cell, {
          ...ROOT_SCOPE,
          depth: scope.depth,
          align: getAlignment(cell) ?? getAlignment(cell.parent),
          style: {...scope.style, marks: cell.name === 'th' ? ['strong'] : []},
        }),
      ];
      cellAnchors.push(...rows.flatMap(row => row.anchors));
      return rows;
    };
    for (const row of generateTableRows(
      this.#reader,
      element,
      createCellRows,
    )) {
      this.#anchors.push(...cellAnchors.splice(0));
      yield this.#createRow(row, scope);
    }
  }

  #readText(element) {
    return getTextContent(this.#reader.readNode(element));
  }

  #addAnchor(anchor) {
    if (anchor) {
      this.#anchors.push(normalizeAnchor(anchor));
    }
  }

  #addText(text, style) {
    this.#pieces.push(...createTextPieces(text, style, this.#context));
  }

  #addMediaLink(element) {
    const source = [element, ...element.children].find(
      each => each.attribs?.src,
    );
    const href = source && resolveLink(source.attribs.src, this.#context);
    if (href) {
      this.#pieces.push({text: `Open ${element.name}`, marks: [], href});
    }
  }

  *#flushPieces(scope) {
    const groups = groupPieces(this.#pieces.splice(0));
    for (const [index, group] of groups.entries()) {
      yield this.#createRow({...group, isContinuation: index > 0}, scope);
    }
  }

  *#createRows(contents, scope) {
    for (const content of contents) {
      yield this.#createRow(content, scope);
    }
  }

  #createRow(content, {frames, folds, tag, align, isTight}) {
    const continuedFrameCount = frames.filter(frame =>
      this.#startedFrames.has(frame),
    ).length;
    frames.forEach(frame => this.#startedFrames.add(frame));
    const anchors = this.#anchors.splice(0);
    this.#rowCount += 1;
    return {
      ...content,
      id: this.#rowCount,
      frames,
      continuedFrameCount,
      folds,
      anchors,
      tag,
      align,
      isTight,
    };
  }
}

/**
 * Yields each DocumentRow of Markdown `source`, or of GitHub's `html`, parsing on demand.
 *
 * @param {import('./links').MarkdownContext & {isComment?: boolean}} context
 */
export function generateDocumentRows({source, html}, context) {
  const reader = new DomReader(
    html ? splitHtml(html) : generateMarkdownHtml(source ?? '', context),
  );
  return new RowBuilder(reader, context).readBlock(reader.root, ROOT_SCOPE);
}

/** Returns the distinct URLs of the third-party images in `rows`. */
export function listThirdPartyImageUrls(rows) {
  const urls = new Set();
  function visitRow({pieces, tableRows}) {
    tableRows?.flat().forEach(cell => cell.rows.forEach(visitRow));
    pieces?.forEach(({image}) =>
      Object.values(image?.sources ?? {})
        .filter(source => source?.isThirdParty)
        .forEach(source => urls.add(source.url)),
    );
  }
  rows.forEach(visitRow);
  return [...urls];
}
