const {HttpError} = require('../errors');
const {checkBody} = require('./issue_edits');
const {touchIssue} = require('./issues');
const {createId} = require('./state');

const STATES_BY_EVENT = {
  APPROVE: 'APPROVED',
  REQUEST_CHANGES: 'CHANGES_REQUESTED',
  COMMENT: 'COMMENTED',
};

function addReview(state, pull, {submittedAt, ...fields}) {
  const review = {
    id: createId(state),
    pull,
    author: 'reviewer',
    body: '',
    state: 'COMMENTED',
    commitSha: pull.headSha,
    ...fields,
  };
  review.submittedAt =
    review.state === 'PENDING' ? undefined : touchIssue(pull, submittedAt);
  pull.reviews.push(review);
  return review;
}

function findPendingReview(pull, login) {
  return pull.reviews.find(
    review => review.state === 'PENDING' && review.author === login,
  );
}

function refuseReview(message) {
  throw new HttpError(422, 'Unprocessable Entity', {errors: [message]});
}

function refuseSecondPendingReview(pull, login) {
  if (findPendingReview(pull, login)) {
    refuseReview('User can only have one pending review per pull request');
  }
}

function checkSubmission(pull, login, {event, body, commentCount}) {
  if (!STATES_BY_EVENT[event]) {
    refuseReview(`${event} is not a valid review event`);
  }
  if (event !== 'COMMENT' && login === pull.author) {
    refuseReview(
      `Review Can not ${event === 'APPROVE' ? 'approve' : 'request changes on'} your own pull request`,
    );
  }
  if (event !== 'APPROVE' && !body?.trim() && commentCount === 0) {
    refuseReview(
      'Review You need to leave a comment indicating the requested changes.',
    );
  }
}

function submitReview(review, {event, body = review.body}) {
  const {pull, author} = review;
  if (review.state !== 'PENDING') {
    refuseReview('The review has already been submitted');
  }
  checkSubmission(pull, author, {
    event,
    body,
    commentCount: listReviewComments(pull).filter(
      comment => comment.review === review,
    ).length,
  });
  Object.assign(review, {
    state: STATES_BY_EVENT[event],
    body,
    submittedAt: touchIssue(pull),
  });
  pull.requestedReviewers = pull.requestedReviewers.filter(
    login => login !== author,
  );
}

function deletePendingReview(review) {
  const {pull} = review;
  if (review.state !== 'PENDING') {
    refuseReview('Can not delete a non-pending pull request review');
  }
  listReviewComments(pull)
    .filter(comment => comment.review === review)
    .forEach(deleteReviewComment);
  pull.reviews = pull.reviews.filter(other => other !== review);
}

/** Adds a comment to `thread`, inside `review` or a new single-comment review. */
function addReply(
  state,
  thread,
  {author = 'reviewer', body, createdAt: date, review},
) {
  checkBody('PullRequestReviewComment', body, {isRequired: true});
  const createdAt = touchIssue(thread.pull, date);
  const comment = {
    id: createId(state),
    thread,
    author,
    body,
    createdAt,
    updatedAt: createdAt,
    reactions: [],
    review:
      review ?? addReview(state, thread.pull, {author, submittedAt: createdAt}),
  };
  thread.comments.push(comment);
  return comment;
}

function addThread(
  state,
  pull,
  {
    commitSha = pull.headSha,
    path,
    line = null,
    side = 'RIGHT',
    startLine = null,
    startSide = side,
    subjectType = 'line',
    resolvedBy = null,
    ...comment
  },
) {
  const thread = {
    id: createId(state),
    pull,
    commitSha,
    path,
    line,
    side,
    startLine,
    startSide: startLine && startSide,
    subjectType,
    resolvedBy,
    comments: [],
  };
  addReply(state, thread, comment);
  pull.threads.push(thread);
  return thread;
}

function deleteReviewComment(comment) {
  const {thread} = comment;
  thread.comments = thread.comments.filter(other => other !== comment);
  thread.pull.threads = thread.pull.threads.filter(
    other => other.comments.length > 0,
  );
}

function listReviewComments(pull) {
  return pull.threads
    .flatMap(thread => thread.comments)
    .sort((first, second) => first.id - second.id);
}

/** Only its author sees a pending review and its comments. */
function canSeeReview({viewer}, review) {
  return review.state !== 'PENDING' || review.author === viewer?.login;
}

module.exports = {
  addReply,
  addReview,
  addThread,
  canSeeReview,
  checkSubmission,
  deletePendingReview,
  deleteReviewComment,
  listReviewComments,
  refuseSecondPendingReview,
  submitReview,
};
