const {isAuthorOrRole} = require('../model/issues');
const {hasRole} = require('../model/permissions');
const {renderMarkdown} = require('../markdown');
const {
  getAuthorAssociation,
  getIssueNodeId,
  getIssueUrls,
} = require('../presenters/issues');
const {createActorNode} = require('./actors');
const {createConnection} = require('./connections');

const REACTION_CONTENTS = {
  THUMBS_UP: '+1',
  THUMBS_DOWN: '-1',
  LAUGH: 'laugh',
  HOORAY: 'hooray',
  CONFUSED: 'confused',
  HEART: 'heart',
  ROCKET: 'rocket',
  EYES: 'eyes',
};

function listReactionGroups(context, {reactions = []}) {
  return Object.entries(REACTION_CONTENTS).map(([content, restContent]) => {
    const logins = reactions
      .filter(reaction => reaction.content === restContent)
      .map(reaction => reaction.author);
    const listUsers = args =>
      createConnection(logins, args, login => createActorNode(context, login));
    return {
      content,
      viewerHasReacted: logins.includes(context.viewer.login),
      reactors: listUsers,
      users: listUsers,
    };
  });
}

/** Returns the fields that issues, comments and reviews share. `item` belongs to `issue`. */
function createCommentFields(context, issue, item) {
  const {repository} = issue;
  const canUpdate =
    !repository.isArchived &&
    isAuthorOrRole(context, repository, item, 'write');
  return {
    databaseId: item.id,
    fullDatabaseId: String(item.id),
    body: item.body ?? '',
    bodyHTML: () => renderMarkdown(context, item.body ?? '', {breaks: true}),
    author: () => createActorNode(context, item.author),
    authorAssociation: getAuthorAssociation(repository, item.author),
    createdAt: item.createdAt,
    updatedAt: item.updatedAt,
    isMinimized: false,
    reactionGroups: () => listReactionGroups(context, item),
    viewerDidAuthor: item.author === context.viewer.login,
    viewerCanUpdate: canUpdate,
    viewerCanDelete: canUpdate,
    viewerCanReact: canComment(context, issue),
  };
}

function canComment(context, {repository, isLocked}) {
  return (
    !repository.isArchived &&
    (!isLocked || hasRole(context, repository, 'write'))
  );
}

function createLabelNode(label) {
  return {...label, id: `LA_${label.id}`};
}

function createIssueNode(context, issue) {
  const {repository, milestone} = issue;
  const {htmlUrl} = getIssueUrls(context, issue);
  const canTriage =
    !repository.isArchived && hasRole(context, repository, 'triage');
  const canChangeState =
    !repository.isArchived &&
    !issue.mergedAt &&
    isAuthorOrRole(context, repository, issue, 'triage');
  return {
    ...createCommentFields(context, issue, issue),
    __typename: 'Issue',
    id: getIssueNodeId(issue),
    number: issue.number,
    title: issue.title,
    url: htmlUrl,
    state: issue.state.toUpperCase(),
    stateReason: issue.stateReason?.toUpperCase(),
    closed: issue.state === 'closed',
    closedAt: issue.closedAt,
    locked: issue.isLocked,
    labels: args => createConnection(issue.labels, args, createLabelNode),
    assignees: args =>
      createConnection(issue.assignees, args, login =>
        createActorNode(context, login),
      ),
    milestone: milestone && {
      id: `MI_${milestone.id}`,
      number: milestone.number,
      title: milestone.title,
      dueOn: milestone.dueOn,
    },
    comments: args =>
      createConnection(issue.comments, args, comment => ({
        ...createCommentFields(context, issue, comment),
        __typename: 'IssueComment',
        id: `IC_${comment.id}`,
        url: `${htmlUrl}#issuecomment-${comment.id}`,
      })),
    viewerCanLabel: canTriage,
    viewerCanAssign: canTriage,
    viewerCanSetMilestone: canTriage,
    viewerCanClose: canChangeState,
    viewerCanReopen: canChangeState,
  };
}

module.exports = {
  REACTION_CONTENTS,
  canComment,
  createCommentFields,
  createIssueNode,
  createLabelNode,
  listReactionGroups,
};
