import {DomUtils, parseDocument} from 'htmlparser2';
import {Base64} from 'js-base64';
import {getPathData, selectDrawableAttributes} from './svg_attributes';

const MAX_SVG_LENGTH = 500000;
const MAX_ELEMENT_COUNT = 3000;
const DEFAULT_SIZE = {width: 300, height: 150};
const DRAWN_TAGS = new Set(
  (
    'circle clipPath defs ellipse g image line linearGradient marker mask path pattern ' +
    'polygon polyline radialGradient rect stop svg symbol text textPath tspan use'
  ).split(' '),
);
const GROUPING_TAGS = new Set(['a', 'switch']);
const TEXT_TAGS = new Set(['text', 'textPath', 'tspan']);
const PATH_TAGS = new Set(['path', 'polygon', 'polyline']);
const SAFE_REFERENCE = /^(#|data:image\/(png|jpeg|gif|webp);base64,)/;
const EMBEDDED_SVG_PREFIX = 'data:image/svg+xml;base64,';

function findRoot(text) {
  const {children} = parseDocument(text, {xmlMode: true});
  return children.find(node => node.name === 'svg');
}

function parseDeclarations(text = '') {
  const pairs = text
    .split(';')
    .map(each => each.split(':').map(part => part.trim()));
  return Object.fromEntries(
    pairs.filter(
      ([name, value]) =>
        value && !/^(animation|transform|transition|-)/.test(name),
    ),
  );
}

/** Returns the declarations of each `tag`, `.class` and `#id` selector. At-rules are skipped. */
function parseStyleSheets(root) {
  const css = DomUtils.textContent(DomUtils.getElementsByTagName('style', root))
    .replace(/\/\*[^]*?\*\//g, '')
    .replace(/@[^{};]*\{([^{}]*\{[^{}]*\})*[^{}]*\}/g, '');
  const rules = new Map();
  for (const rule of css.split('}')) {
    const [selectors, body] = rule.split('{');
    const declarations = parseDeclarations(body);
    // Without its animation, an element that fades in would stay invisible.
    if (body?.includes('animation')) {
      delete declarations.opacity;
    }
    for (const selector of selectors.split(',').map(each => each.trim())) {
      rules.set(selector, {...rules.get(selector), ...declarations});
    }
  }
  return rules;
}

function getAttributes({name, attribs}, rules) {
  const classNames = attribs.class?.split(/\s+/) ?? [];
  const selectors = [
    name,
    ...classNames.map(each => `.${each}`),
    `#${attribs.id}`,
  ];
  const attributes = Object.assign(
    {...attribs},
    ...selectors.map(selector => rules.get(selector)),
    parseDeclarations(attribs.style),
  );
  return selectDrawableAttributes(name, attributes);
}

function getViewBox({viewBox, width, height}) {
  const numbers =
    viewBox
      ?.trim()
      .split(/[\s,]+/)
      .map(Number) ?? [];
  const [declaredWidth, declaredHeight] = [width, height].map(length =>
    Number(length?.replace(/p[xt]$/, '')),
  );
  const box =
    numbers[2] > 0 && numbers[3] > 0
      ? numbers
      : [
          0,
          0,
          declaredWidth || DEFAULT_SIZE.width,
          declaredHeight || DEFAULT_SIZE.height,
        ];
  const ratio = box[2] / box[3];
  const boxWidth = declaredWidth || declaredHeight * ratio || box[2];
  return {box, width: boxWidth, height: declaredHeight || boxWidth / ratio};
}

function renderTag(name, attributes, content) {
  const pairs = Object.entries(attributes).map(
    ([key, value]) => ` ${key}="${String(value).replace(/"/g, "'")}"`,
  );
  return `<${name}${pairs.join('')}>${content}</${name}>`;
}

// Badges embed their logo as an SVG data URI, which a phone's image loader cannot decode.
function renderEmbeddedSvg(dataUri, {x = 0, y = 0, width, height}) {
  const root = findRoot(
    Base64.decode(dataUri.slice(EMBEDDED_SVG_PREFIX.length)),
  );
  if (!root || !(width > 0 && height > 0)) {
    return '';
  }
  const [left, top, boxWidth, boxHeight] = getViewBox(root.attribs).box;
  const scale = Math.min(width / boxWidth, height / boxHeight);
  const transform = `translate(${x} ${y}) scale(${scale}) translate(${-left} ${-top})`;
  return renderTag('g', {transform}, renderContent(root));
}

function renderNode(node, sheet) {
  if (node.type === 'text') {
    const text = node.data.replace(/\s+/g, ' ').replace(/]]>/g, '');
    return TEXT_TAGS.has(node.parent.name) && text.trim()
      ? `<![CDATA[${text}]]>`
      : '';
  }
  const name = GROUPING_TAGS.has(node.name) ? 'g' : node.name;
  if (!DRAWN_TAGS.has(name)) {
    return '';
  }
  const attributes = getAttributes(node, sheet.rules);
  if (PATH_TAGS.has(name)) {
    return renderTag('path', {...attributes, d: getPathData(node)}, '');
  }
  const href = node.attribs.href ?? node.attribs['xlink:href'] ?? '';
  if (name === 'image' && href.startsWith(EMBEDDED_SVG_PREFIX)) {
    return renderEmbeddedSvg(href, attributes);
  }
  if (SAFE_REFERENCE.test(href) && !sheet.recursiveIds.has(href.slice(1))) {
    attributes.href = href;
  } else if (name === 'image' || name === 'use') {
    return '';
  }
  return renderTag(name, attributes, renderChildren(node, sheet));
}

function renderChildren(node, sheet) {
  return node.children.map(child => renderNode(child, sheet)).join('');
}

/** Returns the content of an `svg` element as a group with its inherited attributes. */
function renderContent(root) {
  // A `use` of an element that holds a `use` can recurse without end in native code.
  const recursiveIds = new Set();
  for (const use of DomUtils.getElementsByTagName('use', root)) {
    for (let node = use; node.attribs; node = node.parent) {
      recursiveIds.add(node.attribs.id);
    }
  }
  const sheet = {rules: parseStyleSheets(root), recursiveIds};
  const inheritedAttributes = Object.entries(
    getAttributes(root, sheet.rules),
  ).filter(([key]) => /^(fill|stroke|font|color|text-anchor)/.test(key));
  return renderTag(
    'g',
    Object.fromEntries(inheritedAttributes),
    renderChildren(root, sheet),
  );
}

/**
 * Reduces SVG `text` to what react-native-svg draws, with no script and no remote reference.
 *
 * @returns {{svg: string, width: number, height: number} | null} Null if it is not SVG or is too complex.
 */
export function prepareSvg(text) {
  const isTooComplex =
    text.length > MAX_SVG_LENGTH ||
    text.split(/<\w/).length > MAX_ELEMENT_COUNT;
  const root = isTooComplex ? null : findRoot(text);
  if (!root) {
    return null;
  }
  const {box, width, height} = getViewBox(root.attribs);
  const svg = renderTag('svg', {viewBox: box.join(' ')}, renderContent(root));
  return {svg, width, height};
}
