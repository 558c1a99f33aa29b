export default [
  {
    name: 'Discover',
    title: 'Discover',
    getComponent: () => require('./Discover').default,
  },
  {
    name: 'Brief',
    title: 'Daily brief',
    getComponent: () => require('./Brief').default,
  },
  {
    name: 'Watchlist',
    title: 'Watchlist',
    getComponent: () => require('./Watchlist').default,
  },
];
