const {Router} = require('express');
const {sumBy} = require('../collections');
const {escapeHtml} = require('../html');
const {findAccount} = require('../model/accounts');

const AVATAR_COLORS = [
  '#2563eb',
  '#7c3aed',
  '#059669',
  '#db2777',
  '#475569',
  '#b45309',
  '#0e7490',
  '#be123c',
];
const FONT =
  'font-family="Inter,Helvetica,Arial,sans-serif" text-anchor="middle" fill="#fff"';
const router = Router();

function sendSvg(response, width, height, content) {
  response
    .set('Cache-Control', 'public, max-age=3600')
    .type('svg')
    .send(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${content}</svg>`,
    );
}

router.get('/:login.png', (request, response) => {
  const {login} = request.params;
  const hash = sumBy(Array.from(login.toLowerCase()), character =>
    character.charCodeAt(0),
  );
  const color =
    findAccount(request.context.state, login)?.avatarColor ??
    AVATAR_COLORS[hash % AVATAR_COLORS.length];
  sendSvg(
    response,
    96,
    96,
    `<rect width="96" height="96" fill="${color}"/><text x="48" y="66" font-size="50" font-weight="700" ${FONT}>${escapeHtml(login[0].toUpperCase())}</text>`,
  );
});

// The image proxy fetches nothing: it draws a badge from the last segment of the URL.
router.get('/camo/:digest/:hexUrl', (request, response) => {
  const name = Buffer.from(request.params.hexUrl, 'hex')
    .toString()
    .split('?')[0]
    .split('/')
    .pop();
  const [label, value = 'image'] = name
    .replace(/\.(svg|png|gif|jpe?g)$/, '')
    .split('-')
    .map(part => part.slice(0, 20));
  const [labelWidth, valueWidth] = [label, value].map(
    text => text.length * 7 + 12,
  );
  sendSvg(
    response,
    labelWidth + valueWidth,
    20,
    `<rect width="${labelWidth}" height="20" fill="#555"/><rect x="${labelWidth}" width="${valueWidth}" height="20" fill="#2e7d32"/>` +
      `<g font-size="11" ${FONT}><text x="${labelWidth / 2}" y="14">${escapeHtml(label)}</text><text x="${labelWidth + valueWidth / 2}" y="14">${escapeHtml(value)}</text></g>`,
  );
});

module.exports = router;
