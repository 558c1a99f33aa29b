const {Router} = require('express');
const {
  checkBody,
  editComment,
  requireCommentWrite,
  requireUnlocked,
} = require('../model/issue_edits');
const {addComment} = require('../model/issues');
const {sendPage} = require('../pagination');
const {presentComment} = require('../presenters/issues');
const {requireComment, requireIssue} = require('../requests');

const router = Router();

router
  .route('/repos/:owner/:repo/issues/comments/:commentId')
  .get((request, response) => {
    response.json(presentComment(request.context, requireComment(request)));
  })
  .patch((request, response) => {
    const comment = requireComment(request);
    editComment(request.context, comment.issue, comment, request.body.body);
    response.json(presentComment(request.context, comment));
  })
  .delete((request, response) => {
    const comment = requireComment(request);
    requireCommentWrite(request.context, comment.issue, comment);
    comment.issue.comments = comment.issue.comments.filter(
      other => other !== comment,
    );
    response.status(204).end();
  });

router
  .route('/repos/:owner/:repo/issues/:number/comments')
  .get(request =>
    sendPage(request, requireIssue(request).comments, presentComment),
  )
  .post((request, response) => {
    const {
      context,
      body: {body},
    } = request;
    const issue = requireIssue(request);
    requireUnlocked(context, issue);
    checkBody('IssueComment', body, {isRequired: true});
    response.status(201).json(
      presentComment(
        context,
        addComment(context.state, issue, {
          author: context.viewer.login,
          body,
        }),
      ),
    );
  });

module.exports = router;
