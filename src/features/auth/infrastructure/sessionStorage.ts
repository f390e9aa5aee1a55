import { z } from "zod";

import type { KeyValueStorage } from "@/shared/storage/keyValueStorage";
import { createStoredValue } from "@/shared/storage/storedValue";

const sessionSchema = z.object({ userId: z.string(), token: z.string(), issuedAtMs: z.number() });

export type Session = z.infer<typeof sessionSchema>;

export interface SessionStorage {
  /** A session is orphaned if it outlived its installation, as iOS Keychain items can. */
  read(): Promise<{ session: Session; isOrphaned: boolean } | undefined>;
  write(session: Session): Promise<void>;
  remove(): Promise<void>;
}

/** Keeps the session in `tokenStorage` and its user id in `appStorage`, which uninstalling clears. */
export function createSessionStorage(
  tokenStorage: KeyValueStorage,
  appStorage: KeyValueStorage,
): SessionStorage {
  const storedSession = createStoredValue(tokenStorage, "session", sessionSchema);
  const storedUserId = createStoredValue(appStorage, "session-user-id", z.string());
  return {
    async read() {
      const [session, userId] = await Promise.all([storedSession.read(), storedUserId.read()]);
      return session && { session, isOrphaned: session.userId !== userId };
    },
    async write(session) {
      await Promise.all([storedSession.write(session), storedUserId.write(session.userId)]);
    },
    async remove() {
      await Promise.all([storedSession.remove(), storedUserId.remove()]);
    },
  };
}
