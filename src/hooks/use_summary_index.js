import {createSummariesRequest} from '../api/feed';
import {createSummaryIndex} from '../utils/summary_index';
import {useResource} from './use_resource';

const NO_SUMMARIES = [];
// The list has thousands of items, so screens share the index of one response.
const indexesBySummaries = new WeakMap();

/** Returns the `findSummary` of a resource of `createSummariesRequest`. */
export function getSummaryIndex(resource) {
  const summaries = resource.data?.items ?? NO_SUMMARIES;
  if (!indexesBySummaries.has(summaries)) {
    indexesBySummaries.set(summaries, createSummaryIndex(summaries));
  }
  return indexesBySummaries.get(summaries);
}

/** Returns `findSummary({repoId, repoFullName})`. The calling component must be an `observer`. */
export function useSummaryIndex() {
  return getSummaryIndex(useResource(createSummariesRequest()));
}
