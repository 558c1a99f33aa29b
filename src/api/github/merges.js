import {splitRepoFullName} from '../../utils/repository_names';
import {ApiError} from '../api_error';
import {createGitHubRequest, createGraphqlRequest} from '../requests';
import {getRepositoryPath} from './paths';

// The delay before each poll of an asynchronous merge: about a minute in all.
const POLL_DELAYS_MS = [250, 750, 1000, 2000, 2000, ...Array(11).fill(5000)];
const UNFINISHED_MESSAGE =
  'GitHub accepted the merge but has not reported its result. Check again in a moment.';

const MERGE_RULES_QUERY = `query MergeRules($owner: String!, $name: String!, $number: Int!) {
  repository(owner: $owner, name: $name) {
    pullRequest(number: $number) {
      reviewDecision
      isMergeQueueEnabled
      mergeQueueEntry { position }
      viewerCanUpdateBranch
    }
  }
}`;

/** The body holds the fields of MERGE_RULES_QUERY's pull request, which REST lacks. */
export function createMergeRulesRequest(repoFullName, number) {
  return createGraphqlRequest(
    MERGE_RULES_QUERY,
    {...splitRepoFullName(repoFullName), number},
    {select: data => data.repository.pullRequest, selectKey: 'pullRequest'},
  );
}

/** GitHub answers 409 (already running) and 400 (failed) with a merge result too. */
async function startMerge(api, path, body) {
  try {
    return await api.write({method: 'PUT', path, body});
  } catch (error) {
    if (error.body?.details) {
      return error.body;
    }
    throw error;
  }
}

async function waitForMerge(api, path, firstResult) {
  const request = createGitHubRequest(`${path}/${firstResult.details.uuid}`);
  for (const delayMs of POLL_DELAYS_MS) {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    const result = await api.fetchBody(request).catch(error => {
      throw error.kind === 'cancelled'
        ? error
        : new ApiError(error.kind, {...error, message: UNFINISHED_MESSAGE});
    });
    if (result.status !== 'pending') {
      return result;
    }
  }
  throw new ApiError('timeout', {message: UNFINISHED_MESSAGE});
}

/**
 * Merges, or joins the merge queue, unless the head has moved from `headSha`. Resolves
 * with 'merged' or 'enqueued'. A repeated call follows the first merge instead of adding one.
 *
 * @param {{commit?: {method: string, title?: string, message?: string}}} merge
 *   A merge queue takes no `commit`.
 */
export async function mergePullRequest(api, merge) {
  const {repoFullName, number, headSha, commit} = merge;
  const path = getRepositoryPath(repoFullName, 'pulls', number, 'merge-async');
  const firstResult = await startMerge(api, path, {
    sha: headSha,
    merge_method: commit?.method,
    commit_title: commit?.title,
    commit_message: commit?.message,
  });
  const {status, details} =
    firstResult.status === 'pending'
      ? await waitForMerge(api, path, firstResult)
      : firstResult;
  if (status === 'failed') {
    throw new ApiError('invalid', {message: details.message.trim()});
  }
  return status;
}

/** Asks GitHub to merge the base branch into the head, unless the head has moved from `headSha`. */
export function updatePullRequestBranch(api, {repoFullName, number, headSha}) {
  return api.write({
    method: 'PUT',
    path: getRepositoryPath(repoFullName, 'pulls', number, 'update-branch'),
    body: {expected_head_sha: headSha},
  });
}
