export default [
  {
    name: 'Repository',
    title: 'Repository',
    getComponent: () => require('./Repository').default,
  },
  {
    name: 'Commit',
    title: 'Commit',
    getComponent: () => require('./Commit').default,
  },
  {
    name: 'Release',
    title: 'Release',
    getComponent: () => require('./Release').default,
  },
];
