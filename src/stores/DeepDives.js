import {flow, getRoot, types} from 'mobx-state-tree';
import {formatDate} from '../utils/dates';
import {normalizeRepoFullName} from '../utils/repository_names';
import {createRecordStorage} from './create_record_storage';

export const FREE_DAILY_DEEP_DIVES = 3;
const RECORD_ID = 'latest-day';

const DailyUses = types.model('DailyUses', {
  date: '',
  repoFullNames: types.array(types.string),
});

function getLocalDate() {
  return formatDate(Date.now(), 'yyyy-MM-dd');
}

/** The free allowance of deep dives for the device's local day. */
const DeepDives = DailyUses.named('DeepDives')
  .views(self => ({
    getTodaysNames() {
      return self.date === getLocalDate() ? [...self.repoFullNames] : [];
    },

    getRemainingCount() {
      return Math.max(0, FREE_DAILY_DEEP_DIVES - self.getTodaysNames().length);
    },

    isFreeToOpen(repoFullName) {
      return (
        getRoot(self).pro.isPro ||
        self.getTodaysNames().includes(normalizeRepoFullName(repoFullName))
      );
    },

    canOpen(repoFullName) {
      return self.isFreeToOpen(repoFullName) || self.getRemainingCount() > 0;
    },
  }))
  .actions(self => {
    const records = createRecordStorage(self, {
      name: 'deep-dives',
      type: DailyUses,
      label: 'deep dive count',
    });
    return {
      hydrate: flow(function* () {
        Object.assign(self, (yield records.loadAll())[RECORD_ID]);
      }),

      recordUse: flow(function* (repoFullName) {
        if (self.isFreeToOpen(repoFullName)) {
          return;
        }
        self.repoFullNames = [
          ...self.getTodaysNames(),
          normalizeRepoFullName(repoFullName),
        ];
        self.date = getLocalDate();
        try {
          yield records.save(RECORD_ID, self.toJSON());
        } catch (error) {
          getRoot(self).messages.showError(error);
        }
      }),
    };
  });

export default DeepDives;
