import {getIssueRoute, getIssueState} from './issue_states';
import {getLogin} from './issue_text';
import {abbreviateSha} from './refs';

const REVIEW_VERDICTS = {
  approved: {icon: 'check', color: 'success', text: 'approved these changes'},
  changes_requested: {
    icon: 'file-diff',
    color: 'danger',
    text: 'requested changes',
  },
  commented: {
    icon: 'eye',
    text: 'reviewed',
    subject: 'the changes',
    tab: 'files',
  },
  dismissed: {icon: 'x', text: 'left a review that was dismissed'},
};

function getCommitRoute(sha, repoFullName) {
  return sha ? {name: 'Commit', params: {repoFullName, sha}} : undefined;
}

function getReviewerName(event) {
  return event.requested_team?.name ?? getLogin(event.requested_reviewer);
}

function describeAssignment(event, verb, reflexiveText) {
  const login = getLogin(event.assignee);
  return event.assignee && login === event.actor?.login
    ? {icon: 'person', text: reflexiveText}
    : {icon: 'person', text: verb, subject: login};
}

function describeClosing(event, issue) {
  // A merge also closes the pull request, and has its own row.
  if (
    Date.parse(event.created_at) >= Date.parse(issue.pull_request?.merged_at)
  ) {
    return null;
  }
  const {icon, color} = getIssueState({
    state: 'closed',
    state_reason: event.state_reason,
    pull_request: issue.pull_request && {},
  });
  const reason = event.state_reason?.replace('_', ' ');
  return {
    icon,
    color,
    text: reason ? `closed this as ${reason}` : 'closed this',
  };
}

function describeCrossReference({source}) {
  if (!source?.issue) {
    return null;
  }
  return {
    icon: 'cross-reference',
    text: 'mentioned this in',
    subject: `${source.issue.title} #${source.issue.number}`,
    route: getIssueRoute(source.issue),
  };
}

