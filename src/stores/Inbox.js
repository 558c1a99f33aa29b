import {observable, runInAction} from 'mobx';
import {getRoot, types} from 'mobx-state-tree';
import {
  createNotificationsRequest,
  markThreadDone,
  markThreadRead,
  markThreadsReadUntil,
} from '../api/github/notifications';
import {hasScope} from '../api/github/scopes';
import DoneThreads from './DoneThreads';
import {createResource} from './models/Resource';

const DEFAULT_POLL_INTERVAL_SECONDS = 60;
const MAXIMUM_BADGE_COUNT = 99;

/** The unread notifications, and the user's marks on them that GitHub's replies may not show yet. */
const Inbox = types
  .model('Inbox', {doneThreads: types.optional(DoneThreads, {})})
  .volatile(() => ({
    unread: null,
    account: null,
    /** Thread id to `{isDone, updatedAt}`. Activity after `updatedAt` voids the mark. */
    marks: observable.map({}, {deep: false}),
  }))
  .views(self => ({
    /** GitHub gives fine-grained tokens, whose scopes are null, no notifications. */
    get isAvailable() {
      const {scopes} = getRoot(self).session;
      return scopes !== null && hasScope(scopes, 'notifications');
    },

    applyMarks(threads) {
      return threads.flatMap(thread => {
        const mark = self.marks.get(thread.id);
        if (!mark || thread.updatedAt > mark.updatedAt) {
          return self.doneThreads.isDone(thread) ? [] : [thread];
        }
        return mark.isDone ? [] : [{...thread, isUnread: false}];
      });
    },

    get unreadThreads() {
      const isCurrent = self.account === getRoot(self).session.account;
      const threads = isCurrent ? (self.unread?.items ?? []) : [];
      return self.applyMarks(threads).filter(thread => thread.isUnread);
    },

    get badgeText() {
      const count = self.unreadThreads.length;
      if (count === 0) {
        return undefined;
      }
      return count > MAXIMUM_BADGE_COUNT
        ? `${MAXIMUM_BADGE_COUNT}+`
        : `${count}`;
    },

    /** GitHub's interval for each page, so a long inbox uses no more quota than a short one. */
    get pollIntervalMs() {
      const pages = self.unread?.pages ?? [];
      const seconds =
        pages[0]?.entry.pollIntervalSeconds ?? DEFAULT_POLL_INTERVAL_SECONDS;
      return seconds * 1000 * Math.max(pages.length, 1);
    },
  }))
  .actions(self => {
    const root = getRoot(self);

    /** Shows the mark at once, and takes it back if `sendWrite` fails. Resolves with true on success. */
    async function markThreads(threads, isDone, sendWrite) {
      const {unread, marks} = self;
      const changes = threads.map(({id, updatedAt}) => ({
        id,
        previousMark: marks.get(id),
        mark: {isDone, updatedAt},
      }));
      changes.forEach(({id, mark}) => marks.set(id, mark));
      try {
        await sendWrite();
      } catch (error) {
        // A later mark on the same thread belongs to another write.
        runInAction(() =>
          changes
            .filter(({id, mark}) => marks.get(id) === mark)
            .forEach(({id, previousMark}) => marks.set(id, previousMark)),
        );
        root.messages.showError(error);
        return false;
      }
      if (self.account === root.session.account) {
        unread.updateBodies(page =>
          page.some(({id}) => marks.get(id))
            ? self.applyMarks(page).filter(thread => thread.isUnread)
            : page,
        );
      }
      return true;
    }

    return {
      hydrate: () => self.doneThreads.hydrate(),

      /** Starts over for the current sign-in. */
      reset() {
        self.unread?.cancel();
        self.account = root.session.account;
        self.marks = observable.map({}, {deep: false});
        self.unread = createResource(
          root.api,
          self.isAvailable
            ? createNotificationsRequest({includesRead: false})
            : null,
        );
      },

      /** Loads unless the last successful load is within the poll interval. */
      poll() {
        const {isFetching, isComplete, updatedAt} = self.unread;
        const isCurrent =
          isComplete && Date.now() - updatedAt < self.pollIntervalMs;
        return isFetching || isCurrent ? Promise.resolve() : self.unread.load();
      },

      markRead(thread) {
        return markThreads([thread], false, () =>
          markThreadRead(root.api, thread),
        );
      },

      async markDone(thread) {
        const isConfirmed = await markThreads([thread], true, () =>
          markThreadDone(root.api, thread),
        );
        if (isConfirmed) {
          await self.doneThreads
            .addThread(thread)
            .catch(root.messages.showError);
        }
      },

      /** Marks `threads` read, and nothing that arrived after the newest of them. */
      markAllRead(threads) {
        const lastReadAt = threads
          .map(thread => thread.updatedAt)
          .sort()
          .pop();
        return markThreads(threads, false, () =>
          markThreadsReadUntil(root.api, lastReadAt),
        );
      },
    };
  });

export default Inbox;
