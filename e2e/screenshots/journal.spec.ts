import { expect, test } from "../support/fixtures";

test("first day", async ({ page, context, openApp, captureScreen }) => {
  await openApp("in-transit", "/journal");
  await expect(page.getByText("No check-in yet")).toBeVisible();
  await captureScreen("journal-empty");

  await page.getByRole("button", { name: "Check in", exact: true }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await captureScreen("journal-check-in-unanswered");
  await page.getByRole("radio", { name: "Poor" }).click();
  await page.getByRole("radio", { name: "Type 2" }).click();
  await page.getByRole("checkbox", { name: "Bloating" }).click();
  await page.getByRole("checkbox", { name: "Blood in your stool" }).click();
  await captureScreen("journal-check-in");

  await context.setOffline(true);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("heading", { name: "Please see a doctor" })).toBeVisible();
  await captureScreen("journal-doctor-prompt");
  await page.getByRole("button", { name: "I understand" }).click();
  await captureScreen("journal-offline-red-flag");
});

test("twelve weeks of entries", async ({ page, openApp, captureScreen }) => {
  await openApp("three-reports", "/journal");
  await page.getByRole("button", { name: "Previous week" }).click();
  await expect(page.getByText(/different plants$/)).toBeVisible();
  await captureScreen("journal-earlier-day");

  await page
    .getByRole("heading", { name: "Trends" })
    .evaluate((element) => element.scrollIntoView());
  await captureScreen("journal-trends-4-weeks");
  await page.getByRole("tab", { name: "12 weeks" }).click();
  await captureScreen("journal-trends-12-weeks");
  await page.getByText("These trends show").scrollIntoViewIfNeeded();
  await captureScreen("journal-trends-plants");

  await page.getByRole("button", { name: "Next week" }).click();
  await page.getByRole("button", { name: "Log plants" }).click();
  await expect(page.getByRole("heading", { name: "Your usual plants" })).toBeVisible();
  await captureScreen("journal-plants");
  await page.getByRole("tab", { name: "Logged" }).click();
  await captureScreen("journal-plants-logged");
  await page.getByLabel("Search plants").fill("kiwi");
  await captureScreen("journal-plants-hidden");
});

test("error", async ({ page, openApp, captureScreen }) => {
  await page.route("**/v1/journal/*", (route) => route.abort());
  await openApp("new", "/journal");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen("journal-error");
});
