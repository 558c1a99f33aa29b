const {randomUUID} = require('node:crypto');
const {listCommits, readCommit, writeCommit} = require('../git/commits');
const {editTree} = require('../git/trees');
const {formatTimestamp} = require('../time');
const {createSignature, findOrAddAccount} = require('./accounts');
const {createId} = require('./state');

const DEFAULT_LABELS = [
  ['bug', 'd73a4a', "Something isn't working"],
  ['documentation', '0075ca', 'Improvements or additions to documentation'],
  ['enhancement', 'a2eeef', 'New feature or request'],
  ['good first issue', '7057ff', 'Good for newcomers'],
  ['question', 'd876e3', 'Further information is requested'],
];

/**
 * Adds a repository. `files` become its first commit, and without them it is empty.
 * `createHistory(repository)` instead runs when the refs are first read.
 */
function addRepository(state, {fullName, files, createHistory, ...fields}) {
  const [ownerLogin, name] = fullName.split('/');
  const owner = findOrAddAccount(state, ownerLogin, 'Organization');
  const repository = {
    id: createId(state),
    git: state.git,
    owner,
    name,
    fullName: `${owner.login}/${name}`,
    description: null,
    homepage: null,
    language: null,
    languages: null,
    topics: [],
    license: null,
    isPrivate: false,
    isArchived: false,
    hasIssues: true,
    hasPullRequests: true,
    issueCreationPolicy: 'ALL',
    pullRequestCreationPolicy: 'ALL',
    mergeMethods: ['merge', 'squash', 'rebase'],
    defaultBranch: 'main',
    protectedBranches: {},
    collaborators: {},
    parent: null,
    starCount: 0,
    forkCount: 0,
    getStarGain: () => 0,
    createdAt: formatTimestamp(),
    pushedAt: formatTimestamp(),
    labels: DEFAULT_LABELS.map(([labelName, color, description]) => ({
      id: createId(state),
      name: labelName,
      color,
      description,
    })),
    milestones: [],
    releases: [],
    issues: [],
    transferredIssues: new Map(),
    outgoingPulls: [],
    checks: [],
    downloadToken: randomUUID(),
    refs: null,
    createHistory,
    ...fields,
  };
  state.repositories.set(fullName.toLowerCase(), repository);
  if (files) {
    commitFiles(repository, {
      message: 'Initial commit',
      files,
      date: repository.createdAt,
    });
  }
  return repository;
}

/** Finds a repository by its current or a former name. */
function findRepository(state, fullName) {
  const key = fullName.toLowerCase();
  return (
    state.repositories.get(key) ??
    findRepositoryById(state, state.formerRepositoryNames.get(key))
  );
}

function findRepositoryById(state, id) {
  return listRepositories(state).find(repository => repository.id === id);
}

function listRepositories(state) {
  return Array.from(state.repositories.values());
}

function renameRepository(state, repository, fullName) {
  const [ownerLogin, name] = fullName.split('/');
  state.repositories.delete(repository.fullName.toLowerCase());
  state.formerRepositoryNames.set(
    repository.fullName.toLowerCase(),
    repository.id,
  );
  Object.assign(repository, {
    owner: findOrAddAccount(state, ownerLogin, 'Organization'),
    name,
    fullName,
  });
  state.repositories.set(fullName.toLowerCase(), repository);
}

function deleteRepository(state, repository) {
  state.repositories.delete(repository.fullName.toLowerCase());
  state.accounts.forEach(account => {
    account.stars.delete(repository);
    account.notifications = account.notifications.filter(
      thread => thread.repository !== repository,
    );
  });
  repository.outgoingPulls.forEach(pull => {
    pull.headRepository = null;
  });
}

function forkRepository(state, parent, ownerLogin, name = parent.name) {
  const {description, language, license, isPrivate, defaultBranch} = parent;
  findOrAddAccount(state, ownerLogin);
  parent.forkCount += 1;
  return addRepository(state, {
    fullName: `${ownerLogin}/${name}`,
    description,
    language,
    license,
    isPrivate,
    defaultBranch,
    parent,
    hasIssues: false,
    refs: new Map(getRefs(parent)),
  });
}

