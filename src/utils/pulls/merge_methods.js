const MERGE_METHODS = [
  {
    value: 'merge',
    icon: 'git-merge',
    setting: 'allow_merge_commit',
    title: 'Merge commit',
    description: 'Keeps every commit and joins them',
    submitLabel: 'Confirm merge',
    getCommitTitle: ({number, head}) =>
      `Merge pull request #${number} from ${head.label?.replace(':', '/') ?? head.ref}`,
    titleSetting: 'merge_commit_title',
  },
  {
    value: 'squash',
    icon: 'git-commit',
    setting: 'allow_squash_merge',
    title: 'Squash',
    description: 'Combines the commits into one',
    submitLabel: 'Squash and merge',
    getCommitTitle: getNumberedTitle,
  },
  {
    value: 'rebase',
    icon: 'stack',
    setting: 'allow_rebase_merge',
    title: 'Rebase',
    description: 'Replays each commit on the base branch',
    submitLabel: 'Rebase and merge',
  },
];

function getNumberedTitle({title, number}) {
  return `${title} (#${number})`;
}

/** Returns the methods that the REST `repository` allows. GitHub may omit a setting, and then decides itself. */
export function listMergeMethods(repository) {
  return MERGE_METHODS.filter(method => repository[method.setting] !== false);
}

/** Returns the proposed commit title, or undefined for a method that creates no commit of its own. */
export function getDefaultCommitTitle(method, {repository, pullRequest}) {
  return repository[method.titleSetting] === 'PR_TITLE'
    ? getNumberedTitle(pullRequest)
    : method.getCommitTitle?.(pullRequest);
}
