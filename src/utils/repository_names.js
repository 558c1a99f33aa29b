export function splitRepoFullName(repoFullName) {
  const [owner, name] = repoFullName.split('/');
  return {owner, name};
}

/** GitHub names are case-insensitive; this is the form to compare and index by. */
export function normalizeRepoFullName(repoFullName) {
  return repoFullName.toLowerCase();
}
