export function splitRepoFullName(repoFullName) {
  const [owner, name] = repoFullName.split('/');
  return {owner, name};
}

/** GitHub names are case-insensitive; this is the form to compare and index by. */
export function normalizeRepoFullName(repoFullName) {
  return repoFullName.toLowerCase();
}

/** Compares names where an id is missing, as it is in the feed's imported history. */
export function isSameRepository(first, second) {
  return first.repoId && second.repoId
    ? first.repoId === second.repoId
    : normalizeRepoFullName(first.repoFullName) ===
        normalizeRepoFullName(second.repoFullName);
}
