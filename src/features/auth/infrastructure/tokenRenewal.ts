import { type ApiClient, readData } from "@/shared/api/client";

import type { Session } from "./sessionStorage";

const RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Resolves to the session with a new token, or to undefined if its token is under a day old. */
export async function renewTokenIfDue(
  api: ApiClient,
  session: Session,
): Promise<Session | undefined> {
  // The absolute value covers a device clock that was ahead when the token was issued.
  if (Math.abs(Date.now() - session.issuedAtMs) < RENEWAL_INTERVAL_MS) return undefined;
  const { token } = await readData(api.POST("/v1/auth/session/refresh"));
  return { ...session, token, issuedAtMs: Date.now() };
}
