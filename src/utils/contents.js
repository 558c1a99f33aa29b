import {Base64} from 'js-base64';
import {isBitmapPath, resolveRelativePath} from './file_paths';
import {decodeTextFile} from './text_files';

/**
 * What a path holds.
 *
 * @typedef {object} Content
 * @property {'directory' | 'text' | 'image' | 'binary' | 'large' | 'lfs' | 'symlink' | 'submodule'} kind
 * @property {string} path For a symlink to a file, the path of that file.
 * @property {string} sha
 * @property {number} size In bytes. For `lfs`, the size of the stored object.
 * @property {{name: string, type: 'dir' | 'file' | 'symlink' | 'submodule', size: number}[]} [entries]
 * @property {string} [text] Without a BOM.
 * @property {boolean} [isUtf8] When false, `text` is the bytes read as Latin-1.
 * @property {string | null} [base64] An image's bytes, or null when it is over 1 MB.
 * @property {string} [target] A symlink's path or a submodule's git URL.
 */

const LFS_POINTER = /^version https:\/\/git-lfs\S+\r?\n[^]*^size (\d+)/m;
const MAX_LFS_POINTER_BYTES = 1024;
const ENTRY_TYPES_BY_MODE = {
  '040000': 'dir',
  120000: 'symlink',
  160000: 'submodule',
};

export function isBinary(text) {
  return text.includes('\0');
}

function sortEntries(entries) {
  const getSortKey = ({name, type}) =>
    `${type === 'dir' || type === 'submodule' ? 0 : 1}${name.toLowerCase()}`;
  return entries
    .map(entry => [getSortKey(entry), entry])
    .sort(([first], [second]) => (first > second) - (first < second))
    .map(([, entry]) => entry);
}

/** Returns the entries of a git tree reply, directories first. */
export function readTreeEntries({tree}) {
  return sortEntries(
    tree.map(({path, mode, size}) => ({
      name: path,
      type: ENTRY_TYPES_BY_MODE[mode] ?? 'file',
      size,
    })),
  );
}

function readFile({path, size, encoding, content}) {
  if (encoding === 'none') {
    return isBitmapPath(path) ? {kind: 'image', base64: null} : {kind: 'large'};
  }
  const text = decodeTextFile(content);
  const pointer =
    text && size < MAX_LFS_POINTER_BYTES && LFS_POINTER.exec(text);
  if (pointer?.index === 0) {
    return {kind: 'lfs', size: Number(pointer[1])};
  }
  if (text !== null && !isBitmapPath(path)) {
    return {kind: 'text', text: text.replace(/^\uFEFF/, ''), isUtf8: true};
  }
  const base64 = content.replace(/\s/g, '');
  if (isBitmapPath(path)) {
    return {kind: 'image', base64};
  }
  const latin1Text = Base64.atob(base64);
  return isBinary(latin1Text)
    ? {kind: 'binary'}
    : {kind: 'text', text: latin1Text, isUtf8: false};
}

function readDetails(body) {
  switch (body.type) {
    case 'dir':
      return {
        kind: 'directory',
        entries: sortEntries(
          body.entries.map(({name, type, size}) => ({name, type, size})),
        ),
      };
    case 'symlink':
      return {kind: 'symlink', target: body.target};
    case 'submodule':
      return {kind: 'submodule', target: body.submodule_git_url};
    default:
      return readFile(body);
  }
}

/** Reduces a reply of the contents API, in the `object` media type, to a Content. */
export function readContent(body) {
  const {path, sha, size} = body;
  return {path, sha, size, ...readDetails(body)};
}

/** Returns the `owner/name` on GitHub that a submodule of `repoFullName` points to, or null. */
export function getSubmoduleRepository(gitUrl, repoFullName) {
  const path = gitUrl?.startsWith('../')
    ? resolveRelativePath(`${repoFullName}/.gitmodules`, gitUrl)
    : /^(?:\w+:\/\/)?(?:[\w-]+@)?github\.com[:/](.+)$/i.exec(gitUrl)?.[1];
  return /^([\w.-]+\/[\w.-]+?)(?:\.git)?\/?$/.exec(path)?.[1] ?? null;
}
