import { z } from "zod";

import { hasErrorCode } from "@/shared/api/apiError";
import { createApiClient } from "@/shared/api/client";
import type { Services } from "@/shared/services/services";
import { createStoredValue } from "@/shared/storage/storedValue";

const RETRY_DELAY_MS = 60_000;

/** Tokens of ended sessions, kept in secure storage until the server has revoked them. */
export interface RevocationQueue {
  /** Resolves when the token is stored, without waiting for the server. */
  enqueue(token: string): Promise<void>;
  /** Never rejects: a failure schedules a retry. */
  flush(): Promise<void>;
  cancelRetry(): void;
}

export function createRevocationQueue(services: Services): RevocationQueue {
  const api = createApiClient(services);
  const storedTokens = createStoredValue(
    services.tokenStorage,
    "tokens-to-revoke",
    z.array(z.string()),
  );
  // Also in memory, so that a token is revoked even if it could not be stored.
  const pendingTokens = new Set<string>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function loadTokens(): Promise<void> {
    (await storedTokens.read())?.forEach((token) => pendingTokens.add(token));
  }

  async function revokeToken(token: string): Promise<void> {
    try {
      await api.DELETE("/v1/auth/session", { headers: { Authorization: `Bearer ${token}` } });
    } catch (error) {
      // The token has expired or is already revoked.
      if (!hasErrorCode(error, "unauthorized")) throw error;
    }
    pendingTokens.delete(token);
    await storedTokens.write([...pendingTokens]);
  }

  function cancelRetry(): void {
    clearTimeout(retryTimer);
  }

  async function flush(): Promise<void> {
    try {
      await loadTokens();
      for (const token of [...pendingTokens]) await revokeToken(token);
    } catch {
      cancelRetry();
      retryTimer = setTimeout(flush, RETRY_DELAY_MS);
    }
  }

  return {
    flush,
    cancelRetry,
    async enqueue(token) {
      pendingTokens.add(token);
      try {
        await loadTokens();
        await storedTokens.write([...pendingTokens]);
      } finally {
        void flush();
      }
    },
  };
}
