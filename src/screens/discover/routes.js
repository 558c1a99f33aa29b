import SearchButton from '../../components/header/search_button';

export default [
  {
    name: 'Discover',
    title: 'Discover',
    headerRight: () => <SearchButton />,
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
