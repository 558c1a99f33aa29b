import {sha1} from '@noble/hashes/legacy.js';
import {bytesToHex, concatBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import {encodeTextFile} from '../../utils/text_files';
import {ApiError} from '../api_error';
import {createBranchRequest, createRefListRequest} from './branches';
import {REGULAR_FILE_MODE, fetchTreeEntry} from './editable_files';
import {getRepositoryPath} from './paths';
import {
  InputError,
  createBranchExistsError,
  explainWriteError,
} from './repository_writes';

const WORKFLOW_DIRECTORY = '.github/workflows/';

/** The file on the branch is no longer the one that the change was based on. */
class StaleFileError extends ApiError {
  constructor(path) {
    super('conflict', {message: `${path} has changed on GitHub`});
    this.isStaleFile = true;
  }
}

/**
 * A change to one file.
 *
 * @typedef {object} FileChange
 * @property {string} repoFullName
 * @property {string} branch
 * @property {string} [newBranch] Created from `branch` to receive the commit.
 * @property {string} message
 * @property {string} path
 * @property {string | null} sha The blob that the change is based on; null for a new file.
 * @property {string | null} [text] The new content; null deletes the file. Omitted in a rename.
 * @property {string} [newPath] Renames the file, keeping its content and mode.
 */

export function isWorkflowChange({path, newPath}) {
  return [path, newPath].some(each => each?.startsWith(WORKFLOW_DIRECTORY));
}

function getBlobSha(text) {
  const bytes = utf8ToBytes(text);
  const header = utf8ToBytes(`blob ${bytes.length}\0`);
  return bytesToHex(sha1(concatBytes(header, bytes)));
}

/** Resolves with the head commit of `branch`, or null if there is no such branch. */
async function fetchHead(api, {repoFullName}, branch) {
  const body = await api.fetchBody(createBranchRequest(repoFullName, branch));
  return body?.commit ?? null;
}

function fetchEntry(api, {repoFullName}, head, path) {
  const ref = head.commit.tree.sha;
  return fetchTreeEntry(api.fetchBody, {repoFullName, ref, path});
}

/** True when `head` is the commit of an earlier attempt whose reply was lost. */
async function isApplied(api, change, head) {
  const {message, path, sha, text, newPath} = change;
  if (head?.commit.message.trim() !== message.trim()) {
    return false;
  }
  const entry = await fetchEntry(api, change, head, newPath ?? path);
  if (newPath) {
    return entry?.sha === sha && !(await fetchEntry(api, change, head, path));
  }
  return text === null ? entry === null : entry?.sha === getBlobSha(text);
}

async function assertPathIsFree(api, change, head, path) {
  const entry = await fetchEntry(api, change, head, path);
  if (entry) {
    throw new InputError(
      'path',
      entry.blockingPath
        ? `${entry.blockingPath} is a file, so it cannot hold other files`
        : `${path} already exists on ${change.branch}`,
    );
  }
}

async function hasBranches(api, {repoFullName}) {
  const request = createRefListRequest(repoFullName, 'branches');
  return (await api.fetchBody(request)).length > 0;
}

/** Resolves with the file's mode at `head`, and rejects if `change` would overwrite anything. */
async function checkChange(api, change, head) {
  const {branch, path, sha, newPath} = change;
  // Only the first file of an empty repository needs no head.
  if (!head && (sha !== null || (await hasBranches(api, change)))) {
    const message = `The branch ${branch} no longer exists`;
    throw new ApiError('notFound', {message});
  }
  if (sha === null) {
    if (head) {
      await assertPathIsFree(api, change, head, path);
    }
    return REGULAR_FILE_MODE;
  }
  const entry = await fetchEntry(api, change, head, path);
  if (entry?.sha !== sha) {
    throw new StaleFileError(path);
  }
  if (newPath) {
    await assertPathIsFree(api, change, head, newPath);
  }
  return entry.mode;
}

async function commitContents(api, change) {
  const {repoFullName, branch, message, path, sha, text} = change;
  const {commit} = await api.write({
    method: text === null ? 'DELETE' : 'PUT',
    path: getRepositoryPath(repoFullName, 'contents', path),
    body: {
      branch,
      message,
      ...(sha !== null && {sha}),
      ...(text !== null && {content: encodeTextFile(text)}),
    },
  });
  return commit.sha;
}

async function createGitObject(api, {repoFullName}, type, body) {
  try {
    const {sha} = await api.write({
      method: 'POST',
      path: getRepositoryPath(repoFullName, 'git', type),
      body,
      revalidates: false,
    });
    return sha;
  } catch (error) {
    // No ref points to the object, so its unconfirmed write is not a commit.
    const message = 'GitHub did not answer. Nothing was committed.';
    throw error.isUnreachable ? new ApiError(error.kind, {message}) : error;
  }
}

// Only the last request is visible, so a failure leaves neither a commit nor an empty branch.
async function commitTree(api, change, head, mode) {
  const {repoFullName, branch, newBranch, message, path, text, newPath} =
    change;
  const createObject = (type, body) => createGitObject(api, change, type, body);
  const blobSha =
    typeof text === 'string'
      ? await createObject('blobs', {
          content: encodeTextFile(text),
          encoding: 'base64',
        })
      : null;
  const entries = [{path, mode, type: 'blob', sha: blobSha}];
  if (newPath) {
    entries.push({path: newPath, mode, type: 'blob', sha: change.sha});
  }
  const tree = await createObject('trees', {
    base_tree: head.commit.tree.sha,
    tree: entries,
  });
  const sha = await createObject('commits', {
    message,
    tree,
    parents: [head.sha],
  });
  const refsPath = getRepositoryPath(repoFullName, 'git/refs');
  await api.write(
    newBranch
      ? {
          method: 'POST',
          path: refsPath,
          body: {ref: `refs/heads/${newBranch}`, sha},
        }
      : {
          method: 'PATCH',
          path: getRepositoryPath(repoFullName, 'git/refs/heads', branch),
          body: {sha, force: false},
        },
  );
  return sha;
}

/** After a failed write, resolves with the commit sha if it was applied, or rejects with the true cause. */
async function resolveFailure(api, change, error) {
  if (error.isUnreachable) {
    const targetBranch = change.newBranch ?? change.branch;
    const appliedHead = await fetchHead(api, change, targetBranch)
      .then(async head => (await isApplied(api, change, head)) && head)
      .catch(() => null);
    if (appliedHead) {
      return appliedHead.sha;
    }
  }
  // A stale sha and a branch rule are refused with the same statuses.
  if (error.kind === 'conflict' || error.kind === 'invalid') {
    await checkChange(api, change, await fetchHead(api, change, change.branch));
  }
  throw explainWriteError(error, change.repoFullName);
}

/**
 * Commits `change` and resolves with the commit's sha. Repeating it never commits twice.
 * Rejects with StaleFileError when the file is no longer the blob `change.sha`.
 *
 * @param {FileChange} change
 */
export async function commitFile(api, change) {
  const {branch, newBranch, newPath} = change;
  api.assertWritable(
    isWorkflowChange(change) ? ['public_repo', 'workflow'] : ['public_repo'],
  );
  const [head, newBranchHead] = await Promise.all([
    fetchHead(api, change, branch),
    newBranch && fetchHead(api, change, newBranch),
  ]);
  const targetHead = newBranch ? newBranchHead : head;
  if (await isApplied(api, change, targetHead)) {
    return targetHead.sha;
  }
  if (newBranchHead) {
    throw createBranchExistsError(newBranch);
  }
  const mode = await checkChange(api, change, head);
  // The contents API takes one request, and is the only way into an empty repository.
  const needsTree =
    head && (newBranch || newPath || mode !== REGULAR_FILE_MODE);
  try {
    return await (needsTree
      ? commitTree(api, change, head, mode)
      : commitContents(api, change));
  } catch (error) {
    return resolveFailure(api, change, error);
  }
}
