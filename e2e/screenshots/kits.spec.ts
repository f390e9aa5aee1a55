import { addIsoDays, getTimeZone, toIsoDate } from "@/shared/format/dates";

import { createAccount, labApi } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import { generateKitCode, pressButton, registerKit } from "../support/kits";

test("first kit", async ({ page, openApp, captureScreen }) => {
  await openApp("new");
  await expect(page.getByText("How it works")).toBeVisible();
  await captureScreen("home-empty");

  await pressButton(page, "Link your kit");
  await captureScreen("kits-link-empty");

  await page.getByRole("button", { name: /Scan the barcode/ }).click();
  await captureScreen("kits-link-scanning");

  await pressButton(page, "Stop scanning");
  await page.evaluate(() => localStorage.setItem("fake.cameraPermission", "denied"));
  await page.getByRole("button", { name: /Scan the barcode/ }).click();
  await captureScreen("kits-link-camera-denied");

  const codeInput = page.getByRole("textbox", { name: "Kit code" });
  await codeInput.fill("AOB222222X");
  await expect(page.getByText(/letter O be the number 0/)).toBeVisible();
  await captureScreen("kits-link-typo");

  await codeInput.fill(generateKitCode());
  await pressButton(page, "Link kit");
  await expect(page.getByText("Code not found")).toBeVisible();
  await captureScreen("kits-link-not-found");

  await page.route("**/v1/kits", (route) => route.abort());
  await pressButton(page, "Link kit");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen("kits-link-offline");
});

for (const state of ["half-done", "in-transit", "overdue", "failed"] as const) {
  test(`a kit that is ${state}`, async ({ page, openApp, captureScreen }) => {
    await openApp(state);
    const card = page.getByRole("button", { name: /^Kit / });
    await expect(card).toBeVisible();
    await captureScreen(`home-${state}`);

    await card.click();
    await expect(page.getByText(/steps done|Submitted/)).toBeVisible();
    await captureScreen(`kits-detail-${state}`);
  });
}

test("sending and deleting", async ({ page, openApp, captureScreen }) => {
  await openApp("ready-to-send");
  await page.getByRole("button", { name: /Post your sample/ }).click();
  await expect(page.getByText("Submitted")).toBeVisible();
  await captureScreen("kits-detail-ready-to-send");

  await pressButton(page, "Mark as sent");
  await captureScreen("kits-mark-as-sent");

  await pressButton(page, "Close");
  await pressButton(page, "Delete kit link");
  await captureScreen("kits-delete");
});

test("several kits", async ({ page, openApp, captureScreen }) => {
  const account = await createAccount("one-report");
  const code = await registerKit();
  const receivedOn = addIsoDays(toIsoDate(new Date()), -9);
  const link = { code, collectedOn: addIsoDays(receivedOn, -2), timeZone: getTimeZone() };
  await account.api.POST("/v1/kits", { body: link });
  await account.api.PATCH("/v1/me", { body: { displayName: "Maximiliana Featherstonehaugh" } });
  await labApi.PUT("/v1/lab/kits/{code}/status", {
    params: { path: { code } },
    body: { status: "analysing", receivedOn },
  });
  await openApp(account);
  await expect(page.getByText("The lab needs your questionnaire")).toBeVisible();
  await captureScreen("home-analysing");

  await page.getByRole("button", { name: "Kit details" }).scrollIntoViewIfNeeded();
  await captureScreen("home-report-ready");

  await pressButton(page, "Kit details");
  await expect(page.getByText("Submitted")).toBeVisible();
  await captureScreen("kits-detail-report-ready");
});

test("a kit with a report", async ({ page, openApp, captureScreen }) => {
  await openApp("three-reports");
  await expect(page.getByText(/^Microbiome Age/).first()).toBeVisible();
  await captureScreen("home-report");
});

test("loading and error", async ({ page, openApp, captureScreen }) => {
  // A route that is never answered keeps the request pending.
  await page.route("**/v1/kits", () => {});
  await openApp("in-transit");
  await expect(page.getByRole("progressbar", { name: "Loading" }).first()).toBeVisible();
  await captureScreen("home-loading");

  await page.route("**/v1/kits", (route) => route.abort());
  await page.reload();
  await expect(page.getByRole("button", { name: "Retry" }).first()).toBeVisible();
  await captureScreen("home-error");
});

test("a kit that is not linked", async ({ page, openApp, captureScreen }) => {
  await openApp("new", `/kits/${generateKitCode()}`);
  await expect(page.getByText("This kit isn’t linked")).toBeVisible();
  await captureScreen("kits-detail-not-linked");
});
