const {HttpError} = require('../errors');
const {findCommitEntry, listCommits, readCommit} = require('../git/commits');
const {listBlameRanges} = require('../git/diffs');
const {isBinary, listEntries, readBlob} = require('../git/trees');
const {findAccountByEmail} = require('../model/accounts');
const {getRefs, resolveRef} = require('../model/repositories');
const {DAY_MS} = require('../time');
const {createActorNode} = require('./actors');
const {findCheckRollupNode} = require('./checks');
const {createConnection} = require('./connections');

const MAX_BLOB_TEXT_BYTES = 512 * 1024;

function createGitActorNode(context, signature) {
  const user = createActorNode(
    context,
    findAccountByEmail(context.state, signature.email)?.login,
  );
  return {
    ...signature,
    user,
    avatarUrl: user?.avatarUrl ?? `${context.webUrl}/ghost.png`,
  };
}

function createBlameNode(context, repository, commit, path) {
  if (findCommitEntry(repository.git, commit.sha, path)?.type !== 'blob') {
    throw new HttpError(404, `Could not resolve file for path '${path}'.`);
  }
  return {
    ranges: listBlameRanges(repository.git, commit.sha, path).map(range => ({
      ...range,
      age: Math.min(
        10,
        Math.max(
          1,
          Math.ceil(
            (Date.now() - Date.parse(range.commit.committer.date)) /
              (40 * DAY_MS),
          ),
        ),
      ),
      commit: createCommitNode(context, repository, range.commit.sha),
    })),
  };
}

function createCommitNode(context, repository, sha) {
  const {git} = repository;
  const commit = readCommit(git, sha);
  const [headline, ...bodyLines] = commit.message.split('\n');
  const url = `${context.webUrl}/${repository.fullName}/commit/${sha}`;
  return {
    __typename: 'Commit',
    id: `C_${sha}`,
    oid: sha,
    abbreviatedOid: sha.slice(0, 7),
    url,
    commitUrl: url,
    message: commit.message,
    messageHeadline: headline,
    messageBody: bodyLines.join('\n').trim(),
    authoredDate: commit.author.date,
    committedDate: commit.committer.date,
    author: () => createGitActorNode(context, commit.author),
    committer: () => createGitActorNode(context, commit.committer),
    parents: args =>
      createConnection(commit.parents, args, parent =>
        createCommitNode(context, repository, parent),
      ),
    history: args =>
      createConnection(listCommits(git, sha, args), args, ancestor =>
        createCommitNode(context, repository, ancestor.sha),
      ),
    tree: () => createEntryObjectNode(git, findCommitEntry(git, sha, '')),
    file: ({path}) => createEntryNode(git, findCommitEntry(git, sha, path)),
    statusCheckRollup: () => findCheckRollupNode(context, repository, sha),
    blame: ({path}) => createBlameNode(context, repository, commit, path),
  };
}

function createEntryNode(git, entry) {
  return (
    entry && {
      ...entry,
      oid: entry.sha,
      mode: parseInt(entry.mode, 8),
      size: () => createEntryObjectNode(git, entry)?.byteSize ?? 0,
      object: () => createEntryObjectNode(git, entry),
    }
  );
}

function createEntryObjectNode(git, entry) {
  if (entry?.type === 'tree') {
    return {
      __typename: 'Tree',
      oid: entry.sha,
      entries: () =>
        listEntries(git, entry.sha, {directory: entry.path}).map(child =>
          createEntryNode(git, child),
        ),
    };
  }
  if (entry?.type !== 'blob') {
    return null;
  }
  const bytes = readBlob(git, entry.sha);
  return {
    __typename: 'Blob',
    oid: entry.sha,
    byteSize: bytes.length,
    isBinary: isBinary(bytes),
    isTruncated: bytes.length > MAX_BLOB_TEXT_BYTES,
    text: isBinary(bytes)
      ? null
      : bytes.toString('utf8', 0, MAX_BLOB_TEXT_BYTES),
  };
}

/** Resolves `ref` to a commit, and `ref:path` to a tree or blob. */
function findObjectNode(context, repository, expression) {
  const [ref, ...pathParts] = expression.split(':');
  const sha = resolveRef(repository, ref);
  if (!sha) {
    return null;
  }
  return pathParts.length === 0
    ? createCommitNode(context, repository, sha)
    : createEntryObjectNode(
        repository.git,
        findCommitEntry(repository.git, sha, pathParts.join(':')),
      );
}

function findRefNode(context, repository, qualifiedName) {
  const ref = [
    qualifiedName.replace(/^refs\//, ''),
    `heads/${qualifiedName}`,
    `tags/${qualifiedName}`,
  ].find(name => getRefs(repository).has(name));
  if (!ref) {
    return null;
  }
  const [kind, ...nameParts] = ref.split('/');
  return {
    id: `REF_${repository.id}_${ref}`,
    name: nameParts.join('/'),
    prefix: `refs/${kind}/`,
    target: () =>
      createCommitNode(context, repository, getRefs(repository).get(ref)),
  };
}

module.exports = {createCommitNode, findObjectNode, findRefNode};
