const {parse} = require('yaml');
const {findCommitEntry} = require('../git/commits');
const {listEntries, readBlob} = require('../git/trees');
const {findRepository, getBranchSha} = require('./repositories');

const TEMPLATE_DIRECTORY = '.github/ISSUE_TEMPLATE';

function readTemplateFiles(repository) {
  const sha = repository && getBranchSha(repository);
  const directory =
    sha && findCommitEntry(repository.git, sha, TEMPLATE_DIRECTORY);
  const entries =
    directory?.type === 'tree'
      ? listEntries(repository.git, directory.sha)
      : [];
  return entries
    .filter(entry => entry.type === 'blob')
    .map(entry => ({
      filename: entry.name,
      text: readBlob(repository.git, entry.sha).toString(),
    }));
}

function parseNames(value) {
  return (Array.isArray(value) ? value : (value ?? '').split(','))
    .map(name => name.trim())
    .filter(Boolean);
}

/** Lists a repository's Markdown templates, or its owner's defaults. GitHub's API leaves out YAML forms. */
function listIssueTemplates(state, repository) {
  const ownFiles = readTemplateFiles(repository);
  const files =
    ownFiles.length > 0
      ? ownFiles
      : readTemplateFiles(
          findRepository(state, `${repository.owner.login}/.github`),
        );
  return files.flatMap(({filename, text}) => {
    const [, frontMatter, body] =
      text.match(/^---\r?\n([^]*?)\r?\n---\s*([^]*)/) ?? [];
    const fields =
      filename.endsWith('.md') &&
      frontMatter &&
      parse(frontMatter, {logLevel: 'silent'});
    return fields?.name
      ? [
          {
            filename,
            body,
            name: fields.name,
            about: fields.about,
            title: fields.title,
            labels: parseNames(fields.labels),
            assignees: parseNames(fields.assignees),
          },
        ]
      : [];
  });
}

module.exports = {listIssueTemplates};
