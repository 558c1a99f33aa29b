const {HttpError, createValidationError} = require('../errors');
const {listChangedFiles, parsePatch} = require('../git/diffs');
const {checkBody} = require('./issue_edits');
const {touchIssue} = require('./issues');
const {listPullCommits, listPullFiles} = require('./pull_requests');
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

function listPatchLines(pull, commitSha, path) {
  const file = listPullFiles(pull, commitSha).find(
    candidate => candidate.path === path,
  );
  return file && parsePatch(file.patch);
}

function refuseAnchor(field, message) {
  throw createValidationError(
    'PullRequestReviewComment',
    `pull_request_review_thread.${field}`,
    'custom',
    message,
  );
}

/** Refuses a comment whose lines are not in one hunk of the diff at `commitSha`. */
function checkAnchor(
  pull,
  {
    commitSha = pull.headSha,
    path,
    line,
    side = 'RIGHT',
    startLine,
    startSide = side,
    subjectType = 'line',
  },
) {
  if (!listPullCommits(pull).some(commit => commit.sha === commitSha)) {
    refuseAnchor('end_commit_oid', 'commit_id is not part of the pull request');
  }
  const lines = listPatchLines(pull, commitSha, path);
  if (!lines) {
    refuseAnchor('path', 'could not be resolved');
  }
  if (subjectType === 'file') {
    return;
  }
  const endIndex = lines.findIndex(
    patchLine => line && patchLine[side] === line,
  );
  if (endIndex === -1) {
    refuseAnchor(
      'line',
      'pull_request_review_thread.line must be part of the diff',
    );
  }
  if (!startLine) {
    return;
  }
  const startIndex = lines.findIndex(
    patchLine => patchLine[startSide] === startLine,
  );
  if (lines[startIndex]?.hunkIndex !== lines[endIndex].hunkIndex) {
    refuseAnchor(
      'start_line',
      'pull_request_review_thread.start_line must be part of the same hunk as the line.',
    );
  }
  if (startIndex >= endIndex) {
    refuseAnchor(
      'start_line',
      'pull_request_review_thread.start_line must precede the end line.',
    );
  }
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

/** Returns where `line` moved through a patch, or null if the patch changed it. */
function mapLine(patchLines, line) {
  const patchLine = patchLines.find(candidate => candidate.LEFT === line);
  if (patchLine) {
    return patchLine.RIGHT;
  }
  const hunkEnd = patchLines.findLast(
    candidate => candidate.LEFT && candidate.RIGHT && candidate.LEFT < line,
  );
  return hunkEnd ? line + hunkEnd.RIGHT - hunkEnd.LEFT : line;
}

/** Returns a thread's `line` and `startLine` at the current head, which are null when it `isOutdated`. */
function locateThread({
  pull,
  commitSha,
  path,
  line,
  side,
  startLine,
  startSide,
  subjectType,
}) {
  if (commitSha === pull.headSha || subjectType === 'file') {
    return {line, startLine, isOutdated: false};
  }
  const change = listChangedFiles(
    pull.repository.git,
    commitSha,
    pull.headSha,
  ).find(file => file.path === path);
  const patchLines = parsePatch(change?.patch);
  const moveLine = (number, lineSide) =>
    lineSide === 'LEFT' ? number : mapLine(patchLines, number);
  const newLine = moveLine(line, side);
  const newStartLine = startLine && moveLine(startLine, startSide);
  const isRangeChanged =
    startLine &&
    startSide === 'RIGHT' &&
    (newLine - newStartLine !== line - startLine ||
      patchLines.some(
        ({LEFT, RIGHT}) => LEFT >= startLine && LEFT <= line && !RIGHT,
      ));
  const isInDiff =
    newLine &&
    listPatchLines(pull, pull.headSha, path)?.some(
      patchLine => patchLine[side] === newLine,
    );
  return isInDiff && !isRangeChanged
    ? {line: newLine, startLine: newStartLine, isOutdated: false}
    : {line: null, startLine: null, isOutdated: true};
}

/** Returns the hunk that a thread was written on, cut after its line, and that line's `position`. */
function getOriginalHunk({pull, commitSha, path, line, side}) {
  const lines = listPatchLines(pull, commitSha, path) ?? [];
  const position = lines.findIndex(
    patchLine => line && patchLine[side] === line,
  );
  const hunkLines =
    position === -1 ? [] : lines.slice(lines[position].hunkIndex, position + 1);
  return {
    text: hunkLines.map(patchLine => patchLine.text).join('\n'),
    position: Math.max(position, 1),
  };
}

module.exports = {
  addReply,
  addReview,
  addThread,
  canSeeReview,
  checkAnchor,
  checkSubmission,
  deletePendingReview,
  deleteReviewComment,
  findPendingReview,
  getOriginalHunk,
  listReviewComments,
  locateThread,
  refuseSecondPendingReview,
  submitReview,
};
