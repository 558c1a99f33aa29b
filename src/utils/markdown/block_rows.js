import {createLineHighlighter, MAX_LINE_LENGTH} from '../code/highlighter';
import {getLanguageForName} from '../code/languages';
import {createCodeRows, getColumnCount, splitLines} from '../code/lines';
import {getTextContent} from './dom_reader';
import {createCellPlacer, measureCells} from './tables';

const CODE_LINES_PER_ROW = 30;
const CELLS_PER_ROW = 12;
const MAX_CELL_DEPTH = 5;
const MEASURED_TABLE_ROW_COUNT = 60;
const DRAWING_LABELS = new Map([
  ['mermaid', 'Diagram'],
  ['geojson', 'Map'],
  ['topojson', 'Map'],
  ['stl', '3D model'],
  ['math', 'Formula'],
]);

function getLanguageName(element) {
  const code = element.children.find(child => child.name === 'code');
  const classNames = `${code?.attribs.class} ${element.parent.attribs?.class}`;
  const match = /(?:language|highlight-source)-([\w+#-]+)/.exec(classNames);
  return (match?.[1] ?? element.attribs.lang ?? '').toLowerCase();
}

/** Yields the rows of a complete `pre` element. They share one `block`. */
export function* generateCodeRows(element) {
  const text = getTextContent(element).replace(/^\n/, '');
  const sourceLines = splitLines(text);
  const lines = createCodeRows(sourceLines).map(({lineIndex, start, end}) =>
    sourceLines[lineIndex].slice(start, end),
  );
  const languageName = getLanguageName(element);
  const isMinified = sourceLines.some(line => line.length > MAX_LINE_LENGTH);
  const block = {
    text: sourceLines.join('\n'),
    lines,
    languageName,
    drawingLabel: DRAWING_LABELS.get(languageName),
    columnCount: lines.reduce(
      (count, line) => Math.max(count, getColumnCount(line)),
      0,
    ),
    getLineTokens: createLineHighlighter(
      lines,
      isMinified ? null : getLanguageForName(languageName),
    ),
  };
  for (let start = 0; start < lines.length; start += CODE_LINES_PER_ROW) {
    const end = Math.min(start + CODE_LINES_PER_ROW, lines.length);
    yield {type: 'code', block, start, end, isContinuation: start > 0};
  }
}

function* readCellElements(reader, parent, depth = 0) {
  const looseCells = [];
  for (const child of reader.readChildren(parent)) {
    if (child.name === 'td' || child.name === 'th') {
      looseCells.push(child);
    } else if (child.name === 'caption') {
      yield [child];
    } else if (child.attribs && depth < MAX_CELL_DEPTH) {
      yield* readCellElements(reader, child, depth + 1);
    }
  }
  if (looseCells.length > 0) {
    yield looseCells;
  }
}

/**
 * Yields the rows of a `table` element, each with a few `tableRows` and the shared `table`.
 * Column widths come from the leading rows, so that a long table need not be read whole.
 *
 * @param {(cell: object) => object[]} createCellRows Returns the content of a cell element.
 */
export function* generateTableRows(reader, element, createCellRows) {
  const table = {columns: []};
  const placeCells = createCellPlacer();
  const pendingRows = [];
  let rowCount = 0;
  let isContinuation = false;

  function* flushRows(isEnd) {
    const size = Math.ceil(CELLS_PER_ROW / table.columns.length);
    while (pendingRows.length > (isEnd ? 0 : size)) {
      const tableRows = pendingRows.splice(0, size);
      const isLast = pendingRows.length === 0;
      yield {type: 'table', table, tableRows, isContinuation, isLast};
      isContinuation = true;
    }
  }

  for (const elements of readCellElements(reader, element)) {
    const cells = placeCells(elements).map(({element: cell, column, span}) => ({
      column,
      span,
      isHeader: cell?.name === 'th',
      isCovered: !cell,
      rows: cell ? createCellRows(cell) : [],
    }));
    const isMeasured = rowCount < MEASURED_TABLE_ROW_COUNT;
    measureCells(
      table.columns,
      cells.filter(
        cell => isMeasured || cell.column + cell.span > table.columns.length,
      ),
    );
    pendingRows.push(cells);
    rowCount += 1;
    if (!isMeasured) {
      yield* flushRows(false);
    }
  }
  yield* flushRows(true);
}
