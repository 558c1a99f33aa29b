const {Router} = require('express');
const {sortBy} = require('../collections');
const {HttpError} = require('../errors');
const {readCommit} = require('../git/commits');
const {isBinary, listEntries, readBlob} = require('../git/trees');
const {hasLabel, matchesFilter, sortIssues} = require('../model/issue_queries');
const {canRead, requireViewer} = require('../model/permissions');
const {getBranchSha, listRepositories} = require('../model/repositories');
const {paginate} = require('../pagination');
const {presentEntry} = require('../presenters/contents');
const {presentIssue} = require('../presenters/issues');
const {
  presentMinimalRepository,
  presentRepository,
} = require('../presenters/repositories');
const {
  containsTerms,
  listTextMatches,
  matchesQualifiers,
  parseQuery,
  refuseQuery,
} = require('../search_query');

const MAX_RESULTS = 1000;
const MAX_CODE_BYTES = 384 * 1024;
const ISSUE_TYPES = ['issue', 'pr', 'pull-request'];
const router = Router();

const matchesOwner = (repository, login) =>
  repository.owner.login.toLowerCase() === login;
const REPOSITORY_MATCHERS = {
  repo: (repository, fullName) =>
    repository.fullName.toLowerCase() === fullName,
  user: matchesOwner,
  org: matchesOwner,
  language: (repository, language) =>
    repository.language?.toLowerCase() === language,
  topic: (repository, topic) => repository.topics.includes(topic),
};
const FILE_MATCHERS = {
  path: (entry, path) =>
    entry.path.toLowerCase().startsWith(path.replace(/^\//, '')),
  filename: (entry, name) => entry.name.toLowerCase().includes(name),
  extension: (entry, extension) =>
    entry.name.toLowerCase().endsWith(`.${extension}`),
};

function matchesKind(issue, kind) {
  return {
    issue: !issue.isPull,
    pr: issue.isPull,
    'pull-request': issue.isPull,
    open: issue.state === 'open',
    closed: issue.state === 'closed',
    merged: issue.mergedAt,
    unmerged: !issue.mergedAt,
    draft: issue.isDraft,
  }[kind];
}

function createIssueMatchers({viewer}) {
  const matchLogins = getLogins => (issue, login) =>
    matchesFilter(
      getLogins(issue),
      login === '@me' ? (viewer?.login ?? login) : login,
    );
  return {
    is: matchesKind,
    type: matchesKind,
    state: matchesKind,
    label: hasLabel,
    author: matchLogins(issue => [issue.author]),
    assignee: matchLogins(issue => issue.assignees),
    'review-requested': matchLogins(issue => issue.requestedReviewers ?? []),
    no: (issue, field) =>
      ({
        label: issue.labels.length === 0,
        assignee: issue.assignees.length === 0,
        milestone: !issue.milestone,
      })[field],
  };
}

function listSearchedRepositories(context, qualifiers) {
  const repositories = listRepositories(context.state).filter(repository =>
    canRead(context, repository),
  );
  if (
    qualifiers.some(
      ({name, value}) =>
        name === 'repo' &&
        !repositories.some(repository =>
          REPOSITORY_MATCHERS.repo(repository, value),
        ),
    )
  ) {
    refuseQuery(
      'The listed users and repositories cannot be searched either because the resources do not exist or you do not have permission to view them.',
    );
  }
  return repositories.filter(repository =>
    matchesQualifiers(repository, qualifiers, REPOSITORY_MATCHERS),
  );
}

function sendResults(
  request,
  results,
  {present, objectType, getTexts, terms, searchType},
) {
  const {
    context,
    query: {page = 1, per_page: pageSize = 30},
  } = request;
  if ((page - 1) * pageSize >= MAX_RESULTS) {
    throw new HttpError(
      422,
      `Only the first ${MAX_RESULTS} search results are available`,
    );
  }
  const items = paginate(request, results.slice(0, MAX_RESULTS)).map(result => {
    const item = present(context, result);
    return {
      ...item,
      score: 1,
      text_matches:
        context.mediaType === 'text-match'
          ? listTextMatches(objectType, item.url, getTexts(result), terms)
          : undefined,
    };
  });
  request.res.set('Cache-Control', 'no-cache').json({
    total_count: results.length,
    search_type: searchType,
    incomplete_results: Boolean(context.hasIncompleteResults),
    items,
  });
}

router.get('/search/repositories', request => {
  const {context, query} = request;
  const {terms, qualifiers} = parseQuery(query.q);
  const repositories = listSearchedRepositories(context, qualifiers).filter(
    ({fullName, description, topics, parent}) =>
      !parent &&
      containsTerms([fullName, description, ...topics].join(' '), terms),
  );
  const sortField =
    {updated: 'pushedAt', forks: 'forkCount'}[query.sort] ?? 'starCount';
  sendResults(
    request,
    sortBy(
      repositories,
      repository => repository[sortField],
      query.order ?? 'desc',
    ),
    {
      present: presentRepository,
      objectType: 'Repository',
      getTexts: ({name, description}) => ({name, description}),
      terms,
    },
  );
});

router.get('/search/issues', request => {
  const {context, query} = request;
  const {terms, qualifiers} = parseQuery(query.q);
  if (
    !qualifiers.some(
      ({name, value}) =>
        ['is', 'type'].includes(name) && ISSUE_TYPES.includes(value),
    )
  ) {
    throw new HttpError(
      422,
      "Query must include 'is:issue' or 'is:pull-request'",
    );
  }
  const matchers = createIssueMatchers(context);
  const issues = listSearchedRepositories(context, qualifiers)
    .flatMap(repository => repository.issues)
    .filter(
      issue =>
        matchesQualifiers(issue, qualifiers, matchers) &&
        containsTerms(
          [
            issue.title,
            issue.body,
            ...issue.comments.map(comment => comment.body),
          ].join('\n'),
          terms,
        ),
    );
  sendResults(request, sortIssues(issues, query.sort, query.order), {
    present: (_, issue) =>
      presentIssue(context, {...issue, body: issue.body ?? ''}),
    objectType: 'Issue',
    searchType: 'lexical',
    getTexts: ({title, body}) => ({title, body}),
    terms,
  });
});

function listIndexedFiles(repository) {
  const {git} = repository;
  const commitSha =
    !repository.isArchived && !repository.parent && getBranchSha(repository);
  const entries = commitSha
    ? listEntries(git, readCommit(git, commitSha).tree, {isRecursive: true})
    : [];
  return entries
    .filter(entry => entry.type === 'blob')
    .map(entry => ({
      repository,
      commitSha,
      entry,
      bytes: readBlob(git, entry.sha),
    }))
    .filter(({bytes}) => bytes.length < MAX_CODE_BYTES && !isBinary(bytes));
}

function presentFileResult(context, {repository, commitSha, entry}) {
  const {name, path, sha, url, git_url, html_url} = presentEntry(
    context,
    repository,
    entry,
    commitSha,
  );
  return {
    name,
    path,
    sha,
    url,
    git_url,
    html_url,
    repository: presentMinimalRepository(context, repository),
  };
}

router.get('/search/code', request => {
  const {context, query} = request;
  requireViewer(context);
  const {terms: rawTerms, qualifiers} = parseQuery(query.q);
  const terms = rawTerms
    .flatMap(term => term.split(/[\s.,:;/\\`'"=*!?#$&+^|~<>(){}[\]@]+/))
    .filter(Boolean);
  if (terms.length === 0 && !qualifiers.some(({name}) => name === 'filename')) {
    refuseQuery('Search text is required when searching source code.');
  }
  const files = listSearchedRepositories(context, qualifiers)
    .flatMap(listIndexedFiles)
    .filter(
      ({entry, bytes}) =>
        matchesQualifiers(entry, qualifiers, FILE_MATCHERS) &&
        containsTerms(bytes.toString(), terms),
    );
  sendResults(request, files, {
    present: presentFileResult,
    objectType: 'FileContent',
    getTexts: ({bytes}) => ({content: bytes.toString()}),
    terms,
  });
});

module.exports = router;
