function escapeHtml(text) {
  return String(text).replace(
    /[&<>"']/g,
    character => `&#${character.charCodeAt(0)};`,
  );
}

/** Returns a whole page. `body` is HTML, and `title` is text. */
function renderPage(title, body) {
  return `<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>body{font:16px/1.5 system-ui,sans-serif;max-width:32rem;margin:2rem auto;padding:0 1rem}button,select{font:inherit;padding:.6rem 1.2rem}</style>
</head><body><main>${body}</main></body></html>`;
}

module.exports = {escapeHtml, renderPage};
