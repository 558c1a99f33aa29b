const {hasRole} = require('../model/permissions');
const {buildUrlFields, presentUser} = require('./accounts');

const LINK_NAMES =
  'archive assignees blobs branches collaborators comments commits compare contents contributors deployments downloads events forks git_commits git_refs git_tags hooks issue_comment issue_events issues keys labels languages merges milestones notifications pulls releases stargazers statuses subscribers subscription tags teams trees'.split(
    ' ',
  );

/** Returns a repository's API address as `url` and its page as `htmlUrl`. */
function getRepositoryUrls(context, repository) {
  return {
    url: `${context.apiUrl}/repos/${repository.fullName}`,
    htmlUrl: `${context.webUrl}/${repository.fullName}`,
  };
}

/** Returns `fields` only for the API version that still has them. */
function pickLegacyFields(context, fields) {
  return context.apiVersion === '2022-11-28' ? fields : {};
}

function presentPermissions(context, repository) {
  const roles = {
    admin: 'admin',
    maintain: 'maintain',
    push: 'write',
    triage: 'triage',
    pull: 'read',
  };
  return Object.fromEntries(
    Object.entries(roles).map(([name, role]) => [
      name,
      hasRole(context, repository, role),
    ]),
  );
}

/** Presents the short form that notifications and code search embed. */
function presentMinimalRepository(context, repository) {
  const {url, htmlUrl} = getRepositoryUrls(context, repository);
  return {
    id: repository.id,
    node_id: `R_${repository.id}`,
    name: repository.name,
    full_name: repository.fullName,
    private: repository.isPrivate,
    owner: presentUser(context, repository.owner.login),
    html_url: htmlUrl,
    description: repository.description,
    fork: Boolean(repository.parent),
    url,
    ...buildUrlFields(url, LINK_NAMES),
  };
}

function presentRepository(context, repository) {
  const {htmlUrl} = getRepositoryUrls(context, repository);
  const {license, starCount, forkCount} = repository;
  const openIssueCount = repository.issues.filter(
    issue => issue.state === 'open',
  ).length;
  return {
    ...presentMinimalRepository(context, repository),
    created_at: repository.createdAt,
    updated_at: repository.pushedAt,
    pushed_at: repository.pushedAt,
    git_url: `${htmlUrl}.git`,
    ssh_url: `git@127.0.0.1:${repository.fullName}.git`,
    clone_url: `${htmlUrl}.git`,
    svn_url: htmlUrl,
    mirror_url: null,
    homepage: repository.homepage,
    size: repository.refs?.size || repository.createHistory ? 1840 : 0,
    stargazers_count: starCount,
    watchers_count: starCount,
    watchers: starCount,
    forks_count: forkCount,
    forks: forkCount,
    open_issues_count: openIssueCount,
    open_issues: openIssueCount,
    language: repository.language,
    has_issues: repository.hasIssues,
    has_pull_requests: repository.hasPullRequests,
    pull_request_creation_policy:
      repository.pullRequestCreationPolicy.toLowerCase(),
    has_projects: false,
    has_wiki: false,
    has_pages: false,
    has_discussions: false,
    ...pickLegacyFields(context, {has_downloads: true}),
    archived: repository.isArchived,
    disabled: false,
    allow_forking: true,
    is_template: false,
    license: license && {
      key: license.toLowerCase(),
      name: `${license} License`,
      spdx_id: license,
      url: null,
      node_id: `L_${license}`,
    },
    topics: repository.topics,
    visibility: repository.isPrivate ? 'private' : 'public',
    default_branch: repository.defaultBranch,
    permissions: context.viewer && presentPermissions(context, repository),
  };
}

/** Presents a repository as its own route does. Only writers see the merge settings. */
function presentFullRepository(context, repository) {
  const parent = repository.parent
    ? presentRepository(context, repository.parent)
    : undefined;
  return {
    ...presentRepository(context, repository),
    ...(hasRole(context, repository, 'write') && {
      allow_merge_commit: repository.mergeMethods.includes('merge'),
      allow_squash_merge: repository.mergeMethods.includes('squash'),
      allow_rebase_merge: repository.mergeMethods.includes('rebase'),
    }),
    parent,
    source: parent,
    network_count: repository.forkCount,
    subscribers_count: Math.ceil(repository.starCount / 120),
  };
}

module.exports = {
  getRepositoryUrls,
  pickLegacyFields,
  presentFullRepository,
  presentMinimalRepository,
  presentRepository,
};
