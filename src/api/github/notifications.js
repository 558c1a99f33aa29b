import {createGitHubRequest} from '../requests';

const SCOPES = ['notifications'];

function toThread({id, unread, reason, updated_at, subject, repository}) {
  return {
    id,
    isUnread: unread,
    reason,
    updatedAt: updated_at,
    title: subject.title,
    type: subject.type,
    // The last segment of the API URL: a number, a sha or a release id.
    subjectId: subject.url?.split('/').pop() ?? null,
    repoFullName: repository.full_name,
  };
}

export function createNotificationsRequest({includesRead}) {
  return createGitHubRequest('/notifications', {
    query: {all: includesRead, per_page: 50},
    requiresSignIn: true,
    loadsAllPages: true,
    select: threads => threads.map(toThread),
    selectKey: 'threads',
  });
}

function writeNotifications(api, write) {
  return api.write({...write, scopes: SCOPES, revalidates: false});
}

export function markThreadRead(api, {id}) {
  const path = `/notifications/threads/${id}`;
  return writeNotifications(api, {method: 'PATCH', path});
}

export function markThreadDone(api, {id}) {
  const path = `/notifications/threads/${id}`;
  return writeNotifications(api, {method: 'DELETE', path});
}

/** Threads updated after `lastReadAt` stay unread. */
export function markThreadsReadUntil(api, lastReadAt) {
  return writeNotifications(api, {
    method: 'PUT',
    path: '/notifications',
    body: {last_read_at: lastReadAt},
  });
}
