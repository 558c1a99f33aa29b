import {moveAnchor} from '../../utils/review/anchors';
import {createGitHubRequest} from '../requests';
import {getRepositoryPath} from './paths';
import {createPullFilesRequest} from './pull_files';
import {createResultFinder} from './result_finder';
import {
  createThreadFinder,
  fetchPostedComments,
  getCommentFields,
} from './review_comments';

const STATES_BY_EVENT = {
  APPROVE: 'APPROVED',
  COMMENT: 'COMMENTED',
  REQUEST_CHANGES: 'CHANGES_REQUESTED',
};

function getReviewsPath({repoFullName, number}) {
  return getRepositoryPath(repoFullName, 'pulls', number, 'reviews');
}

function createReviewFinder(api, pull, {event, body, commitSha}) {
  return createResultFinder(api, {
    login: pull.login,
    fields: {body, state: STATES_BY_EVENT[event], commit_id: commitSha},
    createListRequest: () =>
      createGitHubRequest(getReviewsPath(pull), {
        query: {per_page: 100},
        loadsAllPages: true,
      }),
  });
}

function createReview(api, pull, review) {
  const {event, body, commitSha, comments} = review;
  return api.write({
    method: 'POST',
    path: getReviewsPath(pull),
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
        : createReviewFinder(api, pull, review),
  });
}

async function moveComments(api, {repoFullName, number}, comments, commitSha) {
  if (comments.every(({anchor}) => anchor.commitSha === commitSha)) {
    return comments;
  }
  const files = await api.fetchBody(
    createPullFilesRequest(repoFullName, number),
  );
  if (files.some(file => file.commitSha && file.commitSha !== commitSha)) {
    return comments;
  }
  return comments.map(comment => {
    const file = files.find(each => each.filename === comment.anchor.path);
    return file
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
  {comments, onCommentsSent, ...verdict},
) {
  const {event, body, commitSha} = verdict;
  api.assertWritable(['public_repo']);
  const postedComments = await fetchPostedComments(api, pull, comments);
  const postedVerdict =
    postedComments.length > 0 &&
    (await createReviewFinder(api, pull, verdict)(postedComments[0].startedAt));
  onCommentsSent(postedComments);

  const unsentComments = comments.filter(
    each => !postedComments.includes(each),
  );
  const movedComments = await moveComments(
    api,
    pull,
    unsentComments,
    commitSha,
  );
  const shas = new Set(movedComments.map(({anchor}) => anchor.commitSha));
  const hasVerdict =
    !postedVerdict && (event !== 'COMMENT' || body.trim() !== '');
  const reviews = [...shas]
    .filter(sha => !hasVerdict || sha !== commitSha)
    .map(sha => ({event: 'COMMENT', body: '', commitSha: sha}));
  if (hasVerdict) {
    reviews.push(verdict);
  }
  for (const review of reviews) {
    const reviewComments = movedComments.filter(
      ({anchor}) => anchor.commitSha === review.commitSha,
    );
    await createReview(api, pull, {...review, comments: reviewComments});
    onCommentsSent(reviewComments);
  }
}
