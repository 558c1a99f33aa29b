import {removeRefNamespace} from './refs';
import {decodeUrlPart} from './urls';

const PUBLIC_ORIGIN =
  /^(?:https?|starwake):\/\/(?:www\.)?github\.com(?=[/?#]|$)/i;
const LOGIN = /^[a-z\d][\w-]{0,38}$/i;
const REPOSITORY_NAME = /^(?!\.\.?$)[\w.-]{1,100}$/;
const NUMBER = /^[1-9]\d{0,9}$/;
const SHA = /^[\da-f]{7,40}$/i;

// First path segments that are GitHub's own pages rather than accounts.
const RESERVED_NAMES = new Set(
  `about account advisories apps assets blog business careers codespaces
  collections contact copilot customer-stories dashboard discussions education
  enterprise enterprises events explore features gist git-guides github-copilot
  home import issues join login logout marketplace mcp mobile models new
  nonprofit notifications open-source organizations orgs partners premium-support
  pricing projects pulls readme repos resources search security sessions settings
  signup site sitemap solutions spark sponsors sso stars team topics trending
  trust-center user-attachments users watching why-github`.split(/\s+/),
);

const PULL_REQUEST_TABS = new Map([
  ['files', 'files'],
  ['changes', 'files'],
  ['commits', 'commits'],
]);

function createRoute(name, params) {
  return {name, params};
}

function getCommentId(fragment) {
  const id = fragment.match(/^issuecomment-(\d+)$/)?.[1];
  return id && Number(id);
}

function getRefAndPath(segments) {
  return removeRefNamespace(segments.join('/'));
}

function getLineNumber(fragment) {
  const line = fragment.match(/^L([1-9]\d*)(C\d+)?(-L?\d+(C\d+)?)?$/)?.[1];
  return line && Number(line);
}

function getRepositoryRoute({fragment}) {
  return createRoute('Repository', {anchor: fragment || undefined});
}

function getPathRoute({segments, query, fragment}) {
  if (segments.length === 0 || /(^|&)raw=/.test(query)) {
    return null;
  }
  const line = getLineNumber(fragment);
  return createRoute('Path', {
    refAndPath: getRefAndPath(segments),
    ...(line ? {line} : fragment && {anchor: fragment}),
  });
}

function getBlameRoute({segments, fragment}) {
  return segments.length > 1
    ? createRoute('Blame', {
        refAndPath: getRefAndPath(segments),
        line: getLineNumber(fragment),
      })
    : null;
}

function getCommitListRoute({segments}) {
  return segments.length > 1
    ? createRoute('FileHistory', {refAndPath: getRefAndPath(segments)})
    : createRoute('Repository', {tab: 'commits', ref: segments[0]});
}

function getCommitRoute({segments}) {
  const sha = segments.join('/');
  return SHA.test(sha) ? createRoute('Commit', {sha}) : null;
}

function getReleaseRoute({segments}) {
  const [page, ...tagSegments] = segments;
  if (page === undefined) {
    return createRoute('Repository', {tab: 'releases'});
  }
  if (page === 'tag' && tagSegments.length > 0) {
    return createRoute('Release', {tag: tagSegments.join('/')});
  }
  return segments.join('/') === 'latest' ? createRoute('Release', {}) : null;
}

// A query filters a list or prefills a form, which only the website can do.
function getIssueRoute({segments, query, fragment}) {
  const page = segments.join('/');
  if (NUMBER.test(page)) {
    const commentId = getCommentId(fragment);
    return createRoute('Issue', {number: Number(page), commentId});
  }
  if (query) {
    return null;
  }
  if (page === '') {
    return createRoute('Repository', {tab: 'issues'});
  }
  return ['new', 'new/choose'].includes(page)
    ? createRoute('NewIssue', {})
    : null;
}

function getPullRequestListRoute({segments, query}) {
  return segments.length === 0 && !query
    ? createRoute('Repository', {tab: 'pulls'})
    : null;
}

function getPullRequestRoute({segments, fragment}) {
  const [number = '', page, ...rest] = segments;
  if (number === 'new' && page) {
    return createRoute('NewPullRequest', {head: segments.slice(1).join('/')});
  }
  if (!NUMBER.test(number) || (page && !PULL_REQUEST_TABS.has(page))) {
    return null;
  }
  if (page === 'commits' && rest.length > 0) {
    return getCommitRoute({segments: rest});
  }
  const isReviewComment = fragment.startsWith('discussion_r');
  return createRoute('PullRequest', {
    number: Number(number),
    tab: isReviewComment ? 'files' : PULL_REQUEST_TABS.get(page),
    commentId: getCommentId(fragment),
  });
}

const REPOSITORY_PAGES = new Map([
  [undefined, getRepositoryRoute],
  ['tree', getPathRoute],
  ['blob', getPathRoute],
  ['blame', getBlameRoute],
  ['commits', getCommitListRoute],
  ['commit', getCommitRoute],
  ['releases', getReleaseRoute],
  ['issues', getIssueRoute],
  ['pulls', getPullRequestListRoute],
  ['pull', getPullRequestRoute],
]);

function isLogin(name = '') {
  return LOGIN.test(name) && !RESERVED_NAMES.has(name.toLowerCase());
}

/** Returns the part of `url` after GitHub's origin, or null for another origin. */
function removeOrigin(url, githubWebUrl) {
  if (url.startsWith(`${githubWebUrl}/`)) {
    return url.slice(githubWebUrl.length);
  }
  return PUBLIC_ORIGIN.test(url) ? url.replace(PUBLIC_ORIGIN, '') : null;
}

/** Returns the `{name, params}` of the screen that shows `url`, or null. */
export function getRouteForUrl(url, githubWebUrl) {
  const location = removeOrigin(url, githubWebUrl);
  if (location === null) {
    return null;
  }
  const [, path, query, fragment] = location.match(/^([^?#]*)\??([^#]*)#?(.*)/);
  const allSegments = path.split('/').filter(Boolean).map(decodeUrlPart);
  if (allSegments.some(segment => /(^|\/)\.\.?(\/|$)/.test(segment))) {
    return null;
  }
  const [owner, name, page, ...segments] = allSegments;
  if (owner === 'orgs' && isLogin(name) && page === undefined) {
    return createRoute('User', {login: name});
  }
  if (!isLogin(owner)) {
    return null;
  }
  if (name === undefined) {
    return createRoute('User', {login: owner});
  }
  const repositoryName = name.replace(/\.git$/i, '');
  const route =
    REPOSITORY_NAME.test(repositoryName) &&
    REPOSITORY_PAGES.get(page)?.({
      segments,
      query,
      fragment: decodeUrlPart(fragment),
    });
  const repoFullName = `${owner}/${repositoryName}`;
  return route
    ? createRoute(route.name, {repoFullName, ...route.params})
    : null;
}

/**
 * Returns the GitHub URL that typed `text` stands for, or null. It accepts a URL with
 * or without a scheme, an SSH clone address, `owner/name`, `owner/name#12`,
 * `owner/name#section` and `@login`.
 */
export function getUrlForReference(text, githubWebUrl) {
  const url = text
    .trim()
    .replace(/^git@github\.com:/i, 'https://github.com/')
    .replace(/^(?=(www\.)?github\.com\/)/i, 'https://')
    .replace(/^@([\w-]+)$/, `${githubWebUrl}/$1`)
    .replace(/^([\w-]+\/[\w.-]+)\/?$/, `${githubWebUrl}/$1`)
    .replace(/^([\w-]+\/[\w.-]+)#(\d+)$/, `${githubWebUrl}/$1/issues/$2`)
    .replace(/^[\w-]+\/[\w.-]+#\S+$/, `${githubWebUrl}/$&`);
  return removeOrigin(url, githubWebUrl) === null ? null : url;
}
