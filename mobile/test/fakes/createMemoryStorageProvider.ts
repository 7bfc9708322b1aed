function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    getString: key => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: key => void values.delete(key),
    getAllKeys: () => [...values.keys()],
    clearAll: () => values.clear(),
  };
}

export function createMemoryStorageProvider() {
  const storagesById = {};
  return { openStorage: storageId => (storagesById[storageId] ??= createMemoryStorage()) };
}
