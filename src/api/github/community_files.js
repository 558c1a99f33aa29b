import {splitRepoFullName} from '../../utils/repository_names';
import {createGitHubRequest} from '../requests';
import {getRepositoryPath} from './paths';

function createOptionalRequest(path, options) {
  return createGitHubRequest(path, {...options, nullStatuses: [404]});
}

/** Resolves with the REST entries of the files in `directory`, which may not exist. */
export async function fetchFileEntries(fetchBody, repoFullName, directory) {
  const entries = await fetchBody(
    createOptionalRequest(
      getRepositoryPath(repoFullName, 'contents', directory),
    ),
  );
  return Array.isArray(entries)
    ? entries.filter(entry => entry.type === 'file')
    : [];
}

/** Resolves with the text of `path` on the default branch, or null. */
export function fetchFileText(fetchBody, repoFullName, path) {
  return fetchBody(
    createOptionalRequest(getRepositoryPath(repoFullName, 'contents', path), {
      accept: 'application/vnd.github.raw+json',
      responseType: 'text',
    }),
  );
}

/** Resolves with the full name of the owner's public `.github` repository, which holds default templates, or null. */
export async function fetchDefaultsRepoFullName(fetchBody, repoFullName) {
  const fullName = `${splitRepoFullName(repoFullName).owner}/.github`;
  const repository = await fetchBody(
    createOptionalRequest(getRepositoryPath(fullName)),
  );
  return repository?.private === false ? fullName : null;
}
