const {Router} = require('express');
const {sumBy} = require('../collections');
const {requireFound} = require('../errors');
const {listCommits, readCommit} = require('../git/commits');
const {findMergeBase, listChangedFiles, runDiff} = require('../git/diffs');
const {resolveHead} = require('../model/repositories');
const {paginate, sendPage} = require('../pagination');
const {presentChangedFile, presentCommit} = require('../presenters/commits');
const {encodePath} = require('../presenters/contents');
const {getRepositoryUrls} = require('../presenters/repositories');
const {requireCommitSha} = require('../requests');

const FILES_PER_PAGE = 300;
const MAX_FILES = 3000;
const MAX_COMPARED_COMMITS = 250;
const router = Router();

router.get('/repos/:owner/:repo/commits', request => {
  const {
    repository,
    query: {sha, path, since, until, author},
  } = request;
  const commits = listCommits(
    repository.git,
    requireCommitSha(repository, sha),
    {path, since, until},
  ).filter(
    commit =>
      !author || [commit.author.name, commit.author.email].includes(author),
  );
  sendPage(request, commits, (context, commit) =>
    presentCommit(context, repository, commit),
  );
});

router.get('/repos/:owner/:repo/commits/*ref', (request, response) => {
  const {context, repository, params} = request;
  const ref = params.ref.join('/');
  const sha = requireCommitSha(repository, ref, {
    status: 422,
    message: `No commit found for SHA: ${ref}`,
  });
  const commit = readCommit(repository.git, sha);
  if (context.mediaType === 'sha') {
    return response.type('text').send(sha);
  }
  if (context.mediaType === 'diff') {
    return response
      .type('text')
      .send(runDiff(repository.git, commit.parents[0], sha));
  }
  const files = listChangedFiles(repository.git, commit.parents[0], sha);
  const additions = sumBy(files, file => file.additions);
  const deletions = sumBy(files, file => file.deletions);
  response.json({
    ...presentCommit(context, repository, commit),
    stats: {total: additions + deletions, additions, deletions},
    files: paginate(request, files.slice(0, MAX_FILES), {
      defaultSize: FILES_PER_PAGE,
      maxSize: FILES_PER_PAGE,
    }).map(file => presentChangedFile(context, repository, sha, file)),
  });
});

function getComparisonStatus(aheadCount, behindCount) {
  if (aheadCount > 0) {
    return behindCount > 0 ? 'diverged' : 'ahead';
  }
  return behindCount > 0 ? 'behind' : 'identical';
}

router.get('/repos/:owner/:repo/compare/*range', (request, response) => {
  const {context, repository, params, query} = request;
  const {git} = repository;
  const range = params.range.join('/');
  const names = range.split('...');
  requireFound(names.length === 2);
  const [baseSha, headSha] = names.map(name => {
    const {headRepository, branch} = resolveHead(
      context.state,
      repository,
      name,
    );
    return requireCommitSha(requireFound(headRepository), branch);
  });
  const mergeBaseSha = requireFound(
    findMergeBase(git, baseSha, headSha),
    `No common ancestor between ${names.join(' and ')}.`,
  );
  const commits = listCommits(git, headSha, {excludedSha: baseSha}).reverse();
  const behindCount = listCommits(git, baseSha, {excludedSha: headSha}).length;
  const urls = getRepositoryUrls(context, repository);
  const htmlUrl = `${urls.htmlUrl}/compare/${encodePath(range)}`;
  const files =
    query.page > 1
      ? undefined
      : listChangedFiles(git, mergeBaseSha, headSha).slice(0, FILES_PER_PAGE);
  response.json({
    url: `${urls.url}/compare/${encodePath(range)}`,
    html_url: htmlUrl,
    permalink_url: htmlUrl,
    diff_url: `${htmlUrl}.diff`,
    patch_url: `${htmlUrl}.patch`,
    base_commit: presentCommit(context, repository, readCommit(git, baseSha)),
    merge_base_commit: presentCommit(
      context,
      repository,
      readCommit(git, mergeBaseSha),
    ),
    status: getComparisonStatus(commits.length, behindCount),
    ahead_by: commits.length,
    behind_by: behindCount,
    total_commits: commits.length,
    commits: paginate(request, commits, {
      defaultSize: MAX_COMPARED_COMMITS,
      maxSize: MAX_COMPARED_COMMITS,
    }).map(commit => presentCommit(context, repository, commit)),
    files: files?.map(file =>
      presentChangedFile(context, repository, headSha, file),
    ),
  });
});

module.exports = router;
