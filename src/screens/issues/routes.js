export default [
  {
    name: 'Issue',
    title: 'Issue',
    hidesTabBar: true,
    getComponent: () => require('./Issue').default,
  },
  {
    name: 'EditIssue',
    title: 'Edit',
    hidesTabBar: true,
    getComponent: () => require('./EditIssue').default,
  },
  {
    name: 'Comment',
    title: 'Comment',
    hidesTabBar: true,
    getComponent: () => require('./Comment').default,
  },
  {
    name: 'NewIssue',
    title: 'New issue',
    hidesTabBar: true,
    getComponent: () => require('./NewIssue').default,
  },
  {
    name: 'IssueForm',
    title: 'New issue',
    hidesTabBar: true,
    getComponent: () => require('./IssueForm').default,
  },
];
