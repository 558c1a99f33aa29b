import {splitRepoFullName} from '../../utils/repository_names';
import {getTimelineItemKey} from '../../utils/timeline_items';
import {createGitHubRequest, createGraphqlRequest} from '../requests';
import {getRepositoryPath} from './paths';
import {createResultFinder} from './result_finder';

const CREATION_PERMISSION_QUERY = `query IssueCreationPermission($owner: String!, $name: String!) {
  repository(owner: $owner, name: $name) { viewerCanCreateIssues }
}`;

const CREATE_ISSUE_MUTATION = `mutation CreateIssue($input: CreateIssueInput!) {
  createIssue(input: $input) { issue { number } }
}`;

/**
 * GitHub lists pull requests among the issues; `items` leaves them out.
 *
 * @param {{state: 'open' | 'closed' | 'all', labels: string[], assignee: string | null}} filters
 *   `assignee` is a login, or `none` for unassigned issues.
 */
export function createIssuesRequest(repoFullName, {state, labels, assignee}) {
  return createGitHubRequest(getRepositoryPath(repoFullName, 'issues'), {
    query: {state, labels: labels.join(',') || null, assignee, per_page: 50},
    getItems: issues => issues.filter(issue => !issue.pull_request),
  });
}

/** Also reads the issue side of a pull request. */
export function createIssueRequest(repoFullName, number) {
  return createGitHubRequest(getRepositoryPath(repoFullName, 'issues', number));
}

export function createTimelineRequest(repoFullName, number) {
  return createGitHubRequest(
    getRepositoryPath(repoFullName, 'issues', number, 'timeline'),
    {query: {per_page: 100}, getItemKey: getTimelineItemKey},
  );
}

export function createIssueCreationPermissionRequest(repoFullName) {
  return createGraphqlRequest(
    CREATION_PERMISSION_QUERY,
    splitRepoFullName(repoFullName),
  );
}

function createIssueFinder(api, {repoFullName, login, title, body}) {
  return createResultFinder(api, {
    login,
    fields: {title, body},
    createListRequest: since =>
      createGitHubRequest(getRepositoryPath(repoFullName, 'issues'), {
        query: {creator: login, state: 'all', since},
      }),
  });
}

/**
 * Resolves with the new issue's number.
 *
 * @param {{metadata?: {labels: string[], assignees: string[], type?: string}}} issue
 */
export async function createIssue(api, issue) {
  const {repoFullName, title, body, metadata} = issue;
  const createdIssue = await api.write({
    method: 'POST',
    path: getRepositoryPath(repoFullName, 'issues'),
    body: {title, body, ...metadata},
    findResult: createIssueFinder(api, issue),
  });
  return createdIssue.number;
}

/**
 * Resolves with the new issue's number. Unlike REST, this applies the labels and
 * assignees of the Markdown template `templateName` for a user without push access.
 */
export async function createIssueFromTemplate(api, issue) {
  const {repositoryNodeId, templateName, title, body} = issue;
  const input = {
    repositoryId: repositoryNodeId,
    issueTemplate: templateName,
    title,
    body,
  };
  const result = await api.mutate(
    CREATE_ISSUE_MUTATION,
    {input},
    {findResult: createIssueFinder(api, issue)},
  );
  return (result.createIssue?.issue ?? result).number;
}

/** Resolves with the issue as GitHub stored it, which may lack some of `changes`. */
export function updateIssue(api, {repoFullName, number, changes}) {
  return api.write({
    method: 'PATCH',
    path: getRepositoryPath(repoFullName, 'issues', number),
    body: changes,
  });
}
