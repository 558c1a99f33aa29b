const {Router} = require('express');
const {HttpError, requireFields, requireFound} = require('../errors');
const {isAncestor} = require('../git/commits');
const {requirePush} = require('../model/permissions');
const {getRefs, updateRef} = require('../model/repositories');
const {encodePath} = require('../presenters/contents');
const {getRepositoryUrls} = require('../presenters/repositories');

// The checks that every `git/` route shares are in git_objects.js.
const router = Router();

function presentRef({context, repository}, ref) {
  const {url} = getRepositoryUrls(context, repository);
  const sha = requireFound(getRefs(repository).get(ref));
  return {
    ref: `refs/${ref}`,
    node_id: `REF_${repository.id}_${ref}`,
    url: `${url}/git/refs/${encodePath(ref)}`,
    object: {sha, type: 'commit', url: `${url}/git/commits/${sha}`},
  };
}

function checkTarget({repository, body}) {
  requireFields(body, ['sha']);
  if (repository.git.getType(body.sha) !== 'commit') {
    throw new HttpError(422, 'Object does not exist');
  }
}

function requireWritableRef({context, repository, params}) {
  const ref = params.ref.join('/');
  if (!getRefs(repository).has(ref)) {
    throw new HttpError(422, 'Reference does not exist');
  }
  requirePush(context, repository, {branch: ref.replace(/^heads\//, '')});
  return ref;
}

router.get(
  ['/repos/:owner/:repo/git/ref/*ref', '/repos/:owner/:repo/git/refs/*ref'],
  (request, response) => {
    response.json(presentRef(request, request.params.ref.join('/')));
  },
);

router.get(
  '/repos/:owner/:repo/git/matching-refs/*prefix',
  (request, response) => {
    const refs = Array.from(getRefs(request.repository).keys()).filter(ref =>
      ref.startsWith(request.params.prefix.join('/')),
    );
    response.json(refs.sort().map(ref => presentRef(request, ref)));
  },
);

router.post('/repos/:owner/:repo/git/refs', (request, response) => {
  const {repository, body} = request;
  requireFields(body, ['ref']);
  checkTarget(request);
  const isValidName =
    /^refs\/[^/]+\/./.test(body.ref) &&
    repository.git.runGit(['check-ref-format', body.ref], {
      allowedStatuses: [0, 1],
    }).status === 0;
  if (!isValidName) {
    throw new HttpError(422, `${body.ref} is not a valid ref name.`);
  }
  const ref = body.ref.replace('refs/', '');
  const refs = Array.from(getRefs(repository).keys());
  if (refs.includes(ref)) {
    throw new HttpError(422, 'Reference already exists');
  }
  if (
    refs.some(
      other => other.startsWith(`${ref}/`) || ref.startsWith(`${other}/`),
    )
  ) {
    throw new HttpError(422, 'Reference update failed');
  }
  updateRef(repository, ref, body.sha);
  response.status(201).json(presentRef(request, ref));
});

router
  .route('/repos/:owner/:repo/git/refs/*ref')
  .patch((request, response) => {
    const {repository, body} = request;
    const ref = requireWritableRef(request);
    checkTarget(request);
    if (
      !body.force &&
      !isAncestor(repository.git, getRefs(repository).get(ref), body.sha)
    ) {
      throw new HttpError(422, 'Update is not a fast forward');
    }
    updateRef(repository, ref, body.sha);
    response.json(presentRef(request, ref));
  })
  .delete((request, response) => {
    const ref = requireWritableRef(request);
    if (ref === `heads/${request.repository.defaultBranch}`) {
      throw new HttpError(422, 'Cannot delete the default branch');
    }
    getRefs(request.repository).delete(ref);
    response.status(204).end();
  });

module.exports = router;
