import { createApiClient, readData } from "@/shared/api/client";
import type { Schemas } from "@/shared/api/types";

import { API_URL, INBOX_URL, LAB_API_KEY } from "./environment";

export type SampleState =
  | "new"
  | "half-done"
  | "ready-to-send"
  | "in-transit"
  | "overdue"
  | "failed"
  | "one-report"
  | "three-reports";

export const SAMPLE_PASSWORD = "innerleaf-sample";

export function createClient(
  token: string,
  fetchRequest: (request: Request) => Promise<Response> = fetch,
) {
  return createApiClient(
    { config: { apiUrl: API_URL, websiteUrl: "" }, fetch: fetchRequest },
    { getToken: () => token, onUnauthorized: () => {} },
  );
}

export const labApi = createClient(LAB_API_KEY);

/** A new account on the real server, in one of the sample states, with a client for its token. */
export async function createAccount(state: SampleState) {
  const response = await fetch(`${INBOX_URL}/accounts/${state}`, { method: "POST" });
  const { token, user }: Schemas["SignInResult"] = await response.json();
  return { token, user, api: createClient(token) };
}

export type Account = Awaited<ReturnType<typeof createAccount>>;

export async function getKitCode(account: Account): Promise<string> {
  const [{ code }] = await readData(account.api.GET("/v1/kits"));
  return code;
}

export async function readVerificationCode(email: string): Promise<string> {
  return (await fetch(`${INBOX_URL}/codes/${encodeURIComponent(email)}`)).json();
}
