import {moveAnchor} from '../../utils/review/anchors';
import {createGitHubRequest} from '../requests';
import {getRepositoryPath} from './paths';
import {createPullFilesRequest} from './pull_files';
import {createResultFinder} from './result_finder';
import {createThreadFinder, getCommentFields} from './review_comments';

const STATES_BY_EVENT = {
  APPROVE: 'APPROVED',
  COMMENT: 'COMMENTED',
  REQUEST_CHANGES: 'CHANGES_REQUESTED',
};

function createReview(api, pull, {event, body, commitSha, comments}) {
  const {repoFullName, number, login} = pull;
  const path = getRepositoryPath(repoFullName, 'pulls', number, 'reviews');
  const findReview = createResultFinder(api, {
    login,
    fields: {body, state: STATES_BY_EVENT[event], commit_id: commitSha},
    createListRequest: () =>
      createGitHubRequest(path, {query: {per_page: 100}, loadsAllPages: true}),
  });
  return api.write({
    method: 'POST',
    path,
    body: {
      event,
      body,
      commit_id: commitSha,
      comments: comments.map(getCommentFields),
    },
    // A single comment also creates a review without a body, so the comments identify this one.
    findResult:
      comments.length > 0
        ? createThreadFinder(api, pull, comments[0])
        : findReview,
  });
}

async function moveComments(api, {repoFullName, number}, comments, commitSha) {
  if (comments.every(({anchor}) => anchor.commitSha === commitSha)) {
    return comments;
  }
  const files = await api.fetchBody(
    createPullFilesRequest(repoFullName, number),
  );
  return comments.map(comment => {
    const file = files.find(each => each.filename === comment.anchor.path);
    const canMove = file && (file.commitSha ?? commitSha) === commitSha;
    return canMove
      ? {...comment, anchor: moveAnchor(comment.anchor, file, commitSha)}
      : comment;
  });
}

/**
 * Submits a review of `commitSha`. A review has one commit, so comments on files that
 * have changed since they were written go first, in a review of their own commit.
 *
 * @param {{repoFullName: string, number: number, login: string}} pull
 * @param {object} review
 * @param {keyof STATES_BY_EVENT} review.event
 * @param {(comments: object[]) => void} review.onCommentsSent Called after each request.
 */
export async function submitReview(
  api,
  pull,
  {event, body, commitSha, comments, onCommentsSent},
) {
  api.assertWritable(['public_repo']);
  const movedComments = await moveComments(api, pull, comments, commitSha);
  const shas = new Set(movedComments.map(({anchor}) => anchor.commitSha));
  const hasVerdict = event !== 'COMMENT' || body.trim() !== '';
  const reviews = [...shas]
    .filter(sha => sha !== commitSha)
    .map(sha => ({event: 'COMMENT', body: '', commitSha: sha}));
  if (hasVerdict || shas.has(commitSha)) {
    reviews.push({event, body, commitSha});
  }
  for (const review of reviews) {
    const reviewComments = movedComments.filter(
      ({anchor}) => anchor.commitSha === review.commitSha,
    );
    await createReview(api, pull, {...review, comments: reviewComments});
    onCommentsSent(reviewComments);
  }
}
