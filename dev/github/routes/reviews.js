const {Router} = require('express');
const {createValidationError, requireFields} = require('../errors');
const {
  checkBody,
  editComment,
  requireCommentWrite,
  requireUnlocked,
} = require('../model/issue_edits');
const reviews = require('../model/reviews');
const {checkAnchor} = require('../model/thread_anchors');
const {sendPage} = require('../pagination');
const {
  presentReview,
  presentReviewComment,
} = require('../presenters/pull_requests');
const {requireById, requirePull, requireReviewComment} = require('../requests');

const PULL_PATH = '/repos/:owner/:repo/pulls/:number';
const router = Router();

function readThreadFields(fields, commitSha) {
  requireFields(fields, ['path', 'body']);
  checkBody('PullRequestReviewComment', fields.body, {isRequired: true});
  const {
    path,
    body,
    line,
    side,
    start_line: startLine,
    start_side: startSide,
    subject_type: subjectType,
  } = fields;
  return {commitSha, path, body, line, side, startLine, startSide, subjectType};
}

/** Returns the pull request for a write that starts a review. */
function requireReviewablePull(request) {
  const pull = requirePull(request);
  requireUnlocked(request.context, pull);
  reviews.refuseSecondPendingReview(pull, request.context.viewer.login);
  return pull;
}

function listVisibleReviews(request) {
  return requirePull(request).reviews.filter(review =>
    reviews.canSeeReview(request.context, review),
  );
}

function requireReview(request) {
  return requireById(listVisibleReviews(request), request.params.reviewId);
}

function sendReply(request, commentId) {
  const {
    context,
    body: {body},
    res: response,
  } = request;
  const parent = requireById(
    reviews.listReviewComments(requireReviewablePull(request)),
    commentId,
  );
  if (parent !== parent.thread.comments[0]) {
    throw createValidationError(
      'PullRequestReviewComment',
      'in_reply_to',
      'invalid',
      'Replies to replies are not supported.',
    );
  }
  response.status(201).json(
    presentReviewComment(
      context,
      reviews.addReply(context.state, parent.thread, {
        author: context.viewer.login,
        body,
      }),
    ),
  );
}

router
  .route('/repos/:owner/:repo/pulls/comments/:commentId')
  .get((request, response) => {
    response.json(
      presentReviewComment(request.context, requireReviewComment(request)),
    );
  })
  .patch((request, response) => {
    const comment = requireReviewComment(request);
    editComment(
      request.context,
      comment.thread.pull,
      comment,
      request.body.body,
    );
    response.json(presentReviewComment(request.context, comment));
  })
  .delete((request, response) => {
    const comment = requireReviewComment(request);
    requireCommentWrite(request.context, comment.thread.pull, comment);
    reviews.deleteReviewComment(comment);
    response.status(204).end();
  });

router
  .route(`${PULL_PATH}/comments`)
  .get(request => {
    sendPage(
      request,
      reviews
        .listReviewComments(requirePull(request))
        .filter(comment => comment.review.state !== 'PENDING'),
      presentReviewComment,
    );
  })
  .post((request, response) => {
    const {context, body} = request;
    if (body.in_reply_to) {
      return sendReply(request, body.in_reply_to);
    }
    const pull = requireReviewablePull(request);
    requireFields(body, ['commit_id']);
    const fields = readThreadFields(body, body.commit_id);
    checkAnchor(pull, fields);
    const thread = reviews.addThread(context.state, pull, {
      ...fields,
      author: context.viewer.login,
    });
    response
      .status(201)
      .json(presentReviewComment(context, thread.comments[0]));
  });

router.post(`${PULL_PATH}/comments/:commentId/replies`, request =>
  sendReply(request, request.params.commentId),
);

router
  .route(`${PULL_PATH}/reviews`)
  .get(request => sendPage(request, listVisibleReviews(request), presentReview))
  .post((request, response) => {
    const {context} = request;
    const pull = requireReviewablePull(request);
    const {
      event,
      body = '',
      comments = [],
      commit_id: commitSha = pull.headSha,
    } = request.body;
    const author = context.viewer.login;
    const threads = comments.map(comment =>
      readThreadFields(comment, commitSha),
    );
    threads.forEach(fields => checkAnchor(pull, fields));
    if (event) {
      reviews.checkSubmission(pull, author, {
        event,
        body,
        commentCount: threads.length,
      });
    }
    const review = reviews.addReview(context.state, pull, {
      author,
      body,
      commitSha,
      state: 'PENDING',
    });
    threads.forEach(fields =>
      reviews.addThread(context.state, pull, {...fields, author, review}),
    );
    if (event) {
      reviews.submitReview(review, {event});
    }
    response.json(presentReview(context, review));
  });

router
  .route(`${PULL_PATH}/reviews/:reviewId`)
  .get((request, response) => {
    response.json(presentReview(request.context, requireReview(request)));
  })
  .delete((request, response) => {
    const review = requireReview(request);
    requireCommentWrite(request.context, review.pull, review);
    reviews.deletePendingReview(review);
    response.json(presentReview(request.context, review));
  });

router.get(`${PULL_PATH}/reviews/:reviewId/comments`, request => {
  const review = requireReview(request);
  sendPage(
    request,
    reviews
      .listReviewComments(review.pull)
      .filter(comment => comment.review === review),
    presentReviewComment,
  );
});

router.post(`${PULL_PATH}/reviews/:reviewId/events`, (request, response) => {
  const review = requireReview(request);
  requireCommentWrite(request.context, review.pull, review);
  reviews.submitReview(review, request.body);
  response.json(presentReview(request.context, review));
});

module.exports = router;
