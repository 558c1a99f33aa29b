import {compareShallow, observable, runInAction} from 'mobx';
import {flow, types} from 'mobx-state-tree';
import {
  isSameRepository,
  normalizeRepoFullName,
} from '../utils/repository_names';
import {createTaskQueue} from '../utils/task_queue';
import {createRecordStorage} from './create_record_storage';
import WatchItem from './models/WatchItem';

// The id is fixed when the item is added, so a rename rewrites a single record.
function createRecordId({repoId, repoFullName}) {
  return String(repoId ?? normalizeRepoFullName(repoFullName));
}

/** The on-device watchlist. Each change is stored first, and rejects with a StorageError. */
const Watchlist = types
  .model('Watchlist')
  .volatile(() => ({itemsById: observable.map({}, {deep: false})}))
  .views(self => ({
    /** Newest first. */
    get items() {
      return [...self.itemsById.values()].sort(
        (first, second) =>
          Date.parse(second.addedAt) - Date.parse(first.addedAt),
      );
    },

    findRecordId(repository) {
      return [...self.itemsById].find(([, item]) =>
        isSameRepository(item, repository),
      )?.[0];
    },

    isWatching(repository) {
      return self.findRecordId(repository) !== undefined;
    },
  }))
  .actions(self => {
    const records = createRecordStorage(self, {
      name: 'watchlist',
      type: WatchItem,
      label: 'watchlist item',
    });

    // Each change reads the result of the one before, so none can bring back a removed item.
    const enqueueChange = createTaskQueue();

    async function saveItems(itemsById) {
      await records.saveMany(itemsById);
      runInAction(() => self.itemsById.merge(itemsById));
    }

    function updateItem(repository, changes) {
      return enqueueChange(async () => {
        const id = self.findRecordId(repository);
        const item = self.itemsById.get(id);
        if (item && !compareShallow(item, {...item, ...changes})) {
          await saveItems({[id]: {...item, ...changes}});
        }
      });
    }

    return {
      hydrate: flow(function* () {
        self.itemsById.replace(yield records.loadAll());
      }),

      /** Without `currentRank` the item has no baseline until `markSeen`. */
      watch({repoFullName, repoId = null, currentRank, totalScore}) {
        const hasBaseline = currentRank !== undefined;
        return self.importItems([
          {
            repoFullName,
            repoId,
            addedAt: new Date().toISOString(),
            lastRank: hasBaseline ? currentRank : null,
            lastScore: hasBaseline ? totalScore : null,
          },
        ]);
      },

      unwatch(repository) {
        return enqueueChange(async () => {
          const id = self.findRecordId(repository);
          await records.remove(id);
          runInAction(() => self.itemsById.delete(id));
        });
      },

      /** Adds the items that are not watched yet, and resolves with their count. */
      importItems(items) {
        return enqueueChange(async () => {
          const newItems = Object.fromEntries(
            items
              .filter(item => !self.isWatching(item))
              .map(item => [
                createRecordId(item),
                WatchItem.create(item).toJSON(),
              ]),
          );
          await saveItems(newItems);
          return Object.keys(newItems).length;
        });
      },

      followRename({repoId, repoFullName}) {
        return updateItem({repoId, repoFullName}, {repoId, repoFullName});
      },

      /** Makes `summary`, a /summaries item, the baseline for later changes. */
      markSeen(summary) {
        return updateItem(summary, {
          ...(summary.repoId && {repoId: summary.repoId}),
          lastRank: summary.currentRank,
          lastScore: summary.totalScore,
        });
      },
    };
  });

export default Watchlist;
