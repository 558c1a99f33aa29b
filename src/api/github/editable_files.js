import {decodeTextFile} from '../../utils/text_files';
import {createComposedRequest, createGitHubRequest} from '../requests';
import {getRepositoryPath} from './paths';

// A draft holds the file twice, as JSON, in one value that Android limits to 2 MB.
export const MAX_EDITABLE_BYTES = 256 * 1024;
export const REGULAR_FILE_MODE = '100644';
const SYMLINK_MODE = '120000';
const LFS_POINTER_PREFIX = 'version https://git-lfs';

function createEntryModesRequest(repoFullName, treeish) {
  return createGitHubRequest(
    getRepositoryPath(repoFullName, 'git/trees', treeish),
    {
      select: ({tree}) =>
        tree.map(({path, mode, type, sha, size}) => ({
          name: path,
          mode,
          type,
          sha,
          size,
        })),
      selectKey: 'entryModes',
    },
  );
}

/**
 * Resolves with the `{mode, type, sha, size}` at `path`, or null. It walks the trees
 * because the contents API hides modes and follows symlinks. Where an ancestor of `path`
 * is not a directory, the result is `{blockingPath}`.
 */
export async function fetchTreeEntry(fetchBody, {repoFullName, ref, path}) {
  const names = path.split('/');
  let entry = {type: 'tree', sha: ref};
  for (const [depth, name] of names.entries()) {
    if (entry.type !== 'tree') {
      return {blockingPath: names.slice(0, depth).join('/')};
    }
    const entries = await fetchBody(
      createEntryModesRequest(repoFullName, entry.sha),
    );
    entry = entries.find(each => each.name === name);
    if (!entry) {
      return null;
    }
  }
  return entry;
}

function getEntryRefusal(entry, maxBytes) {
  if (!entry?.sha) {
    return 'missing';
  }
  if (entry.type !== 'blob') {
    return 'notFile';
  }
  if (entry.mode === SYMLINK_MODE) {
    return 'symlink';
  }
  return entry.size > maxBytes ? 'tooLarge' : null;
}

/**
 * The result is `{sha, text}`, where `text` keeps its BOM and line endings, or else
 * `{sha, refusal}` with one of: missing, notFile, symlink, tooLarge, notText, lfs.
 */
export function createEditableFileRequest({
  repoFullName,
  ref,
  path,
  maxBytes = MAX_EDITABLE_BYTES,
}) {
  async function loadFile(fetchBody) {
    const entry = await fetchTreeEntry(fetchBody, {repoFullName, ref, path});
    const sha = entry?.sha ?? null;
    const refusal = getEntryRefusal(entry, maxBytes);
    if (refusal) {
      return {sha, refusal};
    }
    const blob = await fetchBody(
      createGitHubRequest(getRepositoryPath(repoFullName, 'git/blobs', sha)),
    );
    const text = decodeTextFile(blob.content);
    if (text === null) {
      return {sha, refusal: 'notText'};
    }
    return text.startsWith(LFS_POINTER_PREFIX)
      ? {sha, refusal: 'lfs'}
      : {sha, text};
  }
  return createComposedRequest(
    ['editableFile', repoFullName, ref, path, maxBytes],
    loadFile,
    {requiresSignIn: true},
  );
}
