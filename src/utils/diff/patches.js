import parseDiff from 'parse-diff';

/**
 * One line of a patch.
 *
 * @typedef {object} PatchLine
 * @property {'hunk' | 'context' | 'added' | 'removed'} type
 * @property {string} text Without its sign and line ending.
 * @property {number} index Position among the patch's lines.
 * @property {number} hunkIndex The `index` of its hunk's header.
 * @property {number} [oldNumber] Line number in the old file.
 * @property {number} [newNumber] Line number in the new file.
 * @property {boolean} [hasCarriageReturn]
 * @property {boolean} [lacksNewline] It ends a file that has no final newline.
 */

const LINE_TYPES = {normal: 'context', add: 'added', del: 'removed'};
const linesByFile = new WeakMap();

function createPatchLine({type, content, ln, ln1, ln2}, index, hunkIndex) {
  const hasCarriageReturn = content.endsWith('\r');
  return {
    type: LINE_TYPES[type],
    text: content.slice(1, hasCarriageReturn ? -1 : undefined),
    index,
    hunkIndex,
    oldNumber: type === 'del' ? ln : ln1,
    newNumber: type === 'add' ? ln : ln2,
    hasCarriageReturn,
  };
}

/** @returns {PatchLine[]} */
export function parsePatch(patch) {
  const lines = [];
  for (const hunk of parseDiff(patch).flatMap(file => file.chunks)) {
    const hunkIndex = lines.length;
    const text = hunk.content.trimEnd();
    lines.push({type: 'hunk', text, index: hunkIndex, hunkIndex});
    for (const change of hunk.changes) {
      if (change.content.startsWith('\\')) {
        lines[lines.length - 1].lacksNewline = true;
      } else {
        lines.push(createPatchLine(change, lines.length, hunkIndex));
      }
    }
  }
  return lines;
}

/** Returns the PatchLine array of a REST file, parsed once for each file object. */
export function getPatchLines(file) {
  if (!linesByFile.has(file)) {
    linesByFile.set(file, parsePatch(file.patch));
  }
  return linesByFile.get(file);
}

/** Returns the side and line number by which GitHub addresses a PatchLine. */
export function getLinePosition({type, oldNumber, newNumber}) {
  return type === 'removed'
    ? {side: 'LEFT', line: oldNumber}
    : {side: 'RIGHT', line: newNumber};
}

/** Returns the PatchLine numbered `line` on `side`. An unchanged line is on both sides. */
export function findPatchLine(lines, {side, line}) {
  const numberField = side === 'LEFT' ? 'oldNumber' : 'newNumber';
  return line ? lines.find(each => each[numberField] === line) : undefined;
}
