import type { Page, Route } from "@playwright/test";

import type { Schemas } from "@/shared/api/types";
import { buildRecipe, buildRecipeIngredient } from "@dev/testing/recipeFixtures";

import { createAccount } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import { findRecipeId, GARLIC_RECIPE_TITLE } from "../support/recipes";

const IMPORTED_RECIPE: Schemas["RecipeDetail"] = buildRecipe(
  1,
  "Slow-marinated satay skewers with a very sharp cucumber relish and sticky rice",
  [],
  {
    cuisine: [],
    totalMinutes: 3_000,
    servings: null,
    ingredients: [
      buildRecipeIngredient("satay chicken, cut into long thin strips", { group: "Skewers" }),
      buildRecipeIngredient("butter or olive oil", { amountMax: 150, group: "Skewers" }),
      buildRecipeIngredient("tahini", { amount: 1.5, unit: "tbsp", group: "Relish" }),
      buildRecipeIngredient("salt, to taste", { amount: null, unit: null, group: "Relish" }),
    ],
    credit: {
      author: "A. Cook",
      url: "https://example.org/satay",
      licence: "https://creativecommons.org/licenses/by-sa/4.0/",
    },
  },
);

const getHearts = (page: Page) => page.getByRole("checkbox", { name: /^Favourite / });

test("recipe list", async ({ page, openApp, captureScreen }) => {
  await openApp("three-reports", "/recipes");
  const searchField = page.getByLabel("Search dishes or ingredients");
  const favouritesChip = page.getByRole("checkbox", { name: "Favourites only" });
  await expect(page.getByText("best match first")).toBeVisible();

  await favouritesChip.click();
  await expect(page.getByText("No favourites yet")).toBeVisible();
  await captureScreen("recipes-no-favourites");

  await favouritesChip.click();
  await getHearts(page).first().click();
  await captureScreen("recipes-list");

  await page.getByRole("button", { name: "Cuisine" }).click();
  await captureScreen("recipes-cuisines");
  await page.getByRole("radio", { name: "All cuisines" }).click();

  await searchField.fill("garlic yoghurt");
  await expect(page.getByText(/recipes are hidden/)).toBeVisible();
  await captureScreen("recipes-all-hidden");

  await page.getByRole("checkbox", { name: "Show all" }).click();
  await captureScreen("recipes-show-all");

  await searchField.fill("garlic lentils");
  await page
    .getByRole("img", { name: /with a warning/ })
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen("recipes-show-all-avoid");

  await searchField.fill("xqzzy");
  await expect(page.getByText("No recipes found")).toBeVisible();
  await captureScreen("recipes-no-results");

  await page.route("**/v1/recipes/search*", (route) => route.abort());
  await searchField.fill("soup");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen("recipes-search-offline");
});

test("recipe list without a report", async ({ page, openApp, captureScreen }) => {
  let isFailing = false;
  await page.route("**/v1/recipes/index", (route) => (isFailing ? route.abort() : undefined));
  await openApp("new", "/recipes");
  await expect(page.getByRole("checkbox", { name: "Show all" })).toBeVisible();
  await captureScreen("recipes-loading");

  isFailing = true;
  await expect(page.getByText("That didn’t load")).toBeVisible();
  await captureScreen("recipes-error");

  await page.unroute("**/v1/recipes/index");
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(getHearts(page).first()).toBeVisible();
  await captureScreen("recipes-no-report");
});

test("recipe detail", async ({ page, openApp, captureScreen }) => {
  const account = await createAccount("one-report");
  await openApp(account, `/recipe/${await findRecipeId(account, GARLIC_RECIPE_TITLE)}`);
  await expect(page.getByRole("heading", { name: GARLIC_RECIPE_TITLE })).toBeVisible();
  await captureScreen("recipes-detail");

  await page.getByRole("button", { name: "Add to my week" }).scrollIntoViewIfNeeded();
  await captureScreen("recipes-detail-ingredients");

  await page.getByRole("button", { name: "More swaps for garlic" }).click();
  await captureScreen("recipes-detail-swaps");

  await page.getByRole("radio", { name: /Chives/ }).click();
  await captureScreen("recipes-detail-swapped");

  await page.getByRole("tab", { name: "Steps" }).click();
  await page.getByRole("button", { name: "Add ingredients to shopping list" }).click();
  await captureScreen("recipes-detail-steps");
});

test("imported recipe with allergens and no image", async ({ page, openApp, captureScreen }) => {
  await page.route("**/v1/recipes/1", (route) => route.fulfill({ json: IMPORTED_RECIPE }));
  await openApp("three-reports", "/recipe/1");
  await expect(page.getByRole("heading", { name: IMPORTED_RECIPE.title })).toBeVisible();
  await captureScreen("recipes-imported");

  await page.getByRole("button", { name: "View the original" }).scrollIntoViewIfNeeded();
  await captureScreen("recipes-imported-credit");
});

test("unknown recipe", async ({ page, openApp, captureScreen }) => {
  const recipeRoute = new Promise<Route>((resolve) => page.route("**/v1/recipes/9999999", resolve));
  await openApp("new", "/recipe/9999999");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen("recipes-detail-loading");

  await (await recipeRoute).continue();
  await expect(page.getByText("We can’t find this recipe")).toBeVisible();
  await captureScreen("recipes-detail-not-found");
});

test("daily suggestions", async ({ page, openApp, captureScreen }) => {
  await openApp("one-report");
  await getHearts(page).last().scrollIntoViewIfNeeded();
  await captureScreen("recipes-suggestions");
});
