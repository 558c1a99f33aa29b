const {isAuthorOrRole} = require('../model/issues');
const {canSeeReview, listReviewComments} = require('../model/reviews');
const {getOriginalHunk, locateThread} = require('../model/thread_anchors');
const {getIssueUrls} = require('../presenters/issues');
const {createActorNode} = require('./actors');
const {createConnection} = require('./connections');
const {createCommitNode} = require('./git_objects');
const {canComment, createCommentFields} = require('./issues');

function createLocationFields(thread) {
  const {line, startLine, isOutdated} = locateThread(thread);
  return {
    path: thread.path,
    line,
    isOutdated,
    outdated: isOutdated,
    subjectType: thread.subjectType.toUpperCase(),
    startLine,
    originalLine: thread.line,
    originalStartLine: thread.startLine,
  };
}

function createReviewCommentNode(context, comment) {
  const {id, thread, review} = comment;
  const {
    pull,
    comments: [firstComment],
  } = thread;
  return {
    ...createCommentFields(context, pull, comment),
    ...createLocationFields(thread),
    __typename: 'PullRequestReviewComment',
    id: `PRRC_${id}`,
    url: `${getIssueUrls(context, pull).htmlUrl}#discussion_r${id}`,
    diffHunk: () => getOriginalHunk(thread).text,
    state: review.state === 'PENDING' ? 'PENDING' : 'SUBMITTED',
    replyTo: () =>
      comment === firstComment
        ? null
        : createReviewCommentNode(context, firstComment),
    pullRequestReview: () => createReviewNode(context, review),
    commit: () => createCommitNode(context, pull.repository, pull.headSha),
    originalCommit: () =>
      createCommitNode(context, pull.repository, thread.commitSha),
  };
}

function createReviewNode(context, review) {
  const {id, pull, submittedAt} = review;
  return {
    ...createCommentFields(context, pull, review),
    __typename: 'PullRequestReview',
    id: `PRR_${id}`,
    url: `${getIssueUrls(context, pull).htmlUrl}#pullrequestreview-${id}`,
    state: review.state,
    submittedAt,
    createdAt: submittedAt ?? pull.updatedAt,
    updatedAt: submittedAt ?? pull.updatedAt,
    commit: () => createCommitNode(context, pull.repository, review.commitSha),
    comments: args =>
      createConnection(
        listReviewComments(pull).filter(comment => comment.review === review),
        args,
        comment => createReviewCommentNode(context, comment),
      ),
  };
}

function canResolve(context, {pull}) {
  return (
    !pull.repository.isArchived &&
    isAuthorOrRole(context, pull.repository, pull, 'write')
  );
}

function createThreadNode(context, thread) {
  const isResolved = Boolean(thread.resolvedBy);
  const location = createLocationFields(thread);
  return {
    ...location,
    __typename: 'PullRequestReviewThread',
    id: `PRRT_${thread.id}`,
    diffSide: thread.side,
    startDiffSide: thread.startSide,
    isResolved,
    isCollapsed: isResolved,
    resolvedBy: () => createActorNode(context, thread.resolvedBy),
    viewerCanResolve: !isResolved && canResolve(context, thread),
    viewerCanUnresolve: isResolved && canResolve(context, thread),
    viewerCanReply: canComment(context, thread.pull),
    comments: args =>
      createConnection(
        thread.comments.filter(comment =>
          canSeeReview(context, comment.review),
        ),
        args,
        comment => createReviewCommentNode(context, comment),
      ),
  };
}

module.exports = {
  canResolve,
  createReviewNode,
  createThreadNode,
};
