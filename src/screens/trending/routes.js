import SearchButton from '../../components/header/search_button';

export default [
  {
    name: 'Trending',
    title: 'Trending',
    headerRight: () => <SearchButton />,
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
