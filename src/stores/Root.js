import {flow, getEnv, types} from 'mobx-state-tree';
import {createApi} from '../api/create_api';
import {createTrendingRequest} from '../api/feed';
import Connection from './Connection';
import DeepDives from './DeepDives';
import Drafts from './Drafts';
import Inbox from './Inbox';
import Messages from './Messages';
import Pro from './Pro';
import RecentSearches from './RecentSearches';
import Reminder from './Reminder';
import Session from './Session';
import Settings from './Settings';
import Stars from './Stars';
import TrendingVisits from './TrendingVisits';
import ViewedFiles from './ViewedFiles';
import Watchlist from './Watchlist';

const BYTES_PER_MB = 1024 * 1024;

const Root = types
  .model('Root', {
    connection: types.optional(Connection, {}),
    deepDives: types.optional(DeepDives, {}),
    drafts: types.optional(Drafts, {}),
    inbox: types.optional(Inbox, {}),
    messages: types.optional(Messages, {}),
    pro: types.optional(Pro, {}),
    recentSearches: types.optional(RecentSearches, {}),
    reminder: types.optional(Reminder, {}),
    session: types.optional(Session, {}),
    settings: types.optional(Settings, {}),
    stars: types.optional(Stars, {}),
    trendingVisits: types.optional(TrendingVisits, {}),
    viewedFiles: types.optional(ViewedFiles, {}),
    watchlist: types.optional(Watchlist, {}),
  })
  .volatile(self => ({
    services: getEnv(self).services,
    config: getEnv(self).config,
    api: null,
    /** @type {'starting' | 'ready' | 'failed'} */
    status: 'starting',
  }))
  .actions(self => ({
    afterCreate() {
      self.api = createApi({
        config: self.config,
        cacheFiles: self.services.cacheFiles,
        session: self.session,
        drafts: self.drafts,
        getCacheLimitBytes: () => self.settings.cacheLimitMb * BYTES_PER_MB,
        isOnline: () => self.connection.isOnline,
        onWrite: self.connection.recordWrite,
      });
      self.connection.start();
    },

    /**
     * Reads what is stored on the device. If that fails the app does not open,
     * because a save would then overwrite records that were never read.
     */
    start: flow(function* () {
      self.status = 'starting';
      const hydrateAll = stores =>
        Promise.all(stores.map(store => store.hydrate()));
      try {
        yield hydrateAll([self.session, self.settings]);
        // Read into memory now, so that the first render has the list and skips its skeleton.
        const readingFirstList = self.api.loader.readEntry(
          createTrendingRequest({
            period: self.settings.trendingPeriod,
            language: self.settings.trendingLanguage,
          }),
        );
        yield hydrateAll([
          self.deepDives,
          self.drafts,
          self.inbox,
          self.pro,
          self.recentSearches,
          self.reminder,
          self.stars,
          self.trendingVisits,
          self.viewedFiles,
          self.watchlist,
        ]);
        yield readingFirstList;
        self.status = 'ready';
      } catch {
        self.status = 'failed';
      }
    }),
  }));

export function createRootStore({services, config}) {
  return Root.create({}, {services, config});
}
