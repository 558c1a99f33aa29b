import {getColumnCount} from '../code/lines';

const CHARACTER_WIDTH = 8;
const CELL_PADDING = 24;
const MAX_COLUMN_WIDTH = 260;
const MAX_PREFERRED_WIDTH = 700;
const MAX_MINIMUM_WIDTH = 140;
const MIN_WRAPPED_WIDTH = 80;
const MAX_WRAPPED_LINE_COUNT = 6;
const DEFAULT_IMAGE_WIDTH = 110;
const MAX_SPAN = 50;

function parseSpan(value) {
  return Math.min(Math.max(parseInt(value, 10) || 1, 1), MAX_SPAN);
}

/**
 * Returns a function that places the cell elements of each successive table row.
 * A column covered from above by `rowspan` gets a cell with no `element`.
 */
export function createCellPlacer() {
  const coveredRowCounts = [];
  return function placeCells(elements) {
    const cells = [];
    let column = 0;
    function skipCoveredColumns() {
      for (; coveredRowCounts[column] > 0; column += 1) {
        coveredRowCounts[column] -= 1;
        cells.push({column, span: 1});
      }
    }
    for (const element of elements) {
      skipCoveredColumns();
      const span = parseSpan(element.attribs.colspan);
      cells.push({element, column, span});
      for (const end = column + span; column < end; column += 1) {
        coveredRowCounts[column] = parseSpan(element.attribs.rowspan) - 1;
      }
    }
    skipCoveredColumns();
    return cells;
  };
}

function measureText(text) {
  return getColumnCount(text) * CHARACTER_WIDTH;
}

function measureRow({type, pieces = [], frames}) {
  if (type === 'code' || type === 'table') {
    return {minimum: MAX_COLUMN_WIDTH, preferred: MAX_COLUMN_WIDTH};
  }
  if (type === 'images') {
    const widths = pieces.map(({image: {width}}) =>
      typeof width === 'string'
        ? MAX_COLUMN_WIDTH
        : (width ?? DEFAULT_IMAGE_WIDTH),
    );
    const width = Math.max(...widths);
    return {minimum: Math.min(width, MIN_WRAPPED_WIDTH), preferred: width};
  }
  const text = pieces
    .map(piece => piece.text ?? (piece.image ? '___' : '\n'))
    .join('');
  const indent = (frames.length + (type === 'summary' ? 1 : 0)) * CELL_PADDING;
  const measureLongest = parts =>
    indent + parts.reduce((max, part) => Math.max(max, measureText(part)), 0);
  const preferred = measureLongest(text.split('\n'));
  const longestWord = measureLongest(text.split(/[\s\u2e80-\u9fff]/));
  return {
    minimum: Math.min(
      Math.max(
        longestWord,
        preferred / MAX_WRAPPED_LINE_COUNT,
        MIN_WRAPPED_WIDTH,
      ),
      preferred,
      MAX_MINIMUM_WIDTH,
    ),
    preferred,
  };
}

/** Widens `columns`, an array of `{minimum, preferred}` widths, to hold `cells`. */
export function measureCells(columns, cells) {
  for (const {column, span, rows} of cells) {
    const sizes = rows.map(measureRow);
    for (let index = column; index < column + span; index += 1) {
      columns[index] ??= {minimum: CELL_PADDING, preferred: CELL_PADDING};
      for (const key of ['minimum', 'preferred']) {
        const widths = sizes.map(size => size[key] / span + CELL_PADDING);
        const width = Math.max(columns[index][key], ...widths);
        columns[index][key] = Math.min(width, MAX_PREFERRED_WIDTH);
      }
    }
  }
}

function sumWidths(columns, key) {
  return columns.reduce((total, column) => total + column[key], 0);
}

/** Returns the width of each column: filling `availableWidth` if the content allows, or else wider. */
export function getColumnWidths(columns, availableWidth, fontScale = 1) {
  const targetWidth = availableWidth / fontScale;
  const minimumWidth = sumWidths(columns, 'minimum');
  const preferredWidth = sumWidths(columns, 'preferred');
  return columns.map(({minimum, preferred}) => {
    if (preferredWidth <= targetWidth) {
      return (preferred / preferredWidth) * availableWidth;
    }
    if (minimumWidth > targetWidth) {
      return Math.min(preferred, MAX_COLUMN_WIDTH) * fontScale;
    }
    const ratio =
      (targetWidth - minimumWidth) / (preferredWidth - minimumWidth);
    return (minimum + (preferred - minimum) * ratio) * fontScale;
  });
}
