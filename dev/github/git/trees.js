const MODES = {
  file: '100644',
  executable: '100755',
  symlink: '120000',
  submodule: '160000',
  directory: '040000',
};
const TYPES_BY_MODE = {[MODES.directory]: 'tree', [MODES.submodule]: 'commit'};
const SHA_BYTE_COUNT = 20;

function readBlob(git, sha) {
  return git.readObject('blob', sha);
}

function isBinary(bytes) {
  return bytes.subarray(0, 8000).includes(0);
}

/** Returns a tree's entries as `{name, mode, type, sha}`. */
function readTree(git, sha) {
  const content = git.readObject('tree', sha);
  const entries = [];
  for (let offset = 0; offset < content.length;) {
    const modeEnd = content.indexOf(' ', offset);
    const nameEnd = content.indexOf(0, modeEnd);
    const mode = content.toString('utf8', offset, modeEnd).padStart(6, '0');
    offset = nameEnd + 1 + SHA_BYTE_COUNT;
    entries.push({
      name: content.toString('utf8', modeEnd + 1, nameEnd),
      mode,
      type: TYPES_BY_MODE[mode] ?? 'blob',
      sha: content.toString('hex', nameEnd + 1, offset),
    });
  }
  return entries;
}

function writeTree(git, entries) {
  const parts = entries
    .map(entry => ({
      ...entry,
      sortKey: Buffer.from(
        entry.mode === MODES.directory ? `${entry.name}/` : entry.name,
      ),
    }))
    .sort((first, second) => Buffer.compare(first.sortKey, second.sortKey))
    .flatMap(({mode, name, sha}) => [
      Buffer.from(`${Number(mode)} ${name}\0`),
      Buffer.from(sha, 'hex'),
    ]);
  return git.writeObject('tree', Buffer.concat(parts));
}

/** Applies `{path, sha, mode}` changes to a tree and returns the new sha. A null `sha` deletes. */
function editTree(git, treeSha, changes) {
  const entries = new Map(
    (treeSha ? readTree(git, treeSha) : []).map(entry => [entry.name, entry]),
  );
  const changesByDirectory = new Map();
  for (const change of changes) {
    const [name, ...segments] = change.path.split('/');
    if (segments.length > 0) {
      if (!changesByDirectory.has(name)) {
        changesByDirectory.set(name, []);
      }
      changesByDirectory.get(name).push({...change, path: segments.join('/')});
    } else if (change.sha === null) {
      entries.delete(name);
    } else {
      entries.set(name, {
        name,
        sha: change.sha,
        mode: change.mode ?? entries.get(name)?.mode ?? MODES.file,
      });
    }
  }
  changesByDirectory.forEach((nestedChanges, name) => {
    const existing = entries.get(name);
    const sha = editTree(
      git,
      existing?.type === 'tree' ? existing.sha : null,
      nestedChanges,
    );
    if (git.readObject('tree', sha).length === 0) {
      entries.delete(name);
    } else {
      entries.set(name, {name, sha, mode: MODES.directory});
    }
  });
  return writeTree(git, Array.from(entries.values()));
}

/** Returns the entry at `path`, with its `path`, or undefined. The empty path is the tree itself. */
function findEntry(git, treeSha, path) {
  let entry = {name: '', mode: MODES.directory, type: 'tree', sha: treeSha};
  for (const name of path.split('/').filter(Boolean)) {
    entry =
      entry?.type === 'tree'
        ? readTree(git, entry.sha).find(child => child.name === name)
        : undefined;
  }
  return entry && {...entry, path};
}

function listEntries(git, treeSha, {directory = '', isRecursive = false} = {}) {
  return readTree(git, treeSha).flatMap(child => {
    const entry = {
      ...child,
      path: directory ? `${directory}/${child.name}` : child.name,
    };
    return isRecursive && entry.type === 'tree'
      ? [
          entry,
          ...listEntries(git, entry.sha, {directory: entry.path, isRecursive}),
        ]
      : [entry];
  });
}

module.exports = {MODES, editTree, findEntry, isBinary, listEntries, readBlob};
