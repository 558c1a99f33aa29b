export default [
  {
    name: 'Discover',
    title: 'Discover',
    getComponent: () => require('./Discover').default,
  },
];
