import {Base64} from 'js-base64';
import {prepareSvg} from '../../../src/utils/markdown/svg';

const prepareContent = content =>
  prepareSvg(`<svg width="90" height="20">${content}</svg>`).svg;

test.each([
  ['width="90" height="20"', 90, 20],
  ['viewBox="0 0 40 10" width="100%"', 40, 10],
  ['viewBox="0 0 40 10" height="20px"', 80, 20],
  ['', 300, 150],
])('an SVG with %j measures %i by %i', (attributes, width, height) => {
  expect(prepareSvg(`<?xml version="1.0"?><svg ${attributes}/>`)).toMatchObject(
    {width, height},
  );
});

test('style sheet rules become attributes', () => {
  expect(
    prepareContent('<style>.a,.b{fill:#f80}</style><rect class="b"/>'),
  ).toContain('<rect fill="#f80">');
});

test('entities in text are decoded', () => {
  expect(prepareContent('<text>&gt;=3.8</text>')).toContain('[>=3.8]');
});

test("a badge's embedded SVG logo becomes shapes", () => {
  const logo = Base64.encode('<svg viewBox="0 0 28 28"><path d="M0 0"/></svg>');
  expect(
    prepareContent(
      `<image x="5" y="3" width="14" height="14" href="data:image/svg+xml;base64,${logo}"/>`,
    ),
  ).toContain('scale(0.5) translate(0 0)"><g><path d="M0 0">');
});

test.each([
  ['<script>run()</script>', 'run'],
  ['<rect onclick="run()"/>', 'run'],
  ['<image xlink:href="https://example.com/a.png"/>', 'example'],
  ['<rect style="fill:url(//example.com/a)"/>', 'example'],
  ['<g id="a"><use href="#a"/></g>', 'use'],
])('%s is removed', (content, removedText) => {
  expect(prepareContent(content)).not.toContain(removedText);
});

test.each([
  ['an HTML page', '<html><body>Not found</body></html>'],
  ['an SVG of 5,000 elements', `<svg>${'<rect/>'.repeat(5000)}</svg>`],
])('%s is refused', (name, text) => {
  expect(prepareSvg(text)).toBeNull();
});

test.each([
  ['<text font-size="1.2rem" x="1 2"/>', '<text x="1 2">'],
  ['<text text-anchor="left" font-weight="600"/>', '<text font-weight="600">'],
  ['<text alignment-baseline="auto"/>', '<text>'],
  ['<text style="font-size:medium;font-style:inherit"/>', '<text>'],
  ['<rect width="auto" height=" 4px" x="1 2"/>', '<rect height="4px">'],
  ['<marker orient="auto-start-reverse"/>', '<marker>'],
  ['<path d="M0 0L5 5L NaN 3"/>', '<path d="M0 0L5 5">'],
  ['<polyline points="0,0 5,5 7"/>', '<path d="M0 0L5 5">'],
  ['<polygon points="0,0 5,5 5,0"/>', '<path d="M0 0L5 5 5 0z">'],
])('%s loses the values that native code throws on', (content, expected) => {
  expect(prepareContent(content)).toContain(expected);
});
