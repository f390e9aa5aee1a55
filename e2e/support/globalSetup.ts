import { expect, request } from "@playwright/test";

import { API_URL, APP_URL, INBOX_URL } from "./environment";

const START_TIMEOUT_MS = 600_000;

/** Waits for the servers and builds the bundle, so that no test's timeout includes either. */
export default async function prepareServers() {
  const client = await request.newContext({ timeout: START_TIMEOUT_MS });
  for (const url of [`${API_URL}/health/ready`, `${INBOX_URL}/openapi.json`]) {
    await expect(async () => expect(await client.get(url)).toBeOK()).toPass({ timeout: 120_000 });
  }
  const html = await (await client.get(APP_URL)).text();
  const bundlePath = html.match(/<script src="([^"]+)"/)![1].replaceAll("&amp;", "&");
  await expect(await client.get(APP_URL + bundlePath)).toBeOK();
}
