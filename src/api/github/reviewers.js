import {createGitHubRequest} from '../requests';
import {getRepositoryPath} from './paths';

/** The items are the `{id, state, user}` of every review, oldest first. */
export function createVerdictsRequest(repoFullName, number) {
  return createGitHubRequest(
    getRepositoryPath(repoFullName, 'pulls', number, 'reviews'),
    {
      query: {per_page: 100},
      select: reviews =>
        reviews.map(({id, state, user}) => ({id, state, user})),
      selectKey: 'verdicts',
      loadsAllPages: true,
    },
  );
}

function writeReviewers(api, method, {repoFullName, number, logins, slugs}) {
  return api.write({
    method,
    path: getRepositoryPath(
      repoFullName,
      'pulls',
      number,
      'requested_reviewers',
    ),
    body: {reviewers: logins, team_reviewers: slugs},
  });
}

/** Requests a review from the users `logins` and the teams `slugs`. */
export function requestReviewers(api, reviewers) {
  return writeReviewers(api, 'POST', reviewers);
}

export function removeReviewers(api, reviewers) {
  return writeReviewers(api, 'DELETE', reviewers);
}
