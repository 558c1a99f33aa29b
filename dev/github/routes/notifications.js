const {Router} = require('express');
const {sortBy} = require('../collections');
const {canRead, requireGrant} = require('../model/permissions');
const {sendPage} = require('../pagination');
const {
  getRepositoryUrls,
  presentMinimalRepository,
} = require('../presenters/repositories');
const {requireById} = require('../requests');
const {formatTimestamp} = require('../time');

const INDIRECT_REASONS = ['subscribed', 'ci_activity', 'security_alert'];
const router = Router();

function presentThread(context, thread) {
  const url = `${context.apiUrl}/notifications/threads/${thread.id}`;
  const subjectUrl =
    thread.subjectPath &&
    `${getRepositoryUrls(context, thread.repository).url}/${thread.subjectPath}`;
  return {
    id: thread.id,
    unread: thread.isUnread,
    reason: thread.reason,
    updated_at: thread.updatedAt,
    last_read_at: thread.lastReadAt,
    subject: {
      title: thread.title,
      url: subjectUrl,
      latest_comment_url: subjectUrl,
      type: thread.type,
    },
    repository: presentMinimalRepository(context, thread.repository),
    url,
    subscription_url: `${url}/subscription`,
  };
}

function markRead(thread) {
  Object.assign(thread, {isUnread: false, lastReadAt: formatTimestamp()});
}

router.use('/notifications', ({context}, response, next) => {
  requireGrant(context, {
    scopes: ['notifications', 'repo'],
    status: 403,
    message: "Missing the 'notifications' scope.",
  });
  next();
});

router
  .route('/notifications')
  .get((request, response) => {
    const {context, query} = request;
    const {notifications} = context.viewer;
    // As on GitHub, `all=true` lists a done thread like a read one.
    const threads = notifications.filter(
      thread =>
        canRead(context, thread.repository) &&
        (query.all === 'true' || thread.isUnread) &&
        (query.participating !== 'true' ||
          !INDIRECT_REASONS.includes(thread.reason)) &&
        (!query.since || thread.updatedAt >= formatTimestamp(query.since)) &&
        (!query.before || thread.updatedAt < formatTimestamp(query.before)),
    );
    const lastChange = notifications
      .flatMap(thread => [thread.updatedAt, thread.lastReadAt ?? ''])
      .sort()
      .pop();
    response.set({
      'X-Poll-Interval': context.state.pollInterval,
      'Last-Modified': new Date(lastChange ?? 0).toUTCString(),
    });
    sendPage(
      request,
      sortBy(threads, thread => thread.updatedAt, 'desc'),
      presentThread,
      {defaultSize: 50, maxSize: 50},
    );
  })
  .put(({context, body}, response) => {
    const lastReadAt = formatTimestamp(body.last_read_at);
    context.viewer.notifications
      .filter(thread => thread.updatedAt <= lastReadAt)
      .forEach(markRead);
    response.status(205).end();
  });

router
  .route('/notifications/threads/:id')
  .get(({context, params}, response) => {
    response.json(
      presentThread(
        context,
        requireById(context.viewer.notifications, params.id),
      ),
    );
  })
  .patch(({context, params}, response) => {
    markRead(requireById(context.viewer.notifications, params.id));
    response.status(205).end();
  })
  .delete(({context, params}, response) => {
    const thread = requireById(context.viewer.notifications, params.id);
    markRead(thread);
    thread.isDone = true;
    response.status(204).end();
  });

module.exports = router;
