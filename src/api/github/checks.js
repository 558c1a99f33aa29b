import {
  readCheckRun,
  readCommitStatus,
  sortChecks,
} from '../../utils/pulls/checks';
import {createComposedRequest, createGitHubRequest} from '../requests';
import {getRepositoryPath} from './paths';

/**
 * The body is `{checks, isIncomplete}`: the check runs and statuses of commit `sha`.
 * `isIncomplete` means that the token may not read one kind, as a fine-grained token
 * may not read check runs.
 */
export function createChecksRequest(repoFullName, sha) {
  return createComposedRequest(
    ['checks', repoFullName, sha],
    async fetchBody => {
      async function fetchChecks(collection, getItems) {
        const path = getRepositoryPath(
          repoFullName,
          'commits',
          sha,
          collection,
        );
        const options = {query: {per_page: 100}, getItems, loadsAllPages: true};
        try {
          return await fetchBody(createGitHubRequest(path, options));
        } catch (error) {
          if (error.kind === 'permission') {
            return null;
          }
          throw error;
        }
      }
      const lists = await Promise.all([
        fetchChecks('check-runs', body => body.check_runs.map(readCheckRun)),
        fetchChecks('status', body => body.statuses.map(readCommitStatus)),
      ]);
      return {
        checks: sortChecks(lists.flatMap(list => list ?? [])),
        isIncomplete: lists.includes(null),
      };
    },
  );
}
