import parsePath from 'svgpath';

const NUMBER = '(\\d+\\.?\\d*|\\.\\d+)(e[+-]?\\d+)?';
const SIZE = `${NUMBER}(%|px|pt|em|ex|pc|mm|cm|in)?`;
const LENGTH = `[+-]?${SIZE}`;
const LENGTH_LIST = `${LENGTH}([\\s,]+${LENGTH})*`;
// Parsed in JavaScript, where an error is contained. Only local references are kept.
const ANY_LOCAL_VALUE = `(?!.*(var\\(|url\\((?!['"]?#)))[^\\\\]+`;

// On Android, react-native-svg throws in native code on a value that it does not know,
// such as `1rem` or `text-anchor="left"`, and that ends the app.
const NAMES_BY_VALUE_PATTERN = [
  [LENGTH, 'x y x1 x2 y1 y2 cx cy fx fy refX refY offset startOffset'],
  [LENGTH, 'letter-spacing word-spacing stroke-dashoffset'],
  [SIZE, 'width height r rx ry markerWidth markerHeight textLength'],
  [SIZE, 'font-size stroke-width'],
  [`${NUMBER}%?`, 'opacity fill-opacity stroke-opacity stop-opacity'],
  [NUMBER, 'stroke-miterlimit'],
  [LENGTH_LIST, 'dx dy viewBox'],
  [`none|${LENGTH_LIST}`, 'stroke-dasharray'],
  [`auto|-?${NUMBER}`, 'orient'],
  ['none', 'display'],
  ['start|middle|end', 'text-anchor'],
  ['normal|italic|oblique', 'font-style'],
  ['normal|bold|bolder|lighter|\\d+', 'font-weight'],
  ['none|underline|overline|line-through', 'text-decoration'],
  ['middle|central|hanging|text-(before|after)-edge', 'alignment-baseline'],
  ['spacing|spacingAndGlyphs', 'lengthAdjust'],
  ['strokeWidth|userSpaceOnUse', 'markerUnits'],
  ['alpha|luminance', 'mask-type'],
  [ANY_LOCAL_VALUE, 'id color fill stroke stop-color font font-family'],
  [ANY_LOCAL_VALUE, 'fill-rule clip-rule stroke-linecap stroke-linejoin'],
  [ANY_LOCAL_VALUE, 'clip-path mask marker-start marker-mid marker-end'],
  [ANY_LOCAL_VALUE, 'transform gradientTransform patternTransform'],
  [ANY_LOCAL_VALUE, 'gradientUnits patternUnits patternContentUnits'],
  [ANY_LOCAL_VALUE, 'maskUnits maskContentUnits'],
  [ANY_LOCAL_VALUE, 'preserveAspectRatio vector-effect'],
];
const VALUE_PATTERNS = new Map(
  NAMES_BY_VALUE_PATTERN.flatMap(([source, names]) => {
    const pattern = new RegExp(`^(${source})$`);
    return names.split(' ').map(name => [name, pattern]);
  }),
);
// A text may position each of its characters.
const TEXT_POSITION = new RegExp(`^${LENGTH_LIST}$`);

function isDrawable(tagName, name, value) {
  const isTextPosition = /^(text|tspan)$/.test(tagName) && /^[xy]$/.test(name);
  return (isTextPosition ? TEXT_POSITION : VALUE_PATTERNS.get(name))?.test(
    value,
  );
}

/** Returns the `attributes` of the element `tagName` that are safe to pass to native code. */
export function selectDrawableAttributes(tagName, attributes) {
  return Object.fromEntries(
    Object.entries(attributes)
      .map(([name, value]) => [name, value.trim()])
      .filter(([name, value]) => isDrawable(tagName, name, value)),
  );
}

/** Returns the outline of a `path`, `polyline` or `polygon` up to its first error, as a browser draws it. */
export function getPathData({name, attribs: {d = '', points = ''}}) {
  const dataByTag = {path: d, polyline: `M${points}`, polygon: `M${points}z`};
  return parsePath(dataByTag[name]).toString();
}
