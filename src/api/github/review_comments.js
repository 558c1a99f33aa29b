import {createGitHubRequest} from '../requests';
import {getRepositoryPath} from './paths';
import {
  createResultFinder,
  getEarliestTime,
  isWriteResult,
} from './result_finder';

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

/** The commit is left out, because a pending comment can move to a later one. */
function getThreadFields({anchor, body}) {
  return {
    body,
    path: anchor.path,
    in_reply_to_id: undefined,
    ...(anchor.line && {original_line: anchor.line, side: anchor.side}),
  };
}

/** Returns the `findResult` of a write that starts a thread with the unsent `comment`. */
export function createThreadFinder(api, pull, comment) {
  return createCommentFinder(api, pull, getThreadFields(comment));
}

/**
 * Resolves with those of the unsent `comments` that are on GitHub already. An unconfirmed
 * write may have carried them in another request than the one that is about to be sent.
 */
export async function fetchPostedComments(api, pull, comments) {
  if (comments.length === 0) {
    return [];
  }
  const {repoFullName, number, login} = pull;
  const since = getEarliestTime(
    Math.min(...comments.map(each => each.startedAt)),
  );
  const items = await api.fetchBody(
    createReviewCommentsRequest(repoFullName, number, since),
  );
  return comments.filter(comment => {
    const fields = getThreadFields(comment);
    return items.some(item =>
      isWriteResult(item, {login, fields, sentAt: comment.startedAt}),
    );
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
 * @param {{anchor: import('../../utils/review/anchors').Anchor, body: string, startedAt: number}} comment
 */
export async function createReviewComment(api, pull, comment) {
  api.assertWritable(['public_repo']);
  if ((await fetchPostedComments(api, pull, [comment])).length > 0) {
    return;
  }
  const {commitSha, line} = comment.anchor;
  await api.write({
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
