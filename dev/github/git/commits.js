const {sortBy} = require('../collections');
const {formatTimestamp} = require('../time');
const {findEntry} = require('./trees');

function formatSignature({name, email, date}) {
  return `${name} <${email}> ${Math.floor(Date.parse(date) / 1000)} +0000`;
}

function parseSignature(text) {
  const [, name, email, seconds] = text.match(/^(.*) <(.*)> (\d+)/);
  return {name, email, date: formatTimestamp(seconds * 1000)};
}

/** Writes a commit and returns its sha. `author` and `committer` are `{name, email, date}`. */
function writeCommit(
  git,
  {tree, parents, author, committer = author, message},
) {
  const lines = [
    `tree ${tree}`,
    ...parents.map(sha => `parent ${sha}`),
    `author ${formatSignature(author)}`,
    `committer ${formatSignature(committer)}`,
    '',
    message.trimEnd(),
    '',
  ];
  return git.writeObject('commit', Buffer.from(lines.join('\n')));
}

function readCommit(git, sha) {
  const text = git.readObject('commit', sha).toString();
  const headerEnd = text.indexOf('\n\n');
  const lines = text.slice(0, headerEnd).split('\n');
  const getValues = name =>
    lines
      .filter(line => line.startsWith(`${name} `))
      .map(line => line.slice(name.length + 1));
  return {
    sha,
    tree: getValues('tree')[0],
    parents: getValues('parent'),
    author: parseSignature(getValues('author')[0]),
    committer: parseSignature(getValues('committer')[0]),
    message: text.slice(headerEnd + 2).trimEnd(),
  };
}

/** Returns the entry at `path` in a commit, or undefined. */
function findCommitEntry(git, commitSha, path) {
  return findEntry(git, readCommit(git, commitSha).tree, path);
}

function collectAncestors(git, sha) {
  const commits = new Map();
  const queue = [sha];
  while (queue.length > 0) {
    const nextSha = queue.shift();
    if (!commits.has(nextSha)) {
      commits.set(nextSha, readCommit(git, nextSha));
      queue.push(...commits.get(nextSha).parents);
    }
  }
  return commits;
}

function isAncestor(git, ancestorSha, sha) {
  return collectAncestors(git, sha).has(ancestorSha);
}

function changesPath(git, commit, path) {
  const entrySha = findEntry(git, commit.tree, path)?.sha;
  return commit.parents.length === 0
    ? entrySha !== undefined
    : commit.parents.every(
        parent => findCommitEntry(git, parent, path)?.sha !== entrySha,
      );
}

/** Lists the commits reachable from `sha` and not from `excludedSha`, newest first. */
function listCommits(git, sha, {excludedSha, path, since, until} = {}) {
  const excluded = excludedSha ? collectAncestors(git, excludedSha) : new Map();
  const commits = Array.from(collectAncestors(git, sha).values()).filter(
    commit =>
      !excluded.has(commit.sha) &&
      (!since || commit.committer.date >= formatTimestamp(since)) &&
      (!until || commit.committer.date <= formatTimestamp(until)) &&
      (!path || changesPath(git, commit, path)),
  );
  return sortBy(commits, commit => commit.committer.date, 'desc');
}

module.exports = {
  findCommitEntry,
  isAncestor,
  listCommits,
  readCommit,
  writeCommit,
};
