/** @param {{getItem: Function, setItem: Function, removeItem: Function}} backingStore */
export function createFakeTokenStorage(backingStore) {
  const key = 'starwake-session';
  return {
    load: async () => JSON.parse((await backingStore.getItem(key)) ?? 'null'),
    save: async session => backingStore.setItem(key, JSON.stringify(session)),
    clear: async () => backingStore.removeItem(key),
  };
}
