import {splitRefAndPath} from '../../utils/refs';
import {splitRepoFullName} from '../../utils/repository_names';
import {
  createComposedRequest,
  createGitHubRequest,
  createGraphqlRequest,
} from '../requests';
import {getRepositoryPath} from './paths';

/** @typedef {'branches' | 'tags'} RefKind */

const NAMESPACES = {branches: 'heads', tags: 'tags'};
const REF_SEARCH_QUERY = `query RefSearch($owner: String!, $name: String!, $refPrefix: String!, $term: String!, $cursor: String) {
  repository(owner: $owner, name: $name) {
    refs(refPrefix: $refPrefix, query: $term, first: 100, after: $cursor) {
      nodes { name }
      pageInfo { hasNextPage endCursor }
    }
  }
}`;
const REF_LIST_OPTIONS = {
  query: {per_page: 100},
  select: refs => refs.map(({name}) => ({name})),
  selectKey: 'names',
  getItemKey: ref => ref.name,
};

/**
 * The items are `{name}`.
 *
 * @param {RefKind} kind
 */
export function createRefListRequest(repoFullName, kind) {
  return createGitHubRequest(
    getRepositoryPath(repoFullName, kind),
    REF_LIST_OPTIONS,
  );
}

/** The result is null when there is no such branch. */
export function createBranchRequest(repoFullName, branch) {
  return createGitHubRequest(
    getRepositoryPath(repoFullName, 'branches', branch),
    {nullStatuses: [404]},
  );
}

/**
 * The result is the names of the refs that start with `prefix`, less its trailing slashes.
 *
 * @param {RefKind} kind
 */
export function createMatchingRefsRequest(repoFullName, kind, prefix) {
  const namespace = NAMESPACES[kind];
  return createGitHubRequest(
    // GitHub answers 404 to a trailing slash.
    getRepositoryPath(
      repoFullName,
      'git/matching-refs',
      namespace,
      prefix.replace(/\/+$/, ''),
    ),
    {
      select: refs =>
        refs.map(({ref}) => ref.slice(`refs/${namespace}/`.length)),
      selectKey: 'names',
    },
  );
}

/**
 * The items are the names of the refs that contain `term`. It needs a sign-in.
 *
 * @param {RefKind} kind
 */
export function createRefSearchRequest(repoFullName, kind, term, cursor) {
  const refPrefix = `refs/${NAMESPACES[kind]}/`;
  return createGraphqlRequest(
    REF_SEARCH_QUERY,
    {...splitRepoFullName(repoFullName), refPrefix, term, cursor},
    {
      select: data => data.repository.refs,
      selectKey: 'refs',
      getItems: refs => refs.nodes.map(ref => ref.name),
      getNextRequest: ({pageInfo}) =>
        pageInfo.hasNextPage
          ? createRefSearchRequest(repoFullName, kind, term, pageInfo.endCursor)
          : null,
    },
  );
}

/**
 * The result is the `{ref, path}` of the tail of a /blob/ or /tree/ URL. Both may hold
 * slashes, so the repository's refs decide. An unknown first segment is taken as a sha.
 */
export function createRefAndPathRequest(repoFullName, refAndPath) {
  const [firstSegment] = refAndPath.split('/');
  return createComposedRequest(
    ['refAndPath', repoFullName, refAndPath],
    async fetchBody => {
      for (const kind of ['branches', 'tags']) {
        const refNames = await fetchBody(
          createMatchingRefsRequest(repoFullName, kind, firstSegment),
        );
        const location = splitRefAndPath(refAndPath, refNames);
        if (location) {
          return location;
        }
      }
      return splitRefAndPath(refAndPath, [firstSegment]);
    },
  );
}
