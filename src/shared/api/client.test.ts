import type { Services } from "@/shared/services/services";

import { createApiClient, readData, REQUEST_TIMEOUT_MS } from "./client";

function createApi(fetch: Services["fetch"]) {
  return createApiClient({ config: { apiUrl: "https://api.example.org", websiteUrl: "" }, fetch });
}

function waitForAbort({ signal }: Request): Promise<Response> {
  return new Promise((_, reject) => signal.addEventListener("abort", reject));
}

beforeEach(() => jest.useFakeTimers());

test("a request with no response fails after the timeout", async () => {
  const call = createApi(waitForAbort).GET("/v1/me");

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(call).rejects.toMatchObject({ errorCode: "network_unreachable" });
});

test("a signal that is already aborted reaches fetch as aborted", async () => {
  const fetch = jest.fn(async (_: Request) => new Response("{}"));
  const controller = new AbortController();
  controller.abort();

  await createApi(fetch).GET("/v1/me", { signal: controller.signal });

  expect(fetch.mock.lastCall![0].signal.aborted).toBe(true);
});

test("a 200 response that is not JSON is a retryable error", async () => {
  const api = createApi(async () => new Response("<html>Wi-Fi sign-in</html>"));

  await expect(readData(api.GET("/v1/me"))).rejects.toMatchObject({ isRetryable: true });
});
