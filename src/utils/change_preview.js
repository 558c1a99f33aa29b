import {structuredPatch} from 'diff/lib/patch/create.js';
import {MAX_DIFF_EDIT_COUNT} from './text_files';

const CONTEXT_LINE_COUNT = 3;

function findHunks(oldText, newText, maxEditLength) {
  return structuredPatch('', '', oldText, newText, '', '', {
    context: CONTEXT_LINE_COUNT,
    maxEditLength,
  })?.hunks;
}

function createRewriteHunk(oldText, newText) {
  const [removal] = findHunks(oldText, '');
  const [addition] = findHunks('', newText);
  return {
    oldStart: 1,
    oldLines: removal?.oldLines ?? 0,
    newStart: 1,
    newLines: addition?.newLines ?? 0,
    lines: [removal?.lines ?? [], addition?.lines ?? []].flat(),
  };
}

function formatRange(start, lineCount) {
  return `${lineCount === 0 ? start - 1 : start},${lineCount}`;
}

function formatHunk({oldStart, oldLines, newStart, newLines, lines}) {
  const header = `@@ -${formatRange(oldStart, oldLines)} +${formatRange(newStart, newLines)} @@`;
  return `${header}\n${lines.join('\n')}`;
}

function getStatus({sha, text, newPath}) {
  if (newPath) {
    return 'renamed';
  }
  if (text === null) {
    return 'removed';
  }
  return sha === null ? 'added' : 'modified';
}

/**
 * Describes an uncommitted change as a file of GitHub's commit API. An edit of more
 * than MAX_DIFF_EDIT_COUNT lines is shown as a replacement of the whole file.
 *
 * @param {object} change A FileChange, with the `oldText` of its blob where that is known.
 */
export function createChangePreview(change) {
  const {path, newPath, oldText = ''} = change;
  const newText = change.text ?? '';
  const hunks = findHunks(oldText, newText, MAX_DIFF_EDIT_COUNT) ?? [
    createRewriteHunk(oldText, newText),
  ];
  const lines = hunks.flatMap(hunk => hunk.lines);
  return {
    filename: newPath ?? path,
    previous_filename: newPath && path,
    status: getStatus(change),
    additions: lines.filter(line => line.startsWith('+')).length,
    deletions: lines.filter(line => line.startsWith('-')).length,
    patch: hunks.map(formatHunk).join('\n'),
  };
}
