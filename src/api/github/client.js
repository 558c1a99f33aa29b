import {ApiError} from '../api_error';
import {sendHttpRequest} from '../http_client';
import {createGraphqlError, createRestError} from './errors';

const API_VERSION = '2026-03-10';

function getRateLimitResource(path) {
  if (path.startsWith('/search/code')) {
    return 'code_search';
  }
  if (path.startsWith('/search/')) {
    return 'search';
  }
  return path === '/graphql' ? 'graphql' : 'core';
}

// Platforms differ in which characters they percent-encode.
function getComparablePath(url) {
  return decodeURIComponent(url.split('?')[0]);
}

/** Sends every GitHub request: attaches and renews the token, and maps refusals to ApiError. */
export class GitHubClient {
  #apiUrl;
  #webUrl;
  #session;
  // Account id and rate limit resource, to the ApiError that holds the reset time.
  #rateLimitErrors = new Map();

  /**
   * @param {object} options
   * @param {object} options.session Has `accountId`, `getAccessToken()` and
   *   `renewAccessToken(rejectedToken)`, which rejects when the user is signed out.
   */
  constructor({apiUrl, webUrl, session}) {
    this.#apiUrl = apiUrl;
    this.#webUrl = webUrl;
    this.#session = session;
  }

  /** Sends `request` as the current account. A response for a previous account is dropped. */
  async send(request) {
    const {accountId} = this.#session;
    if (request.requiresSignIn && accountId === null) {
      throw new ApiError('signedOut');
    }
    const path = this.#getPath(request.url);
    const rateLimitKey = `${accountId} ${getRateLimitResource(path)}`;
    const rateLimitError = this.#rateLimitErrors.get(rateLimitKey);
    if (rateLimitError?.resetAt > Date.now()) {
      throw rateLimitError;
    }
    try {
      const response = await this.#sendWithRenewal(request, accountId);
      this.#assertAccount(accountId);
      return response;
    } catch (error) {
      if (error.kind === 'rateLimited') {
        this.#rateLimitErrors.set(rateLimitKey, error);
      }
      throw error;
    }
  }

  /** Sends `request` with an explicit token, as sign-in does to validate one. */
  async sendWithToken(request, token) {
    const path = this.#getPath(request.url);
    const response = await this.#sendThroughRedirect({
      ...request,
      url: this.#apiUrl + path,
      headers: {
        Accept: request.accept ?? 'application/vnd.github+json',
        'X-GitHub-Api-Version': API_VERSION,
        ...(token && {Authorization: `Bearer ${token}`}),
        ...request.headers,
      },
    });
    const context = {isWrite: request.isWrite, webUrl: this.#webUrl};
    if (response.status >= 400) {
      const error = createRestError(response, context);
      const isExpected =
        request.nullStatuses?.includes(response.status) && error.kind !== 'sso';
      if (!isExpected) {
        throw error;
      }
    }
    if (path !== '/graphql') {
      return response;
    }
    const {data, errors} = response.body;
    if (errors?.length > 0 && !(request.allowsPartialData && data)) {
      throw createGraphqlError(response, context);
    }
    return {...response, body: data};
  }

  /**
   * GitHub redirects the requests for a renamed repository, and iOS follows a
   * redirect without the request's headers, the token among them. So the request
   * is repeated at the new URL, unless it is a write that may have been applied.
   */
  async #sendThroughRedirect(request) {
    const response = await sendHttpRequest(request);
    const {url, status} = response;
    const wasRedirected =
      url.startsWith(`${this.#apiUrl}/`) &&
      getComparablePath(url) !== getComparablePath(request.url);
    const isRepeatable = !request.isWrite || (status >= 400 && status < 500);
    return wasRedirected && isRepeatable
      ? sendHttpRequest({...request, url})
      : response;
  }

  async #sendWithRenewal(request, accountId) {
    const token = await this.#session.getAccessToken();
    this.#assertAccount(accountId);
    try {
      return await this.sendWithToken(request, token);
    } catch (error) {
      if (error.kind !== 'unauthorized') {
        throw error;
      }
      if (!token) {
        throw new ApiError('signedOut');
      }
      this.#assertAccount(accountId);
      const renewedToken = await this.#session.renewAccessToken(token);
      this.#assertAccount(accountId);
      return this.sendWithToken(request, renewedToken);
    }
  }

  #assertAccount(accountId) {
    if (this.#session.accountId !== accountId) {
      throw new ApiError('cancelled');
    }
  }

  // Absolute URLs come from responses. The token must not follow one to another host.
  #getPath(url) {
    if (url.startsWith('/')) {
      return url;
    }
    if (url.startsWith(`${this.#apiUrl}/`)) {
      return url.slice(this.#apiUrl.length);
    }
    throw new ApiError('malformed');
  }
}
