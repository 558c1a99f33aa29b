export default [
  {
    name: 'Inbox',
    title: 'Inbox',
    getComponent: () => require('./Inbox').default,
  },
];
