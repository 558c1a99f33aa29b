import {createCodeRows} from '../code/lines';
import {groupBy} from '../collections';
import {describeFileChange} from './changed_files';
import {createPatchTokenizer} from './line_tokens';
import {getPatchLines} from './patches';

/**
 * Content to insert into a diff.
 *
 * @typedef {object} Annotation
 * @property {string} key
 * @property {string} [path] The file it belongs to. Without one it follows the last file.
 * @property {number} [lineIndex] The PatchLine it follows. Without one it starts the file.
 */

const rowsByFile = new WeakMap();

/** Returns the rows that draw `lines`: one a line, and several for a very long line. */
export function createLineRows(lines, path, file) {
  const getTokens = createPatchTokenizer(lines, path);
  const largestNumber = lines.reduce(
    (largest, {oldNumber = 0, newNumber = 0}) =>
      Math.max(largest, oldNumber, newNumber),
    0,
  );
  const patch = {getTokens, digitCount: String(largestNumber).length};
  return createCodeRows(lines.map(line => line.text)).map(
    ({lineIndex, start, end}) => {
      const line = lines[lineIndex];
      const type = line.type === 'hunk' ? 'hunk' : 'line';
      return {type, file, patch, line, start, end};
    },
  );
}

function getFileRows(file) {
  if (!rowsByFile.has(file)) {
    rowsByFile.set(file, [
      ...describeFileChange(file).map(notice => ({
        type: 'notice',
        file,
        notice,
      })),
      ...createLineRows(getPatchLines(file), file.filename, file),
    ]);
  }
  return rowsByFile.get(file);
}

function appendAnnotationRows(rows, annotations) {
  annotations?.forEach(annotation =>
    rows.push({type: 'annotation', annotation}),
  );
}

function appendFileRows(rows, file, annotations) {
  const annotationsByLine = groupBy(annotations, each => each.lineIndex);
  appendAnnotationRows(rows, annotationsByLine.get(undefined));
  for (const row of getFileRows(file)) {
    rows.push(row);
    if (row.line && row.end === row.line.text.length) {
      appendAnnotationRows(rows, annotationsByLine.get(row.line.index));
    }
  }
}

/**
 * Flattens REST files into the rows of one list. A collapsed file's patch is not parsed.
 *
 * @param {object} options
 * @param {Annotation[]} options.annotations
 * @param {(file: object, annotationCount: number) => boolean} options.isCollapsed
 * @returns {{rows: object[], headerIndices: number[]}} `headerIndices` has one element a file.
 */
export function createDiffRows(files, {annotations, isCollapsed}) {
  const annotationsByPath = groupBy(annotations, each => each.path);
  const rows = [];
  const headerIndices = [];
  for (const file of files) {
    const fileAnnotations = annotationsByPath.get(file.filename) ?? [];
    const annotationCount = fileAnnotations.length;
    const isFileCollapsed = isCollapsed(file, annotationCount);
    headerIndices.push(rows.length);
    rows.push({
      type: 'file',
      file,
      annotationCount,
      isCollapsed: isFileCollapsed,
    });
    if (!isFileCollapsed) {
      appendFileRows(rows, file, fileAnnotations);
    }
  }
  appendAnnotationRows(rows, annotationsByPath.get(undefined));
  return {rows, headerIndices};
}

export function getDiffRowKey({type, file, line, start, notice, annotation}) {
  return annotation
    ? annotation.key
    : `${type} ${file.filename} ${notice?.icon} ${line?.index} ${start}`;
}
