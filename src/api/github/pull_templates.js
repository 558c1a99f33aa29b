import {splitRepoFullName} from '../../utils/repository_names';
import {createComposedRequest, createGitHubRequest} from '../requests';
import {getRepositoryPath} from './paths';

// In GitHub's order of precedence.
const TEMPLATE_DIRECTORIES = ['.github', '', 'docs'];
const TEMPLATE_FILE_NAME = /^pull_request_template(\.md|\.txt)?$/i;

function createContentsRequest(repoFullName, path, options) {
  return createGitHubRequest(
    getRepositoryPath(repoFullName, 'contents', path),
    {
      ...options,
      nullStatuses: [404],
    },
  );
}

async function fetchOwnTemplate(fetchBody, repoFullName) {
  const listings = await Promise.all(
    TEMPLATE_DIRECTORIES.map(directory =>
      fetchBody(createContentsRequest(repoFullName, directory)),
    ),
  );
  const file = listings
    .filter(Array.isArray)
    .flat()
    .find(({type, name}) => type === 'file' && TEMPLATE_FILE_NAME.test(name));
  if (!file) {
    return null;
  }
  return fetchBody(
    createContentsRequest(repoFullName, file.path, {
      accept: 'application/vnd.github.raw+json',
      responseType: 'text',
    }),
  );
}

async function fetchOwnerTemplate(fetchBody, repoFullName) {
  const sourceName = `${splitRepoFullName(repoFullName).owner}/.github`;
  const source = await fetchBody(
    createGitHubRequest(getRepositoryPath(sourceName), {nullStatuses: [404]}),
  );
  return source?.private === false
    ? fetchOwnTemplate(fetchBody, sourceName)
    : null;
}

/** The body is the repository's template, else that of the owner's public `.github` repository, else ''. */
export function createPullTemplateRequest(repoFullName) {
  return createComposedRequest(
    ['pullRequestTemplate', repoFullName],
    async fetchBody =>
      (await fetchOwnTemplate(fetchBody, repoFullName)) ??
      (await fetchOwnerTemplate(fetchBody, repoFullName)) ??
      '',
  );
}
