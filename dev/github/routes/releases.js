const {Router} = require('express');
const {requireFound} = require('../errors');
const {presentBody} = require('../markdown');
const {hasRole} = require('../model/permissions');
const {findLatestRelease, listReleases} = require('../model/releases');
const {sendPage} = require('../pagination');
const {presentUser} = require('../presenters/accounts');
const {encodePath} = require('../presenters/contents');
const {getRepositoryUrls} = require('../presenters/repositories');
const {requireById} = require('../requests');

const router = Router();

function presentRelease(context, release) {
  const {url, htmlUrl} = getRepositoryUrls(context, release.repository);
  const tagPath = encodePath(release.tag);
  const author = presentUser(context, release.author);
  return {
    id: release.id,
    node_id: `RE_${release.id}`,
    url: `${url}/releases/${release.id}`,
    html_url: `${htmlUrl}/releases/tag/${tagPath}`,
    assets_url: `${url}/releases/${release.id}/assets`,
    upload_url: `${url}/releases/${release.id}/assets`,
    tarball_url: `${url}/tarball/${tagPath}`,
    zipball_url: `${url}/zipball/${tagPath}`,
    tag_name: release.tag,
    target_commitish: release.repository.defaultBranch,
    name: release.name,
    author,
    draft: release.isDraft,
    prerelease: release.isPrerelease,
    created_at: release.publishedAt,
    published_at: release.isDraft ? null : release.publishedAt,
    ...presentBody(context, release.body),
    assets: release.assets.map(({id, name, size, downloadCount}) => ({
      id,
      node_id: `RA_${id}`,
      url: `${url}/releases/assets/${id}`,
      name,
      label: null,
      size,
      digest: null,
      state: 'uploaded',
      content_type: 'application/octet-stream',
      download_count: downloadCount,
      uploader: author,
      browser_download_url: `${htmlUrl}/releases/download/${tagPath}/${encodePath(name)}`,
      created_at: release.publishedAt,
      updated_at: release.publishedAt,
    })),
  };
}

function listVisibleReleases({context, repository}) {
  return listReleases(repository).filter(
    release => !release.isDraft || hasRole(context, repository, 'write'),
  );
}

router.get('/repos/:owner/:repo/releases', request => {
  sendPage(request, listVisibleReleases(request), presentRelease);
});

router.get(
  '/repos/:owner/:repo/releases/latest',
  ({context, repository}, response) => {
    response.json(
      presentRelease(context, requireFound(findLatestRelease(repository))),
    );
  },
);

router.get(
  '/repos/:owner/:repo/releases/tags/*tag',
  ({context, repository, params}, response) => {
    const release = listReleases(repository).find(
      ({tag, isDraft}) => !isDraft && tag === params.tag.join('/'),
    );
    response.json(presentRelease(context, requireFound(release)));
  },
);

router.get('/repos/:owner/:repo/releases/:id', (request, response) => {
  response.json(
    presentRelease(
      request.context,
      requireById(listVisibleReleases(request), request.params.id),
    ),
  );
});

module.exports = router;
