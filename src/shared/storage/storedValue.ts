import { z } from "zod";

import type { KeyValueStorage } from "./keyValueStorage";

const FORMAT_VERSION = 1;

export interface StoredValue<Value> {
  /** Resolves to undefined if the value is missing, unreadable or damaged. */
  read(): Promise<Value | undefined>;
  /** Like `read`, but rejects if the storage fails, for a caller that must not act on a miss. */
  readOrThrow(): Promise<Value | undefined>;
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

  async function readOrThrow(): Promise<Value | undefined> {
    const json = await storage.getItem(key);
    try {
      return json === null ? undefined : envelopeSchema.parse(JSON.parse(json)).value;
    } catch {
      return undefined;
    }
  }

  return {
    read: () => readOrThrow().catch(() => undefined),
    readOrThrow,
    write: (value) => storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value })),
    remove: () => storage.removeItem(key),
  };
}
