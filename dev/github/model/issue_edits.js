const {HttpError, createValidationError, requireFields} = require('../errors');
const {findAccount} = require('./accounts');
const {
  addEvent,
  addIssue,
  closeIssue,
  findOrAddLabel,
  isAuthorOrRole,
  reopenIssue,
  touchIssue,
} = require('./issues');
const {hasRole, listCollaborators, requireWrite} = require('./permissions');
const {getBaseSha} = require('./pull_requests');
const {getBranchSha} = require('./repositories');

const MAX_TITLE_LENGTH = 256;
const MAX_BODY_LENGTH = 65536;
const MAX_ASSIGNEES = 10;
const STATE_REASONS = ['completed', 'not_planned', 'duplicate', 'reopened'];

function checkBody(resource, body, {isRequired = false} = {}) {
  if (isRequired && !body?.trim()) {
    throw createValidationError(
      resource,
      'body',
      'unprocessable',
      'Body cannot be blank',
    );
  }
  if (body?.length > MAX_BODY_LENGTH) {
    throw createValidationError(
      resource,
      'body',
      'custom',
      `body is too long (maximum is ${MAX_BODY_LENGTH} characters)`,
    );
  }
}

/** Refuses the fields of a new or edited issue that GitHub refuses. */
function checkIssueFields(
  context,
  repository,
  {title, body, assignees, milestone, state, state_reason: stateReason},
) {
  if (title?.trim() === '') {
    throw createValidationError(
      'Issue',
      'title',
      'missing_field',
      "title can't be blank",
    );
  }
  if (title?.length > MAX_TITLE_LENGTH) {
    throw createValidationError(
      'Issue',
      'title',
      'custom',
      `title is too long (maximum is ${MAX_TITLE_LENGTH} characters)`,
    );
  }
  checkBody('Issue', body);
  if (state && !['open', 'closed'].includes(state)) {
    throw createValidationError('Issue', 'state', 'invalid');
  }
  if (stateReason && !STATE_REASONS.includes(stateReason)) {
    throw createValidationError('Issue', 'state_reason', 'invalid');
  }
  if (!hasRole(context, repository, 'triage')) {
    return;
  }
  const assignableLogins = listCollaborators(repository);
  if (
    assignees?.length > MAX_ASSIGNEES ||
    assignees?.some(
      login =>
        !assignableLogins.includes(findAccount(context.state, login)?.login),
    )
  ) {
    throw createValidationError('Issue', 'assignees', 'invalid');
  }
  if (
    milestone &&
    !repository.milestones.some(({number}) => number === Number(milestone))
  ) {
    throw createValidationError('Issue', 'milestone', 'invalid');
  }
}

function recordChanges(
  {state, viewer},
  issue,
  [oldItems, newItems],
  [removalEvent, additionEvent],
  getDetails,
) {
  const record = (event, items, others) =>
    items
      .filter(item => item && !others.includes(item))
      .forEach(item =>
        addEvent(state, issue, {
          event,
          actor: viewer.login,
          ...getDetails(item),
        }),
      );
  record(removalEvent, oldItems, newItems);
  record(additionEvent, newItems, oldItems);
}

/** Replaces labels, assignees and milestone. Below the triage role it silently does nothing. */
function applyMetadata(context, issue, {labels, assignees, milestone}) {
  const {repository} = issue;
  if (!hasRole(context, repository, 'triage')) {
    return;
  }
  if (labels) {
    const newLabels = Array.from(
      new Set(
        labels.map(label =>
          findOrAddLabel(context.state, repository, label.name ?? label),
        ),
      ),
    );
    recordChanges(
      context,
      issue,
      [issue.labels, newLabels],
      ['unlabeled', 'labeled'],
      ({name, color}) => ({label: {name, color}}),
    );
    issue.labels = newLabels;
  }
  if (assignees) {
    const logins = Array.from(
      new Set(assignees.map(login => findAccount(context.state, login).login)),
    );
    recordChanges(
      context,
      issue,
      [issue.assignees, logins],
      ['unassigned', 'assigned'],
      assignee => ({assignee, assigner: context.viewer.login}),
    );
    issue.assignees = logins;
  }
  if (milestone !== undefined) {
    const newMilestone =
      repository.milestones.find(({number}) => number === Number(milestone)) ??
      null;
    recordChanges(
      context,
      issue,
      [[issue.milestone], [newMilestone]],
      ['demilestoned', 'milestoned'],
      ({title}) => ({milestone: {title}}),
    );
    issue.milestone = newMilestone;
  }
}

