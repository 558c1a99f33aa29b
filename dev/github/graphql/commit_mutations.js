const {HttpError, requireFound} = require('../errors');
const {findCommitEntry} = require('../git/commits');
const {requirePush} = require('../model/permissions');
const {
  commitFiles,
  findRepository,
  getBranchSha,
} = require('../model/repositories');
const {createCommitNode, findRefNode} = require('./git_objects');

function createCommitOnBranch(
  context,
  {
    branch: {repositoryNameWithOwner = '', branchName},
    expectedHeadOid,
    message,
    fileChanges,
  },
) {
  const repository = requireFound(
    findRepository(context.state, repositoryNameWithOwner),
    `Could not resolve to a Repository with the name '${repositoryNameWithOwner}'.`,
  );
  const branch = branchName.replace(/^refs\/heads\//, '');
  const {additions = [], deletions = []} = fileChanges ?? {};
  requirePush(context, repository, {
    branch,
    paths: [...additions, ...deletions].map(change => change.path),
  });
  const headSha = requireFound(
    getBranchSha(repository, branch),
    `No such branch: ${branch}`,
  );
  if (headSha !== expectedHeadOid) {
    throw new HttpError(
      409,
      `Expected branch to point to "${expectedHeadOid}" but it did not. Pull and try again.`,
      {type: 'STALE_DATA'},
    );
  }
  for (const {path} of deletions) {
    requireFound(
      findCommitEntry(repository.git, headSha, path),
      `A path was requested for deletion which does not exist as of commit oid \`${headSha}\``,
    );
  }
  const sha = commitFiles(repository, {
    branch,
    author: context.viewer.login,
    message: [message.headline, message.body].filter(Boolean).join('\n\n'),
    files: Object.fromEntries([
      ...deletions.map(({path}) => [path, null]),
      ...additions.map(({path, contents}) => [
        path,
        Buffer.from(contents, 'base64'),
      ]),
    ]),
  });
  return {
    commit: createCommitNode(context, repository, sha),
    ref: findRefNode(context, repository, branch),
  };
}

module.exports = {createCommitOnBranch};
