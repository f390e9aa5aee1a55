import { createAccount } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import { syncItems } from "../support/shopping";

const ITEMS = [
  { text: "Broccoli", category: "Vegetables" },
  {
    text: "Garlic",
    category: "Vegetables",
    quantities: { "recipe-1": [{ amount: 3, unit: "clove" }] },
  },
  { text: "Spinach", category: "Vegetables", checked: true },
  {
    text: "Chickpeas",
    category: "Legumes",
    quantities: { "recipe-1": [{ amount: 400, unit: "g" }] },
  },
  { text: "Tahini", category: "Nuts and seeds" },
  { text: "The unbleached baking paper in the wide green box from the top shelf" },
];

test("shopping list", async ({ page, context, openApp, captureScreen }) => {
  const account = await createAccount("one-report");
  await account.api.PATCH("/v1/me", { body: { allergies: ["sesame"] } });
  await syncItems(account.api, ITEMS);
  await openApp(account, "/shopping");
  await expect(page.getByRole("checkbox", { name: /Broccoli, score/ })).toBeVisible();
  await captureScreen("shopping-list");

  await page.getByRole("textbox", { name: "Add an item" }).fill("len");
  await captureScreen("shopping-suggestions");
  await page.getByRole("textbox", { name: "Add an item" }).fill("x".repeat(81));
  await captureScreen("shopping-text-too-long");
  await page.getByRole("button", { name: "Clear text" }).click();

  await page.getByRole("button", { name: "Edit or delete Garlic" }).click();
  await captureScreen("shopping-edit");
  await page.getByRole("button", { name: /Change category/ }).click();
  await captureScreen("shopping-edit-category");

  await context.setOffline(true);
  await page.getByRole("button", { name: "Delete item" }).click();
  await expect(page.getByRole("alert")).toContainText("1 change will sync later");
  await captureScreen("shopping-offline-undo");
});

test("shopping list without items", async ({ page, openApp, captureScreen }) => {
  let releaseRequests = () => {};
  const isReleased = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route("**/v1/shopping-items", (route) => isReleased.then(() => route.abort()));
  await openApp("new", "/shopping");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen("shopping-loading");

  releaseRequests();
  await expect(page.getByText("That didn’t load")).toBeVisible();
  await captureScreen("shopping-error");

  await page.unrouteAll();
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByText("Your list is empty")).toBeVisible();
  await captureScreen("shopping-empty");
});
