import {
  isTemplateFileName,
  parseTemplateFiles,
} from '../../utils/issue_templates';
import {createComposedRequest} from '../requests';
import {
  fetchDefaultsRepoFullName,
  fetchFileEntries,
  fetchFileText,
} from './community_files';
import {
  createAssigneesRequest,
  createIssueTypesRequest,
  createLabelsRequest,
} from './issue_metadata';
import {createIssue, createIssueFromTemplate} from './issues';

const TEMPLATE_DIRECTORY = '.github/ISSUE_TEMPLATE';

/** The owner's public `.github` repository applies when the directory has no file at all. */
async function fetchTemplateSource(fetchBody, repoFullName) {
  const fetchEntries = name =>
    fetchFileEntries(fetchBody, name, TEMPLATE_DIRECTORY);
  const entries = await fetchEntries(repoFullName);
  if (entries.length > 0) {
    return {sourceName: repoFullName, entries};
  }
  const sourceName = await fetchDefaultsRepoFullName(fetchBody, repoFullName);
  return {
    sourceName,
    entries: sourceName ? await fetchEntries(sourceName) : [],
  };
}

/** The body is the result of `parseTemplateFiles`. */
export function createIssueTemplatesRequest(repoFullName) {
  return createComposedRequest(
    ['issueTemplates', repoFullName],
    async fetchBody => {
      const {sourceName, entries} = await fetchTemplateSource(
        fetchBody,
        repoFullName,
      );
      const fetchFile = async ({name, path}) => ({
        name,
        text: (await fetchFileText(fetchBody, sourceName, path)) ?? '',
      });
      const files = await Promise.all(
        entries.filter(({name}) => isTemplateFileName(name)).map(fetchFile),
      );
      return parseTemplateFiles(files);
    },
  );
}

/** Resolves with those of `names` that `request` lists, spelled as it lists them. */
async function fetchExistingNames(api, names, request) {
  if (names.length === 0) {
    return [];
  }
  const lowerCaseNames = names.map(name => name.toLowerCase());
  const items = (await api.fetchBody(request)) ?? [];
  return items
    .map(item => item.login ?? item.name)
    .filter(name => lowerCaseNames.includes(name.toLowerCase()));
}

/** The website ignores names that do not exist. REST would create the label, or refuse the issue. */
async function fetchTemplateMetadata(api, repository, template) {
  const repoFullName = repository.full_name;
  const [labels, assignees, [type]] = await Promise.all([
    fetchExistingNames(api, template.labels, createLabelsRequest(repoFullName)),
    fetchExistingNames(
      api,
      template.assignees,
      createAssigneesRequest(repoFullName),
    ),
    fetchExistingNames(
      api,
      template.type ? [template.type] : [],
      createIssueTypesRequest(repository.owner.login),
    ),
  ]);
  return {labels, assignees, type};
}

/** Creates an issue with as much of the template's metadata as GitHub allows. Resolves with its number. */
export async function submitTemplate(api, {repository, template, ...content}) {
  api.assertWritable(['public_repo']);
  const issue = {...content, repoFullName: repository.full_name};
  if (repository.permissions?.push) {
    const metadata = await fetchTemplateMetadata(api, repository, template);
    return createIssue(api, {...issue, metadata});
  }
  const hasMetadata = template.labels.length + template.assignees.length > 0;
  if (hasMetadata && !template.fields) {
    return createIssueFromTemplate(api, {
      ...issue,
      repositoryNodeId: repository.node_id,
      templateName: template.name,
    });
  }
  return createIssue(api, issue);
}
