const {Router} = require('express');
const {HttpError, requireFields, requireFound} = require('../errors');
const {findCommitEntry, readCommit, writeCommit} = require('../git/commits');
const {
  MODES,
  editTree,
  findEntry,
  listEntries,
  readBlob,
} = require('../git/trees');
const {createSignature} = require('../model/accounts');
const {requirePush} = require('../model/permissions');
const {resolveRef} = require('../model/repositories');
const {presentGitCommit} = require('../presenters/commits');
const {encodeContent} = require('../presenters/contents');
const {getRepositoryUrls} = require('../presenters/repositories');
const {refuseEmptyRepository} = require('../requests');

const MAX_TREE_ENTRIES = 100000;
const router = Router();

function buildObjectUrl({context, repository}, type, sha) {
  return `${getRepositoryUrls(context, repository).url}/git/${type}s/${sha}`;
}

/** Resolves a tree sha, a ref or `ref:path` to a tree sha, or undefined. */
function resolveTree(repository, expression) {
  if (repository.git.getType(expression) === 'tree') {
    return expression;
  }
  const [ref, ...pathParts] = expression.split(':');
  const commitSha = resolveRef(repository, ref);
  const entry =
    commitSha &&
    findCommitEntry(repository.git, commitSha, pathParts.join(':'));
  return entry?.type === 'tree' ? entry.sha : undefined;
}

function presentTree(request, treeSha) {
  const {git} = request.repository;
  const entries = listEntries(git, treeSha, {
    isRecursive: 'recursive' in request.query,
  });
  return {
    sha: treeSha,
    url: buildObjectUrl(request, 'tree', treeSha),
    truncated: entries.length > MAX_TREE_ENTRIES,
    tree: entries.slice(0, MAX_TREE_ENTRIES).map(({path, mode, type, sha}) => ({
      path,
      mode,
      type,
      sha,
      size: type === 'blob' ? readBlob(git, sha).length : undefined,
      url: type === 'commit' ? undefined : buildObjectUrl(request, type, sha),
    })),
  };
}

function createTreeChange(git, baseSha, {path, mode, sha, content}) {
  if (!Object.values(MODES).includes(mode)) {
    throw new HttpError(422, 'Must supply a valid tree.mode');
  }
  if ((sha === undefined) === (content === undefined)) {
    throw new HttpError(
      422,
      'Must supply either tree.sha or tree.content. Request will be rejected if both are present.',
    );
  }
  if (sha === null && !(baseSha && findEntry(git, baseSha, path))) {
    throw new HttpError(422, 'GitRPC::BadObjectState');
  }
  if (sha && mode !== MODES.submodule && !git.getType(sha)) {
    throw new HttpError(422, `tree.sha ${sha} is not a valid blob`);
  }
  return {
    path,
    mode,
    sha:
      content === undefined
        ? sha
        : git.writeObject('blob', Buffer.from(content)),
  };
}

router.use(
  '/repos/:owner/:repo/git',
  ({context, repository, method}, response, next) => {
    if (method !== 'GET') {
      requirePush(context, repository);
    }
    refuseEmptyRepository(repository);
    next();
  },
);

router.get('/repos/:owner/:repo/git/blobs/:sha', (request, response) => {
  const {
    context,
    repository: {git},
    params: {sha},
  } = request;
  requireFound(git.getType(sha) === 'blob');
  const bytes = readBlob(git, sha);
  if (context.mediaType === 'raw') {
    return response.type('application/vnd.github.raw').send(bytes);
  }
  response.json({
    sha,
    node_id: `B_${sha}`,
    size: bytes.length,
    url: buildObjectUrl(request, 'blob', sha),
    content: encodeContent(bytes),
    encoding: 'base64',
  });
});

router.post('/repos/:owner/:repo/git/blobs', (request, response) => {
  const {repository, body} = request;
  requireFields(body, ['content']);
  const sha = repository.git.writeObject(
    'blob',
    Buffer.from(body.content, body.encoding ?? 'utf-8'),
  );
  response.status(201).json({sha, url: buildObjectUrl(request, 'blob', sha)});
});

router.get('/repos/:owner/:repo/git/trees/*expression', (request, response) => {
  response.json(
    presentTree(
      request,
      requireFound(
        resolveTree(request.repository, request.params.expression.join('/')),
      ),
    ),
  );
});

router.post('/repos/:owner/:repo/git/trees', (request, response) => {
  const {context, repository, body} = request;
  requireFields(body, ['tree']);
  requirePush(context, repository, {paths: body.tree.map(entry => entry.path)});
  const baseSha = body.base_tree && resolveTree(repository, body.base_tree);
  if (body.base_tree && !baseSha) {
    throw new HttpError(422, 'base_tree is not a valid tree oid');
  }
  const changes = body.tree.map(entry =>
    createTreeChange(repository.git, baseSha, entry),
  );
  response
    .status(201)
    .json(presentTree(request, editTree(repository.git, baseSha, changes)));
});

router.get(
  '/repos/:owner/:repo/git/commits/:sha',
  ({context, repository, params}, response) => {
    requireFound(repository.git.getType(params.sha) === 'commit');
    response.json(
      presentGitCommit(
        context,
        repository,
        readCommit(repository.git, params.sha),
      ),
    );
  },
);

router.post(
  '/repos/:owner/:repo/git/commits',
  ({context, repository, body}, response) => {
    requireFields(body, ['message', 'tree']);
    const {git} = repository;
    const {tree, message, parents = []} = body;
    if (git.getType(tree) !== 'tree') {
      throw new HttpError(422, 'Tree SHA does not exist');
    }
    if (parents.some(parent => git.getType(parent) !== 'commit')) {
      throw new HttpError(
        422,
        'Parent SHA does not exist or is not a commit object',
      );
    }
    const sha = writeCommit(git, {
      tree,
      message,
      parents,
      author: {...createSignature(context.viewer.login), ...body.author},
    });
    response
      .status(201)
      .json(presentGitCommit(context, repository, readCommit(git, sha)));
  },
);

module.exports = router;
