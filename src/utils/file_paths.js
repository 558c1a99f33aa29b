export function getBaseName(path) {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function isMarkdownPath(path) {
  return /\.(md|markdown|mdown|mkd|mkdn)$/i.test(path);
}

export function isBitmapPath(path) {
  return /\.(png|jpe?g|gif|webp)$/i.test(path);
}

export function isSvgPath(path) {
  return /\.svg$/i.test(path);
}

/** "a/b/c" → "a", "a/b" */
export function listParentPaths(path) {
  const segments = path.split('/');
  return segments
    .slice(0, -1)
    .map((_, index) => segments.slice(0, index + 1).join('/'));
}

/** Returns the path that `target` names from the file `path`, or null if it leaves the root. */
export function resolveRelativePath(path, target) {
  if (target.startsWith('/')) {
    return null;
  }
  const segments = path.split('/').slice(0, -1);
  for (const segment of target.split('/')) {
    if (segment === '..') {
      if (segments.pop() === undefined) {
        return null;
      }
    } else if (segment !== '' && segment !== '.') {
      segments.push(segment);
    }
  }
  return segments.join('/');
}
