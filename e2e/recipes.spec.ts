import { readData } from "@/shared/api/client";

import { createAccount } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { findRecipeId, GARLIC_RECIPE_TITLE } from "./support/recipes";

test("recipes with an avoid food are hidden until Show all lists them with a warning", async ({
  page,
  openApp,
}) => {
  await openApp("one-report", "/recipes");
  const hearts = page.getByRole("checkbox", { name: /^Favourite / });
  await expect(hearts.first()).toBeVisible();

  await page.getByLabel("Search dishes or ingredients").fill("garlic");

  const garlicRecipe = page.getByRole("button", { name: /Avoid: .*garlic/ });
  await expect(page.getByText(/recipes (are )?hidden/)).toBeVisible();
  await expect(garlicRecipe).toHaveCount(0);

  await page.getByRole("checkbox", { name: "Show all" }).click();

  await garlicRecipe.first().click();
  await expect(page.getByText(/^Has \d foods? to avoid: .*garlic/)).toBeVisible();
});

test("a swap raises the recipe's score and goes on the list in place of the avoid food", async ({
  page,
  openApp,
}) => {
  const account = await createAccount("one-report");
  await openApp(account, `/recipe/${await findRecipeId(account, GARLIC_RECIPE_TITLE)}`);
  const readScore = async () =>
    Number(await page.getByRole("img", { name: /^Recipe score/ }).innerText());
  const readListTexts = async () =>
    (await readData(account.api.GET("/v1/shopping-items"))).map(({ text }) => text);
  const originalScore = await readScore();

  await page.getByRole("button", { name: "Swap for chives, 8.3 for you" }).click();
  await page.getByRole("button", { name: "Add ingredients to shopping list" }).click();

  expect(await readScore()).toBeGreaterThan(originalScore);
  await expect.poll(readListTexts).toContain("Chives");
  expect(await readListTexts()).not.toContain("Garlic");
});
