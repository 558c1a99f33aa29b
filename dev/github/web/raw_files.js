const {extname} = require('node:path');
const {Router} = require('express');
const {requireFound} = require('../errors');
const {findCommitEntry} = require('../git/commits');
const {isBinary, readBlob} = require('../git/trees');
const {findRepository, resolveRef} = require('../model/repositories');

const router = Router();

/** A ref can contain slashes, so this tries each split of `segments` into a ref and a path. */
function findFile(repository, segments) {
  return segments
    .map((_, index) => {
      const sha =
        index > 0 && resolveRef(repository, segments.slice(0, index).join('/'));
      return (
        sha &&
        findCommitEntry(repository.git, sha, segments.slice(index).join('/'))
      );
    })
    .find(entry => entry?.type === 'blob');
}

router.get(
  ['/raw/:owner/:repo/*segments', '/:owner/:repo/raw/*segments'],
  ({context, params, query}, response) => {
    const repository = requireFound(
      findRepository(context.state, `${params.owner}/${params.repo}`),
    );
    requireFound(
      !repository.isPrivate || query.token === repository.downloadToken,
    );
    const entry = requireFound(findFile(repository, params.segments));
    const bytes = readBlob(repository.git, entry.sha);
    const extension = extname(entry.name);
    response
      .type(
        isBinary(bytes) || extension === '.svg' ? extension || 'bin' : 'text',
      )
      .send(bytes);
  },
);

module.exports = router;
