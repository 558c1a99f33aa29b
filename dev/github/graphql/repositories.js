const {requireFound} = require('../errors');
const {sortIssues} = require('../model/issue_queries');
const {findIssue} = require('../model/issues');
const {getRole, hasRole, listCollaborators} = require('../model/permissions');
const {findLatestRelease, listReleases} = require('../model/releases');
const {getLanguages, getRefs, listRefs} = require('../model/repositories');
const {createActorNode} = require('./actors');
const {createConnection} = require('./connections');
const {findObjectNode, findRefNode} = require('./git_objects');
const {createIssueNode, createLabelNode} = require('./issues');
const {createPullNode} = require('./pull_requests');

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

function createIssueOrPullNode(context, issue) {
  return issue.isPull
    ? createPullNode(context, issue, createRepositoryNode)
    : {
        ...createIssueNode(context, issue),
        repository: () => createRepositoryNode(context, issue.repository),
      };
}

function createIssueFields(context, repository) {
  function requireNode(number, typeName, isPull) {
    const issue = findIssue(repository, number);
    requireFound(
      issue && (isPull ?? issue.isPull) === issue.isPull,
      `Could not resolve to ${typeName} with the number of ${number}.`,
    );
    return createIssueOrPullNode(context, issue);
  }

  function listNodes(args, isPull) {
    const issues = repository.issues.filter(
      issue =>
        issue.isPull === isPull &&
        (args.states?.includes(
          issue.mergedAt ? 'MERGED' : issue.state.toUpperCase(),
        ) ??
          true),
    );
    const {field = 'CREATED_AT', direction = 'ASC'} = args.orderBy ?? {};
    return createConnection(
      sortIssues(
        issues,
        field.replace('_AT', '').toLowerCase(),
        direction.toLowerCase(),
      ),
      args,
      issue => createIssueOrPullNode(context, issue),
    );
  }

  return {
    issue: ({number}) => requireNode(number, 'an Issue', false),
    pullRequest: ({number}) => requireNode(number, 'a PullRequest', true),
    issueOrPullRequest: ({number}) =>
      requireNode(number, 'an issue or pull request'),
    issues: args => listNodes(args, false),
    pullRequests: args => listNodes(args, true),
    labels: args => createConnection(repository.labels, args, createLabelNode),
    assignableUsers: args =>
      createConnection(listCollaborators(repository), args, login =>
        createActorNode(context, login),
      ),
  };
}

function createRepositoryNode(context, repository) {
  const {mergeMethods, license} = repository;
  return {
    ...createIssueFields(context, repository),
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

module.exports = {createIssueOrPullNode, createRepositoryNode};
