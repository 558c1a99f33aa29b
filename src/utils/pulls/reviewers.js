import {getLogin} from '../issue_text';

/** In the order in which reviewers are listed. `color` names a theme colour. */
export const VERDICTS = {
  CHANGES_REQUESTED: {
    icon: 'file-diff',
    color: 'danger',
    label: 'Changes requested',
  },
  APPROVED: {icon: 'check', color: 'success', label: 'Approved'},
  REQUESTED: {icon: 'dot-fill', color: 'accentText', label: 'Awaiting review'},
  COMMENTED: {icon: 'comment', color: 'muted', label: 'Commented'},
  DISMISSED: {icon: 'x', color: 'muted', label: 'Dismissed'},
};

// A login cannot contain a slash.
const TEAM_PREFIX = 'team/';

/** Returns `{key, name, avatarUrl}`. The key of a user is the login. */
export function readUserReviewer(user) {
  const login = getLogin(user);
  return {key: login, name: login, avatarUrl: user?.avatar_url};
}

/** Returns the users and teams whose review is outstanding. */
export function listRequestedReviewers(pullRequest) {
  const users = (pullRequest.requested_reviewers ?? []).filter(Boolean);
  const teams = (pullRequest.requested_teams ?? []).map(team => ({
    key: TEAM_PREFIX + team.slug,
    name: team.name,
    isTeam: true,
  }));
  return [...users.map(readUserReviewer), ...teams];
}

/** Splits reviewer keys into users' `logins` and teams' `slugs`. */
export function splitReviewerKeys(keys) {
  const teamKeys = keys.filter(key => key.startsWith(TEAM_PREFIX));
  return {
    logins: keys.filter(key => !teamKeys.includes(key)),
    slugs: teamKeys.map(key => key.slice(TEAM_PREFIX.length)),
  };
}

/**
 * Returns each reviewer with the latest `verdict`, a key of VERDICTS. A comment does
 * not replace an earlier verdict, and a new request does. `reviews` are oldest first.
 */
export function listReviewers(pullRequest, reviews) {
  const reviewers = new Map();
  for (const {state, user} of reviews) {
    const reviewer = readUserReviewer(user);
    const isAuthor = reviewer.key === pullRequest.user?.login;
    const isLaterComment = state === 'COMMENTED' && reviewers.has(reviewer.key);
    if (VERDICTS[state] && !isAuthor && !isLaterComment) {
      reviewers.set(reviewer.key, {...reviewer, verdict: state});
    }
  }
  for (const reviewer of listRequestedReviewers(pullRequest)) {
    reviewers.set(reviewer.key, {...reviewer, verdict: 'REQUESTED'});
  }
  return Object.keys(VERDICTS).flatMap(verdict =>
    [...reviewers.values()].filter(reviewer => reviewer.verdict === verdict),
  );
}