/** Returns the map from names such as `heads/main` and `tags/v1` to commit shas. */
function getRefs(repository) {
  if (!repository.refs) {
    repository.refs = new Map();
    repository.createHistory?.(repository);
  }
  return repository.refs;
}

/** Lists the refs of `kind` ('heads' or 'tags') as `{name, sha}`, by name. */
function listRefs(repository, kind) {
  return Array.from(getRefs(repository).keys())
    .filter(ref => ref.startsWith(`${kind}/`))
    .sort()
    .map(ref => ({
      name: ref.slice(kind.length + 1),
      sha: getRefs(repository).get(ref),
    }));
}

function getBranchSha(repository, branch = repository.defaultBranch) {
  return getRefs(repository).get(`heads/${branch}`);
}

/** Returns the commit sha for a branch, tag, ref or sha, or undefined. */
function resolveRef(repository, ref) {
  if (!ref || ref === 'HEAD') {
    return getBranchSha(repository);
  }
  const refs = getRefs(repository);
  const sha =
    refs.get(ref.replace(/^refs\//, '')) ??
    refs.get(`heads/${ref}`) ??
    refs.get(`tags/${ref}`);
  if (sha || !/^[0-9a-f]{7,40}$/.test(ref)) {
    return sha;
  }
  if (repository.git.getType(ref) === 'commit') {
    return ref;
  }
  return Array.from(refs.values())
    .flatMap(tip => listCommits(repository.git, tip))
    .find(commit => commit.sha.startsWith(ref))?.sha;
}

/** Splits `branch` or `login:branch` into the branch and the repository or fork that holds it. */
function resolveHead(state, repository, head) {
  const [branch, login] = head.split(':').reverse();
  const headRepository = login
    ? [
        repository,
        repository.parent,
        ...listRepositories(state).filter(other => other.parent === repository),
      ].find(
        candidate =>
          candidate?.owner.login.toLowerCase() === login.toLowerCase(),
      )
    : repository;
  return {headRepository, branch};
}

/** Moves a ref, and with it the head of each open pull request on that branch. */
function updateRef(repository, ref, sha, date) {
  getRefs(repository).set(ref, sha);
  if (formatTimestamp(date) > repository.pushedAt) {
    repository.pushedAt = formatTimestamp(date);
  }
  for (const pull of repository.outgoingPulls) {
    if (pull.state === 'open' && `heads/${pull.headRef}` === ref) {
      Object.assign(pull, {headSha: sha, updatedAt: formatTimestamp(date)});
    }
  }
}

function createTreeChange(git, path, file) {
  if (file === null) {
    return {path, sha: null};
  }
  const {content, mode, sha} =
    typeof file === 'string' || Buffer.isBuffer(file) ? {content: file} : file;
  return {
    path,
    mode,
    sha: sha ?? git.writeObject('blob', Buffer.from(content)),
  };
}

/**
 * Commits `files` to `branch` and returns the sha. A new branch starts at `from`.
 * Each value is a string, a Buffer, `{content, mode}`, `{sha, mode}`, or null to delete.
 */
function commitFiles(
  repository,
  {
    branch = repository.defaultBranch,
    from,
    files,
    message = 'Update files',
    author = 'maintainer',
    date,
    signature = createSignature(author, date),
  },
) {
  const {git} = repository;
  const parent =
    getBranchSha(repository, branch) ?? resolveRef(repository, from);
  const changes = Object.entries(files).map(([path, file]) =>
    createTreeChange(git, path, file),
  );
  const tree = editTree(git, parent && readCommit(git, parent).tree, changes);
  const sha = writeCommit(git, {
    tree,
    parents: parent ? [parent] : [],
    author: signature,
    message,
  });
  updateRef(repository, `heads/${branch}`, sha, date);
  return sha;
}

/** Returns byte counts by language name, largest first. */
function getLanguages(repository) {
  return (
    repository.languages ??
    (repository.language ? {[repository.language]: 48200} : {})
  );
}

module.exports = {
  addRepository,
  commitFiles,
  deleteRepository,
  findRepository,
  findRepositoryById,
  forkRepository,
  getBranchSha,
  getLanguages,
  getRefs,
  listRefs,
  listRepositories,
  renameRepository,
  resolveHead,
  resolveRef,
  updateRef,
};
