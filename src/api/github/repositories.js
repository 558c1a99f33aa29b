import {createGitHubRequest} from '../requests';
import {getRepositoryPath} from './paths';

const LANGUAGES_MAX_AGE_MS = 60 * 60 * 1000;

export function createRepositoryRequest(repoFullName, {maxAgeMs} = {}) {
  return createGitHubRequest(getRepositoryPath(repoFullName), {maxAgeMs});
}

/** The result maps each language to its byte count. */
export function createLanguagesRequest(repoFullName) {
  return createGitHubRequest(getRepositoryPath(repoFullName, 'languages'), {
    maxAgeMs: LANGUAGES_MAX_AGE_MS,
  });
}
