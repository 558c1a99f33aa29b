import {createGitHubRequest} from '../requests';
import {getRepositoryPath} from './paths';

function createChoicesRequest(repoFullName, collection) {
  return createGitHubRequest(getRepositoryPath(repoFullName, collection), {
    query: {per_page: 100},
    loadsAllPages: true,
  });
}

export function createLabelsRequest(repoFullName) {
  return createChoicesRequest(repoFullName, 'labels');
}

/** Lists the users who can be assigned, or asked for a review. */
export function createAssigneesRequest(repoFullName) {
  return createChoicesRequest(repoFullName, 'assignees');
}

/** Lists the open milestones. */
export function createMilestonesRequest(repoFullName) {
  return createChoicesRequest(repoFullName, 'milestones');
}

/** The body is null when `owner` is a user, or when the types may not be read. */
export function createIssueTypesRequest(owner) {
  return createGitHubRequest(`/orgs/${encodeURIComponent(owner)}/issue-types`, {
    nullStatuses: [403, 404],
  });
}
