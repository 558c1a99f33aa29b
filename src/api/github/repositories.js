import {createGitHubRequest} from '../requests';
import {getRepositoryPath} from './paths';

export function createRepositoryRequest(repoFullName) {
  return createGitHubRequest(getRepositoryPath(repoFullName));
}
