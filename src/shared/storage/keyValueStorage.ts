export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ListableStorage extends KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
}

export interface NamespacedStorage extends KeyValueStorage {
  /** Removes the namespace's keys and ignores later writes, such as a late response's. */
  destroy(): Promise<void>;
}

export function createNamespacedStorage(
  storage: ListableStorage,
  namespace: string,
): NamespacedStorage {
  const prefix = `${namespace}.`;
  let isDestroyed = false;
  return {
    getItem: (key) => storage.getItem(prefix + key),
    async setItem(key, value) {
      if (!isDestroyed) await storage.setItem(prefix + key, value);
    },
    removeItem: (key) => storage.removeItem(prefix + key),
    async destroy() {
      isDestroyed = true;
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      await Promise.all(keys.map((key) => storage.removeItem(key)));
    },
  };
}
