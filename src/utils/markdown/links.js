import {removeRefNamespace} from '../refs';
import {decodeUrlPart, encodePath} from '../urls';

/**
 * Where a Markdown text comes from.
 *
 * @typedef {object} MarkdownContext
 * @property {string} webUrl GitHub's web origin.
 * @property {string} [repoFullName]
 * @property {string} [ref] Default: the default branch.
 * @property {string} [path] The file that holds the text.
 * @property {string} [url] The text's page on GitHub, when it is not a file.
 */

const SCHEME = /^[a-z][a-z\d+.-]*:/i;
const OPENABLE_URL = /^(https?:\/\/|mailto:)/i;
const GITHUB_ORIGIN =
  /^https?:\/\/((www\.)?github\.com|[a-z\d-]+\.(githubusercontent|githubassets)\.com)(?=\/)/i;
const RAW_ORIGIN = 'https://raw.githubusercontent.com';
const DATA_IMAGE = /^data:image\/(png|gif|jpeg|webp);base64,/i;

/** Returns the form in which a fragment and an element's id are compared. */
export function normalizeAnchor(anchor) {
  return decodeUrlPart(anchor.replace(/^#/, ''))
    .replace(/^user-content-/, '')
    .toLowerCase();
}

// Browsers ignore tabs and line breaks inside a URL.
function cleanUrl(url) {
  return url
    .trim()
    .replace(/[\t\r\n]/g, '')
    .replace(/^\/\//, 'https://');
}

function resolveRelativeUrl(url, {webUrl, repoFullName, ref, path}, view) {
  const [, target, suffix] = /^([^?#]*)([^]*)$/.exec(url);
  const segments = [...repoFullName.split('/'), view, ref ?? 'HEAD'];
  if (path && !target.startsWith('/')) {
    segments.push(...path.split('/').slice(0, target === '' ? undefined : -1));
  }
  for (const segment of target.split('/').map(decodeUrlPart)) {
    if (segment === '..') {
      segments.pop();
    } else if (segment !== '' && segment !== '.') {
      segments.push(segment);
    }
  }
  return `${webUrl}/${encodePath(segments.join('/'))}${suffix}`;
}

/** Returns the absolute URL or `#fragment` that `href` opens, or null if it must stay inert. */
export function resolveLink(href, context) {
  const url = cleanUrl(href);
  if (url.startsWith('#') || OPENABLE_URL.test(url)) {
    return url;
  }
  return url === '' || SCHEME.test(url) || !context.repoFullName
    ? null
    : resolveRelativeUrl(url, context, 'blob');
}

/** Returns the page on GitHub that shows the text itself, or null. */
export function getSourceUrl(context) {
  const {url, webUrl, repoFullName, path} = context;
  if (url || !repoFullName) {
    return url ?? null;
  }
  return path
    ? resolveRelativeUrl('', context, 'blob')
    : `${webUrl}/${repoFullName}`;
}

function findRepositoryFile(url, {webUrl, ref: contextRef}) {
  const origin = [webUrl, 'https://github.com', RAW_ORIGIN].find(each =>
    url.startsWith(`${each}/`),
  );
  const pattern =
    origin === RAW_ORIGIN
      ? /^\/([^/]+\/[^/]+)\/([^?#]+)/
      : /^\/([^/]+\/[^/]+)\/(?:raw|blob)\/([^?#]+)/;
  const match = origin && pattern.exec(url.slice(origin.length));
  if (!match) {
    return null;
  }
  const refAndPath = removeRefNamespace(decodeUrlPart(match[2]));
  const ref = refAndPath.startsWith(`${contextRef}/`)
    ? contextRef
    : refAndPath.split('/')[0];
  // A dot segment would move the contents request to another API route.
  if (`${match[1]}/${refAndPath}`.split('/').includes('..')) {
    return null;
  }
  return {
    url: `${webUrl}/${match[1]}/raw/${match[2]}`,
    file: {repoFullName: match[1], ref, path: refAndPath.slice(ref.length + 1)},
  };
}

/**
 * Returns where an image loads from, or null if it cannot load.
 *
 * @returns {{url: string, file?: {repoFullName: string, ref: string, path: string}, isThirdParty?: boolean} | null}
 */
export function resolveImageSource(src, context) {
  let url = cleanUrl(src);
  if (DATA_IMAGE.test(url)) {
    return {url};
  }
  if (url !== '' && !SCHEME.test(url) && context.repoFullName) {
    url = resolveRelativeUrl(url, context, 'raw');
  }
  if (!/^https?:\/\//i.test(url)) {
    return null;
  }
  if (url.startsWith(`${context.webUrl}/`)) {
    return findRepositoryFile(url, context) ?? {url};
  }
  if (!GITHUB_ORIGIN.test(url)) {
    return {url, isThirdParty: true};
  }
  const secureUrl = url.replace(/^http:/i, 'https:');
  return findRepositoryFile(secureUrl, context) ?? {url: secureUrl};
}
