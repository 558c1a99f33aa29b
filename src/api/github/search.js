import {setIssueType} from '../../utils/search_queries';
import {createGitHubRequest} from '../requests';

export const MAX_RESULT_COUNT = 1000;
const PAGE_SIZE = 50;
// Search has a small rate limit, so a repeated query is answered from the cache.
const MAX_AGE_MS = 2 * 60 * 1000;

function createRequest(endpoint, query, options) {
  return createGitHubRequest(`/search/${endpoint}`, {
    query: {q: query, per_page: PAGE_SIZE},
    maxAgeMs: MAX_AGE_MS,
    getItems: body => body.items,
    getItemKey: item => item.url,
    ...options,
  });
}

/** @param {'repositories' | 'code' | 'issues' | 'pulls'} scope */
export function createSearchRequest(scope, query) {
  switch (scope) {
    case 'code':
      return createRequest('code', query, {
        accept: 'application/vnd.github.text-match+json',
        requiresSignIn: true,
      });
    case 'issues':
      return createRequest('issues', setIssueType(query, 'issue'));
    case 'pulls':
      return createRequest('issues', setIssueType(query, 'pull-request'));
    default:
      return createRequest('repositories', query);
  }
}
