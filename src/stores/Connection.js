import {addDisposer, getEnv, types} from 'mobx-state-tree';
import {AppState} from 'react-native';

/** Tracks the network, and counts the events after which cached data may be stale. */
const Connection = types
  .model('Connection')
  .volatile(() => ({isOnline: true, resumeCount: 0, writeCount: 0}))
  .views(self => ({
    /** A resource revalidates when the revision of its `source` changes. */
    getRevision(source) {
      return self.resumeCount + (source === 'github' ? self.writeCount : 0);
    },
  }))
  .actions(self => ({
    start() {
      const {network} = getEnv(self).services;
      addDisposer(self, network.subscribe(self.setOnline));
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          self.recordResume();
        }
      });
      addDisposer(self, () => subscription.remove());
    },

    setOnline(isOnline) {
      if (isOnline && !self.isOnline) {
        self.recordResume();
      }
      self.isOnline = isOnline;
    },

    recordResume() {
      self.resumeCount += 1;
    },

    recordWrite() {
      self.writeCount += 1;
    },
  }));

export default Connection;
