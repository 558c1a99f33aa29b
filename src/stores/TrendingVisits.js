import {observable} from 'mobx';
import {flow, getRoot, types} from 'mobx-state-tree';
import {normalizeRepoFullName} from '../utils/repository_names';
import {createRecordStorage} from './create_record_storage';

// Views of a list that are closer together than this belong to one visit.
const VISIT_GAP_MS = 30 * 60 * 1000;

const Visit = types.model('Visit', {
  viewedAt: types.number,
  names: types.array(types.string),
  previousNames: types.maybeNull(types.array(types.string)),
});

function getListId({period, language}) {
  return `${period}/${language ?? ''}`;
}

function getNames({items}) {
  return items.map(item => normalizeRepoFullName(item.repoFullName));
}

/** Remembers what each trending list held on the user's last visit. */
const TrendingVisits = types
  .model('TrendingVisits')
  .volatile(() => ({visits: observable.map({}, {deep: false})}))
  .views(self => ({
    /** Returns the items of `list` that the last visit lacked; none on a first visit. */
    getUnseenItems(list) {
      const previousNames = self.visits.get(getListId(list))?.previousNames;
      return list.items.filter(
        item =>
          previousNames?.includes(normalizeRepoFullName(item.repoFullName)) ===
          false,
      );
    },
  }))
  .actions(self => {
    const records = createRecordStorage(self, {
      name: 'trending-visits',
      type: Visit,
      label: 'visit',
    });
    return {
      hydrate: flow(function* () {
        self.visits.replace(yield records.loadAll());
      }),

      recordView: flow(function* (list) {
        const id = getListId(list);
        const lastVisit = self.visits.get(id);
        const isSameVisit = Date.now() - lastVisit?.viewedAt < VISIT_GAP_MS;
        const visit = {
          viewedAt: Date.now(),
          names: getNames(list),
          previousNames: isSameVisit
            ? lastVisit.previousNames
            : (lastVisit?.names ?? null),
        };
        self.visits.set(id, visit);
        try {
          yield records.save(id, visit);
        } catch (error) {
          getRoot(self).messages.showError(error);
        }
      }),
    };
  });

export default TrendingVisits;
