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
