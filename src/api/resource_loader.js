import LinkHeader from 'http-link-header';
import {ApiError} from './api_error';
import {getNextPageRequest, getPageItems} from './requests';

function getValidatorHeaders(entry) {
  if (entry?.etag) {
    return {'If-None-Match': entry.etag};
  }
  return entry?.lastModified ? {'If-Modified-Since': entry.lastModified} : {};
}

function getNextUrl(linkHeader) {
  return linkHeader && LinkHeader.parse(linkHeader).rel('next')[0]?.uri;
}

function getBody(request, {status, body}) {
  if (request.nullStatuses?.includes(status)) {
    return null;
  }
  try {
    const selectedBody = request.select ? request.select(body) : body;
    // A body without its items would be cached, and then fail every render.
    if (request.getItems && !Array.isArray(request.getItems(selectedBody))) {
      throw new TypeError('getItems did not return an array');
    }
    return selectedBody;
  } catch {
    throw new ApiError('malformed', {status});
  }
}

function createEntry(request, response, cachedEntry) {
  const {status, headers} = response;
  const pollIntervalSeconds = Number(headers['x-poll-interval']) || undefined;
  if (status === 304) {
    return {
      ...cachedEntry,
      nextUrl: headers.link ? getNextUrl(headers.link) : cachedEntry.nextUrl,
      pollIntervalSeconds:
        pollIntervalSeconds ?? cachedEntry.pollIntervalSeconds,
    };
  }
  return {
    body: getBody(request, response),
    etag: headers.etag,
    lastModified: headers['last-modified'],
    nextUrl: getNextUrl(headers.link),
    pollIntervalSeconds,
    isPartial: headers['x-github-sso']?.startsWith('partial-results'),
  };
}

/** Performs every remote read: caches it, revalidates it and shares it while in flight. */
export class ResourceLoader {
  #cache;
  #clients;
  #getAccountId;
  #pendingFetches = new Map();

  constructor({cache, clients, getAccountId}) {
    this.#cache = cache;
    this.#clients = clients;
    this.#getAccountId = getAccountId;
  }

  peekEntry(request) {
    return this.#cache.peek(this.#getAddress(request));
  }

  readEntry(request) {
    return this.#cache.read(this.#getAddress(request));
  }

  writeEntry(request, entry) {
    return this.#cache.write(this.#getAddress(request), entry);
  }

  /**
   * Resolves with the revalidated cache entry. The HTTP request is aborted once
   * the `signal` of every caller that shares it has been.
   */
  fetchEntry(request, signal) {
    if (signal?.aborted) {
      return Promise.reject(new ApiError('cancelled'));
    }
    const address = this.#getAddress(request);
    const id = `${address.source} ${address.key}`;
    const pendingFetch =
      this.#pendingFetches.get(id) ?? this.#startFetch(id, request, address);
    pendingFetch.callerCount += 1;
    const release = () => {
      pendingFetch.callerCount -= 1;
      if (pendingFetch.callerCount === 0) {
        this.#detachFetch(id, pendingFetch);
        pendingFetch.controller.abort();
      }
    };
    signal?.addEventListener('abort', release);
    return pendingFetch.promise.finally(() =>
      signal?.removeEventListener('abort', release),
    );
  }

  /** Resolves with the current body, or with the items of all pages under `loadsAllPages`. */
  async fetchBody(request, signal) {
    if (!request.loadsAllPages) {
      return (await this.fetchEntry(request, signal)).body;
    }
    const items = [];
    let pageRequest = request;
    while (pageRequest) {
      const entry = await this.fetchEntry(pageRequest, signal);
      items.push(...getPageItems(request, entry.body));
      pageRequest = getNextPageRequest(pageRequest, entry);
    }
    return items;
  }

  /** Requests that started before this call are no longer shared or cached. */
  detachPendingFetches(source) {
    for (const [id, pendingFetch] of [...this.#pendingFetches]) {
      if (id.startsWith(source)) {
        this.#detachFetch(id, pendingFetch);
      }
    }
  }

  #getAddress({source, key}) {
    const owner = source === 'github' ? this.#getAccountId() : null;
    return {source, key: `${owner} ${key}`};
  }

  #detachFetch(id, pendingFetch) {
    if (this.#pendingFetches.get(id) === pendingFetch) {
      this.#pendingFetches.delete(id);
    }
  }

  #startFetch(id, request, address) {
    const controller = new AbortController();
    const pendingFetch = {controller, callerCount: 0};
    pendingFetch.promise = this.#revalidate(request, address, controller.signal)
      .then(entry => {
        if (this.#pendingFetches.get(id) === pendingFetch) {
          this.#cache.write(address, entry);
        }
        return entry;
      })
      .catch(error => {
        if (error.kind === 'notFound' || error.kind === 'blocked') {
          this.#cache.remove(address);
        }
        throw error;
      })
      .finally(() => this.#detachFetch(id, pendingFetch));
    this.#pendingFetches.set(id, pendingFetch);
    return pendingFetch;
  }

  async #revalidate(request, address, signal) {
    if (request.load) {
      const body = await request.load(part => this.fetchBody(part, signal));
      return {body, fetchedAt: Date.now()};
    }
    const cachedEntry = await this.#cache.read(address);
    const response = await this.#clients[request.source].send({
      ...request,
      headers: request.body ? {} : getValidatorHeaders(cachedEntry),
      signal,
    });
    return {
      ...createEntry(request, response, cachedEntry),
      fetchedAt: Date.now(),
    };
  }
}
