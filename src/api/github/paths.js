import {encodePath} from '../../utils/urls';

/**
 * Builds `/repos/owner/name/…`. Each part is percent-encoded, keeping its slashes.
 *
 * @param {...(string | number)} parts Empty parts are omitted.
 */
export function getRepositoryPath(repoFullName, ...parts) {
  const presentParts = parts.filter(part => part !== '');
  return encodePath(['/repos', repoFullName, ...presentParts].join('/'));
}
