const {HttpError, requireFound} = require('../errors');
const {
  createIssue,
  requireCommentWrite,
  requireIssueWrite,
  requireUnlocked,
} = require('../model/issue_edits');
const {listIssueTemplates} = require('../model/issue_templates');
const issues = require('../model/issues');
const {canRead, listCollaborators} = require('../model/permissions');
const {findRepositoryById} = require('../model/repositories');
const {REACTION_CONTENTS, listReactionGroups} = require('./issues');
const {requireByNodeId} = require('./nodes');
const {createPullNode} = require('./pull_requests');
const {createIssueOrPullNode, createRepositoryNode} = require('./repositories');
const {canResolve, createThreadNode} = require('./reviews');

function setResolution(context, threadId, isResolved) {
  const thread = requireByNodeId(context, threadId, ['PRRT']);
  requireIssueWrite(context, thread.pull);
  if (!canResolve(context, thread)) {
    throw new HttpError(
      403,
      `${context.viewer.login} does not have permission to resolve this thread.`,
    );
  }
  thread.resolvedBy = isResolved ? context.viewer.login : null;
  return {thread: createThreadNode(context, thread)};
}

function setDraft(context, pullRequestId, isDraft) {
  const pull = requireByNodeId(context, pullRequestId, ['PR']);
  requireCommentWrite(context, pull, pull);
  pull.isDraft = isDraft;
  issues.addEvent(context.state, pull, {
    event: isDraft ? 'convert_to_draft' : 'ready_for_review',
    actor: context.viewer.login,
  });
  return {pullRequest: createPullNode(context, pull, createRepositoryNode)};
}

function setReaction(context, input, hasReacted) {
  const subject = requireByNodeId(context, input.subjectId, [
    'I',
    'PR',
    'IC',
    'PRRC',
  ]);
  requireUnlocked(context, subject.issue ?? subject.thread?.pull ?? subject);
  const [author, content] = [
    context.viewer.login,
    REACTION_CONTENTS[input.content],
  ];
  subject.reactions = subject.reactions.filter(
    reaction => reaction.author !== author || reaction.content !== content,
  );
  if (hasReacted) {
    issues.addReaction(context.state, subject, {author, content});
  }
  return {
    reaction: {content: input.content},
    reactionGroups: listReactionGroups(context, subject),
  };
}

/** Unlike REST, this applies a Markdown template's labels and assignees whatever the viewer's role. */
function createIssueFromTemplate(
  context,
  {repositoryId, title, body, issueTemplate},
) {
  const repository = findRepositoryById(
    context.state,
    Number(repositoryId.replace('R_', '')),
  );
  requireFound(
    repository && canRead(context, repository),
    `Could not resolve to a node with the global id of '${repositoryId}'`,
  );
  const issue = createIssue(context, repository, {title, body});
  const template = listIssueTemplates(context.state, repository).find(
    ({name}) => name === issueTemplate,
  );
  if (template) {
    issue.labels = template.labels
      .map(name => issues.findLabel(repository, name))
      .filter(Boolean);
    issue.assignees = template.assignees.filter(login =>
      listCollaborators(repository).includes(login),
    );
  }
  return {issue: createIssueOrPullNode(context, issue)};
}

module.exports = {
  createIssue: createIssueFromTemplate,
  resolveReviewThread: (context, {threadId}) =>
    setResolution(context, threadId, true),
  unresolveReviewThread: (context, {threadId}) =>
    setResolution(context, threadId, false),
  markPullRequestReadyForReview: (context, {pullRequestId}) =>
    setDraft(context, pullRequestId, false),
  convertPullRequestToDraft: (context, {pullRequestId}) =>
    setDraft(context, pullRequestId, true),
  addReaction: (context, input) => setReaction(context, input, true),
  removeReaction: (context, input) => setReaction(context, input, false),
};
