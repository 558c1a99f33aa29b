import {createComposedRequest} from '../requests';
import {
  fetchDefaultsRepoFullName,
  fetchFileEntries,
  fetchFileText,
} from './community_files';

// In GitHub's order of precedence.
const TEMPLATE_DIRECTORIES = ['.github', '', 'docs'];
const TEMPLATE_FILE_NAME = /^pull_request_template(\.md|\.txt)?$/i;

async function fetchOwnTemplate(fetchBody, repoFullName) {
  const listings = await Promise.all(
    TEMPLATE_DIRECTORIES.map(directory =>
      fetchFileEntries(fetchBody, repoFullName, directory),
    ),
  );
  const file = listings.flat().find(({name}) => TEMPLATE_FILE_NAME.test(name));
  return file ? fetchFileText(fetchBody, repoFullName, file.path) : null;
}

async function fetchOwnerTemplate(fetchBody, repoFullName) {
  const sourceName = await fetchDefaultsRepoFullName(fetchBody, repoFullName);
  return sourceName && fetchOwnTemplate(fetchBody, sourceName);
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
