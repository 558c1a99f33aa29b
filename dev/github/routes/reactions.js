const {Router} = require('express');
const {HttpError, createValidationError} = require('../errors');
const {requireUnlocked} = require('../model/issue_edits');
const {addReaction} = require('../model/issues');
const {sendPage} = require('../pagination');
const {presentUser} = require('../presenters/accounts');
const {REACTION_CONTENTS} = require('../presenters/issues');
const {
  requireById,
  requireComment,
  requireIssue,
  requireReviewComment,
} = require('../requests');

const SUBJECT_LOADERS = {
  'issues/:number': requireIssue,
  'issues/comments/:commentId': requireComment,
  'pulls/comments/:commentId': requireReviewComment,
};
const router = Router();

function presentReaction(context, {id, author, content, createdAt}) {
  return {
    id,
    node_id: `REA_${id}`,
    user: presentUser(context, author),
    content,
    created_at: createdAt,
  };
}

for (const [subjectPath, requireSubject] of Object.entries(SUBJECT_LOADERS)) {
  const path = `/repos/:owner/:repo/${subjectPath}/reactions`;
  const requireWritableSubject = request => {
    const subject = requireSubject(request);
    requireUnlocked(
      request.context,
      subject.issue ?? subject.thread?.pull ?? subject,
    );
    return subject;
  };

  router.get(path, request => {
    const {content} = request.query;
    sendPage(
      request,
      requireSubject(request).reactions.filter(
        reaction => !content || reaction.content === content,
      ),
      presentReaction,
    );
  });

  router.post(path, (request, response) => {
    const {
      context,
      body: {content},
    } = request;
    const subject = requireWritableSubject(request);
    if (!REACTION_CONTENTS.includes(content)) {
      throw createValidationError('Reaction', 'content', 'invalid');
    }
    const author = context.viewer.login;
    const existing = subject.reactions.find(
      reaction => reaction.author === author && reaction.content === content,
    );
    response
      .status(existing ? 200 : 201)
      .json(
        presentReaction(
          context,
          existing ?? addReaction(context.state, subject, {author, content}),
        ),
      );
  });

  router.delete(`${path}/:reactionId`, (request, response) => {
    const subject = requireWritableSubject(request);
    const reaction = requireById(subject.reactions, request.params.reactionId);
    if (reaction.author !== request.context.viewer.login) {
      throw new HttpError(403, 'Must have admin rights to Repository.');
    }
    subject.reactions = subject.reactions.filter(other => other !== reaction);
    response.status(204).end();
  });
}

module.exports = router;
