import type { Page } from "@playwright/test";

import { readData } from "@/shared/api/client";

import { createAccount } from "./support/accounts";
import { API_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { findRecipeId, GARLIC_RECIPE_TITLE } from "./support/recipes";
import { readTicksByText, syncItems } from "./support/shopping";

const PREFETCHED_QUERY_NAMES = [
  "profile",
  "kits",
  "reports",
  "foods",
  "supplements",
  "questionnaire",
  "favourites",
  "shopping-items",
  "ingredients",
  "recipe-index",
];

/** The last element of each stored query's key. */
function listStoredQueryNames(page: Page) {
  return page.evaluate(() =>
    Object.values(localStorage).map((value) => value.match(/"queryKey":\[[^\]]*?"([^"]+)"\]/)?.[1]),
  );
}

test("adding a recipe's ingredients twice lists each once", async ({ page, openApp }) => {
  const account = await createAccount("one-report");
  const recipeId = await findRecipeId(account, GARLIC_RECIPE_TITLE);
  const { ingredients } = await readData(
    account.api.GET("/v1/recipes/{recipe_id}", { params: { path: { recipe_id: recipeId } } }),
  );
  const expectedCount = new Set(
    ingredients.map(({ name }) => name).filter((name) => name !== "water"),
  ).size;
  await page.setViewportSize({ width: 390, height: 2_000 });
  await openApp(account, `/recipe/${recipeId}`);
  const addButton = page.getByRole("button", { name: "Add ingredients to shopping list" });

  await addButton.click();
  await addButton.click();
  await page.getByRole("button", { name: "View list" }).click();

  await expect(page.getByRole("button", { name: /^Edit or delete/ })).toHaveCount(expectedCount);
  await expect
    .poll(() => readData(account.api.GET("/v1/shopping-items")))
    .toHaveLength(expectedCount);
});

test("offline edits show at once and reach the server after reconnecting", async ({
  page,
  context,
  openApp,
}) => {
  const account = await createAccount("new");
  await syncItems(account.api, [{ text: "Apples" }, { text: "Bread" }]);
  await openApp(account, "/shopping");
  await expect(page.getByRole("checkbox", { name: "Apples" })).toBeVisible();
  await context.setOffline(true);

  await page.getByRole("checkbox", { name: "Apples" }).click();
  await page.getByRole("checkbox", { name: "Bread" }).click();
  await page.getByRole("textbox", { name: "Add an item" }).fill("Foil");
  await page.keyboard.press("Enter");

  await expect(page.getByText("2 of 3 ticked")).toBeVisible();
  await expect(page.getByRole("alert")).toContainText("3 changes will sync later.");
  expect(await readTicksByText(account.api)).toEqual({ Apples: false, Bread: false });

  await context.setOffline(false);

  await expect
    .poll(() => readTicksByText(account.api))
    .toEqual({ Apples: true, Bread: true, Foil: false });
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("a cold start without a network shows screens that were never opened", async ({
  page,
  openApp,
}) => {
  test.slow();
  const account = await createAccount("one-report");
  const recipeId = await findRecipeId(account, GARLIC_RECIPE_TITLE);
  await account.api.PATCH("/v1/me", { body: { allergies: ["sesame"] } });
  await account.api.PUT("/v1/favourites/{recipe_id}", {
    params: { path: { recipe_id: recipeId } },
  });
  await syncItems(account.api, [{ text: "Tahini" }]);
  const [report] = await readData(account.api.GET("/v1/reports"));
  const [supplement] = await readData(
    account.api.GET("/v1/reports/{report_id}/supplements", {
      params: { path: { report_id: report.id } },
    }),
  );
  await openApp(account);
  await expect
    .poll(() => listStoredQueryNames(page))
    .toEqual(expect.arrayContaining(PREFETCHED_QUERY_NAMES));

  // Each page load is a cold start. The app's own bundle still loads, as it does on a phone.
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.goto("/shopping");
  await expect(page.getByRole("checkbox", { name: /^Tahini, Contains sesame/ })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("tab", { name: "Report" }).click();
  await expect(page.getByRole("button", { name: /^Sugar Index/ })).toBeVisible();
  await page.getByRole("tab", { name: "Food guide" }).click();
  await expect(page.getByRole("button", { name: /^Add .* to list$/ }).first()).toBeVisible();
  await page.getByRole("button", { name: "Supplements" }).click();
  await expect(page.getByText(supplement.name, { exact: true })).toBeVisible();
  await page.goto(`/recipe/${recipeId}`);
  await expect(page.getByText(/^Has \d foods? to avoid: .*garlic/)).toBeVisible();
});
