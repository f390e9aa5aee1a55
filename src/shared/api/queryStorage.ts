import type { AsyncStorage, PersistedQuery } from "@tanstack/query-persist-client-core";

import type { KeyValueStorage } from "@/shared/storage/keyValueStorage";

/**
 * Stores queries as JSON, and skips a write whose data is the object that was last read or written.
 * Structural sharing keeps that object when a refetch returns equal data. The stored
 * `dataUpdatedAt` then lags, so the persister must not expire entries by age.
 */
export function createQueryStorage(storage: KeyValueStorage): AsyncStorage<PersistedQuery> {
  const storedEntries = new Map<string, { data: unknown; write?: Promise<void> }>();
  return {
    async getItem(key) {
      const json = await storage.getItem(key);
      if (json === null) return null;
      const query = JSON.parse(json) as PersistedQuery;
      // A write that started during this read is newer.
      if (!storedEntries.has(key)) storedEntries.set(key, { data: query.state.data });
      return query;
    },
    setItem(key, query) {
      const { data } = query.state;
      const storedEntry = storedEntries.get(key);
      if (storedEntry && storedEntry.data === data) return storedEntry.write;
      const write = storage.setItem(key, JSON.stringify(query));
      storedEntries.set(key, { data, write });
      write.catch(() => storedEntries.delete(key));
      return write;
    },
    removeItem(key) {
      storedEntries.delete(key);
      return storage.removeItem(key);
    },
  };
}
