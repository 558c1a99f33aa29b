import {createRepositoryRequest} from '../api/github/repositories';
import {useResource} from './use_resource';

const MAX_AGE_MS = 5 * 60 * 1000;

/**
 * Returns the resource of a repository for a screen below it, without a new request
 * if it was read in the last minutes. Pass null to wait. The caller must be an `observer`.
 */
export function useRepository(repoFullName) {
  return useResource(
    repoFullName
      ? createRepositoryRequest(repoFullName, {maxAgeMs: MAX_AGE_MS})
      : null,
  );
}
