import {readContent, readTreeEntries} from '../../utils/contents';
import {createComposedRequest, createGitHubRequest} from '../requests';
import {decodeImage} from './images';
import {getRepositoryPath} from './paths';

/**
 * A path in a repository. Without `ref` it is on the default branch.
 *
 * @typedef {{repoFullName: string, ref?: string, path: string}} Location
 */

/** The contents API lists at most this many entries of a directory. */
export const MAX_LISTED_ENTRY_COUNT = 1000;

const CONTENT_OPTIONS = {select: readContent, selectKey: 'content'};
// What a sha names never changes.
const IMMUTABLE = {maxAgeMs: Infinity};

/**
 * The result is a Content.
 *
 * @param {Location} location
 * @param {import('../requests').RequestOptions} [options]
 */
export function createContentRequest({repoFullName, ref, path}, options) {
  return createGitHubRequest(
    getRepositoryPath(repoFullName, 'contents', path),
    {
      ...CONTENT_OPTIONS,
      ...options,
      query: {ref},
      accept: 'application/vnd.github.object+json',
    },
  );
}

/** For a repository known to exist: the result is null when it has no commits. */
export function createRootRequest({repoFullName, ref}) {
  return createContentRequest(
    {repoFullName, ref, path: ''},
    {nullStatuses: ref ? [] : [404]},
  );
}

/** The result is a Content, or null when there is no README. */
export function createReadmeRequest({repoFullName, ref}) {
  return createGitHubRequest(getRepositoryPath(repoFullName, 'readme'), {
    ...CONTENT_OPTIONS,
    query: {ref},
    nullStatuses: [404],
  });
}

export function createReadmeHtmlRequest({repoFullName, ref}) {
  return createGitHubRequest(getRepositoryPath(repoFullName, 'readme'), {
    query: {ref},
    accept: 'application/vnd.github.html+json',
    responseType: 'text',
  });
}

/** The result is every entry of the directory with the tree `sha`. */
export function createTreeEntriesRequest(repoFullName, sha) {
  return createGitHubRequest(
    getRepositoryPath(repoFullName, 'git/trees', sha),
    {...IMMUTABLE, select: readTreeEntries, selectKey: 'entries'},
  );
}

function createBlobRequest(repoFullName, sha, responseType) {
  return createGitHubRequest(
    getRepositoryPath(repoFullName, 'git/blobs', sha),
    {
      ...IMMUTABLE,
      accept: 'application/vnd.github.raw+json',
      responseType,
      selectKey: responseType,
    },
  );
}

/** The result is the text of a file that the contents API leaves out for its size. */
export function createLargeTextRequest(repoFullName, {sha}) {
  return createBlobRequest(repoFullName, sha, 'text');
}

/** The result is that of `decodeImage` for a Content of kind `image`. */
export function createBitmapRequest(repoFullName, {sha, base64}) {
  return createComposedRequest(
    ['bitmap', repoFullName, sha],
    async fetchBody =>
      decodeImage(
        base64 ??
          (await fetchBody(createBlobRequest(repoFullName, sha, 'base64'))),
      ),
    IMMUTABLE,
  );
}