function describeCommitReference(event) {
  const repoFullName = event.commit_url?.match(/repos\/(.+)\/commits\//)?.[1];
  return {
    icon: 'git-commit',
    text: 'referenced this in commit',
    subject: event.commit_id && abbreviateSha(event.commit_id),
    route: repoFullName && getCommitRoute(event.commit_id, repoFullName),
  };
}

/** Each returns `{icon, text, color?, subject?, labels?, body?, route?, tab?}`, or null to hide the event. */
const EVENT_DESCRIBERS = {
  assigned: event =>
    describeAssignment(event, 'assigned', 'self-assigned this'),
  unassigned: event =>
    describeAssignment(event, 'unassigned', 'removed their assignment'),
  labeled: ({label}) => label && {icon: 'tag', text: 'added', labels: [label]},
  unlabeled: ({label}) =>
    label && {icon: 'tag', text: 'removed', labels: [label]},
  milestoned: ({milestone}) => ({
    icon: 'milestone',
    text: 'added this to',
    subject: milestone?.title,
  }),
  demilestoned: ({milestone}) => ({
    icon: 'milestone',
    text: 'removed this from',
    subject: milestone?.title,
  }),
  renamed: ({rename}) => ({
    icon: 'pencil',
    text: 'changed the title to',
    subject: rename?.to,
  }),
  closed: (event, {issue}) => describeClosing(event, issue),
  reopened: () => ({
    icon: 'issue-reopened',
    color: 'success',
    text: 'reopened this',
  }),
  locked: event => ({
    icon: 'lock',
    text: event.lock_reason
      ? `locked this as ${event.lock_reason}`
      : 'locked this',
  }),
  unlocked: () => ({icon: 'unlock', text: 'unlocked this'}),
  pinned: () => ({icon: 'pin', text: 'pinned this'}),
  unpinned: () => ({icon: 'pin', text: 'unpinned this'}),
  transferred: () => ({icon: 'arrow-right', text: 'transferred this'}),
  marked_as_duplicate: () => ({
    icon: 'duplicate',
    text: 'marked this as a duplicate',
  }),
  'cross-referenced': describeCrossReference,
  referenced: describeCommitReference,
  committed: (commit, {repoFullName}) => ({
    icon: 'git-commit',
    actorName: commit.author?.name,
    time: commit.committer?.date,
    text: 'committed',
    subject: commit.message?.split('\n')[0],
    route: getCommitRoute(commit.sha, repoFullName),
  }),
  reviewed: review => {
    const verdict = REVIEW_VERDICTS[review.state?.toLowerCase()];
    return (
      verdict && {...verdict, time: review.submitted_at, body: review.body}
    );
  },
  review_requested: event => ({
    icon: 'eye',
    text: 'requested a review from',
    subject: getReviewerName(event),
  }),
  review_request_removed: event => ({
    icon: 'x',
    text: 'removed the review request for',
    subject: getReviewerName(event),
  }),
  review_dismissed: event => ({
    icon: 'x',
    text: 'dismissed a review',
    body: event.dismissed_review?.dismissal_message,
  }),
  ready_for_review: () => ({icon: 'eye', text: 'marked this ready for review'}),
  convert_to_draft: () => ({
    icon: 'git-pull-request-draft',
    text: 'marked this as a draft',
  }),
  merged: (event, {repoFullName}) => ({
    icon: 'git-merge',
    color: 'merged',
    text: event.commit_id ? 'merged commit' : 'merged this',
    subject: event.commit_id && abbreviateSha(event.commit_id),
    route: getCommitRoute(event.commit_id, repoFullName),
  }),
  head_ref_force_pushed: event => ({
    icon: 'repo-push',
    text: event.commit_id ? 'force-pushed to' : 'force-pushed the branch',
    subject: event.commit_id && abbreviateSha(event.commit_id),
  }),
  head_ref_deleted: () => ({icon: 'git-branch', text: 'deleted the branch'}),
  head_ref_restored: () => ({icon: 'git-branch', text: 'restored the branch'}),
  base_ref_changed: () => ({
    icon: 'git-branch',
    text: 'changed the base branch',
  }),
  added_to_merge_queue: () => ({
    icon: 'git-merge-queue',
    text: 'added this to the merge queue',
  }),
  removed_from_merge_queue: () => ({
    icon: 'git-merge-queue',
    text: 'removed this from the merge queue',
  }),
};

/** Ids repeat across kinds of event, and commits and cross-references have none. */
export function getTimelineItemKey(event) {
  const id = event.id ?? event.sha ?? event.source?.issue?.id;
  return `${event.event} ${id} ${event.created_at}`;
}

function createTimelineItem(event, context) {
  const key = getTimelineItemKey(event);
  if (event.event === 'commented') {
    return {type: 'comment', key, comment: event};
  }
  const description = EVENT_DESCRIBERS[event.event]?.(event, context);
  if (!description) {
    return null;
  }
  return {
    ...description,
    type: 'event',
    key,
    actorName: description.actorName ?? getLogin(event.actor ?? event.user),
    time: description.time ?? event.created_at,
  };
}

function continuesLabelChange(previousItem, item) {
  return (
    Boolean(previousItem?.labels && item.labels) &&
    previousItem.text === item.text &&
    previousItem.actorName === item.actorName &&
    Date.parse(item.time) - Date.parse(previousItem.time) < 60 * 1000
  );
}

/**
 * Turns REST timeline events into rows of type `comment` or `event`. Unknown events
 * are left out, and labels that one user changed together share a row.
 *
 * @param {{repoFullName: string, issue: object}} context
 */
export function buildTimelineItems(events, context) {
  const items = [];
  for (const event of events) {
    const item = createTimelineItem(event, context);
    const previousItem = items[items.length - 1];
    if (item && continuesLabelChange(previousItem, item)) {
      previousItem.labels.push(...item.labels);
    } else if (item) {
      items.push(item);
    }
  }
  return items;
}
