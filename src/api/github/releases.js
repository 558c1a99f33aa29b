import {createGitHubRequest} from '../requests';
import {getRepositoryPath} from './paths';

export function createReleasesRequest(repoFullName) {
  return createGitHubRequest(getRepositoryPath(repoFullName, 'releases'), {
    query: {per_page: 20},
  });
}

/** Finds a release by id, else by tag, else the latest. A draft has only an id. */
export function createReleaseRequest(repoFullName, {releaseId, tag} = {}) {
  const selector = releaseId ?? (tag ? `tags/${tag}` : 'latest');
  return createGitHubRequest(
    getRepositoryPath(repoFullName, 'releases', selector),
  );
}

/** Caches an item of the list, which is a whole release, so that its screen needs no reply to draw. */
export async function cacheListedRelease({loader}, repoFullName, entry) {
  const request = createReleaseRequest(repoFullName, {
    releaseId: entry.body.id,
  });
  // An existing entry has an ETag.
  if (!(await loader.readEntry(request))) {
    loader.writeEntry(request, entry);
  }
}
