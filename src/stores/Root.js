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

/** Puts the list in memory, so that Trending's first render has it and skips its skeleton. */
function readCachedTrendingList({api, settings}) {
  return api.loader.readEntry(
    createTrendingRequest({
      period: settings.trendingPeriod,
      language: settings.trendingLanguage,
    }),
  );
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
    /** @type {'starting' | 'trendingReady' | 'ready' | 'failed'} */
    status: 'starting',
  }))
  .views(self => ({
    get isReady() {
      return self.status === 'ready';
    },

    get isTrendingReady() {
      return self.status === 'trendingReady' || self.isReady;
    },

    get hasFailed() {
      return self.status === 'failed';
    },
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
        yield Promise.all([
          hydrateAll([self.session, self.trendingVisits]),
          self.settings.hydrate().then(() => readCachedTrendingList(self)),
        ]);
        self.status = 'trendingReady';
        yield hydrateAll([
          self.deepDives,
          self.drafts,
          self.inbox,
          self.pro,
          self.recentSearches,
          self.reminder,
          self.stars,
          self.viewedFiles,
          self.watchlist,
        ]);
        self.status = 'ready';
      } catch {
        self.status = 'failed';
      }
    }),
  }));

export function createRootStore({services, config}) {
  return Root.create({}, {services, config});
}
