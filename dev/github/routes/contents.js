const {posix} = require('node:path');
const {Router} = require('express');
const {
  HttpError,
  createValidationError,
  requireFields,
  requireFound,
} = require('../errors');
const {findCommitEntry, readCommit} = require('../git/commits');
const {MODES, listEntries, readBlob} = require('../git/trees');
const {escapeHtml} = require('../html');
const {renderMarkdown} = require('../markdown');
const {requirePush} = require('../model/permissions');
const {
  commitFiles,
  getBranchSha,
  getRefs,
  resolveRef,
} = require('../model/repositories');
const {presentGitCommit} = require('../presenters/commits');
const {presentContent, presentEntry} = require('../presenters/contents');

const MAX_DIRECTORY_ENTRIES = 1000;
const README_DIRECTORIES = ['.github', '', 'docs'];
const BASE64 = /^[A-Za-z0-9+/\s]*={0,2}\s*$/;
const router = Router();

function getPath({params}) {
  return (params.path ?? []).join('/').replace(/\/$/, '');
}

function requireContentsSha({repository, query}) {
  requireFound(getRefs(repository).size > 0, 'This repository is empty.');
  return requireFound(
    resolveRef(repository, query.ref),
    `No commit found for the ref ${query.ref}`,
  );
}

/** Returns the file that a symlink points to, or else `entry` itself. */
function followSymlink(git, commitSha, entry) {
  if (entry.mode !== MODES.symlink) {
    return entry;
  }
  const target = findCommitEntry(
    git,
    commitSha,
    posix.join(posix.dirname(entry.path), readBlob(git, entry.sha).toString()),
  );
  return target?.type === 'blob' && target.mode !== MODES.symlink
    ? target
    : entry;
}

function renderFile(context, {name, path}, text) {
  const html = /\.(md|markdown)$/i.test(name)
    ? renderMarkdown(context, text)
    : `<div class="plain"><pre>${escapeHtml(text)}</pre></div>`;
  return `<div id="readme" data-path="${escapeHtml(path)}"><article class="markdown-body entry-content">${html}</article></div>`;
}

function sendFile(
  {context, repository, query, res: response},
  commitSha,
  linkedEntry,
) {
  const entry = followSymlink(repository.git, commitSha, linkedEntry);
  if (entry.type !== 'blob' || !['raw', 'html'].includes(context.mediaType)) {
    return response.json(
      presentContent(context, repository, entry, {ref: query.ref, commitSha}),
    );
  }
  const bytes = readBlob(repository.git, entry.sha);
  response
    .type(`application/vnd.github.${context.mediaType}; charset=utf-8`)
    .send(
      context.mediaType === 'raw'
        ? bytes
        : renderFile(context, entry, bytes.toString()),
    );
}

function listDirectory(git, entry) {
  return entry?.type === 'tree'
    ? listEntries(git, entry.sha, {directory: entry.path})
    : [];
}

router.get('/repos/:owner/:repo/readme{/*path}', request => {
  const {git} = request.repository;
  const commitSha = requireContentsSha(request);
  const readme = (request.params.path ? [getPath(request)] : README_DIRECTORIES)
    .flatMap(directory =>
      listDirectory(git, findCommitEntry(git, commitSha, directory)),
    )
    .find(
      entry => entry.type === 'blob' && /^readme(\.\w+)?$/i.test(entry.name),
    );
  sendFile(request, commitSha, requireFound(readme));
});

function readContents(request, response) {
  const {context, repository, query} = request;
  const commitSha = requireContentsSha(request);
  const entry = requireFound(
    findCommitEntry(repository.git, commitSha, getPath(request)),
  );
  if (entry.type !== 'tree') {
    return sendFile(request, commitSha, entry);
  }
  const entries = listDirectory(repository.git, entry)
    .slice(0, MAX_DIRECTORY_ENTRIES)
    .map(child => presentEntry(context, repository, child, query.ref));
  response.json(
    context.mediaType === 'object'
      ? {...presentEntry(context, repository, entry, query.ref), entries}
      : entries,
  );
}

function checkPath(git, commitSha, path) {
  const segments = path.split('/');
  if (segments.some(segment => ['', '.', '..', '.git'].includes(segment))) {
    throw createValidationError(
      'Commit',
      'path',
      'invalid',
      'path contains a malformed path component',
    );
  }
  const isBelowFile =
    commitSha &&
    segments.some(
      (_, index) =>
        findCommitEntry(git, commitSha, segments.slice(0, index).join('/'))
          ?.type === 'blob',
    );
  if (isBelowFile) {
    throw new HttpError(
      422,
      'Sorry, a file exists where you’re trying to create a subdirectory. Choose a new path and try again.',
    );
  }
}

function writeContents(request, response) {
  const {context, repository, method} = request;
  const body = {...request.query, ...request.body};
  const {branch = repository.defaultBranch} = body;
  const path = getPath(request);
  requirePush(context, repository, {branch, paths: [path]});
  requireFields(body, ['message', method === 'PUT' ? 'content' : 'sha']);
  const parentSha = getBranchSha(repository, branch);
  requireFound(
    parentSha || getRefs(repository).size === 0,
    `Branch ${branch} not found`,
  );
  checkPath(repository.git, parentSha, path);
  const existing =
    parentSha && findCommitEntry(repository.git, parentSha, path);
  requireFound(existing || method === 'PUT');
  if (existing) {
    requireFields(body, ['sha']);
    if (existing.sha !== body.sha) {
      throw new HttpError(409, `${path} does not match ${body.sha}`);
    }
  }
  if (method === 'PUT' && !BASE64.test(body.content)) {
    throw new HttpError(422, 'content is not valid Base64');
  }
  const sha = commitFiles(repository, {
    branch,
    message: body.message,
    author: context.viewer.login,
    files: {
      [path]: method === 'PUT' ? Buffer.from(body.content, 'base64') : null,
    },
  });
  const entry = findCommitEntry(repository.git, sha, path);
  response.status(existing ? 200 : 201).json({
    content: entry ? presentEntry(context, repository, entry, branch) : null,
    commit: presentGitCommit(
      context,
      repository,
      readCommit(repository.git, sha),
    ),
  });
}

router
  .route('/repos/:owner/:repo/contents{/*path}')
  .get(readContents)
  .put(writeContents)
  .delete(writeContents);

module.exports = router;
