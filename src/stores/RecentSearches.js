import {types} from 'mobx-state-tree';

const RecentSearches = types
  .model('RecentSearches')
  .actions(() => ({hydrate() {}}));

export default RecentSearches;
