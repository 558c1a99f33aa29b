import {types} from 'mobx-state-tree';
import {createAccountCollection} from './models/AccountCollection';

const MAX_THREAD_COUNT = 1000;
const RECORD_ID = 'latest';

const DoneRecord = types.model('DoneRecord', {
  accountId: types.integer,
  id: types.string,
  /** `[threadId, updatedAt]` pairs, in the order of marking. */
  marks: types.refinement(types.frozen(), Array.isArray),
});

/**
 * The notification threads that each account last marked as done. GitHub's list
 * of all notifications still holds them, with no field that tells them from read ones.
 */
const DoneThreads = createAccountCollection({
  name: 'done-threads',
  type: DoneRecord,
  label: 'list of done notifications',
  idField: 'id',
})
  .named('DoneThreads')
  .views(self => ({
    get updateTimesById() {
      return new Map(self.getRecord(RECORD_ID)?.marks);
    },

    /** Activity after the mark voids it. */
    isDone({id, updatedAt}) {
      return updatedAt <= (self.updateTimesById.get(id) ?? '');
    },
  }))
  .actions(self => ({
    addThread({id, updatedAt}) {
      return self.saveRecords(([record]) => {
        const marks = [...(record?.marks ?? []), [id, updatedAt]];
        return [{id: RECORD_ID, marks: marks.slice(-MAX_THREAD_COUNT)}];
      });
    },
  }));

export default DoneThreads;
