export default [
  {
    name: 'Trending',
    title: 'Trending',
    getComponent: () => require('./Trending').default,
  },
  {
    name: 'Insight',
    title: 'Insight',
    getComponent: () => require('./Insight').default,
  },
];
