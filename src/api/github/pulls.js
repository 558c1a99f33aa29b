import {createGitHubRequest} from '../requests';
import {getRepositoryPath} from './paths';
import {createResultFinder} from './result_finder';

const MARK_READY_MUTATION = `mutation MarkReady($id: ID!) {
  markPullRequestReadyForReview(input: {pullRequestId: $id}) { pullRequest { isDraft } }
}`;

const CONVERT_TO_DRAFT_MUTATION = `mutation ConvertToDraft($id: ID!) {
  convertPullRequestToDraft(input: {pullRequestId: $id}) { pullRequest { isDraft } }
}`;

// Each listed pull request embeds two whole repositories, which rows do not need.
function omitBranchDetails(pullRequest) {
  const {head, base} = pullRequest;
  return {...pullRequest, head: {ref: head.ref}, base: {ref: base.ref}};
}

/** @param {{state: 'open' | 'closed' | 'all', base?: string, head?: string}} filters `head` is `owner:branch`. */
export function createPullRequestsRequest(repoFullName, filters) {
  return createGitHubRequest(getRepositoryPath(repoFullName, 'pulls'), {
    query: filters,
    select: pullRequests => pullRequests.map(omitBranchDetails),
    selectKey: 'rows',
  });
}

export function createPullRequestRequest(repoFullName, number) {
  return createGitHubRequest(getRepositoryPath(repoFullName, 'pulls', number));
}

/** GitHub lists at most 250 commits, oldest first. */
export function createPullCommitsRequest(repoFullName, number) {
  return createGitHubRequest(
    getRepositoryPath(repoFullName, 'pulls', number, 'commits'),
    {query: {per_page: 100}, getItemKey: commit => commit.sha},
  );
}

/** The body is the comparison, and the items are its commits. `head` is `owner:branch`. */
export function createComparisonRequest(repoFullName, {base, head}) {
  return createGitHubRequest(
    getRepositoryPath(repoFullName, 'compare', `${base}...${head}`),
    {
      nullStatuses: [404],
      getItems: comparison => comparison.commits,
      getItemKey: commit => commit.sha,
    },
  );
}

/** Resolves with the new pull request's number. `head` is `owner:branch`. */
export async function createPullRequest(api, fields) {
  const {repoFullName, login, base, head, title, body, isDraft} = fields;
  const pullRequest = await api.write({
    method: 'POST',
    path: getRepositoryPath(repoFullName, 'pulls'),
    body: {base, head, title, body, draft: isDraft},
    findResult: createResultFinder(api, {
      login,
      fields: {title},
      createListRequest: () =>
        createPullRequestsRequest(repoFullName, {state: 'open', base, head}),
    }),
  });
  return pullRequest.number;
}

/** Resolves with the pull request as GitHub stored it. */
export function setPullRequestState(api, {repoFullName, number, state}) {
  return api.write({
    method: 'PATCH',
    path: getRepositoryPath(repoFullName, 'pulls', number),
    body: {state},
  });
}

export function setPullRequestDraft(api, {nodeId, isDraft}) {
  const mutation = isDraft ? CONVERT_TO_DRAFT_MUTATION : MARK_READY_MUTATION;
  return api.mutate(mutation, {id: nodeId});
}

/** The body is the repository `name` of the user `login`, or null. */
export function createForkCandidateRequest(login, name) {
  return createGitHubRequest(getRepositoryPath(`${login}/${name}`), {
    nullStatuses: [404],
    select: ({full_name, owner, source}) => ({
      full_name,
      owner,
      source: source && {id: source.id},
    }),
    selectKey: 'fork',
  });
}
