const ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;'};

/** Escapes `text` for an element's content or a double-quoted attribute. */
export function escapeHtml(text) {
  return text.replace(/[&<>"]/g, character => ENTITIES[character]);
}

function renderPiece({text, image, marks, href}, index, showsImages) {
  let html = '<br>';
  if (image) {
    html = showsImages ? `<img data-index="${index}">` : escapeHtml(image.alt);
  } else if (text !== undefined) {
    html = escapeHtml(text);
  }
  const tags = marks.map(tag => [`<${tag}>`, `</${tag}>`]);
  if (href) {
    tags.unshift([`<a href="${escapeHtml(href)}">`, '</a>']);
  }
  return tags.reduceRight((inner, [open, close]) => open + inner + close, html);
}

/**
 * Returns the HTML of inline pieces. An image is its alternative text, or with
 * `showsImages` an `img` that holds only the index of its piece.
 */
export function renderPieces(pieces, {showsImages = false} = {}) {
  return pieces
    .map((piece, index) => renderPiece(piece, index, showsImages))
    .join('');
}
