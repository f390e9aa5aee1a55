import { z } from "zod";

import type { KeyValueStorage } from "@/shared/storage/keyValueStorage";
import { createStoredValue, type StoredValue } from "@/shared/storage/storedValue";

const sessionSchema = z.object({ userId: z.string(), token: z.string() });

export type Session = z.infer<typeof sessionSchema>;

export function createSessionStorage(tokenStorage: KeyValueStorage): StoredValue<Session> {
  return createStoredValue(tokenStorage, "session", sessionSchema);
}
