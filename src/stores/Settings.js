import {flow, getRoot, types} from 'mobx-state-tree';
import {isClockTime} from '../utils/reminder_time';
import {createRecordStorage} from './create_record_storage';

const CACHE_LIMIT_RANGE_MB = {minimum: 50, maximum: 1000};
const RECORD_ID = 'current';

const SettingValues = types.model('SettingValues', {
  theme: types.optional(
    types.enumeration(['system', 'light', 'dark']),
    'system',
  ),
  reminderOn: false,
  reminderTime: types.optional(
    types.refinement(types.string, isClockTime),
    '09:00',
  ),
  cacheLimitMb: types.optional(
    types.refinement(
      types.integer,
      limit =>
        limit >= CACHE_LIMIT_RANGE_MB.minimum &&
        limit <= CACHE_LIMIT_RANGE_MB.maximum,
    ),
    200,
  ),
  trendingPeriod: types.optional(
    types.enumeration(['daily', 'weekly', 'monthly']),
    'daily',
  ),
  trendingLanguage: types.maybeNull(types.string),
  wrapsCode: true,
});

const Settings = SettingValues.named('Settings').actions(self => {
  const records = createRecordStorage(self, {
    name: 'settings',
    type: SettingValues,
    label: 'setting',
  });
  return {
    hydrate: flow(function* () {
      Object.assign(self, (yield records.loadAll())[RECORD_ID]);
    }),

    /**
     * Applies `changes` at once, and resolves with true when they are saved. A
     * failed save is shown, and they last until the app closes.
     */
    update: flow(function* (changes) {
      Object.assign(self, changes);
      try {
        yield records.save(RECORD_ID, self.toJSON());
        return true;
      } catch (error) {
        getRoot(self).messages.showError(error);
        return false;
      }
    }),
  };
});

export default Settings;
