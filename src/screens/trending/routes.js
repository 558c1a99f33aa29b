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
  {
    name: 'DeepDive',
    title: 'Deep dive',
    getComponent: () => require('./DeepDive').default,
  },
  {
    name: 'ShareCard',
    title: 'Share card',
    hidesTabBar: true,
    getComponent: () => require('./ShareCard').default,
  },
];
