const {findCommitEntry} = require('../git/commits');
const {MODES, readBlob} = require('../git/trees');
const {getRepositoryUrls} = require('./repositories');

const MAX_INLINE_BYTES = 1024 * 1024;
const TYPES_BY_MODE = {
  [MODES.directory]: 'dir',
  [MODES.symlink]: 'symlink',
  [MODES.submodule]: 'submodule',
};

function encodePath(path) {
  return path.split('/').map(encodeURIComponent).join('/');
}

/** Encodes bytes as GitHub does: base64 in lines of 60 characters. */
function encodeContent(bytes) {
  return bytes.toString('base64').replace(/.{1,60}/g, '$&\n');
}

/** Presents an entry without its content, as in a directory listing. */
function presentEntry(
  context,
  repository,
  entry,
  ref = repository.defaultBranch,
) {
  const urls = getRepositoryUrls(context, repository);
  const refPath = encodePath(`${ref}/${entry.path}`);
  const isSubmodule = entry.type === 'commit';
  const links = {
    self: `${urls.url}/contents/${encodePath(entry.path)}?ref=${encodeURIComponent(ref)}`,
    git: isSubmodule ? null : `${urls.url}/git/${entry.type}s/${entry.sha}`,
    html: isSubmodule ? null : `${urls.htmlUrl}/${entry.type}/${refPath}`,
  };
  const downloadQuery = repository.isPrivate
    ? `?token=${repository.downloadToken}`
    : '';
  return {
    name: entry.name,
    path: entry.path,
    sha: entry.sha,
    size:
      entry.type === 'blob' ? readBlob(repository.git, entry.sha).length : 0,
    url: links.self,
    html_url: links.html,
    git_url: links.git,
    download_url:
      entry.type === 'blob'
        ? `${context.webUrl}/raw/${repository.fullName}/${refPath}${downloadQuery}`
        : null,
    type:
      isSubmodule && context.apiVersion === '2022-11-28'
        ? 'file'
        : (TYPES_BY_MODE[entry.mode] ?? 'file'),
    _links: links,
  };
}

function findSubmoduleUrl(git, commitSha, path) {
  const entry = findCommitEntry(git, commitSha, '.gitmodules');
  const sections = entry
    ? readBlob(git, entry.sha).toString().split('[submodule')
    : [];
  return (
    sections
      .find(section => section.includes(`path = ${path}\n`))
      ?.match(/url = (.+)/)?.[1] ?? null
  );
}

/** Presents a file, symlink or submodule with its content or target. */
function presentContent(context, repository, entry, {ref, commitSha}) {
  const fields = presentEntry(context, repository, entry, ref);
  if (entry.type === 'commit') {
    return {
      ...fields,
      type: 'submodule',
      submodule_git_url: findSubmoduleUrl(
        repository.git,
        commitSha,
        entry.path,
      ),
    };
  }
  const bytes = readBlob(repository.git, entry.sha);
  if (entry.mode === MODES.symlink) {
    return {...fields, target: bytes.toString()};
  }
  return bytes.length > MAX_INLINE_BYTES
    ? {...fields, content: '', encoding: 'none'}
    : {...fields, content: encodeContent(bytes), encoding: 'base64'};
}

module.exports = {encodeContent, encodePath, presentContent, presentEntry};
