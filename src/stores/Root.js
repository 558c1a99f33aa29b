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

function hydrateAll(stores) {
  return Promise.all(stores.map(store => store.hydrate()));
}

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
    /** @type {'starting' | 'open' | 'failed'} */
    status: 'starting',
    /** True once every store has read its records. Until then only Trending may render. */
    isHydrated: false,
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
     * Reads what is stored on the device, starting with what Trending needs. If that fails
     * the app does not open, because a save would overwrite records that were never read.
     */
    start: flow(function* () {
      self.status = 'starting';
      try {
        yield hydrateAll([
          self.inbox,
          self.session,
          self.settings,
          self.trendingVisits,
        ]);
        // Read into memory now, so that the first render has the list and skips its skeleton.
        yield self.api.loader.readEntry(
          createTrendingRequest({
            period: self.settings.trendingPeriod,
            language: self.settings.trendingLanguage,
          }),
        );
        self.status = 'open';
        yield hydrateAll([
          self.deepDives,
          self.drafts,
          self.pro,
          self.recentSearches,
          self.reminder,
          self.stars,
          self.viewedFiles,
          self.watchlist,
        ]);
        self.isHydrated = true;
      } catch {
        self.status = 'failed';
      }
    }),
  }));

export function createRootStore({services, config}) {
  return Root.create({}, {services, config});
}
