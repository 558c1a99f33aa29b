const UNREADABLE_PREFIX = 'unreadable/';

/** A failed write to the device. `message` is shown to the user. */
export class StorageError extends Error {
  constructor(cause) {
    super('Could not save on this device. Free some storage and try again.');
    this.name = 'StorageError';
    this.cause = cause;
  }
}

/**
 * Persists a collection as one key per record, `name/id`, holding
 * `{version, data}`. A write touches only its own records, so an interrupted
 * write or a corrupt record cannot affect the others.
 */
export class RecordStorage {
  #storage;
  #prefix;
  #type;
  #migrations;
  #onUnreadable;
  #unreadableKeys = new Set();

  /**
   * @param {object} options
   * @param {object} options.storage The key-value storage service.
   * @param {string} options.name Collection name.
   * @param {object} options.type MobX State Tree type that each record must match.
   * @param {Function[]} [options.migrations] Element `i` converts format version `i + 1` to the next.
   * @param {(recordCount: number) => void} options.onUnreadable
   */
  constructor({storage, name, type, migrations = [], onUnreadable}) {
    this.#storage = storage;
    this.#prefix = `${name}/`;
    this.#type = type;
    this.#migrations = migrations;
    this.#onUnreadable = onUnreadable;
  }

  get #version() {
    return this.#migrations.length + 1;
  }

  /** Resolves with an object of id to data. Unreadable records are reported and left in storage. */
  async loadAll() {
    const allKeys = await this.#storage.getAllKeys();
    const keys = allKeys.filter(key => key.startsWith(this.#prefix));
    const texts = keys.length > 0 ? await this.#storage.getMany(keys) : {};
    const records = {};
    for (const key of keys) {
      const data = this.#parseRecord(texts[key]);
      if (data === undefined) {
        this.#unreadableKeys.add(key);
      } else {
        records[key.slice(this.#prefix.length)] = data;
      }
    }
    if (this.#unreadableKeys.size > 0) {
      this.#onUnreadable(this.#unreadableKeys.size);
    }
    return records;
  }

  save(id, data) {
    return this.saveMany({[id]: data});
  }

  /** Writes an object of id to data in one transaction. Rejects with a StorageError. */
  saveMany(records) {
    const texts = Object.fromEntries(
      Object.entries(records).map(([id, data]) => [
        this.#prefix + id,
        JSON.stringify({version: this.#version, data}),
      ]),
    );
    return this.#change(Object.keys(texts), () => this.#storage.setMany(texts));
  }

  remove(id) {
    const key = this.#prefix + id;
    return this.#change([key], () => this.#storage.removeItem(key));
  }

  #parseRecord(text) {
    try {
      const {version, data} = JSON.parse(text);
      if (!(version >= 1 && version <= this.#version)) {
        return undefined;
      }
      const currentData = this.#migrations
        .slice(version - 1)
        .reduce((previousData, migrate) => migrate(previousData), data);
      return this.#type.is(currentData) ? currentData : undefined;
    } catch {
      return undefined;
    }
  }

  async #change(keys, applyChange) {
    try {
      for (const key of keys.filter(each => this.#unreadableKeys.has(each))) {
        await this.#preserveUnreadableRecord(key);
      }
      await applyChange();
    } catch (error) {
      throw new StorageError(error);
    }
  }

  async #preserveUnreadableRecord(key) {
    const text = await this.#storage.getItem(key);
    await this.#storage.setMany({
      [`${UNREADABLE_PREFIX}${Date.now()}/${key}`]: text,
    });
    this.#unreadableKeys.delete(key);
  }
}
