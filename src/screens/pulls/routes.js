export default [
  {
    name: 'PullRequest',
    title: 'Pull request',
    getComponent: () => require('./PullRequest').default,
  },
  {
    name: 'MergePullRequest',
    title: 'Merge',
    hidesTabBar: true,
    getComponent: () => require('./MergePullRequest').default,
  },
  {
    name: 'NewPullRequest',
    title: 'New pull request',
    hidesTabBar: true,
    getComponent: () => require('./NewPullRequest').default,
  },
];
