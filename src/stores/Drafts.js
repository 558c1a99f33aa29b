import {observable} from 'mobx';
import {addDisposer, flow, getRoot, types} from 'mobx-state-tree';
import {AppState} from 'react-native';
import {createRecordStorage} from './create_record_storage';

const SAVE_DELAY_MS = 300;

/** Unsent input, kept for each account until it is submitted or discarded. */
const Drafts = types
  .model('Drafts')
  .volatile(() => ({values: observable.map({}, {deep: false})}))
  .views(self => ({
    getRecordId(key) {
      return `${getRoot(self).session.accountId}/${key}`;
    },

    getDraft(key) {
      return self.values.get(self.getRecordId(key));
    },
  }))
  .actions(self => {
    const records = createRecordStorage(self, {
      name: 'drafts',
      type: types.frozen(),
      label: 'draft',
    });
    const changedIds = new Set();
    let saveTimer;

    function persistDraft(id) {
      return self.values.has(id)
        ? records.save(id, self.values.get(id))
        : records.remove(id);
    }

    return {
      hydrate: flow(function* () {
        const subscription = AppState.addEventListener('change', self.flush);
        addDisposer(self, () => {
          subscription.remove();
          clearTimeout(saveTimer);
        });
        self.values.replace(yield records.loadAll());
      }),

      setDraft(key, value) {
        const id = self.getRecordId(key);
        self.values.set(id, value);
        changedIds.add(id);
        saveTimer ??= setTimeout(self.flush, SAVE_DELAY_MS);
      },

      clearDraft(key) {
        const id = self.getRecordId(key);
        if (self.values.delete(id)) {
          changedIds.add(id);
          self.flush();
        }
      },

      /** Stores the pending changes. Rejects if any fails, and the next call retries them. */
      save: flow(function* () {
        clearTimeout(saveTimer);
        saveTimer = undefined;
        const ids = [...changedIds];
        changedIds.clear();
        try {
          yield Promise.all(ids.map(persistDraft));
        } catch (error) {
          ids.forEach(id => changedIds.add(id));
          throw error;
        }
      }),

      /** Like `save`, but shows a failure instead of rejecting. */
      flush() {
        return self.save().catch(getRoot(self).messages.showError);
      },
    };
  });

export default Drafts;
