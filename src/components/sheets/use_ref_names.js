import {useEffect, useState} from 'react';
import {
  createMatchingRefsRequest,
  createRefListRequest,
  createRefSearchRequest,
} from '../../api/github/branches';
import {useSheetResource} from '../../hooks/use_sheet_resource';
import {useStore} from '../../hooks/use_store';

// Each page costs a request, so further ones wait for a tap.
const AUTOMATIC_PAGE_COUNT = 3;
const SEARCH_DELAY_MS = 400;

function useDebouncedValue(value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}

/**
 * Returns the `names` of a repository's branches or tags, and the `resource` that has their
 * state. While the list has further pages, a `term` is also searched for on GitHub.
 * The calling component must be an `observer`.
 */
export function useRefNames({repoFullName, kind, term, isOpen}) {
  const {session} = useStore();
  const list = useSheetResource(
    createRefListRequest(repoFullName, kind),
    isOpen,
  );
  const canLoadMore = isOpen && list.hasMore && !list.isFetching && !list.error;
  const loadsMore = canLoadMore && list.pages.length < AUTOMATIC_PAGE_COUNT;

  useEffect(() => {
    if (loadsMore) {
      list.loadMore();
    }
  }, [list, loadsMore]);

  const isSearching = list.hasMore && term !== '';
  const isTyping = useDebouncedValue(term, SEARCH_DELAY_MS) !== term;
  const createSearchRequest = session.isSignedIn
    ? createRefSearchRequest
    : createMatchingRefsRequest;
  const search = useSheetResource(
    isSearching && !isTyping && createSearchRequest(repoFullName, kind, term),
    isOpen,
  );

  return {
    names: [...new Set([...list.items.map(ref => ref.name), ...search.items])],
    resource: isSearching ? search : list,
    isSearching,
  };
}
