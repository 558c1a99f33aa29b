export function isCommitSha(ref) {
  return /^[0-9a-f]{40}$/i.test(ref);
}

export function abbreviateSha(sha) {
  return sha.slice(0, 7);
}

/** Returns a branch or tag name as it is, and a commit sha abbreviated. */
export function formatRef(ref) {
  return isCommitSha(ref) ? abbreviateSha(ref) : ref;
}

/** "refs/heads/main/a.md" → "main/a.md" */
export function removeRefNamespace(refAndPath) {
  return refAndPath.replace(/^refs\/(heads|tags)\//, '');
}

/**
 * Splits the tail of a /blob/ or /tree/ URL after the longest of `refNames` that
 * it starts with. Returns `{ref, path}`, or null if it starts with none.
 */
export function splitRefAndPath(refAndPath, refNames) {
  const [ref] = refNames
    .filter(name => `${refAndPath}/`.startsWith(`${name}/`))
    .sort((first, second) => second.length - first.length);
  if (ref === undefined) {
    return null;
  }
  return {ref, path: refAndPath.slice(ref.length + 1).replace(/\/+$/, '')};
}
