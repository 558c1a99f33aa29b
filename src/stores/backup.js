import {BackupError} from '../utils/backup_file';
import {getGroupNameKey} from '../utils/star_rules';

/**
 * Returns the signed-in account's notes and groups, and the watchlist.
 *
 * @returns {import('../utils/backup_file').Backup}
 */
export function createBackup({stars, watchlist}) {
  return {
    groups: stars.groups.items.map(group => group.name),
    notes: stars.notes.items.map(note => ({
      repoId: note.repoId,
      repoFullName: note.repoFullName,
      isPrivate: note.isPrivate,
      reason: note.reason,
      group: stars.groups.getRecord(note.groupId)?.name ?? null,
      starredAt: note.starredAt,
      updatedAt: note.updatedAt,
    })),
    watchlist: watchlist.items,
  };
}

/**
 * Merges `backup` into the signed-in account and the watchlist. It deletes and
 * replaces nothing, so it can be repeated after a storage failure.
 *
 * @returns {Promise<{groupCount: number, noteCount: number, watchItemCount: number, conflictCount: number}>}
 *   What was added, and how many reasons in the file differ from the ones that were kept.
 */
export async function mergeBackup({stars, watchlist, session}, backup) {
  if (!session.isSignedIn && backup.notes.length + backup.groups.length > 0) {
    throw new BackupError('Sign in first: the file holds notes or groups');
  }
  const addedGroups = await stars.groups.addMissingGroups(backup.groups);
  const groupIdsByKey = new Map(
    stars.groups.items.map(({id, name}) => [getGroupNameKey(name), id]),
  );
  const changedNotes = await stars.notes.mergeNotes(
    backup.notes.map(({group, ...note}) => ({
      ...note,
      groupId: group && groupIdsByKey.get(getGroupNameKey(group)),
    })),
  );
  const conflicts = backup.notes.filter(
    ({repoId, reason}) =>
      reason !== '' && stars.notes.getRecord(repoId)?.reason !== reason,
  );
  return {
    groupCount: addedGroups.length,
    noteCount: changedNotes.length,
    watchItemCount: await watchlist.importItems(backup.watchlist),
    conflictCount: conflicts.length,
  };
}
