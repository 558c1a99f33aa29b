import {getRoot, types} from 'mobx-state-tree';
import {isSameRepository} from '../utils/repository_names';
import {createAccountCollection} from './models/AccountCollection';

const StarNote = types.model('StarNote', {
  accountId: types.integer,
  repoId: types.integer,
  repoFullName: types.string,
  isPrivate: types.boolean,
  reason: types.string,
  groupId: types.maybeNull(types.string),
  starredAt: types.string,
  updatedAt: types.string,
  isOrphaned: types.boolean,
});

function indexByRepoId(items) {
  return new Map(items.map(item => [item.repoId, item]));
}

function getDifferingNote(note, changes) {
  const differs = Object.keys(changes).some(key => note[key] !== changes[key]);
  return differs ? [{...note, ...changes}] : [];
}

/** The reason and group of each star, keyed by GitHub's repository id so that they survive a rename. */
const StarNotes = createAccountCollection({
  name: 'starNotes',
  type: StarNote,
  label: 'note',
  idField: 'repoId',
})
  .named('StarNotes')
  .views(self => ({
    /** The notes that hold a reason or belong to an existing group. */
    get items() {
      const {groups} = getRoot(self).stars;
      return self.records.filter(
        note => note.reason !== '' || groups.getRecord(note.groupId),
      );
    },

    findNote(repository) {
      return self.records.find(note => isSameRepository(note, repository));
    },
  }))
  .actions(self => ({
    /** Applies `changes` to the note of `repository`, creating the note if needed. */
    saveNote({repoId, repoFullName, isPrivate = false, starredAt}, changes) {
      return self.saveRecords(notes => {
        const now = new Date().toISOString();
        const note = notes.find(each => each.repoId === repoId) ?? {
          repoId,
          isPrivate,
          reason: '',
          groupId: null,
          starredAt: starredAt ?? now,
          isOrphaned: false,
        };
        return [{...note, repoFullName, updatedAt: now, ...changes}];
      });
    },

    followRename({repoId, repoFullName}) {
      return self.saveRecords(notes =>
        notes
          .filter(note => note.repoId === repoId)
          .flatMap(note => getDifferingNote(note, {repoFullName})),
      );
    },

    /**
     * Follows renames, and marks as orphaned the notes that a complete listing lacks.
     *
     * @param {object} listing
     * @param {import('../api/github/stars').Star[]} listing.stars
     * @param {number} listing.startedAt Epoch milliseconds. Later stars may be missing.
     * @param {boolean} listing.isPartial Some stars may be missing, as when single sign-on hides them.
     * @param {boolean} listing.includesPrivate The token sees every private repository.
     */
    reconcileListing({stars, startedAt, isPartial, includesPrivate}) {
      const starsByRepoId = indexByRepoId(stars);
      return self.saveRecords(notes =>
        notes.flatMap(note => {
          const star = starsByRepoId.get(note.repoId);
          if (star) {
            const {repoFullName, isPrivate} = star;
            return getDifferingNote(note, {
              repoFullName,
              isPrivate,
              isOrphaned: false,
            });
          }
          const wouldBeListed =
            !isPartial &&
            (includesPrivate || !note.isPrivate) &&
            Date.parse(note.starredAt) <= startedAt;
          return wouldBeListed
            ? getDifferingNote(note, {isOrphaned: true})
            : [];
        }),
      );
    },

    /**
     * Adds `importedNotes`, filling only an empty reason or group of an existing
     * note. Resolves with the notes that changed.
     */
    mergeNotes(importedNotes) {
      const {groups} = getRoot(self).stars;
      return self.saveRecords(notes => {
        const notesByRepoId = indexByRepoId(notes);
        return importedNotes.flatMap(importedNote => {
          const note = notesByRepoId.get(importedNote.repoId);
          if (!note) {
            return [{...importedNote, isOrphaned: false}];
          }
          const hasGroup = Boolean(groups.getRecord(note.groupId));
          return getDifferingNote(note, {
            reason: note.reason || importedNote.reason,
            groupId:
              hasGroup || !importedNote.groupId
                ? note.groupId
                : importedNote.groupId,
          });
        });
      });
    },
  }));

export default StarNotes;
