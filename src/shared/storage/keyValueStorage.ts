export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ListableStorage extends KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
}

export interface NamespacedStorage extends ListableStorage {
  /** Removes the namespace's keys and ignores later writes, such as a late response's. */
  destroy(): Promise<void>;
}

export function createNamespacedStorage(
  storage: ListableStorage,
  namespace: string,
): NamespacedStorage {
  const prefix = `${namespace}.`;
  const activeWrites = new Set<Promise<void>>();
  let isDestroyed = false;

  async function getAllKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  return {
    getAllKeys,
    getItem: (key) => storage.getItem(prefix + key),
    async setItem(key, value) {
      if (isDestroyed) return;
      const write = storage.setItem(prefix + key, value);
      activeWrites.add(write);
      await write.finally(() => activeWrites.delete(write));
    },
    removeItem: (key) => storage.removeItem(prefix + key),
    async destroy() {
      isDestroyed = true;
      await Promise.allSettled(activeWrites);
      await Promise.all((await getAllKeys()).map((key) => storage.removeItem(prefix + key)));
    },
  };
}
