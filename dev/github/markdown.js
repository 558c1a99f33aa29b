const {createHash} = require('node:crypto');

const UNSAFE_ELEMENTS = /<(script|style|iframe)\b[^]*?<\/\1>/gi;
const REMOTE_IMAGE_TAG = /<(?:img|source)\b[^>]*>/gi;

function proxyImage(context, tag) {
  return tag.replace(
    /\b(src|srcset)=["']?(https?:\/\/[^"'\s>]+)["']?/i,
    (attribute, name, url) => {
      if (url.startsWith(`${context.webUrl}/`)) {
        return attribute;
      }
      const digest = createHash('sha1').update(url).digest('hex');
      return `${name}="${context.webUrl}/camo/${digest}/${Buffer.from(url).toString('hex')}" data-canonical-src="${url}"`;
    },
  );
}

/** Renders Markdown, sending third-party images through the image proxy as GitHub does. */
function renderMarkdown(context, text, {breaks = false} = {}) {
  // Loaded on first use, to keep start-up short.
  const MarkdownIt = require('markdown-it');
  return new MarkdownIt({html: true, linkify: true, breaks})
    .render(text)
    .replace(UNSAFE_ELEMENTS, '')
    .replace(REMOTE_IMAGE_TAG, tag => proxyImage(context, tag));
}

/** Presents a Markdown body in the forms that the `html` and `full` media types ask for. */
function presentBody(context, body) {
  const {mediaType} = context;
  return {
    ...(mediaType !== 'html' && {body}),
    ...(['html', 'full'].includes(mediaType) && {
      body_html: renderMarkdown(context, body ?? '', {breaks: true}),
    }),
  };
}

module.exports = {presentBody, renderMarkdown};
