import {DomUtils, parseDocument} from 'htmlparser2';
import {Base64} from 'js-base64';
import {Image} from 'react-native';
import {escapeHtml} from '../../utils/markdown/html_text';
import {prepareSvg} from '../../utils/markdown/svg';
import {ApiError} from '../api_error';
import {sendHttpRequest} from '../http_client';
import {createComposedRequest, createGitHubRequest} from '../requests';
import {getRepositoryPath} from './paths';

const IMAGE_MAX_AGE_MS = 60 * 60 * 1000;
const PROXY_MAX_AGE_MS = 7 * 24 * IMAGE_MAX_AGE_MS;
const MAX_PROXIED_IMAGE_COUNT = 1000;
const BITMAP_URL =
  /^data:|\.(png|jpe?g|gif|webp)([?#]|$)|^https:\/\/(avatars\d*\.githubusercontent\.com|github\.com\/(user-attachments|[^/]+\/[^/]+)\/assets)\//i;
// The base64 form of each format's signature.
const BITMAP_TYPES = [
  ['iVBORw', 'png'],
  ['/9j/', 'jpeg'],
  ['R0lGOD', 'gif'],
  ['UklGR', 'webp'],
];

function measureBitmap(uri) {
  return new Promise((resolve, reject) =>
    Image.getSize(
      uri,
      (width, height) => resolve({uri, width, height}),
      () => reject(new ApiError('malformed')),
    ),
  );
}

/** Resolves with `{uri, width, height}` for a bitmap, or `{svg, width, height}`. */
export async function decodeImage(base64) {
  const type = BITMAP_TYPES.find(([prefix]) => base64.startsWith(prefix))?.[1];
  if (type) {
    return measureBitmap(`data:image/${type};base64,${base64}`);
  }
  const image = prepareSvg(Base64.decode(base64));
  if (!image) {
    throw new ApiError('malformed');
  }
  return image;
}

/** Sends no token. The platform streams a known bitmap; anything else is read to learn its format. */
async function fetchPublicImage(url, isBitmap) {
  if (isBitmap) {
    return measureBitmap(url);
  }
  const {status, body} = await sendHttpRequest({url, responseType: 'base64'});
  if (status >= 400) {
    throw new ApiError('malformed', {status});
  }
  return decodeImage(body);
}

function createImageFileRequest({repoFullName, ref, path}) {
  return createGitHubRequest(
    getRepositoryPath(repoFullName, 'contents', path),
    {
      query: {ref: ref === 'HEAD' ? null : ref},
      accept: 'application/vnd.github.raw+json',
      responseType: 'base64',
      requiresSignIn: true,
    },
  );
}

/**
 * The result is that of `decodeImage`. A repository's file is tried at its public URL,
 * which uses no API quota, and then through the contents API in case it is private.
 *
 * @param {{url: string, file?: object}} source From `resolveImageSource`.
 * @param {string} [proxyUrl] Loaded in place of `source.url`.
 */
export function createImageRequest({url, file}, proxyUrl = url) {
  return createComposedRequest(
    ['image', proxyUrl],
    fetchBody =>
      fetchPublicImage(proxyUrl, BITMAP_URL.test(url)).catch(async error => {
        if (!file) {
          throw error;
        }
        return decodeImage(await fetchBody(createImageFileRequest(file)));
      }),
    {maxAgeMs: IMAGE_MAX_AGE_MS},
  );
}

function readProxyUrls(html) {
  const images = DomUtils.getElementsByTagName('img', parseDocument(html));
  return Object.fromEntries(
    images
      .filter(({attribs}) => attribs['data-canonical-src'])
      .map(({attribs}) => [attribs['data-canonical-src'], attribs.src]),
  );
}

/** The result maps each third-party URL to GitHub's image proxy. Only the URLs are sent. */
export function createImageProxyRequest(urls) {
  const text = urls
    .slice(0, MAX_PROXIED_IMAGE_COUNT)
    .map(url => `<img src="${escapeHtml(url)}">`)
    .join('\n');
  return createGitHubRequest('/markdown', {
    method: 'POST',
    body: {text},
    responseType: 'text',
    select: readProxyUrls,
    selectKey: 'proxyUrls',
    maxAgeMs: PROXY_MAX_AGE_MS,
  });
}
