import {observable, runInAction} from 'mobx';
import {getRoot, types} from 'mobx-state-tree';
import {createTaskQueue} from '../../utils/task_queue';
import {createRecordStorage} from '../create_record_storage';

/**
 * Creates the model of a stored collection whose records each carry an
 * `accountId`. Only the signed-in account's records are visible or changed.
 *
 * @param {{name: string, type: object, label: string, idField: string}} options
 */
export function createAccountCollection({idField, ...storageOptions}) {
  const getKey = (accountId, id) => `${accountId}/${id}`;

  return types
    .model()
    .volatile(() => ({recordsByKey: observable.map({}, {deep: false})}))
    .views(self => ({
      getAccountRecords(accountId) {
        return [...self.recordsByKey.values()].filter(
          record => record.accountId === accountId,
        );
      },

      get records() {
        return self.getAccountRecords(getRoot(self).session.accountId);
      },

      getRecord(id) {
        const {accountId} = getRoot(self).session;
        return self.recordsByKey.get(getKey(accountId, id));
      },
    }))
    .actions(self => {
      const storage = createRecordStorage(self, storageOptions);
      const enqueueWrite = createTaskQueue();

      return {
        async hydrate() {
          const records = await storage.loadAll();
          runInAction(() => self.recordsByKey.replace(records));
        },

        /**
         * Stores, in one transaction, the records that `getChangedRecords` returns for
         * the account's current ones. They become visible, and resolve, once stored.
         */
        saveRecords(getChangedRecords) {
          const {accountId} = getRoot(self).session;
          return enqueueWrite(async () => {
            const records = getChangedRecords(
              self.getAccountRecords(accountId),
            );
            const changes = Object.fromEntries(
              records.map(record => [
                getKey(accountId, record[idField]),
                {...record, accountId},
              ]),
            );
            if (records.length > 0) {
              await storage.saveMany(changes);
              runInAction(() => self.recordsByKey.merge(changes));
            }
            return records;
          });
        },

        removeRecord(id) {
          const key = getKey(getRoot(self).session.accountId, id);
          return enqueueWrite(async () => {
            await storage.remove(key);
            runInAction(() => self.recordsByKey.delete(key));
          });
        },
      };
    });
}
