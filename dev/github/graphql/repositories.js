const {getRole, hasRole} = require('../model/permissions');
const {
  findLatestRelease,
  getLanguages,
  getRefs,
  listRefs,
  listReleases,
} = require('../model/repositories');
const {createActorNode} = require('./actors');
const {createConnection} = require('./connections');
const {findObjectNode, findRefNode} = require('./git_objects');

function createReleaseNode(release) {
  return (
    release && {
      name: release.name,
      tagName: release.tag,
      publishedAt: release.publishedAt,
      createdAt: release.publishedAt,
      isPrerelease: release.isPrerelease,
    }
  );
}

function createRepositoryNode(context, repository) {
  const {mergeMethods, license} = repository;
  return {
    __typename: 'Repository',
    id: `R_${repository.id}`,
    databaseId: repository.id,
    name: repository.name,
    nameWithOwner: repository.fullName,
    url: `${context.webUrl}/${repository.fullName}`,
    owner: () => createActorNode(context, repository.owner.login),
    description: repository.description,
    homepageUrl: repository.homepage,
    stargazerCount: repository.starCount,
    forkCount: repository.forkCount,
    createdAt: repository.createdAt,
    pushedAt: repository.pushedAt,
    updatedAt: repository.pushedAt,
    isArchived: repository.isArchived,
    isPrivate: repository.isPrivate,
    isFork: Boolean(repository.parent),
    isLocked: false,
    isDisabled: false,
    isTemplate: false,
    isEmpty: () => getRefs(repository).size === 0,
    parent: () =>
      repository.parent && createRepositoryNode(context, repository.parent),
    licenseInfo: license && {
      spdxId: license,
      key: license.toLowerCase(),
      name: `${license} License`,
    },
    primaryLanguage: repository.language && {name: repository.language},
    languages: args =>
      createConnection(
        Object.entries(getLanguages(repository)),
        args,
        ([name, size]) => ({name, size}),
      ),
    repositoryTopics: args =>
      createConnection(repository.topics, args, name => ({topic: {name}})),
    latestRelease: () => createReleaseNode(findLatestRelease(repository)),
    releases: args =>
      createConnection(
        listReleases(repository).filter(release => !release.isDraft),
        args,
        createReleaseNode,
      ),
    defaultBranchRef: () =>
      findRefNode(context, repository, repository.defaultBranch),
    ref: ({qualifiedName}) => findRefNode(context, repository, qualifiedName),
    refs: args => {
      const refs = listRefs(repository, args.refPrefix.split('/')[1]).filter(
        ({name}) => name.includes(args.query ?? ''),
      );
      return createConnection(refs, args, ({name}) =>
        findRefNode(context, repository, args.refPrefix + name),
      );
    },
    object: ({expression, oid}) =>
      findObjectNode(context, repository, expression ?? oid),
    hasIssuesEnabled: repository.hasIssues,
    hasPullRequestsEnabled: repository.hasPullRequests,
    issueCreationPolicy: repository.issueCreationPolicy,
    pullRequestCreationPolicy: repository.pullRequestCreationPolicy,
    mergeCommitAllowed: mergeMethods.includes('merge'),
    squashMergeAllowed: mergeMethods.includes('squash'),
    rebaseMergeAllowed: mergeMethods.includes('rebase'),
    deleteBranchOnMerge: false,
    autoMergeAllowed: false,
    forkingAllowed: true,
    viewerDefaultMergeMethod: mergeMethods[0].toUpperCase(),
    viewerPermission: getRole(repository, context.viewer.login)?.toUpperCase(),
    viewerCanAdminister: hasRole(context, repository, 'admin'),
    viewerCanCreateIssues:
      repository.hasIssues &&
      !repository.isArchived &&
      (repository.issueCreationPolicy === 'ALL' ||
        hasRole(context, repository, 'write')),
    viewerHasStarred: context.viewer.stars.has(repository),
  };
}

module.exports = {createRepositoryNode};
