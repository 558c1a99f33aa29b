export const DEFAULT_SCOPE = 'repositories';

export const SCOPES = {
  repositories: {
    label: 'Repositories',
    icon: 'repo',
    singular: 'repository',
    plural: 'repositories',
    advice:
      'Narrow a search with language:rust, topic:cli or user:name. A GitHub link or owner/name opens directly.',
  },
  code: {
    label: 'Code',
    icon: 'code',
    singular: 'file',
    plural: 'files',
    advice: 'Narrow a search with repo:owner/name, path:src or extension:js.',
    limits:
      'GitHub searches files under 384 KB on default branches, and ignores punctuation.',
  },
  issues: {
    label: 'Issues',
    icon: 'issue-opened',
    singular: 'issue',
    plural: 'issues',
    advice:
      'Narrow a search with repo:owner/name, is:open, label:bug or author:@me.',
  },
  pulls: {
    label: 'PRs',
    icon: 'git-pull-request',
    singular: 'pull request',
    plural: 'pull requests',
    advice:
      'Narrow a search with repo:owner/name, is:merged or review-requested:@me.',
  },
};

export const SCOPE_OPTIONS = Object.entries(SCOPES).map(([value, {label}]) => ({
  value,
  label,
}));
