/** `color` names a theme colour and `solidColor` one of SOLID_COLORS. */
const OPEN = {color: 'success', solidColor: 'green'};
const DONE = {color: 'merged', solidColor: 'purple'};
const INACTIVE = {color: 'muted', solidColor: 'gray'};
const REJECTED = {color: 'danger', solidColor: 'red'};

const CLOSED_ISSUE_STATES = {
  completed: {...DONE, label: 'Closed', icon: 'issue-closed'},
  not_planned: {...INACTIVE, label: 'Not planned', icon: 'skip'},
  duplicate: {...INACTIVE, label: 'Duplicate', icon: 'skip'},
};

/** True for a pull request in either REST shape: from the issues API or the pulls API. */
function isPullRequest(issue) {
  return Boolean(issue.pull_request ?? issue.head);
}

function getPullRequestState(pullRequest) {
  if (pullRequest.merged_at ?? pullRequest.pull_request?.merged_at) {
    return {...DONE, label: 'Merged', icon: 'git-merge'};
  }
  if (pullRequest.state === 'closed') {
    return {...REJECTED, label: 'Closed', icon: 'git-pull-request-closed'};
  }
  return pullRequest.draft
    ? {...INACTIVE, label: 'Draft', icon: 'git-pull-request-draft'}
    : {...OPEN, label: 'Open', icon: 'git-pull-request'};
}

/** Returns the `{label, icon, color, solidColor}` of a REST issue or pull request. */
export function getIssueState(issue) {
  if (isPullRequest(issue)) {
    return getPullRequestState(issue);
  }
  if (issue.state === 'open') {
    return {...OPEN, label: 'Open', icon: 'issue-opened'};
  }
  return (
    CLOSED_ISSUE_STATES[issue.state_reason] ?? CLOSED_ISSUE_STATES.completed
  );
}

/** Returns the `owner/name` of a REST issue, as in a search result. */
function getIssueRepoFullName(issue) {
  return issue.repository_url.split('/').slice(-2).join('/');
}

/** Returns the `{name, params}` of the screen that shows a REST issue or pull request. */
export function getIssueRoute(
  issue,
  repoFullName = getIssueRepoFullName(issue),
) {
  return {
    name: isPullRequest(issue) ? 'PullRequest' : 'Issue',
    params: {repoFullName, number: issue.number},
  };
}
