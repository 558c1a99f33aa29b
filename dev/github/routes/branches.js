const {Router} = require('express');
const {requireFound} = require('../errors');
const {readCommit} = require('../git/commits');
const {getBranchSha, listRefs} = require('../model/repositories');
const {sendPage} = require('../pagination');
const {presentCommit} = require('../presenters/commits');
const {encodePath} = require('../presenters/contents');
const {getRepositoryUrls} = require('../presenters/repositories');

const router = Router();

router.get('/repos/:owner/:repo/branches', request => {
  const {context, repository} = request;
  const {url} = getRepositoryUrls(context, repository);
  sendPage(request, listRefs(repository, 'heads'), (_, {name, sha}) => ({
    name,
    commit: {sha, url: `${url}/commits/${sha}`},
    protected: name in repository.protectedBranches,
  }));
});

router.get(
  '/repos/:owner/:repo/branches/*name',
  ({context, repository, params}, response) => {
    const name = params.name.join('/');
    const sha = requireFound(
      getBranchSha(repository, name),
      'Branch not found',
    );
    const {url, htmlUrl} = getRepositoryUrls(context, repository);
    const self = `${url}/branches/${encodePath(name)}`;
    const isProtected = name in repository.protectedBranches;
    response.json({
      name,
      commit: presentCommit(
        context,
        repository,
        readCommit(repository.git, sha),
      ),
      _links: {self, html: `${htmlUrl}/tree/${encodePath(name)}`},
      protected: isProtected,
      protection: {enabled: isProtected},
      protection_url: `${self}/protection`,
    });
  },
);

router.get('/repos/:owner/:repo/tags', request => {
  const {url} = getRepositoryUrls(request.context, request.repository);
  sendPage(
    request,
    listRefs(request.repository, 'tags').reverse(),
    (_, {name, sha}) => ({
      name,
      node_id: `REF_${sha}`,
      commit: {sha, url: `${url}/commits/${sha}`},
      zipball_url: `${url}/zipball/${encodePath(name)}`,
      tarball_url: `${url}/tarball/${encodePath(name)}`,
    }),
  );
});

module.exports = router;
