const {formatTimestamp} = require('../time');
const {getBranchSha, getRefs} = require('./repositories');
const {createId} = require('./state');

/** Adds a release, and its tag on the default branch unless it exists or `isDraft` is set. */
function addRelease(state, repository, {assets = [], ...fields}) {
  const release = {
    id: createId(state),
    repository,
    name: fields.tag,
    body: '',
    author: 'maintainer',
    isDraft: false,
    isPrerelease: false,
    publishedAt: formatTimestamp(),
    assets: assets.map(asset => ({
      id: createId(state),
      size: 0,
      downloadCount: 0,
      ...asset,
    })),
    ...fields,
  };
  if (!release.isDraft && !getRefs(repository).has(`tags/${release.tag}`)) {
    getRefs(repository).set(`tags/${release.tag}`, getBranchSha(repository));
  }
  repository.releases.unshift(release);
  return release;
}

function listReleases(repository) {
  // `createHistory` may add releases.
  getRefs(repository);
  return repository.releases;
}

function findLatestRelease(repository) {
  return listReleases(repository).find(
    release => !release.isDraft && !release.isPrerelease,
  );
}

module.exports = {addRelease, findLatestRelease, listReleases};
