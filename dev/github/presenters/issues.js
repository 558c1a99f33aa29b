const {presentBody} = require('../markdown');
const {presentUser} = require('./accounts');
const {getRepositoryUrls, pickLegacyFields} = require('./repositories');

const REACTION_CONTENTS = [
  '+1',
  '-1',
  'laugh',
  'hooray',
  'confused',
  'heart',
  'rocket',
  'eyes',
];

function getAuthorAssociation(repository, login) {
  if (repository.owner.login === login) {
    return 'OWNER';
  }
  if (repository.owner.members.includes(login)) {
    return 'MEMBER';
  }
  return repository.collaborators[login] ? 'COLLABORATOR' : 'NONE';
}

/** Presents the author and body of an issue, comment or review. */
function presentAuthoredFields(context, repository, {author, body}) {
  return {
    user: presentUser(context, author),
    author_association: getAuthorAssociation(repository, author),
    ...presentBody(context, body),
  };
}

function presentReactionCounts(subjectUrl, {reactions}) {
  const counts = REACTION_CONTENTS.map(content => [
    content,
    reactions.filter(reaction => reaction.content === content).length,
  ]);
  return {
    url: `${subjectUrl}/reactions`,
    total_count: reactions.length,
    ...Object.fromEntries(counts),
  };
}

function presentLabel(context, repository, label) {
  return {
    ...label,
    node_id: `LA_${label.id}`,
    url: `${getRepositoryUrls(context, repository).url}/labels/${encodeURIComponent(label.name)}`,
    default: false,
    archived_at: null,
    archived_by: null,
  };
}

function presentMilestone(context, milestone) {
  const {id, number, title, description, state, repository} = milestone;
  const {url, htmlUrl} = getRepositoryUrls(context, repository);
  const countIssues = issueState =>
    repository.issues.filter(
      issue => issue.milestone === milestone && issue.state === issueState,
    ).length;
  return {
    id,
    node_id: `MI_${id}`,
    number,
    title,
    description,
    state,
    url: `${url}/milestones/${number}`,
    html_url: `${htmlUrl}/milestone/${number}`,
    labels_url: `${url}/milestones/${number}/labels`,
    creator: presentUser(context, 'maintainer'),
    open_issues: countIssues('open'),
    closed_issues: countIssues('closed'),
    created_at: repository.createdAt,
    updated_at: repository.createdAt,
    closed_at: null,
    due_on: milestone.dueOn,
  };
}

function presentIssueType(type) {
  return {...type, node_id: `IT_${type.id}`, description: null};
}

function getIssueUrls(context, {repository, number, isPull}) {
  const {url, htmlUrl} = getRepositoryUrls(context, repository);
  return {
    issueUrl: `${url}/issues/${number}`,
    pullUrl: `${url}/pulls/${number}`,
    htmlUrl: `${htmlUrl}/${isPull ? 'pull' : 'issues'}/${number}`,
  };
}

function getIssueNodeId(issue) {
  return `${issue.isPull ? 'PR' : 'I'}_${issue.id}`;
}

/** Presents the fields that issues and pull requests share. */
function presentIssueFields(context, issue) {
  const {issueUrl, htmlUrl} = getIssueUrls(context, issue);
  const assignees = issue.assignees.map(login => presentUser(context, login));
  return {
    id: issue.id,
    node_id: getIssueNodeId(issue),
    number: issue.number,
    title: issue.title,
    state: issue.state,
    locked: issue.isLocked,
    html_url: htmlUrl,
    comments_url: `${issueUrl}/comments`,
    ...presentAuthoredFields(context, issue.repository, issue),
    labels: issue.labels.map(label =>
      presentLabel(context, issue.repository, label),
    ),
    assignees,
    ...pickLegacyFields(context, {assignee: assignees[0] ?? null}),
    milestone: issue.milestone && presentMilestone(context, issue.milestone),
    created_at: issue.createdAt,
    updated_at: issue.updatedAt,
    closed_at: issue.closedAt,
    draft: issue.isDraft,
  };
}

function presentIssue(context, issue) {
  const {issueUrl, pullUrl, htmlUrl} = getIssueUrls(context, issue);
  return {
    ...presentIssueFields(context, issue),
    url: issueUrl,
    repository_url: getRepositoryUrls(context, issue.repository).url,
    labels_url: `${issueUrl}/labels`,
    events_url: `${issueUrl}/events`,
    timeline_url: `${issueUrl}/timeline`,
    comments: issue.comments.length,
    state_reason: issue.stateReason,
    type: issue.type && presentIssueType(issue.type),
    closed_by: presentUser(context, issue.closedBy),
    reactions: presentReactionCounts(issueUrl, issue),
    pull_request: issue.isPull
      ? {
          url: pullUrl,
          html_url: htmlUrl,
          diff_url: `${htmlUrl}.diff`,
          patch_url: `${htmlUrl}.patch`,
          merged_at: issue.mergedAt,
        }
      : undefined,
  };
}

function presentComment(context, comment) {
  const {id, issue} = comment;
  const {issueUrl, htmlUrl} = getIssueUrls(context, issue);
  const url = `${getRepositoryUrls(context, issue.repository).url}/issues/comments/${id}`;
  return {
    id,
    node_id: `IC_${id}`,
    url,
    html_url: `${htmlUrl}#issuecomment-${id}`,
    issue_url: issueUrl,
    ...presentAuthoredFields(context, issue.repository, comment),
    created_at: comment.createdAt,
    updated_at: comment.updatedAt,
    reactions: presentReactionCounts(url, comment),
  };
}

module.exports = {
  REACTION_CONTENTS,
  getAuthorAssociation,
  getIssueNodeId,
  getIssueUrls,
  presentAuthoredFields,
  presentComment,
  presentIssue,
  presentIssueFields,
  presentIssueType,
  presentLabel,
  presentMilestone,
  presentReactionCounts,
};
