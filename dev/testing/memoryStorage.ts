import type { ListableStorage } from "@/shared/storage/keyValueStorage";

/** A storage whose `values` a test can inspect and damage. */
export function createMemoryStorage(): ListableStorage & { values: Map<string, string> } {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}
