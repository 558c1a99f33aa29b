const {formatTimestamp} = require('../time');
const {createId} = require('./state');

const SUBJECT_PATHS = {
  Issue: 'issues',
  PullRequest: 'pulls',
  Commit: 'commits',
  Release: 'releases',
  Discussion: 'discussions',
};

/** Adds a thread. `subjectId` is a number, a sha or a release id; without it the subject's URL is null. */
function addNotification(
  state,
  account,
  repository,
  {type = 'Issue', subjectId, updatedAt, ...fields},
) {
  const thread = {
    id: String(createId(state)),
    repository,
    type,
    title: 'Sample notification',
    reason: 'subscribed',
    isUnread: true,
    isDone: false,
    lastReadAt: null,
    subjectPath:
      subjectId && SUBJECT_PATHS[type]
        ? `${SUBJECT_PATHS[type]}/${subjectId}`
        : null,
    updatedAt: formatTimestamp(updatedAt),
    ...fields,
  };
  account.notifications.push(thread);
  return thread;
}

module.exports = {addNotification};
