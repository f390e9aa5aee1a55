import type { Page } from "@playwright/test";

import { type Account, getKitCode, labApi } from "./support/accounts";
import { expect, test } from "./support/fixtures";

async function startAnalysis(account: Account) {
  await labApi.PUT("/v1/lab/kits/{code}/status", {
    params: { path: { code: await getKitCode(account) } },
    body: { status: "analysing" },
  });
}

/** Collects the messages that the page receives from /v1/events. */
function recordEvents(page: Page) {
  const events: unknown[] = [];
  page.on("websocket", (socket) => {
    if (!socket.url().endsWith("/v1/events")) return;
    socket.on("framereceived", ({ payload }) => events.push(JSON.parse(String(payload))));
  });
  return events;
}

test("Home shows the lab's update without a refresh", async ({ page, openApp }) => {
  const events = recordEvents(page);
  const account = await openApp("in-transit");
  await expect(page.getByText("Sent 2 days ago")).toBeVisible();
  await expect.poll(() => events).toContainEqual({ type: "ready" });

  await startAnalysis(account);

  await expect(page.getByText("Analysing", { exact: true })).toBeVisible();
  await expect.poll(() => events).toContainEqual({ type: "changed", resource: "kits" });
});

test("an open app is signed out when its session is revoked", async ({ page, openApp }) => {
  const events = recordEvents(page);
  const account = await openApp("new");
  await expect.poll(() => events).toContainEqual({ type: "ready" });

  await account.api.DELETE("/v1/auth/session");

  await expect(page.getByRole("button", { name: "Continue with email" })).toBeVisible();
});
