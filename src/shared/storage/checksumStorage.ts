import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";

import type { KeyValueStorage } from "./keyValueStorage";
import { createSerialExecutor } from "./serialExecutor";

const DIGEST_LENGTH = 64;

function computeDigest(text: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}

/**
 * Stores each value after its SHA-256 digest, and reads a value that has changed since as missing.
 * Keys are hashed, so any string is a valid file name.
 */
export function createChecksumStorage(storage: KeyValueStorage): KeyValueStorage {
  const executeInOrder = createSerialExecutor();
  return {
    async getItem(key) {
      // The query persister removes an entry whose read rejects, so an I/O error is a cache miss.
      const storedText = await storage.getItem(await computeDigest(key)).catch(() => null);
      if (storedText === null) return null;
      const value = storedText.slice(DIGEST_LENGTH);
      return storedText.startsWith(await computeDigest(key + value)) ? value : null;
    },
    setItem: (key, value) =>
      executeInOrder(async () =>
        storage.setItem(await computeDigest(key), (await computeDigest(key + value)) + value),
      ),
    removeItem: (key) => executeInOrder(async () => storage.removeItem(await computeDigest(key))),
  };
}
