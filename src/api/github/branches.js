import {splitRefAndPath} from '../../utils/refs';
import {createComposedRequest, createGitHubRequest} from '../requests';
import {getRepositoryPath} from './paths';

const REF_LIST_OPTIONS = {
  query: {per_page: 100},
  select: refs => refs.map(({name}) => ({name})),
  selectKey: 'names',
  getItemKey: ref => ref.name,
};

/**
 * The items are `{name}`.
 *
 * @param {'branches' | 'tags'} kind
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
 * The result is the names of the refs that start with `prefix`.
 *
 * @param {'heads' | 'tags'} namespace
 */
export function createMatchingRefsRequest(repoFullName, namespace, prefix) {
  return createGitHubRequest(
    getRepositoryPath(repoFullName, 'git/matching-refs', namespace, prefix),
    {
      select: refs =>
        refs.map(({ref}) => ref.slice(`refs/${namespace}/`.length)),
      selectKey: 'names',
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
      for (const namespace of ['heads', 'tags']) {
        const refNames = await fetchBody(
          createMatchingRefsRequest(repoFullName, namespace, firstSegment),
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
