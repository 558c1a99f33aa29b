import {UNGROUPED_NAME} from './star_rules';

const UNGROUPED_ID = 'ungrouped';
const ORPHANED_ID = 'orphaned';

/**
 * @typedef {import('../api/github/stars').Star & {
 *   type: 'star', key: string, reason: string, groupId: string | null,
 *   isOrphaned: boolean, searchText: string}} StarRow
 */

function toSearchText(text) {
  return text.normalize('NFKC').toLowerCase();
}

/** @returns {StarRow} */
function buildRow(star, note) {
  const {repoId, repoFullName, isPrivate, starredAt} = star ?? note;
  const reason = note?.reason ?? '';
  return {
    type: 'star',
    key: String(repoId),
    repoId,
    repoFullName,
    isPrivate,
    starredAt,
    description: star?.description ?? null,
    reason,
    groupId: note?.groupId ?? null,
    isOrphaned: !star && note.isOrphaned,
    searchText: toSearchText(`${repoFullName} ${reason}`),
  };
}

function compareNewestFirst(first, second) {
  if (first.starredAt === second.starredAt) {
    return 0;
  }
  return first.starredAt < second.starredAt ? 1 : -1;
}

/**
 * Joins `stars` with `notes` into one section a group, then the orphaned notes,
 * then the ungrouped stars. A note has a row even before its star is listed.
 *
 * @returns {{id: string, title: string, rows: StarRow[]}[]}
 */
export function buildStarSections({stars, notes, groups}) {
  const notesByRepoId = new Map(notes.map(note => [note.repoId, note]));
  const listedRepoIds = new Set(stars.map(star => star.repoId));
  const rows = [
    ...stars.map(star => buildRow(star, notesByRepoId.get(star.repoId))),
    ...notes
      .filter(note => !listedRepoIds.has(note.repoId))
      .map(note => buildRow(null, note)),
  ].sort(compareNewestFirst);

  const sectionsById = new Map(
    [
      ...groups,
      {id: ORPHANED_ID, name: 'No longer starred'},
      {id: UNGROUPED_ID, name: UNGROUPED_NAME},
    ].map(({id, name}) => [id, {id, title: name, rows: []}]),
  );
  for (const row of rows) {
    const section =
      sectionsById.get(row.isOrphaned ? ORPHANED_ID : row.groupId) ??
      sectionsById.get(UNGROUPED_ID);
    section.rows.push(row);
  }
  return [...sectionsById.values()];
}

/** Returns the rows whose name or reason has every word of `query`, each section after its header. */
export function filterStarSections(sections, query) {
  const terms = toSearchText(query).split(/\s+/).filter(Boolean);
  return sections.flatMap(({id, title, rows}) => {
    const matches = rows.filter(row =>
      terms.every(term => row.searchText.includes(term)),
    );
    const count = matches.length;
    return count > 0
      ? [{type: 'header', key: `header-${id}`, title, count}, ...matches]
      : [];
  });
}
