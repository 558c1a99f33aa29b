import {encodePath} from '../../utils/urls';
import {createGitHubRequest} from '../requests';

/**
 * @typedef {object} Star
 * @property {number} repoId
 * @property {string} repoFullName
 * @property {boolean} isPrivate
 * @property {string | null} description
 * @property {string} starredAt ISO 8601.
 */

function getStarPath(repoFullName) {
  return `/user/starred/${encodePath(repoFullName)}`;
}

/** @returns {Star} */
function selectStar({repo, starred_at: starredAt}) {
  return {
    repoId: repo.id,
    repoFullName: repo.full_name,
    isPrivate: repo.private,
    description: repo.description,
    starredAt,
  };
}

/** Every star of the signed-in account, newest first. */
export function createStarsRequest() {
  return createGitHubRequest('/user/starred', {
    query: {per_page: 100},
    accept: 'application/vnd.github.star+json',
    requiresSignIn: true,
    loadsAllPages: true,
    select: page => page.map(selectStar),
    selectKey: 'stars',
    getItemKey: star => star.repoId,
  });
}

/** The body is `true` when the repository is starred, and null when it is not. */
export function createStarStatusRequest(repoFullName) {
  return createGitHubRequest(getStarPath(repoFullName), {
    requiresSignIn: true,
    nullStatuses: [404],
    select: () => true,
    selectKey: 'isStarred',
  });
}

/** Looks the name up by id, because a stored name may since have passed to another repository. */
export async function fetchCurrentRepoFullName(api, repoId) {
  const request = createGitHubRequest(`/repositories/${repoId}`);
  return (await api.fetchBody(request)).full_name;
}

/** The note is saved or deleted only after this, so a lost reply is settled by reading the star. */
function setStarred(api, repoFullName, isStarred) {
  return api.write({
    method: isStarred ? 'PUT' : 'DELETE',
    path: getStarPath(repoFullName),
    findResult: async () => {
      const status = await api.fetchBody(createStarStatusRequest(repoFullName));
      return Boolean(status) === isStarred;
    },
  });
}

export function starRepository(api, repoFullName) {
  return setStarred(api, repoFullName, true);
}

export function unstarRepository(api, repoFullName) {
  return setStarred(api, repoFullName, false);
}
