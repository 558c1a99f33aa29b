import {DomUtils, parseDocument} from 'htmlparser2';
import {imageDimensionsFromData} from 'image-dimensions';
import {Base64} from 'js-base64';
import {Image} from 'react-native';
import {escapeHtml} from '../../utils/markdown/html_text';
import {prepareSvg} from '../../utils/markdown/svg';
import {decodeUrlPart} from '../../utils/urls';
import {ApiError} from '../api_error';
import {sendHttpRequest} from '../http_client';
import {createComposedRequest, createGitHubRequest} from '../requests';
import {getRepositoryPath} from './paths';

const IMAGE_MAX_AGE_MS = 60 * 60 * 1000;
const PROXY_MAX_AGE_MS = 7 * 24 * IMAGE_MAX_AGE_MS;
const MAX_PROXIED_IMAGE_COUNT = 1000;
const BITMAP_URL =
  /\.(png|jpe?g|gif|webp)([?#]|$)|^https:\/\/(avatars\d*\.githubusercontent\.com|github\.com\/(user-attachments|[^/]+\/[^/]+)\/assets)\//i;
const DATA_URL_PREFIX = /^data:[^,]*,/;

function measureBitmap(uri) {
  return new Promise((resolve, reject) =>
    Image.getSize(
      uri,
      (width, height) => resolve({uri, width, height}),
      () => reject(new ApiError('malformed')),
    ),
  );
}

/** Returns `{uri, width, height}` for a bitmap, or `{svg, width, height}`. */
export function decodeImage(base64) {
  // `Image.getSize` rejects data URIs on Android, so the size is read from the bytes.
  const bitmap = imageDimensionsFromData(Base64.toUint8Array(base64));
  if (bitmap) {
    const {type, width, height} = bitmap;
    return {uri: `data:image/${type};base64,${base64}`, width, height};
  }
  const image = prepareSvg(Base64.decode(base64));
  if (!image) {
    throw new ApiError('malformed');
  }
  return image;
}

/** Sends no token. The platform streams a known bitmap; anything else is read to learn its format. */
async function fetchPublicImage(url, isBitmap) {
  if (DATA_URL_PREFIX.test(url)) {
    return decodeImage(decodeUrlPart(url.replace(DATA_URL_PREFIX, '')));
  }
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

// An image's `alt` is its index in `urls`, because GitHub may encode the URL differently.
function readProxyUrls(html, urls) {
  const images = DomUtils.getElementsByTagName('img', parseDocument(html));
  return Object.fromEntries(
    images
      .filter(({attribs}) => attribs['data-canonical-src'])
      .map(({attribs}) => [urls[attribs.alt], attribs.src]),
  );
}

/** The result maps each third-party URL to GitHub's image proxy. Only the URLs are sent. */
export function createImageProxyRequest(urls) {
  const text = urls
    .slice(0, MAX_PROXIED_IMAGE_COUNT)
    .map((url, index) => `<img src="${escapeHtml(url)}" alt="${index}">`)
    .join('\n');
  return createGitHubRequest('/markdown', {
    method: 'POST',
    body: {text},
    responseType: 'text',
    select: html => readProxyUrls(html, urls),
    selectKey: 'proxyUrls',
    maxAgeMs: PROXY_MAX_AGE_MS,
  });
}
