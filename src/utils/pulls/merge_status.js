import {formatTimeAgo} from '../dates';
import {getLogin} from '../issue_text';

const REVIEW_BLOCKERS = {
  REVIEW_REQUIRED: 'An approving review is required.',
  CHANGES_REQUESTED: 'A reviewer requested changes.',
};

/** `color` names a theme colour. */
const STATUSES = {
  merged: {icon: 'git-merge', color: 'merged', title: 'Merged'},
  closed: {
    icon: 'git-pull-request-closed',
    color: 'danger',
    title: 'Closed without merging',
  },
  queued: {
    icon: 'git-merge-queue',
    color: 'accentText',
    title: 'In the merge queue',
  },
  conflicting: {
    icon: 'alert',
    color: 'danger',
    title: 'This branch has conflicts',
  },
  draft: {
    icon: 'git-pull-request-draft',
    color: 'muted',
    title: 'Still a draft',
  },
  unknown: {icon: 'sync', color: 'muted', title: 'Checking for conflicts…'},
  behind: {
    icon: 'history',
    color: 'accentText',
    title: 'This branch is out of date',
  },
  blocked: {icon: 'shield-lock', color: 'danger', title: 'Merging is blocked'},
  unstable: {
    icon: 'alert',
    color: 'accentText',
    title: 'Can be merged, with warnings',
    canMerge: true,
  },
  ready: {
    icon: 'check-circle',
    color: 'success',
    title: 'Ready to merge',
    canMerge: true,
  },
};

function createStatus(kind, detail) {
  return {...STATUSES[kind], kind, detail};
}

function getClosedStatus(pullRequest) {
  if (pullRequest.merged_at) {
    const login = getLogin(pullRequest.merged_by);
    return createStatus(
      'merged',
      `By ${login}, ${formatTimeAgo(pullRequest.merged_at)}.`,
    );
  }
  return createStatus(
    'closed',
    `Its changes are not in ${pullRequest.base.ref}.`,
  );
}

function listWarnings({rules, checkSummary, reviewers}) {
  const hasObjection = reviewers.some(
    ({verdict}) => verdict === 'CHANGES_REQUESTED',
  );
  const decision = hasObjection ? 'CHANGES_REQUESTED' : rules?.reviewDecision;
  const hasOpenChecks = ['failed', 'pending'].includes(checkSummary?.state);
  return [
    REVIEW_BLOCKERS[decision],
    hasOpenChecks && `${checkSummary.text}.`,
  ].filter(Boolean);
}

function getRuleStatus(context) {
  const {mergeable_state: state, base} = context.pullRequest;
  const warnings = listWarnings(context).join(' ');
  // A merge queue updates the branch itself, and is itself a rule that blocks a direct merge.
  const hasQueue = context.rules?.isMergeQueueEnabled;
  if (state === 'behind' && !hasQueue) {
    return createStatus(
      'behind',
      `It needs the latest changes from ${base.ref}.`,
    );
  }
  if (state === 'blocked' && (warnings || !hasQueue)) {
    return createStatus(
      'blocked',
      warnings || `A rule of ${base.ref} is not met yet.`,
    );
  }
  if (warnings || state === 'unstable') {
    return createStatus('unstable', warnings || 'Some checks have not passed.');
  }
  return createStatus('ready', `No conflicts with ${base.ref}.`);
}

/**
 * Returns `{kind, icon, color, title, detail, canMerge}`: whether a pull request can be
 * merged, and what prevents it.
 *
 * @param {object} context
 * @param {object} context.pullRequest In REST shape.
 * @param {object} [context.rules] From `createMergeRulesRequest`; absent when signed out.
 * @param {object} [context.checkSummary] From `summarizeChecks`.
 * @param {object[]} context.reviewers From `listReviewers`.
 */
export function getMergeStatus(context) {
  const {pullRequest, rules} = context;
  if (pullRequest.state === 'closed') {
    return getClosedStatus(pullRequest);
  }
  if (rules?.mergeQueueEntry) {
    const {position} = rules.mergeQueueEntry;
    return createStatus(
      'queued',
      `Position ${position}. It merges once the queue’s checks pass.`,
    );
  }
  if (pullRequest.mergeable === false) {
    return createStatus(
      'conflicting',
      `Resolve its conflicts with ${pullRequest.base.ref} on GitHub or a computer.`,
    );
  }
  if (pullRequest.draft) {
    return createStatus(
      'draft',
      'It can be merged once it is ready for review.',
    );
  }
  if (pullRequest.mergeable === null) {
    return createStatus(
      'unknown',
      'GitHub is working out whether it can be merged.',
    );
  }
  return getRuleStatus(context);
}
