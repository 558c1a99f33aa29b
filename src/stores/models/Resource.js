import {compareShallow, computed} from 'mobx';
import {flow, getEnv, types} from 'mobx-state-tree';
import {getNextPageRequest, getPageItems} from '../../api/requests';

// After these errors the cached body no longer describes anything the user may see.
const DATA_DISCARDING_KINDS = ['notFound', 'blocked', 'signedOut'];

function removeDuplicateItems(items, getItemKey = item => item.id) {
  const seenKeys = new Set();
  return items.filter(item => {
    const key = getItemKey(item);
    const isDuplicate = key !== undefined && seenKeys.has(key);
    seenKeys.add(key);
    return !isDuplicate;
  });
}

/**
 * The observable state of one request: the cached body first, then the
 * revalidated one. A null request is an idle resource that never loads.
 */
const Resource = types
  .model('Resource')
  .volatile(self => {
    const {request, loader} = getEnv(self);
    const entry = request && loader.peekEntry(request);
    return {
      request,
      // A 304 keeps each body, so what is derived from them need not run again.
      bodies: computed(() => self.pages.map(page => page.entry.body), {
        equals: compareShallow,
      }),
      /** @type {{request: object, entry: import('../../api/response_cache').CacheEntry}[]} */
      pages: entry ? [{request, entry}] : [],
      error: null,
      isFetching: false,
      isRefreshing: false,
      isLoadingMore: false,
      /** True once a load has fetched every page from the server without an error. */
      isComplete: false,
    };
  })
  .views(self => ({
    get hasData() {
      return self.pages.length > 0;
    },

    /** The body of the first page, or undefined until one is available. */
    get data() {
      return self.pages[0]?.entry.body;
    },

    get items() {
      const bodies = self.bodies.get();
      const items = bodies.flatMap(body => getPageItems(self.request, body));
      return bodies.length > 1
        ? removeDuplicateItems(items, self.request.getItemKey)
        : items;
    },

    get updatedAt() {
      return self.pages[0]?.entry.fetchedAt;
    },

    get nextRequest() {
      const lastPage = self.pages[self.pages.length - 1];
      return lastPage
        ? getNextPageRequest(lastPage.request, lastPage.entry)
        : null;
    },

    get hasMore() {
      return self.nextRequest !== null;
    },
  }))
  .actions(self => {
    const {loader} = getEnv(self);
    let controller = null;

    function setPage(index, request, entry) {
      const hasNextPage = getNextPageRequest(request, entry) !== null;
      const laterPages = hasNextPage ? self.pages.slice(index + 1) : [];
      self.pages = [
        ...self.pages.slice(0, index),
        {request, entry},
        ...laterPages,
      ];
    }

    function* appendCachedPages(pageCount, signal) {
      while (self.pages.length < pageCount) {
        const request = self.hasData ? self.nextRequest : self.request;
        const entry = request && (yield loader.readEntry(request));
        if (!entry || signal.aborted) {
          return;
        }
        setPage(self.pages.length, request, entry);
      }
    }

    function* fetchPages(startIndex, pageCount, signal) {
      const previousPage = self.pages[startIndex - 1];
      let request = previousPage
        ? getNextPageRequest(previousPage.request, previousPage.entry)
        : self.request;
      for (let index = startIndex; request && index < pageCount; index += 1) {
        const entry = yield loader.fetchEntry(request, signal);
        if (signal.aborted) {
          return;
        }
        setPage(index, request, entry);
        self.error = null;
        request = getNextPageRequest(request, entry);
      }
      self.isComplete = request === null;
    }

    function* loadPages({startIndex, pageCount, maxAgeMs = 0}) {
      controller?.abort();
      controller = new AbortController();
      const {signal} = controller;
      self.isFetching = true;
      self.isComplete = false;
      self.isLoadingMore = startIndex > 0;
      if (!self.hasData || self.isLoadingMore) {
        self.error = null;
      }
      try {
        yield* appendCachedPages(pageCount, signal);
        if (self.hasData) {
          // Ends the task, so that the cached pages are drawn before a request is prepared.
          yield new Promise(resolve => setTimeout(resolve));
        }
        // A negative age means that the device's clock was set back.
        const ageMs = Date.now() - self.updatedAt;
        const isFresh = !self.error && ageMs >= 0 && ageMs < maxAgeMs;
        if (!isFresh) {
          yield* fetchPages(startIndex, pageCount, signal);
        }
      } catch (error) {
        if (!signal.aborted && error.kind !== 'cancelled') {
          self.error = error;
          if (DATA_DISCARDING_KINDS.includes(error.kind)) {
            self.pages = [];
          }
        }
      }
      if (!signal.aborted) {
        self.cancel();
      }
    }

    function* reloadPages(maxAgeMs) {
      if (self.request) {
        const pageCount = self.request.loadsAllPages
          ? Infinity
          : Math.max(self.pages.length, 1);
        yield* loadPages({startIndex: 0, pageCount, maxAgeMs});
      }
    }

    return {
      /** Shows the cache and revalidates the loaded pages. Failures go to `error`. */
      load: flow(function* () {
        yield* reloadPages(self.request?.maxAgeMs);
      }),

      /** The user's own reload: ignores `maxAgeMs` and sets `isRefreshing`. */
      refresh: flow(function* () {
        self.isRefreshing = self.hasData;
        yield* reloadPages(0);
      }),

      loadMore: flow(function* () {
        if (self.hasMore && !self.isFetching) {
          const startIndex = self.pages.length;
          yield* loadPages({startIndex, pageCount: startIndex + 1});
        }
      }),

      cancel() {
        controller?.abort();
        self.isFetching = false;
        self.isRefreshing = false;
        self.isLoadingMore = false;
      },

      /** Replaces each page's body until the next revalidation, to show a write's result at once. */
      updateBodies(getUpdatedBody) {
        self.pages = self.pages.map(({request, entry}, index) => {
          const body = getUpdatedBody(entry.body, index);
          if (body === entry.body) {
            return {request, entry};
          }
          const updatedEntry = {
            ...entry,
            body,
            etag: undefined,
            lastModified: undefined,
          };
          loader.writeEntry(request, updatedEntry);
          return {request, entry: updatedEntry};
        });
      },
    };
  });

export function createResource(api, request) {
  return Resource.create({}, {loader: api.loader, request});
}
