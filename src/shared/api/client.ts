import createClient, { type Client } from "openapi-fetch";

import type { Services } from "@/shared/services/services";

import { ApiError, readApiError } from "./apiError";
import type { paths } from "./schema.generated";

export const REQUEST_TIMEOUT_MS = 15_000;

/** Every call resolves with a 2xx response or rejects with an ApiError. */
export type ApiClient = Client<paths>;

export interface Credentials {
  getToken(): string;
  onUnauthorized(): void;
}

/** React Native's fetch resolves after the whole body has arrived, so the timeout covers that. */
async function fetchWithTimeout(fetch: Services["fetch"], request: Request): Promise<Response> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  if (request.signal.aborted) abort();
  request.signal.addEventListener("abort", abort);
  try {
    return await fetch(new Request(request, { signal: controller.signal }));
  } catch (error) {
    throw new ApiError("network_unreachable", `${request.method} request failed: ${error}`);
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient(
  { config, fetch }: Pick<Services, "config" | "fetch">,
  credentials?: Credentials,
): ApiClient {
  return createClient<paths>({
    baseUrl: config.apiUrl,
    async fetch(request) {
      if (credentials) request.headers.set("Authorization", `Bearer ${credentials.getToken()}`);
      const response = await fetchWithTimeout(fetch, request);
      if (response.ok) return response;

      const error = await readApiError(response);
      if (error.errorCode === "unauthorized") credentials?.onUnauthorized();
      throw error;
    },
  });
}

/** Resolves to the body of a call that has one: `readData(api.GET("/v1/kits"))`. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call.catch((error: unknown) => {
    // A proxy or captive portal can answer 200 with HTML.
    if (error instanceof SyntaxError) throw new ApiError("service_unavailable", error.message);
    throw error;
  });
  if (data === undefined) throw new ApiError("service_unavailable", "The response has no body.");
  return data;
}
