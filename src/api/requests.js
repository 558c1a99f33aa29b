import {buildQueryString} from '../utils/urls';

/**
 * A request is a plain description of one read. Equal `source` and `key` mean
 * the same cache entry.
 *
 * @typedef {object} RequestOptions
 * @property {object} [query] Query parameters; null and undefined values are omitted.
 * @property {string} [accept] Accept header.
 * @property {'json' | 'text' | 'base64'} [responseType]
 * @property {number[]} [nullStatuses] Statuses that give `null` instead of an error.
 * @property {boolean} [requiresSignIn] Fails with kind `signedOut` without sending.
 * @property {number} [maxAgeMs] A cache entry this young is used without revalidation.
 * @property {Function} [select] Reduces the body before it is cached. Needs `selectKey`.
 * @property {string} [selectKey] Distinguishes the selected body in the cache.
 * @property {Function} [getItems] Returns the items of one page's body. Default: the body.
 * @property {Function} [getItemKey] Identifies an item across pages. Default: its `id`.
 * @property {Function} [getNextRequest] Returns the request after a body, where `Link` is absent.
 * @property {boolean} [loadsAllPages] Loads every page, showing each as it arrives.
 */

function createRequest(source, path, {query, ...options} = {}) {
  const url = path + buildQueryString(query);
  const key = JSON.stringify([
    url,
    options.accept,
    options.selectKey,
    options.body,
  ]);
  return {...options, source, url, key};
}

/** @param {RequestOptions} [options] */
export function createFeedRequest(path, options) {
  return createRequest('feed', path, options);
}

/** @param {RequestOptions} [options] */
export function createGitHubRequest(path, options) {
  return createRequest('github', path, options);
}

/**
 * The body of the result is the reply's `data`.
 *
 * @param {RequestOptions & {allowsPartialData?: boolean}} [options]
 */
export function createGraphqlRequest(query, variables, options) {
  return createRequest('github', '/graphql', {
    ...options,
    method: 'POST',
    body: {query, variables},
    requiresSignIn: true,
  });
}

/**
 * Combines several reads into one cached result.
 *
 * @param {Array} keyParts A name, then every value that `load` depends on.
 * @param {(fetchBody: (request: object) => Promise<*>) => Promise<*>} load Returns JSON data.
 * @param {RequestOptions & {source?: 'github' | 'feed'}} [options]
 */
export function createComposedRequest(keyParts, load, options) {
  return {source: 'github', ...options, key: JSON.stringify(keyParts), load};
}

/** Returns the request for the page after `entry`, or null on the last page. */
export function getNextPageRequest(request, entry) {
  if (request.getNextRequest) {
    return request.getNextRequest(entry.body) ?? null;
  }
  return entry.nextUrl
    ? createRequest(request.source, entry.nextUrl, request)
    : null;
}

export function getPageItems(request, body) {
  if (body === null) {
    return [];
  }
  return request.getItems ? request.getItems(body) : body;
}
