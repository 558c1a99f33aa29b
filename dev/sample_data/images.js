const {crc32, deflateSync} = require('node:zlib');

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const WIDTH = 480;
const HEIGHT = 200;

function createChunk(type, content) {
  const chunk = Buffer.concat([
    Buffer.alloc(4),
    Buffer.from(type),
    content,
    Buffer.alloc(4),
  ]);
  chunk.writeUInt32BE(content.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** Draws `[x, y, width, height, paletteIndex]` rectangles over the first colour of `palette`. */
function drawPng(palette, rectangles) {
  const rowLength = WIDTH + 1;
  const pixels = Buffer.alloc(rowLength * HEIGHT);
  for (const [x, y, width, height, paletteIndex] of rectangles) {
    for (let row = y; row < y + height; row++) {
      pixels.fill(
        paletteIndex,
        row * rowLength + 1 + x,
        row * rowLength + 1 + x + width,
      );
    }
  }
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 3, 0, 0, 0]);
  header.writeUInt32BE(WIDTH, 0);
  header.writeUInt32BE(HEIGHT, 4);
  return Buffer.concat([
    PNG_SIGNATURE,
    createChunk('IHDR', header),
    createChunk('PLTE', Buffer.from(palette.join(''), 'hex')),
    createChunk('IDAT', deflateSync(pixels)),
    createChunk('IEND', Buffer.alloc(0)),
  ]);
}

function drawPage(x, lineWidths) {
  return [
    [x, 20, 140, 160, 1],
    [x + 16, 36, 70, 10, 3],
    ...lineWidths.map((width, index) => [x + 16, 62 + index * 17, width, 6, 2]),
  ];
}

const CONVERSION_PNG = drawPng(
  ['dbeafe', 'ffffff', 'cbd5e1', '2563eb'],
  [
    ...drawPage(50, [108, 108, 50, 108, 90, 108]),
    ...drawPage(290, [100, 80, 108, 60, 96, 40]),
    [214, 96, 14, 8, 3],
    [233, 96, 14, 8, 3],
    [252, 96, 14, 8, 3],
  ],
);

function drawLogo(textColor) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="240" height="64" viewBox="0 0 240 64">
  <path d="M8 6h28l16 16v36H8z" fill="#2563eb"/>
  <path d="M36 6v16h16z" fill="#93c5fd"/>
  <text x="66" y="44" font-family="Helvetica, Arial, sans-serif" font-size="36" font-weight="700" fill="${textColor}">pagefold</text>
</svg>
`;
}

module.exports = {CONVERSION_PNG, drawLogo};
