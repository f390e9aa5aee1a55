import { z } from "zod";

import type { KeyValueStorage } from "./keyValueStorage";

const FORMAT_VERSION = 1;

export interface StoredValue<Value> {
  /**
   * Resolves to undefined if the value is missing or invalid. Rejects on an I/O error, after which
   * the value may be intact and must not be overwritten or removed.
   */
  read(): Promise<Value | undefined>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

/** One versioned, validated JSON value under its own key. */
export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: schema });

  async function read(): Promise<Value | undefined> {
    const json = await storage.getItem(key);
    try {
      return json === null ? undefined : envelopeSchema.parse(JSON.parse(json)).value;
    } catch {
      return undefined;
    }
  }

  return {
    read,
    write: (value) => storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value })),
    remove: () => storage.removeItem(key),
  };
}
