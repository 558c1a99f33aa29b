import {getEnv, getRoot} from 'mobx-state-tree';
import {formatCount} from '../utils/numbers';
import {RecordStorage} from './record_storage';

/**
 * Creates the persistent collection of `store`, reporting unreadable records to the user.
 *
 * @param {{name: string, type: object, label: string, migrations?: Function[]}} options
 *   `label` is the user's word for one record, such as "note".
 */
export function createRecordStorage(store, {label, ...options}) {
  return new RecordStorage({
    ...options,
    storage: getEnv(store).services.storage,
    onUnreadable: recordCount =>
      getRoot(store).messages.showToast({
        text: `${formatCount(recordCount, `saved ${label}`)} could not be read. The data is still on this device.`,
      }),
  });
}
