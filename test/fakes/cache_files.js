/** The `cacheFiles` service on a key-value storage, with the metadata of each file under a second key. */
export function createFakeCacheFiles(storage) {
  return {
    read: name => storage.getItem(`text/${name}`),
    async write(name, text) {
      const sizeBytes = new TextEncoder().encode(text).length;
      await storage.setMany({
        [`text/${name}`]: text,
        [`stat/${name}`]: JSON.stringify({
          name,
          sizeBytes,
          modifiedAt: Date.now(),
        }),
      });
      return sizeBytes;
    },
    async remove(name) {
      await storage.removeItem(`text/${name}`);
      await storage.removeItem(`stat/${name}`);
    },
    async list() {
      const keys = await storage.getAllKeys();
      const stats = await storage.getMany(
        keys.filter(key => key.startsWith('stat/')),
      );
      return Object.values(stats).map(text => JSON.parse(text));
    },
  };
}
