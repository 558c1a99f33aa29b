import {formatCount} from '../numbers';

/** In the order in which checks are listed. `color` names a theme colour. */
export const CHECK_STATES = {
  failed: {icon: 'x', color: 'danger', label: 'Failed'},
  pending: {icon: 'dot-fill', color: 'accentText', label: 'In progress'},
  passed: {icon: 'check', color: 'success', label: 'Passed'},
  skipped: {icon: 'skip', color: 'muted', label: 'Skipped'},
};

const STATES_BY_RESULT = {
  success: 'passed',
  neutral: 'skipped',
  skipped: 'skipped',
  pending: 'pending',
};

const LABELS_BY_RESULT = {
  action_required: 'Action required',
  cancelled: 'Cancelled',
  neutral: 'Neutral',
  stale: 'Stale',
  timed_out: 'Timed out',
};

function readResult(result) {
  const state = STATES_BY_RESULT[result] ?? 'failed';
  return {state, label: LABELS_BY_RESULT[result] ?? CHECK_STATES[state].label};
}

/** Returns a REST check run as `{key, name, state, label, description, url}`. */
export function readCheckRun(run) {
  return {
    ...readResult(run.conclusion ?? 'pending'),
    key: `run-${run.id}`,
    name: run.name,
    description: run.output?.title,
    url: run.html_url,
  };
}

/** Returns a REST commit status in the shape of `readCheckRun`. */
export function readCommitStatus(status) {
  return {
    ...readResult(status.state),
    key: `status-${status.id}`,
    name: status.context,
    description: status.description,
    url: status.target_url,
  };
}

export function sortChecks(checks) {
  return Object.keys(CHECK_STATES).flatMap(state =>
    checks.filter(check => check.state === state),
  );
}

/** Returns the `{state, text}` of the most urgent of the sorted `checks`, or null without any. */
export function summarizeChecks({checks, isIncomplete}) {
  const state = checks[0]?.state;
  // A check that the token cannot read may have failed.
  if (!state || (isIncomplete && state !== 'failed' && state !== 'pending')) {
    return null;
  }
  const count = checks.filter(check => check.state === state).length;
  const label = CHECK_STATES[state].label.toLowerCase();
  return {state, text: `${formatCount(count, 'check')} ${label}`};
}
