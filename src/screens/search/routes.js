export default [
  {
    name: 'Search',
    title: 'Search',
    getComponent: () => require('./Search').default,
  },
];
