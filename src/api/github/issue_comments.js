import {createGitHubRequest} from '../requests';
import {getRepositoryPath} from './paths';
import {createResultFinder} from './result_finder';

/** Comments on an issue, or on a pull request's conversation. */
export function createComment(api, {repoFullName, number, login, body}) {
  const path = getRepositoryPath(repoFullName, 'issues', number, 'comments');
  return api.write({
    method: 'POST',
    path,
    body: {body},
    findResult: createResultFinder(api, {
      login,
      fields: {body},
      createListRequest: since =>
        createGitHubRequest(path, {
          query: {since, per_page: 100},
          loadsAllPages: true,
        }),
    }),
  });
}

export function updateComment(api, {repoFullName, commentId, body}) {
  return api.write({
    method: 'PATCH',
    path: getRepositoryPath(repoFullName, 'issues/comments', commentId),
    body: {body},
  });
}

export function deleteComment(api, {repoFullName, commentId}) {
  return api.write({
    method: 'DELETE',
    path: getRepositoryPath(repoFullName, 'issues/comments', commentId),
  });
}
