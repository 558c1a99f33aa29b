import {escapeHtml, renderPieces} from './html_text';

const INDENT = 20;

function renderTableRows({tableRows, isContinuation, isLast}) {
  const renderCell = ({span, rows}) =>
    `<td colspan="${span}">${rows.map(renderSelectionRow).join('')}</td>`;
  const body = tableRows.map(
    cells => `<tr>${cells.map(renderCell).join('')}</tr>`,
  );
  return `${isContinuation ? '' : '<table>'}${body.join('')}${isLast ? '</table>' : ''}`;
}

function renderText(
  {pieces, tag, frames, continuedFrameCount},
  html = renderPieces(pieces),
) {
  const markers = frames
    .slice(continuedFrameCount)
    .map(({marker, task}) => (task ? `[${escapeHtml(task)}]` : marker))
    .filter(Boolean);
  const content = [...markers, html].join(' ');
  const textIndent = markers.length > 0 ? '-0.85em' : 0;
  return `<${tag} style="margin-left:${frames.length * INDENT}px;text-indent:${textIndent}">${content}</${tag}>`;
}

/** Returns the HTML of one DocumentRow, without images and with every `details` unfolded. */
export function renderSelectionRow(row) {
  switch (row.type) {
    case 'text':
    case 'summary':
      return renderText(row);
    case 'alertTitle':
      return renderText(row, `<b>${escapeHtml(row.alert.toUpperCase())}</b>`);
    case 'code':
      return row.isContinuation
        ? ''
        : `<pre>${escapeHtml(row.block.text)}</pre>`;
    case 'table':
      return renderTableRows(row);
    case 'rule':
      return '<hr>';
    default:
      return '';
  }
}

/** Returns a page for the web view whose content security policy forbids every request. */
export function createSelectionPage(bodyHtml, {colors, fontSize}) {
  return `<!doctype html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
body {margin: 8px 20px 24px; font: ${fontSize}px/1.5 -apple-system, Roboto, Inter, sans-serif; background: ${colors.background}; color: ${colors.text}; overflow-wrap: break-word; -webkit-text-size-adjust: none}
h1 {font-size: 1.5em} h2 {font-size: 1.3em} h3 {font-size: 1.15em}
p {margin: 10px 0} td p {margin: 0}
a {color: ${colors.accentText}; text-decoration: none}
pre, code {font: 0.85em/1.5 Menlo, monospace; background: ${colors.fill}; border-radius: 6px}
pre {padding: 12px; white-space: pre-wrap}
table {display: block; overflow-x: auto; border-collapse: collapse}
td {border: 1px solid ${colors.border}; padding: 6px 10px}
a[href^="#"] {color: inherit; pointer-events: none}
hr {border: 0; border-top: 1px solid ${colors.border}}
</style></head><body>${bodyHtml}</body></html>`;
}
