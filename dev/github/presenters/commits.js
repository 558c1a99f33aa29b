const {findAccountByEmail} = require('../model/accounts');
const {presentUser} = require('./accounts');
const {encodePath} = require('./contents');
const {getRepositoryUrls} = require('./repositories');

const UNSIGNED = {
  verified: false,
  reason: 'unsigned',
  signature: null,
  payload: null,
  verified_at: null,
};

/** Presents a commit as the git data routes do. */
function presentGitCommit(
  context,
  repository,
  {sha, tree, parents, author, committer, message},
) {
  const {url, htmlUrl} = getRepositoryUrls(context, repository);
  const presentLink = linkedSha => ({
    sha: linkedSha,
    url: `${url}/git/commits/${linkedSha}`,
    html_url: `${htmlUrl}/commit/${linkedSha}`,
  });
  return {
    ...presentLink(sha),
    node_id: `C_${sha}`,
    author,
    committer,
    message,
    tree: {sha: tree, url: `${url}/git/trees/${tree}`},
    parents: parents.map(presentLink),
    verification: UNSIGNED,
  };
}

function presentCommit(context, repository, commit) {
  const {sha, node_id, html_url, parents, ...details} = presentGitCommit(
    context,
    repository,
    commit,
  );
  const url = `${getRepositoryUrls(context, repository).url}/commits/${sha}`;
  const presentSigner = ({email}) =>
    presentUser(context, findAccountByEmail(context.state, email)?.login);
  return {
    sha,
    node_id,
    commit: {...details, comment_count: 0},
    url,
    html_url,
    comments_url: `${url}/comments`,
    author: presentSigner(commit.author),
    committer: presentSigner(commit.committer),
    parents,
  };
}

function presentChangedFile(
  context,
  repository,
  commitSha,
  {path, previousPath, ...file},
) {
  const {url, htmlUrl} = getRepositoryUrls(context, repository);
  return {
    ...file,
    filename: path,
    previous_filename: previousPath,
    changes: file.additions + file.deletions,
    blob_url: `${htmlUrl}/blob/${commitSha}/${encodePath(path)}`,
    raw_url: `${htmlUrl}/raw/${commitSha}/${encodePath(path)}`,
    contents_url: `${url}/contents/${encodePath(path)}?ref=${commitSha}`,
  };
}

module.exports = {presentChangedFile, presentCommit, presentGitCommit};
