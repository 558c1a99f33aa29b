import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import {
  cleanGroupName,
  cleanReason,
  getGroupNameError,
  getGroupNameKey,
  getReasonError,
} from './star_rules';

export const BACKUP_SIZE_LIMIT_BYTES = 20 * 1024 * 1024;
const FORMAT = 'starwake-backup';
const VERSION = 1;
const REPO_FULL_NAME_PATTERN = /^[\w-]+\/(?!\.\.?$)[\w.-]+$/;

/**
 * @typedef {object} Backup
 * @property {string[]} groups Names, in order.
 * @property {object[]} notes Each names its `group`, or has null.
 * @property {object[]} watchlist
 */

/** An invalid backup file. `message` is shown to the user. */
export class BackupError extends Error {}

// A reader returns the clean form of a JSON value, or throws a BackupError that names its `path`.

function requireValid(isValidValue, path, expectation) {
  if (!isValidValue) {
    throw new BackupError(`${path} must be ${expectation}`);
  }
}

function requireNoError(message, path) {
  if (message) {
    throw new BackupError(`${path}: ${message}`);
  }
}

function readText(value, path) {
  requireValid(typeof value === 'string', path, 'text');
  return value;
}

function readPositiveInteger(value, path) {
  requireValid(
    Number.isSafeInteger(value) && value > 0,
    path,
    'a positive whole number',
  );
  return value;
}

function readNumber(value, path) {
  requireValid(Number.isFinite(value), path, 'a number');
  return value;
}

function readBoolean(value, path) {
  requireValid(typeof value === 'boolean', path, 'true or false');
  return value;
}

function readTime(value, path) {
  const text = readText(value, path).trim().toUpperCase();
  const time = parseISO(text);
  requireValid(
    /^\d{4}-\d\d-\d\d/.test(text) && isValid(time),
    path,
    'a time such as 2027-01-10T09:00:00Z',
  );
  return time.toISOString();
}

function readRepoFullName(value, path) {
  const name = readText(value, path).trim();
  requireValid(REPO_FULL_NAME_PATTERN.test(name), path, 'like owner/name');
  return name;
}

function readReason(value, path) {
  requireNoError(getReasonError(readText(value, path)), path);
  return cleanReason(value);
}

function readGroupName(value, path) {
  requireNoError(getGroupNameError(readText(value, path)), path);
  return cleanGroupName(value);
}

function createOptionalReader(readValue, defaultValue = null) {
  return (value, path) =>
    value === null || value === undefined || value === ''
      ? defaultValue
      : readValue(value, path);
}

function createListReader(readItem) {
  return (value, path) => {
    requireValid(Array.isArray(value), path, 'a list');
    return value.map((item, index) => readItem(item, `${path}[${index}]`));
  };
}

/** An unknown field is refused, because a misspelled one would otherwise be dropped silently. */
function createObjectReader(readersByField) {
  return (value, path) => {
    requireValid(
      typeof value === 'object' && value !== null && !Array.isArray(value),
      path,
      'an object',
    );
    const fields = Object.keys(readersByField);
    const unknownField = Object.keys(value).find(key => !fields.includes(key));
    requireNoError(
      unknownField !== undefined && `“${unknownField}” is not a known field`,
      path,
    );
    return Object.fromEntries(
      fields.map(field => [
        field,
        readersByField[field](value[field], `${path}.${field}`),
      ]),
    );
  };
}

const readGroups = createListReader(readGroupName);

const readNotes = createListReader(
  createObjectReader({
    repoId: readPositiveInteger,
    repoFullName: readRepoFullName,
    isPrivate: createOptionalReader(readBoolean, false),
    reason: createOptionalReader(readReason, ''),
    group: createOptionalReader(readGroupName),
    starredAt: readTime,
    updatedAt: readTime,
  }),
);

const readWatchlist = createListReader(
  createObjectReader({
    repoFullName: readRepoFullName,
    repoId: createOptionalReader(readPositiveInteger),
    addedAt: readTime,
    lastRank: createOptionalReader(readPositiveInteger),
    lastScore: createOptionalReader(readNumber),
  }),
);

function parseDocument(text) {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') {
    throw new BackupError('The file is empty');
  }
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new BackupError(`The file is not valid JSON (${error.message})`);
  }
}

function assertSupportedFormat(root) {
  if (String(root?.format).trim().toLowerCase() !== FORMAT) {
    throw new BackupError('The file is not a Starwake export');
  }
  if (readPositiveInteger(root.version, 'version') > VERSION) {
    throw new BackupError(
      'The file comes from a newer Starwake. Update the app first',
    );
  }
}

function assertDistinctNotes(notes) {
  const repoIds = new Set();
  notes.forEach(({repoId, repoFullName}, index) => {
    requireNoError(
      repoIds.has(repoId) && `${repoFullName} has a second note`,
      `notes[${index}]`,
    );
    repoIds.add(repoId);
  });
}

function removeDuplicateNames(names) {
  const namesByKey = new Map();
  for (const name of names) {
    const key = getGroupNameKey(name);
    namesByKey.set(key, namesByKey.get(key) ?? name);
  }
  return [...namesByKey.values()];
}

/**
 * Validates the whole file. `groups` gains any name that only a note mentions.
 *
 * @returns {Backup}
 * @throws {BackupError}
 */
export function parseBackup(text) {
  const root = parseDocument(text);
  assertSupportedFormat(root);
  const notes = readNotes(root.notes, 'notes');
  assertDistinctNotes(notes);
  const groups = removeDuplicateNames([
    ...readGroups(root.groups, 'groups'),
    ...notes.flatMap(note => note.group ?? []),
  ]);
  return {groups, notes, watchlist: readWatchlist(root.watchlist, 'watchlist')};
}

/** @param {Backup} backup */
export function serializeBackup(backup) {
  const root = {format: FORMAT, version: VERSION, ...backup};
  return `${JSON.stringify(root, null, 2)}\n`;
}
