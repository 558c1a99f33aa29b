const {Router} = require('express');
const {sortBy} = require('../collections');
const {listPullCommits} = require('../model/pull_requests');
const {sendPage} = require('../pagination');
const {presentUser} = require('../presenters/accounts');
const {presentGitCommit} = require('../presenters/commits');
const {presentComment, presentIssue} = require('../presenters/issues');
const {presentReview} = require('../presenters/pull_requests');
const {getRepositoryUrls} = require('../presenters/repositories');
const {requireIssue} = require('../requests');

const USER_FIELDS = [
  'assignee',
  'assigner',
  'requested_reviewer',
  'review_requester',
];
const router = Router();

function presentEvent(
  context,
  repository,
  {id, event, actor, createdAt, details},
) {
  const fields = {
    event,
    actor: presentUser(context, actor),
    created_at: createdAt,
  };
  if (event === 'cross-referenced') {
    return {
      ...fields,
      updated_at: createdAt,
      source: {type: 'issue', issue: presentIssue(context, details.source)},
    };
  }
  const users = USER_FIELDS.filter(name => details[name]).map(name => [
    name,
    presentUser(context, details[name]),
  ]);
  return {
    id,
    node_id: `E_${id}`,
    url: `${getRepositoryUrls(context, repository).url}/issues/events/${id}`,
    ...fields,
    commit_id: null,
    commit_url: null,
    performed_via_github_app: null,
    ...details,
    ...Object.fromEntries(users),
  };
}

function listPullItems(context, pull) {
  return [
    ...listPullCommits(pull).map(commit => ({
      id: 0,
      date: commit.committer.date,
      present: () => ({
        event: 'committed',
        ...presentGitCommit(context, pull.repository, commit),
      }),
    })),
    ...pull.reviews
      .filter(review => review.submittedAt)
      .map(review => ({
        id: review.id,
        date: review.submittedAt,
        present: () => ({
          ...presentReview(context, review),
          event: 'reviewed',
          state: review.state.toLowerCase(),
        }),
      })),
  ];
}

router.get('/repos/:owner/:repo/issues/:number/timeline', request => {
  const {context, repository} = request;
  const issue = requireIssue(request);
  const items = [
    ...issue.events.map(event => ({
      id: event.id,
      date: event.createdAt,
      present: () => presentEvent(context, repository, event),
    })),
    ...issue.comments.map(comment => ({
      id: comment.id,
      date: comment.createdAt,
      present: () => ({
        ...presentComment(context, comment),
        event: 'commented',
        actor: presentUser(context, comment.author),
      }),
    })),
    ...(issue.isPull ? listPullItems(context, issue) : []),
  ];
  sendPage(
    request,
    sortBy(
      sortBy(items, item => item.id),
      item => item.date,
    ),
    (_, item) => item.present(),
  );
});

module.exports = router;
