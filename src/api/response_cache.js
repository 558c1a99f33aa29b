import {hashText} from '../utils/hashes';
import {createTaskQueue} from '../utils/task_queue';

// Increment when the shape of a cached body changes; old entries then age out.
const CACHE_VERSION = 1;
const MEMORY_ENTRY_LIMIT = 200;
// Images and large files are megabytes each, so a count alone does not bound memory.
export const MEMORY_CHARACTER_LIMIT = 24 * 1024 * 1024;

/**
 * @typedef {object} CacheEntry
 * @property {*} body
 * @property {number} fetchedAt Time of the last successful fetch, in epoch milliseconds.
 * @property {string} [etag]
 * @property {string} [lastModified]
 * @property {string} [nextUrl] The `Link` header's next page.
 * @property {number} [pollIntervalSeconds]
 * @property {boolean} [isPartial] True when single sign-on hides part of a list.
 */

function getFileName({source, key}) {
  return `${source}-${hashText(`${CACHE_VERSION} ${key}`)}.json`;
}

function getMemoryKey({source, key}) {
  return `${source} ${key}`;
}

/**
 * Stores one file per response, with the most recent entries also in memory.
 * An entry is addressed by `{source, key}`. The cache is disposable: an
 * unreadable file is a miss, and a failed write leaves the entry in memory only.
 */
export class ResponseCache {
  #files;
  #getLimitBytes;
  // Key to `{entry, characterCount}`, oldest first.
  #memory = new Map();
  // File changes run in order, so a pending write cannot recreate a cleared entry.
  #enqueue = createTaskQueue();
  // File name to size, oldest first. Listed on first use so that start-up does not scan the directory.
  #fileSizes = null;
  #totalBytes = 0;

  constructor({files, getLimitBytes}) {
    this.#files = files;
    this.#getLimitBytes = getLimitBytes;
  }

  /** Returns the entry if it is in memory. */
  peek(address) {
    return this.#memory.get(getMemoryKey(address))?.entry;
  }

  /** @returns {Promise<CacheEntry | undefined>} */
  async read(address) {
    const memoryEntry = this.peek(address);
    if (memoryEntry) {
      return memoryEntry;
    }
    try {
      const text = await this.#files.read(getFileName(address));
      if (text !== null && !this.peek(address)) {
        this.#remember(address, JSON.parse(text), text.length);
      }
    } catch {
      return undefined;
    }
    return this.peek(address);
  }

  write(address, entry) {
    const text = JSON.stringify(entry);
    this.#remember(address, entry, text.length);
    return this.#enqueue(async () => {
      const name = getFileName(address);
      await this.#loadFileSizes();
      const sizeBytes = await this.#files.write(name, text);
      this.#forgetFile(name);
      this.#fileSizes.set(name, sizeBytes);
      this.#totalBytes += sizeBytes;
      await this.#removeOldestFiles();
    }).catch(() => {});
  }

  remove(address) {
    this.#memory.delete(getMemoryKey(address));
    return this.#enqueue(async () => {
      await this.#loadFileSizes();
      await this.#removeFile(getFileName(address));
    }).catch(() => {});
  }

  /** Deletes the entries of `source`, or all entries when it is omitted. */
  clear(source = '') {
    for (const key of [...this.#memory.keys()]) {
      if (key.startsWith(source)) {
        this.#memory.delete(key);
      }
    }
    return this.#enqueue(async () => {
      await this.#loadFileSizes();
      const names = [...this.#fileSizes.keys()];
      await Promise.all(
        names
          .filter(name => name.startsWith(source))
          .map(name => this.#removeFile(name)),
      );
    });
  }

  /** Applies the current limit, and resolves with the size in bytes. */
  trim() {
    return this.#enqueue(async () => {
      await this.#loadFileSizes();
      await this.#removeOldestFiles();
      return this.#totalBytes;
    });
  }

  #remember(address, entry, characterCount) {
    const memoryKey = getMemoryKey(address);
    this.#memory.delete(memoryKey);
    let totalCharacterCount = characterCount;
    const olderItems = [...this.#memory].reverse();
    olderItems.forEach(([key, item], index) => {
      totalCharacterCount += item.characterCount;
      if (
        index + 1 >= MEMORY_ENTRY_LIMIT ||
        totalCharacterCount > MEMORY_CHARACTER_LIMIT
      ) {
        this.#memory.delete(key);
      }
    });
    this.#memory.set(memoryKey, {entry, characterCount});
  }

  async #loadFileSizes() {
    if (this.#fileSizes) {
      return;
    }
    const files = await this.#files.list();
    files.sort((first, second) => first.modifiedAt - second.modifiedAt);
    this.#fileSizes = new Map(files.map(file => [file.name, file.sizeBytes]));
    this.#totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  }

  #forgetFile(name) {
    this.#totalBytes -= this.#fileSizes.get(name) ?? 0;
    this.#fileSizes.delete(name);
  }

  async #removeFile(name) {
    await this.#files.remove(name);
    this.#forgetFile(name);
  }

  async #removeOldestFiles() {
    while (this.#totalBytes > this.#getLimitBytes()) {
      await this.#removeFile(this.#fileSizes.keys().next().value);
    }
  }
}
