import {getRoot, types} from 'mobx-state-tree';
import {createAccountCollection} from './models/AccountCollection';

const MAX_SEARCH_COUNT = 20;
const RECORD_ID = 'recent';

const SearchHistory = types.model('SearchHistory', {
  accountId: types.maybeNull(types.integer),
  id: types.string,
  searches: types.array(
    types.model({query: types.string, scope: types.string}),
  ),
});

function omitQuery(searches, query) {
  return searches.filter(
    search => search.query.toLowerCase() !== query.toLowerCase(),
  );
}

/** The latest searches of each account, and of signed-out use, newest first. */
const RecentSearches = createAccountCollection({
  name: 'recentSearches',
  type: SearchHistory,
  label: 'search list',
  idField: 'id',
})
  .named('RecentSearches')
  .views(self => ({
    get items() {
      return self.getRecord(RECORD_ID)?.searches ?? [];
    },
  }))
  .actions(self => {
    function updateSearches(getSearches) {
      return self
        .saveRecords(([record]) => [
          {id: RECORD_ID, searches: getSearches(record?.searches ?? [])},
        ])
        .catch(getRoot(self).messages.showError);
    }

    return {
      addSearch({query, scope}) {
        return updateSearches(searches =>
          [{query, scope}, ...omitQuery(searches, query)].slice(
            0,
            MAX_SEARCH_COUNT,
          ),
        );
      },

      removeSearch(query) {
        return updateSearches(searches => omitQuery(searches, query));
      },

      replaceSearches(searches) {
        return updateSearches(() => searches);
      },
    };
  });

export default RecentSearches;
