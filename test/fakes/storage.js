/** In-memory key-value storage. Set `isFull` to make writes fail. */
export function createFakeStorage() {
  const storage = {
    values: new Map(),
    isFull: false,
    getAllKeys: async () => [...storage.values.keys()],
    getItem: async key => storage.values.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(
        keys.map(key => [key, storage.values.get(key) ?? null]),
      ),
    setItem: (key, text) => storage.setMany({[key]: text}),
    async setMany(texts) {
      if (storage.isFull) {
        throw new Error('database or disk is full');
      }
      Object.entries(texts).forEach(([key, text]) =>
        storage.values.set(key, text),
      );
    },
    async removeItem(key) {
      storage.values.delete(key);
    },
  };
  return storage;
}
