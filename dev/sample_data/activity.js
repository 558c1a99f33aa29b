const {findAccount} = require('../github/model/accounts');
const {addNotification} = require('../github/model/notifications');
const {findLatestRelease} = require('../github/model/releases');
const {findRepository, getBranchSha} = require('../github/model/repositories');
const {MAIN_LOGIN, SECOND_LOGIN} = require('../test_logins');
const {getPastTimestamp} = require('./clock');

const STARS = {
  [MAIN_LOGIN]: [
    'contoso/ledgerline',
    'adatum/tinyvm',
    'northwind/gitloom',
    'fabrikam/portcullis',
    'wingtip/photoshelf',
    'treyresearch/framewise',
    'relecloud/homeport',
    `${MAIN_LOGIN}/private-notes`,
    'proseware/inkwell',
    'lucerne/infercore',
    'acme/legacy-converter',
    'litware/awesome-terminals',
  ],
  [SECOND_LOGIN]: ['wingtip/motionkit', 'woodgrove/trailmap'],
  reviewer: ['acme/pagefold', 'northwind/quill'],
};

// Each row is [reason, subject type, repository, title, subject id, hours ago].
const UNREAD_THREADS = [
  [
    'review_requested',
    'PullRequest',
    'acme/pagefold',
    'Retry failed uploads',
    482,
    0.2,
  ],
  [
    'review_requested',
    'PullRequest',
    'acme/pagefold',
    'Cache parsed fonts between pages',
    479,
    3,
  ],
  ['mention', 'Issue', 'acme/pagefold', 'Tables lose their header row', 477, 1],
  ['mention', 'PullRequest', 'contoso/ledgerline', 'Add a dark theme', 91, 26],
  ['assign', 'Issue', 'northwind/quill', 'Crash on empty config', 1204, 50],
  [
    'subscribed',
    'Release',
    'acme/pagefold',
    'v3.2.0: tables across pages',
    repository => findLatestRelease(repository).id,
    22,
  ],
  [
    'subscribed',
    'Discussion',
    'adatum/tinyvm',
    'Roadmap for next year',
    null,
    98,
  ],
];

const READ_THREADS = [
  [
    'author',
    'PullRequest',
    'acme/pagefold',
    'Add a progress bar to the CLI',
    474,
    110,
  ],
  [
    'comment',
    'Commit',
    'acme/pagefold',
    'Handle an empty configuration file',
    repository => getBranchSha(repository),
    24,
  ],
  [
    'state_change',
    'Issue',
    'acme/pagefold',
    'Headings deeper than six levels break the output',
    468,
    130,
  ],
  [
    'team_mention',
    'Issue',
    'acme/pagefold',
    'Support right-to-left documents',
    471,
    140,
  ],
  [
    'manual',
    'Discussion',
    'fabrikam/tracepoint',
    'Sampling on busy databases',
    58,
    150,
  ],
  [
    'ci_activity',
    'CheckSuite',
    'acme/pagefold',
    'CI workflow run failed for stream-pages branch',
    null,
    160,
  ],
  [
    'approval_requested',
    'WorkflowRun',
    'acme/pagefold',
    'maintainer requested your review to deploy to an environment',
    null,
    170,
  ],
  [
    'invitation',
    'RepositoryInvitation',
    'wingtip/mockingjar',
    'Invitation to join wingtip/mockingjar from maintainer',
    null,
    180,
  ],
  [
    'security_alert',
    'RepositoryDependabotAlertsThread',
    'acme/pagefold',
    'Your repository has dependencies with security vulnerabilities',
    null,
    190,
  ],
  [
    'security_alert',
    'RepositoryVulnerabilityAlert',
    `${MAIN_LOGIN}/dotfiles`,
    'Potential security vulnerability found in a dependency',
    null,
    200,
  ],
  [
    'security_advisory_credit',
    'RepositoryAdvisory',
    'fabrikam/portcullis',
    'Open redirect after sign-in',
    null,
    210,
  ],
  [
    'member_feature_requested',
    'AgentSessionThread',
    'acme/queuelite',
    'Add metrics for queue depth',
    null,
    220,
  ],
];

function addThreads(state, rows, isUnread) {
  for (const [reason, type, fullName, title, subject, hours] of rows) {
    const repository = findRepository(state, fullName);
    const subjectId =
      typeof subject === 'function' ? subject(repository) : subject;
    addNotification(state, findAccount(state, MAIN_LOGIN), repository, {
      reason,
      type,
      title,
      subjectId,
      isUnread,
      updatedAt: getPastTimestamp({hours}),
    });
  }
}

/** Adds the sample stars and the main account's inbox. */
function addActivity(state) {
  for (const [login, fullNames] of Object.entries(STARS)) {
    fullNames.forEach((fullName, index) =>
      findAccount(state, login).stars.set(
        findRepository(state, fullName),
        getPastTimestamp({days: 1 + index * index}),
      ),
    );
  }
  addThreads(state, UNREAD_THREADS, true);
  addThreads(state, READ_THREADS, false);
}

module.exports = {addActivity};
