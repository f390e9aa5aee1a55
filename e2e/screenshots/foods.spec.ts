import { createAccount } from "../support/accounts";
import { expect, test } from "../support/fixtures";

test("food guide and food detail", async ({ page, openApp, captureScreen }) => {
  await openApp("one-report", "/foods");
  const searchField = page.getByRole("textbox", { name: "Search foods" });
  await page.getByRole("button", { name: "Add Lentils to list" }).click();
  await captureScreen("foods-eat-often");

  await searchField.fill("milk");
  await captureScreen("foods-search");

  await page.getByRole("radio", { name: "Vegetables" }).click();
  await expect(page.getByText(/The category filter hides/)).toBeVisible();
  await captureScreen("foods-search-filtered");

  await searchField.fill("garlic");
  await page.getByRole("button", { name: /^Garlic/ }).click();
  await expect(page.getByText(/which we don’t suggest/)).toBeVisible();
  await captureScreen("foods-detail-avoid");

  await page.getByRole("button", { name: "Back" }).click();
  await searchField.fill("broccoli");
  await page.getByRole("button", { name: /^Broccoli Vegetables/ }).click();
  await expect(page.getByText(/recipes that suit you/)).toBeVisible();
  await captureScreen("foods-detail");
});

test("allergies, diet and supplements", async ({ page, context, openApp, captureScreen }) => {
  const account = await createAccount("three-reports");
  await account.api.PATCH("/v1/me", { body: { dietType: "vegetarian" } });
  await openApp(account, "/foods");
  await page.getByRole("tab", { name: /Avoid/ }).click();
  await captureScreen("foods-avoid-allergies");

  await page.getByRole("textbox", { name: "Search foods" }).fill("parmesan");
  await page.getByRole("button", { name: /^Parmesan/ }).click();
  await expect(page.getByText(/which we don’t suggest/)).toBeVisible();
  await captureScreen("foods-detail-allergy");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Supplements" }).click();
  await expect(page.getByText("Psyllium husk")).toBeVisible();
  await captureScreen("foods-supplements");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("textbox", { name: "Search foods" }).fill("qzx");
  await context.setOffline(true);
  await expect(page.getByText(/You are offline/)).toBeVisible();
  await captureScreen("foods-offline-no-results");
});

test("loading, error and no report", async ({ page, openApp, captureScreen }) => {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route("**/v1/ingredients", (route) => failure.then(() => route.abort()));
  await openApp("in-transit", "/foods");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen("foods-loading");

  failRequests();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen("foods-error");

  await page.unroute("**/v1/ingredients");
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByText("Your results will appear here")).toBeVisible();
  await captureScreen("foods-no-report");
});
