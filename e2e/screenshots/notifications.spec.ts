import { expect, test } from "../support/fixtures";
import { acceptOffer, getNotificationBanner, markKitSent } from "../support/notifications";
import { publishReport } from "../support/reports";

test("offer, Home and banner", async ({ page, openApp, captureScreen }) => {
  const account = await openApp("ready-to-send");
  await markKitSent(page);
  await captureScreen("notifications-offer");

  await page.route("**/v1/me/push-token", (route) => route.abort());
  await page.getByRole("button", { name: "Notify me" }).click();
  await expect(page.getByText(/We can’t reach Innerleaf/)).toBeVisible();
  await captureScreen("notifications-offer-error");

  await page.unrouteAll();
  await acceptOffer(page);
  await expect(page.getByText("We’ll notify you when it’s ready")).toBeVisible();
  await captureScreen("notifications-home");

  await publishReport(account);
  await expect(getNotificationBanner(page)).toBeVisible();
  await captureScreen("notifications-banner");
});

test("permission notice in Settings", async ({ page, openApp, captureScreen }) => {
  await openApp("in-transit", "/settings");
  await page.getByRole("button", { name: "Export my data" }).scrollIntoViewIfNeeded();
  await expect(page.getByRole("button", { name: "Allow" })).toBeVisible();
  await captureScreen("notifications-settings");
});
