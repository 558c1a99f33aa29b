import {createGitHubRequest} from '../requests';

const PAGE_SIZE = 50;

function getUserPath(login, suffix = '') {
  return `/users/${encodeURIComponent(login)}${suffix}`;
}

function getOrganizationPath(login, suffix) {
  return `/orgs/${encodeURIComponent(login)}${suffix}`;
}

function getFollowPath(login) {
  return `/user/following/${encodeURIComponent(login)}`;
}

/** Describes a person or an organization. `/user` still finds the viewer after a rename. */
export function createUserRequest(login, {isViewer}) {
  return createGitHubRequest(isViewer ? '/user' : getUserPath(login));
}

/** `/users/…/repos` omits private repositories, so the viewer and organizations have their own paths. */
export function createUserRepositoriesRequest({login, type}, {isViewer}) {
  const query = {sort: 'pushed', per_page: PAGE_SIZE};
  if (isViewer) {
    return createGitHubRequest('/user/repos', {query});
  }
  const getPath = type === 'Organization' ? getOrganizationPath : getUserPath;
  return createGitHubRequest(getPath(login, '/repos'), {query});
}

/** @param {'followers' | 'following' | 'organizations' | 'members'} relation */
export function createRelatedUsersRequest(login, relation, {isViewer}) {
  const paths = {
    followers: getUserPath(login, '/followers'),
    following: getUserPath(login, '/following'),
    organizations: isViewer ? '/user/orgs' : getUserPath(login, '/orgs'),
    members: getOrganizationPath(login, '/members'),
  };
  return createGitHubRequest(paths[relation], {query: {per_page: PAGE_SIZE}});
}

/** The result is true, or null when the viewer does not follow `login`. */
export function createFollowStatusRequest(login) {
  return createGitHubRequest(getFollowPath(login), {
    nullStatuses: [404],
    requiresSignIn: true,
    select: () => true,
    selectKey: 'isFollowing',
  });
}

export function setFollowing(api, login, isFollowing) {
  return api.write({
    method: isFollowing ? 'PUT' : 'DELETE',
    path: getFollowPath(login),
    scopes: ['user:follow'],
  });
}
