import {abbreviateSha} from './refs';

/** In display order. A reason that is not listed goes to the last section. */
const SECTIONS = [
  {title: 'Review requested', reasons: ['review_requested']},
  {title: 'Approval requested', reasons: ['approval_requested']},
  {title: 'Mentioned', reasons: ['mention', 'team_mention']},
  {title: 'Assigned', reasons: ['assign']},
  {title: 'Security', reasons: ['security_alert', 'security_advisory_credit']},
  {title: 'Invitations', reasons: ['invitation']},
  {title: 'Your threads', reasons: ['author']},
  {title: 'Participating', reasons: ['comment', 'state_change']},
  {title: 'Workflow runs', reasons: ['ci_activity']},
  {title: 'Subscribed', reasons: ['subscribed', 'manual']},
  {title: 'Other', reasons: []},
];

const SUBJECT_TYPES = {
  Issue: {label: 'Issue', icon: 'issue-opened'},
  PullRequest: {label: 'Pull request', icon: 'git-pull-request'},
  Commit: {label: 'Commit', icon: 'git-commit'},
  Release: {label: 'Release', icon: 'tag'},
  Discussion: {
    label: 'Discussion',
    icon: 'comment-discussion',
    page: 'discussions',
  },
  CheckSuite: {label: 'Checks', icon: 'workflow', page: 'actions'},
  WorkflowRun: {label: 'Workflow run', icon: 'workflow', page: 'actions'},
  RepositoryInvitation: {
    label: 'Invitation',
    icon: 'mail',
    page: 'invitations',
  },
  RepositoryAdvisory: {
    label: 'Advisory',
    icon: 'shield',
    page: 'security/advisories',
  },
  RepositoryVulnerabilityAlert: {
    label: 'Security alert',
    icon: 'shield',
    page: 'security/dependabot',
  },
  RepositoryDependabotAlertsThread: {
    label: 'Security alert',
    icon: 'dependabot',
    page: 'security/dependabot',
  },
};

/** @returns {{label: string, icon: string, page?: string}} `page` is the repository's web page for it. */
export function getSubjectType({type}) {
  return SUBJECT_TYPES[type] ?? {label: 'Notification', icon: 'bell'};
}

/** "acme/pagefold #482" */
export function describeSubject({type, subjectId, repoFullName}) {
  if (subjectId && ['Issue', 'PullRequest', 'Discussion'].includes(type)) {
    return `${repoFullName} #${subjectId}`;
  }
  return subjectId && type === 'Commit'
    ? `${repoFullName} ${abbreviateSha(subjectId)}`
    : repoFullName;
}

/** Returns a route `{name, params}`, or `{webPath}` for a subject that has no screen. */
export function getThreadDestination(thread) {
  const {type, subjectId, repoFullName} = thread;
  const {page} = getSubjectType(thread);
  if (page) {
    const suffix = type === 'Discussion' && subjectId ? `/${subjectId}` : '';
    return {webPath: `/${repoFullName}/${page}${suffix}`};
  }
  const subjectParams = {
    Issue: {number: Number(subjectId)},
    PullRequest: {number: Number(subjectId)},
    Commit: {sha: subjectId},
    Release: {releaseId: Number(subjectId)},
  }[type];
  return subjectId && subjectParams
    ? {name: type, params: {repoFullName, ...subjectParams}}
    : {name: 'Repository', params: {repoFullName}};
}

function findSection({reason}) {
  return (
    SECTIONS.find(({reasons}) => reasons.includes(reason)) ??
    SECTIONS[SECTIONS.length - 1]
  );
}

/** Returns a `{title, count}` header for each section with threads, followed by its `{thread}` rows. */
export function buildInboxRows(threads) {
  return SECTIONS.flatMap(section => {
    const rows = threads
      .filter(thread => findSection(thread) === section)
      .map(thread => ({thread}));
    return rows.length > 0
      ? [{title: section.title, count: rows.length}, ...rows]
      : [];
  });
}