function applyState({state, viewer}, issue, fields) {
  if (!fields.state || fields.state === issue.state) {
    return;
  }
  if (fields.state === 'closed') {
    if (issue.isPull) {
      issue.baseSha = getBaseSha(issue);
    }
    closeIssue(state, issue, {
      actor: viewer.login,
      stateReason: fields.state_reason ?? undefined,
    });
    return;
  }
  if (issue.isPull) {
    const headSha =
      issue.headRepository && getBranchSha(issue.headRepository, issue.headRef);
    if (issue.mergedAt || !headSha) {
      throw createValidationError(
        'PullRequest',
        'state',
        'custom',
        `state cannot be changed. ${issue.mergedAt ? 'The pull request is merged' : `The ${issue.headRef} branch has been deleted`}.`,
      );
    }
    issue.headSha = headSha;
  }
  reopenIssue(state, issue, viewer.login);
}

function requireIssueWrite(context, issue, role) {
  requireWrite(
    context,
    issue.repository,
    issue.isPull ? 'pull_requests' : 'issues',
    role,
  );
}

function refuseDisabledIssues(repository) {
  if (!repository.hasIssues) {
    throw new HttpError(410, 'Issues are disabled for this repo');
  }
}

/** Without push access the type is dropped. With it, an unknown name is refused. */
function findIssueType(context, repository, name) {
  if (!name || !hasRole(context, repository, 'write')) {
    return undefined;
  }
  const type = repository.owner.issueTypes.find(each => each.name === name);
  if (!type) {
    throw createValidationError('Issue', 'type', 'invalid');
  }
  return type;
}

/** Opens an issue as the viewer, from the fields of the REST route. */
function createIssue(context, repository, fields) {
  requireWrite(context, repository, 'issues');
  refuseDisabledIssues(repository);
  if (
    repository.issueCreationPolicy !== 'ALL' &&
    !hasRole(context, repository, 'write')
  ) {
    throw new HttpError(403, 'Issue creation is restricted to collaborators.');
  }
  requireFields(fields, ['title']);
  checkIssueFields(context, repository, fields);
  const issue = addIssue(context.state, repository, {
    type: findIssueType(context, repository, fields.type),
    title: fields.title,
    body: fields.body || null,
    author: context.viewer.login,
  });
  applyMetadata(context, issue, fields);
  return issue;
}

/** Applies the body of a PATCH to an issue or a pull request. */
function editIssue(context, issue, fields) {
  requireIssueWrite(context, issue);
  const editsText = fields.title !== undefined || fields.body !== undefined;
  if (
    !isAuthorOrRole(
      context,
      issue.repository,
      issue,
      editsText ? 'write' : 'triage',
    )
  ) {
    throw new HttpError(403, 'Must have admin rights to Repository.');
  }
  checkIssueFields(context, issue.repository, fields);
  applyState(context, issue, fields);
  applyMetadata(context, issue, fields);
  if (fields.title && fields.title !== issue.title) {
    addEvent(context.state, issue, {
      event: 'renamed',
      actor: context.viewer.login,
      rename: {from: issue.title, to: fields.title},
    });
    issue.title = fields.title;
  }
  if (fields.body !== undefined) {
    issue.body = fields.body || null;
  }
  touchIssue(issue);
}

/** Refuses a comment, review or reaction that the token or a lock forbids. */
function requireUnlocked(context, issue) {
  requireIssueWrite(context, issue);
  if (issue.isLocked && !hasRole(context, issue.repository, 'write')) {
    throw new HttpError(
      403,
      'Unable to create comment because issue is locked.',
    );
  }
}

function requireCommentWrite(context, issue, comment) {
  requireIssueWrite(context, issue);
  if (!isAuthorOrRole(context, issue.repository, comment, 'write')) {
    throw new HttpError(403, 'Must have admin rights to Repository.');
  }
}

function editComment(context, issue, comment, body) {
  requireCommentWrite(context, issue, comment);
  checkBody('IssueComment', body, {isRequired: true});
  Object.assign(comment, {body, updatedAt: touchIssue(issue)});
}

module.exports = {
  editComment,
  requireCommentWrite,
  requireUnlocked,
  applyMetadata,
  checkBody,
  checkIssueFields,
  editIssue,
  createIssue,
  refuseDisabledIssues,
  requireIssueWrite,
};
