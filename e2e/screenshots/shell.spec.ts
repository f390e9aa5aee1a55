import { expect, test } from "../support/fixtures";

test("quick actions", async ({ page, openApp, captureScreen }) => {
  await openApp("new");
  await page.getByRole("button", { name: "Quick actions" }).click();
  await expect(page.getByRole("heading", { name: "Quick actions" })).toBeVisible();
  await captureScreen("shell-quick-actions");
});

test("unknown link", async ({ page, openApp, captureScreen }) => {
  await openApp("new", "/missing");
  await expect(page.getByRole("button", { name: "Go to Home" })).toBeVisible();
  await captureScreen("shell-not-found");
});
