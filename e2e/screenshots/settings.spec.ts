import { createAccount } from "../support/accounts";
import { expect, test } from "../support/fixtures";

test("settings and its forms", async ({ page, openApp, captureScreen }) => {
  const pressButton = (name: string) => page.getByRole("button", { name, exact: true }).click();
  const { user } = await openApp("three-reports", "/settings");
  await expect(page.getByText(user.email)).toBeVisible();
  await captureScreen("settings-top");

  await pressButton("Edit profile");
  await page.getByRole("textbox", { name: "Year of birth" }).fill("90");
  await pressButton("Save");
  await captureScreen("settings-profile-error");
  await pressButton("Back");
  await captureScreen("settings-discard");
  await pressButton("Discard changes");

  await pressButton("Edit diet and allergies");
  await captureScreen("settings-diet");
  await page.getByRole("button", { name: "Remove kiwi" }).scrollIntoViewIfNeeded();
  await captureScreen("settings-allergies");
  await pressButton("Back");

  await pressButton("Change password");
  await captureScreen("settings-password");
});

test("confirmations", async ({ page, openApp, captureScreen }) => {
  const pressButton = (name: string) => page.getByRole("button", { name, exact: true }).click();
  const { user } = await openApp("one-report", "/settings");
  await expect(page.getByText(user.email)).toBeVisible();
  await page.getByText(/^Innerleaf \d/).scrollIntoViewIfNeeded();
  await captureScreen("settings-bottom");

  await pressButton("Health advisory");
  await captureScreen("settings-advisory");
  await pressButton("Close");
  await pressButton("Sign out");
  await captureScreen("settings-sign-out");
  await pressButton("Cancel");

  await pressButton("Delete account");
  await captureScreen("settings-delete-account");
  await pressButton("Delete my account");
  await page.getByRole("checkbox").click();
  await captureScreen("settings-delete-reports");
  await pressButton("Delete reports and account");
  await expect(page.getByText(/have been deleted/)).toBeVisible();
  await captureScreen("settings-deleted");
});

test("loading, error and offline with a long name", async ({ page, openApp, captureScreen }) => {
  const account = await createAccount("new");
  const displayName = "Maximiliana Featherstonehaugh-Cholmondeley de la Cruz";
  await account.api.PATCH("/v1/me", { body: { displayName } });
  await page.route("**/v1/me", () => {});
  await openApp(account, "/settings");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen("settings-loading");

  await page.route("**/v1/me", (route) => route.abort());
  await page.reload();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen("settings-error");

  await page.unrouteAll();
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByText(account.user.email)).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(/You are offline/).last()).toBeVisible();
  await captureScreen("settings-offline");
});
