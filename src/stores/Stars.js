import {getRoot, types} from 'mobx-state-tree';
import {
  fetchCurrentRepoFullName,
  starRepository,
  unstarRepository,
} from '../api/github/stars';
import {cleanReason} from '../utils/star_rules';
import StarGroups from './StarGroups';
import StarNotes from './StarNotes';

/**
 * Stars on GitHub together with their notes on the device. A `repository` is
 * `{repoId, repoFullName, isPrivate?, starredAt?}`. Failures reject.
 */
const Stars = types
  .model('Stars', {
    groups: types.optional(StarGroups, {}),
    notes: types.optional(StarNotes, {}),
  })
  .actions(self => {
    const root = getRoot(self);

    function offerUndo(text, undo) {
      const {accountId} = root.session;
      function onPress() {
        if (root.session.accountId === accountId) {
          undo().catch(root.messages.showError);
        }
      }
      root.messages.showToast({text, action: {label: 'Undo', onPress}});
    }

    function restoreAsOrphan(note) {
      return self.notes.saveRecords(() => [{...note, isOrphaned: true}]);
    }

    async function findOrCreateGroupId(name) {
      const group =
        self.groups.findByName(name) ?? (await self.groups.createGroup(name));
      return group.id;
    }

    return {
      hydrate() {
        return Promise.all([self.groups.hydrate(), self.notes.hydrate()]);
      },

      /** Stars on GitHub, then reattaches the repository's orphaned note, if it has one. */
      async addStar(repository) {
        await starRepository(root.api, repository.repoFullName);
        if (self.notes.getRecord(repository.repoId)) {
          await self.notes.saveNote(repository, {
            starredAt: new Date().toISOString(),
            isOrphaned: false,
          });
        }
      },

      /** Stars the repository of an orphaned note, under its current name. */
      async restoreStar({repoId}) {
        const repoFullName = await fetchCurrentRepoFullName(root.api, repoId);
        await self.addStar({repoId, repoFullName});
      },

      async removeStar(repository) {
        const note = self.notes.getRecord(repository.repoId);
        await unstarRepository(root.api, repository.repoFullName);
        if (note) {
          await self.notes.removeRecord(note.repoId);
        }
        offerUndo(`Unstarred ${repository.repoFullName}`, async () => {
          // The note comes back first, so a failure to star cannot lose it.
          if (note) {
            await restoreAsOrphan(note);
          }
          await self.addStar(repository);
        });
      },

      /** A `newGroupName` replaces `groupId`, and reuses the group of that name if one exists. */
      async saveNote(repository, {reason, groupId, newGroupName}) {
        await self.notes.saveNote(repository, {
          reason: cleanReason(reason),
          groupId: newGroupName
            ? await findOrCreateGroupId(newGroupName)
            : groupId,
        });
      },

      /** Updates the notes and the watchlist from `resource`, once it has loaded every page of stars. */
      async reconcileListing({pages, items, updatedAt}) {
        const {scopes} = root.session;
        await self.notes.reconcileListing({
          stars: items,
          startedAt: updatedAt,
          // "Load more" after a failed page leaves earlier cached pages in place.
          isPartial: pages.some(
            ({entry}) => entry.isPartial || entry.fetchedAt < updatedAt,
          ),
          includesPrivate: scopes?.includes('repo') ?? false,
        });
        const watchedIds = new Set(
          root.watchlist.items.map(item => item.repoId),
        );
        const watchedStars = items.filter(star => watchedIds.has(star.repoId));
        await Promise.all(
          watchedStars.map(star => root.watchlist.followRename(star)),
        );
      },

      async deleteOrphanedNote({repoId}) {
        const note = self.notes.getRecord(repoId);
        await self.notes.removeRecord(repoId);
        offerUndo('Note deleted', () => restoreAsOrphan(note));
      },
    };
  });

export default Stars;
