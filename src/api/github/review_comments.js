import {createGitHubRequest} from '../requests';
import {getRepositoryPath} from './paths';
import {createResultFinder} from './result_finder';

function getCommentsPath(repoFullName, number, ...parts) {
  return getRepositoryPath(repoFullName, 'pulls', number, 'comments', ...parts);
}

export function createReviewCommentsRequest(repoFullName, number, since) {
  return createGitHubRequest(getCommentsPath(repoFullName, number), {
    query: {per_page: 100, since},
    loadsAllPages: true,
  });
}

function createCommentFinder(api, {repoFullName, number, login}, fields) {
  return createResultFinder(api, {
    login,
    fields,
    createListRequest: since =>
      createReviewCommentsRequest(repoFullName, number, since),
  });
}

/** Returns the `findResult` of a write that starts a thread with `body` at `anchor`. */
export function createThreadFinder(api, pull, {anchor, body}) {
  return createCommentFinder(api, pull, {
    body,
    path: anchor.path,
    original_commit_id: anchor.commitSha,
    ...(anchor.line && {original_line: anchor.line}),
  });
}

/** Returns the REST fields of a comment on the lines of `anchor`. */
export function getCommentFields({anchor, body}) {
  return {
    body,
    path: anchor.path,
    line: anchor.line,
    side: anchor.side,
    start_line: anchor.startLine,
    start_side: anchor.startSide,
  };
}

/**
 * Starts a thread at once, outside a review.
 *
 * @param {{repoFullName: string, number: number, login: string}} pull
 * @param {{anchor: import('../../utils/review/anchors').Anchor, body: string}} comment
 */
export function createReviewComment(api, pull, comment) {
  const {commitSha, line} = comment.anchor;
  return api.write({
    method: 'POST',
    path: getCommentsPath(pull.repoFullName, pull.number),
    body: {
      ...getCommentFields(comment),
      commit_id: commitSha,
      subject_type: line ? undefined : 'file',
    },
    findResult: createThreadFinder(api, pull, comment),
  });
}

/** GitHub accepts a reply only to the first comment of a thread. */
export function createReply(api, pull, {firstCommentId, body}) {
  const {repoFullName, number} = pull;
  return api.write({
    method: 'POST',
    path: getCommentsPath(repoFullName, number, firstCommentId, 'replies'),
    body: {body},
    findResult: createCommentFinder(api, pull, {
      body,
      in_reply_to_id: firstCommentId,
    }),
  });
}

export function updateReviewComment(api, {repoFullName, commentId, body}) {
  return api.write({
    method: 'PATCH',
    path: getRepositoryPath(repoFullName, 'pulls/comments', commentId),
    body: {body},
  });
}

export function deleteReviewComment(api, {repoFullName, commentId}) {
  return api.write({
    method: 'DELETE',
    path: getRepositoryPath(repoFullName, 'pulls/comments', commentId),
  });
}
