const repoFullName = 'acme/pagefold';
const FILE = {repoFullName, ref: 'main', path: 'pagefold/convert.py'};
// The sample commits are dated relative to today, so no fixed sha names a head.
const EARLIER_SHA = '0'.repeat(40);

/** Each screen that reads from GitHub, with text that it shows once the sample data has loaded. */
const GITHUB_SCREENS = [
  {title: 'Stars', route: 'StarsTab', text: 'Ungrouped'},
  {title: 'Inbox', route: 'InboxTab', text: 'Review requested'},
  {title: 'Profile', route: 'ProfileTab', text: 'Followers'},
  {
    title: 'Organization',
    route: 'User',
    params: {login: 'acme'},
    text: 'Members',
  },
  {
    title: 'Followers',
    route: 'RelatedUsers',
    params: {login: 'sample-dev', relation: 'followers'},
    text: 'newcomer',
  },
  {
    title: 'README',
    route: 'Repository',
    params: {repoFullName},
    text: 'Features',
  },
  {
    title: 'Code',
    route: 'Repository',
    params: {repoFullName, tab: 'code'},
    text: 'docs',
  },
  {
    title: 'Issues',
    route: 'Repository',
    params: {repoFullName, tab: 'issues'},
    text: 'Tables lose their header row',
  },
  {
    title: 'Pull requests',
    route: 'Repository',
    params: {repoFullName, tab: 'pulls'},
    text: 'Retry failed uploads',
  },
  {
    title: 'Commits',
    route: 'Repository',
    params: {repoFullName, tab: 'commits'},
    text: 'Remove an unused option',
  },
  {
    title: 'Releases',
    route: 'Repository',
    params: {repoFullName, tab: 'releases'},
    text: 'v3.2.0: tables across pages',
  },
  {
    title: 'Release',
    route: 'Release',
    params: {repoFullName, tag: 'v3.2.0'},
    text: 'v3.2.0: tables across pages',
  },
  {
    title: 'Commit',
    route: 'Commit',
    params: {repoFullName, sha: 'main'},
    text: 'Handle an empty configuration file',
  },
  {
    title: 'Directory',
    route: 'Path',
    params: {...FILE, path: 'docs'},
    text: 'guide.md',
  },
  {title: 'File', route: 'Path', params: FILE, text: 'MAX_HEADING_LEVEL'},
  {
    title: 'File history',
    route: 'FileHistory',
    params: FILE,
    text: 'Stop headings at level six',
  },
  {title: 'Blame', route: 'Blame', params: FILE, text: 'Initial commit'},
  {
    title: 'Editor',
    route: 'EditFile',
    params: {repoFullName, branch: 'main', path: FILE.path},
    text: 'Commit',
  },
  {
    title: 'Issue',
    route: 'Issue',
    params: {repoFullName, number: 477},
    text: 'Tables lose their header row',
  },
  {
    title: 'Edit issue',
    route: 'EditIssue',
    params: {repoFullName, number: 477},
    text: 'Save changes',
  },
  {
    title: 'Issue templates',
    route: 'NewIssue',
    params: {repoFullName},
    text: 'Bug report',
  },
  {
    title: 'Pull request',
    route: 'PullRequest',
    params: {repoFullName, number: 482},
    text: 'Retry failed uploads',
  },
  {
    title: 'Pull request files',
    route: 'PullRequest',
    params: {repoFullName, number: 482, tab: 'files'},
    text: 'upload.js',
  },
  {
    title: 'Pull request commits',
    route: 'PullRequest',
    params: {repoFullName, number: 482, tab: 'commits'},
    text: 'Back off exponentially',
  },
  {
    title: 'New pull request',
    route: 'NewPullRequest',
    params: {repoFullName, base: 'main', head: 'docs/中文#1'},
    text: 'Create pull request',
  },
  {
    title: 'Merge',
    route: 'MergePullRequest',
    params: {repoFullName, number: 482, headSha: EARLIER_SHA},
    text: 'The branch has changed',
  },
  {
    title: 'Submit review',
    route: 'SubmitReview',
    params: {repoFullName, number: 482, headSha: EARLIER_SHA},
    text: 'Submit review',
  },
  {
    title: 'Search',
    route: 'Search',
    params: {query: 'queuelite'},
    text: 'A durable job queue',
  },
];

/** The same for the feed. Trending, the first screen, has tests of its own. */
const FEED_SCREENS = [
  {
    title: 'Insight',
    route: 'Insight',
    params: {repoFullName},
    text: 'Appearances',
  },
  {
    title: 'Deep dive',
    route: 'DeepDive',
    params: {repoFullName},
    text: 'Core features',
  },
  {
    title: 'Share card',
    route: 'ShareCard',
    params: {repoFullName},
    text: 'Share image',
  },
  {title: 'Discover', route: 'DiscoverTab', text: 'takes first place'},
  {title: 'Brief', route: 'Brief', text: 'takes first place'},
];

module.exports = {FEED_SCREENS, GITHUB_SCREENS};
