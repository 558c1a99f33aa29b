/** Percent-encodes each segment of `path`, keeping the slashes. */
export function encodePath(path) {
  return path.split('/').map(encodeURIComponent).join('/');
}

/** Decodes percent escapes. Text with a stray `%` is returned unchanged. */
export function decodeUrlPart(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** Returns `?name=value&…` without null and undefined values, or an empty string. */
export function buildQueryString(parameters = {}) {
  const pairs = Object.entries(parameters)
    .filter(([, value]) => value !== null && value !== undefined)
    .map(
      ([name, value]) =>
        `${encodeURIComponent(name)}=${encodeURIComponent(value)}`,
    );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}
