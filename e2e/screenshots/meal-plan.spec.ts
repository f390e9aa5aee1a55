import { ALLERGENS } from "@/features/foods/domain/labels";
import { readData } from "@/shared/api/client";

import { expect, test } from "../support/fixtures";

test("planning a week", async ({ page, openApp, captureScreen }) => {
  await openApp("three-reports");
  await page.getByRole("button", { name: "My week" }).click();
  await expect(page.getByRole("button", { name: "Plan my week" })).toBeVisible();
  await captureScreen("week-empty");
  await page.getByRole("button", { name: "Plan my week" }).click();
  await captureScreen("week-planned");

  await page.getByRole("button", { name: "Week options" }).click();
  await captureScreen("week-options");
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: /^Breakfast/ }).click();
  await captureScreen("week-meal");
  await page.getByRole("button", { name: "Mark as cooked" }).click();
  await page.getByRole("button", { name: /^Lunch/ }).click();
  await page.getByRole("button", { name: "Remove from my week" }).click();
  await captureScreen("week-edited");

  await page.getByRole("button", { name: "Back", exact: true }).click();
  await expect(page.getByRole("heading", { name: "Today’s meals" })).toBeVisible();
  await captureScreen("week-home");

  await page.getByRole("button", { name: "My week" }).click();
  await page.getByRole("button", { name: "Add this week to my list" }).click();
  await page.getByRole("button", { name: "View list" }).click();
  await captureScreen("week-shopping-list");
});

test("changed allergies", async ({ page, openApp, captureScreen }) => {
  const { api } = await openApp("in-transit", "/week");
  await page.getByRole("button", { name: "Plan my week" }).click();
  await expect.poll(() => readData(api.GET("/v1/meal-plan"))).toHaveLength(21);
  const [meal] = await readData(api.GET("/v1/meal-plan"));
  await page.goto(`/week/add?recipeId=${meal!.recipeId}`);
  await expect(page.getByRole("button", { name: "Add meal" })).toBeVisible();
  await captureScreen("week-add");

  const params = { path: { recipe_id: meal!.recipeId } };
  const { ingredients } = await readData(api.GET("/v1/recipes/{recipe_id}", { params }));
  const commonFoods = ["salt", "water", "onion", "olive oil", "tomato", "lemon", "black pepper"];
  const excludedFoods = [...commonFoods, ingredients[0]!.name];
  await api.PATCH("/v1/me", { body: { allergies: ALLERGENS, excludedFoods } });
  await page.reload();
  await expect(page.getByRole("button", { name: "Go back" })).toBeVisible();
  await captureScreen("week-add-refused");

  await page.goto("/week");
  await expect(page.getByRole("button", { name: "Replace", exact: true })).toBeVisible();
  await captureScreen("week-unsuitable");
  await page.getByRole("button", { name: "Replace", exact: true }).click();
  await expect(page.getByText(/Too few recipes/)).toBeVisible();
  await captureScreen("week-too-few-recipes");
});

test("error", async ({ page, openApp, captureScreen }) => {
  await page.route("**/v1/meal-plan", (route) => route.abort());
  await openApp("new", "/week");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen("week-error");
});
