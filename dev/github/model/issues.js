const {formatTimestamp} = require('../time');
const {hasRole} = require('./permissions');
const {createId} = require('./state');

function findLabel(repository, name) {
  return repository.labels.find(
    label => label.name.toLowerCase() === name.toLowerCase(),
  );
}

function findOrAddLabel(state, repository, name, fields) {
  if (!findLabel(repository, name)) {
    repository.labels.push({
      id: createId(state),
      name,
      color: 'ededed',
      description: null,
      ...fields,
    });
  }
  return findLabel(repository, name);
}

function addMilestone(state, repository, fields) {
  const milestone = {
    id: createId(state),
    repository,
    number: repository.milestones.length + 1,
    description: null,
    state: 'open',
    dueOn: null,
    ...fields,
  };
  repository.milestones.push(milestone);
  return milestone;
}

/** Adds an issue. `labels` are names, `milestone` is a number, and a null `author` is a deleted user. */
function addIssue(
  state,
  repository,
  {labels = [], assignees = [], milestone, createdAt: date, ...fields},
) {
  const createdAt = formatTimestamp(date);
  const issue = {
    id: createId(state),
    repository,
    isPull: false,
    number:
      repository.issues.reduce(
        (highest, other) => Math.max(highest, other.number),
        0,
      ) + 1,
    title: 'Sample issue',
    body: null,
    author: 'contributor',
    state: 'open',
    stateReason: null,
    isLocked: false,
    labels: labels.map(name => findOrAddLabel(state, repository, name)),
    assignees: [...assignees],
    milestone:
      repository.milestones.find(candidate => candidate.number === milestone) ??
      null,
    createdAt,
    updatedAt: createdAt,
    closedAt: fields.state === 'closed' ? createdAt : null,
    closedBy: null,
    comments: [],
    events: [],
    reactions: [],
    ...fields,
  };
  repository.issues.push(issue);
  return issue;
}

function findIssue(repository, number) {
  return repository.issues.find(issue => issue.number === Number(number));
}

/** Records activity on `issue`, and returns its timestamp. */
function touchIssue(issue, date) {
  const timestamp = formatTimestamp(date);
  if (timestamp > issue.updatedAt) {
    issue.updatedAt = timestamp;
  }
  return timestamp;
}

function addComment(
  state,
  issue,
  {author = 'contributor', body, createdAt: date},
) {
  const createdAt = touchIssue(issue, date);
  const comment = {
    id: createId(state),
    issue,
    author,
    body,
    createdAt,
    updatedAt: createdAt,
    reactions: [],
  };
  issue.comments.push(comment);
  return comment;
}

/** Adds a timeline event. `details` are the reply's fields, with logins in place of users. */
function addEvent(state, issue, {event, actor, createdAt, ...details}) {
  issue.events.push({
    id: createId(state),
    event,
    actor,
    createdAt: touchIssue(issue, createdAt),
    details,
  });
}

/** Adds a reaction to an issue or a comment. */
function addReaction(state, subject, {author, content}) {
  const reaction = {
    id: createId(state),
    author,
    content,
    createdAt: formatTimestamp(),
  };
  subject.reactions.push(reaction);
  return reaction;
}

function closeIssue(state, issue, {actor, stateReason = 'completed', date}) {
  Object.assign(issue, {
    state: 'closed',
    stateReason: issue.isPull ? null : stateReason,
    closedAt: formatTimestamp(date),
    closedBy: actor,
  });
  addEvent(state, issue, {
    event: 'closed',
    actor,
    createdAt: date,
    state_reason: issue.stateReason,
  });
}

function reopenIssue(state, issue, actor) {
  Object.assign(issue, {
    state: 'open',
    stateReason: 'reopened',
    closedAt: null,
    closedBy: null,
  });
  addEvent(state, issue, {event: 'reopened', actor});
}

/** Tells whether the viewer wrote `item` or holds `role` in `repository`. */
function isAuthorOrRole(context, repository, item, role) {
  return (
    item.author === context.viewer.login || hasRole(context, repository, role)
  );
}

module.exports = {
  addComment,
  addEvent,
  addIssue,
  addMilestone,
  addReaction,
  closeIssue,
  findIssue,
  findLabel,
  findOrAddLabel,
  isAuthorOrRole,
  reopenIssue,
  touchIssue,
};
