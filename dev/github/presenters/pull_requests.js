const {sumBy} = require('../collections');
const {
  getBaseSha,
  listPullCommits,
  listPullFiles,
  readMergeState,
} = require('../model/pull_requests');
const {canSeeReview, listReviewComments} = require('../model/reviews');
const {getOriginalHunk, locateThread} = require('../model/thread_anchors');
const {presentTeam, presentUser} = require('./accounts');
const {
  getIssueUrls,
  presentAuthoredFields,
  presentIssueFields,
  presentReactionCounts,
} = require('./issues');
const {
  getRepositoryUrls,
  pickLegacyFields,
  presentFullRepository,
} = require('./repositories');

function presentLinks(urls) {
  return Object.fromEntries(
    Object.entries(urls).map(([name, href]) => [name, {href}]),
  );
}

function presentBranch(context, repository, ownerLogin, ref, sha) {
  return {
    label: `${ownerLogin}:${ref}`,
    ref,
    sha,
    user: presentUser(context, ownerLogin),
    repo: repository && presentFullRepository(context, repository),
  };
}

/** Presents a pull request as lists do, without its size and merge state. */
function presentPull(context, pull) {
  const {repository} = pull;
  const {issueUrl, pullUrl, htmlUrl} = getIssueUrls(context, pull);
  const {url} = getRepositoryUrls(context, repository);
  const links = {
    issue: issueUrl,
    html: htmlUrl,
    comments: `${issueUrl}/comments`,
    commits: `${pullUrl}/commits`,
    review_comments: `${pullUrl}/comments`,
    review_comment: `${url}/pulls/comments{/number}`,
    statuses: `${url}/statuses/${pull.headSha}`,
  };
  return {
    ...presentIssueFields(context, pull),
    ...Object.fromEntries(
      Object.entries(links).map(([name, href]) => [`${name}_url`, href]),
    ),
    url: pullUrl,
    diff_url: `${htmlUrl}.diff`,
    patch_url: `${htmlUrl}.patch`,
    _links: presentLinks({self: pullUrl, ...links}),
    head: presentBranch(
      context,
      pull.headRepository,
      pull.headOwnerLogin,
      pull.headRef,
      pull.headSha,
    ),
    base: presentBranch(
      context,
      repository,
      repository.owner.login,
      pull.baseRef,
      getBaseSha(pull),
    ),
    requested_reviewers: pull.requestedReviewers.map(login =>
      presentUser(context, login),
    ),
    requested_teams: pull.requestedTeams.map(slug =>
      presentTeam(context, repository.owner, slug),
    ),
    merged_at: pull.mergedAt,
    auto_merge: null,
    ...pickLegacyFields(context, {merge_commit_sha: pull.mergeCommitSha}),
  };
}

function measurePull(pull) {
  const files = listPullFiles(pull);
  return {
    additions: sumBy(files, file => file.additions),
    deletions: sumBy(files, file => file.deletions),
    fileCount: files.length,
  };
}

function presentFullPull(context, pull) {
  const {additions, deletions, fileCount} = measurePull(pull);
  const mergeState = readMergeState(pull);
  const mergeable = mergeState === 'UNKNOWN' ? null : mergeState !== 'DIRTY';
  return {
    ...presentPull(context, pull),
    merged: Boolean(pull.mergedAt),
    merged_by: presentUser(context, pull.mergedBy),
    mergeable,
    rebaseable: mergeable,
    mergeable_state: mergeState.toLowerCase(),
    maintainer_can_modify: pull.maintainerCanModify,
    comments: pull.comments.length,
    review_comments: listReviewComments(pull).filter(comment =>
      canSeeReview(context, comment.review),
    ).length,
    commits: listPullCommits(pull).length,
    additions,
    deletions,
    changed_files: fileCount,
  };
}

function presentReview(context, review) {
  const {pullUrl, htmlUrl} = getIssueUrls(context, review.pull);
  const html = `${htmlUrl}#pullrequestreview-${review.id}`;
  return {
    id: review.id,
    node_id: `PRR_${review.id}`,
    state: review.state,
    commit_id: review.commitSha,
    submitted_at: review.submittedAt,
    ...presentAuthoredFields(context, review.pull.repository, review),
    html_url: html,
    pull_request_url: pullUrl,
    _links: presentLinks({html, pull_request: pullUrl}),
  };
}

function presentReviewComment(context, comment) {
  const {id, thread} = comment;
  const {
    pull,
    comments: [firstComment],
  } = thread;
  const {pullUrl, htmlUrl} = getIssueUrls(context, pull);
  const url = `${getRepositoryUrls(context, pull.repository).url}/pulls/comments/${id}`;
  const html = `${htmlUrl}#discussion_r${id}`;
  const {line, startLine, isOutdated} = locateThread(thread);
  const hunk = getOriginalHunk(thread);
  return {
    id,
    node_id: `PRRC_${id}`,
    url,
    html_url: html,
    pull_request_url: pullUrl,
    _links: presentLinks({self: url, html, pull_request: pullUrl}),
    pull_request_review_id: comment.review.id,
    in_reply_to_id: comment === firstComment ? undefined : firstComment.id,
    ...presentAuthoredFields(context, pull.repository, comment),
    created_at: comment.createdAt,
    updated_at: comment.updatedAt,
    reactions: presentReactionCounts(url, comment),
    path: thread.path,
    diff_hunk: hunk.text,
    subject_type: thread.subjectType,
    commit_id: isOutdated ? thread.commitSha : pull.headSha,
    original_commit_id: thread.commitSha,
    original_position: hunk.position,
    line,
    original_line: thread.line,
    side: thread.side,
    start_line: startLine,
    original_start_line: thread.startLine,
    start_side: thread.startSide,
  };
}

module.exports = {
  measurePull,
  presentFullPull,
  presentPull,
  presentReview,
  presentReviewComment,
};
