import { screen } from "expo-router/testing-library";

import { buildFoodScores } from "@dev/testing/foodFixtures";
import { pressButton } from "@dev/testing/interactions";
import { buildRecipe, buildRecipeIngredient } from "@dev/testing/recipeFixtures";
import { createBackend, renderApp } from "@dev/testing/renderApp";
import { addReport } from "@dev/testing/reportFixtures";

import type { RecipeDetail } from "../domain/recipe";

const SWAP_LABEL = "Swap for chives, 8.3 for you";

function createRecipeBackend(overrides: Partial<RecipeDetail> = {}) {
  const backend = createBackend();
  addReport(backend.account, { foodScores: buildFoodScores() });
  const ingredients = [
    buildRecipeIngredient("lentils", { amount: 200 }),
    buildRecipeIngredient("garlic", { amount: 2, unit: "clove" }),
    buildRecipeIngredient("salt", { amount: 1, unit: "tsp" }),
  ];
  backend.server.state.recipes = [buildRecipe(1, "Dal", [], { ingredients, ...overrides })];
  return { ...backend, url: "/recipe/1" };
}

test("the score says how many ingredients it covers", async () => {
  await renderApp(createRecipeBackend());

  expect(await screen.findByLabelText("Recipe score 6.0 out of 10")).toBeOnTheScreen();
  expect(screen.getByText("Score covers 2 of 3 ingredients")).toBeOnTheScreen();
});

test("an allergen is flagged Avoid despite its score", async () => {
  const backend = createRecipeBackend({ ingredients: [buildRecipeIngredient("peanuts")] });
  backend.account.profile.allergies = ["peanuts"];

  await renderApp(backend);

  expect(await screen.findByRole("img", { name: "Avoid" })).toBeOnTheScreen();
  expect(screen.getByText("Contains peanuts")).toBeOnTheScreen();
});

test("the servings control scales the amounts", async () => {
  await renderApp(createRecipeBackend());

  await pressButton("More servings");

  expect(screen.getByText("250 g")).toBeOnTheScreen();
});

test("the heading follows the servings control", async () => {
  await renderApp(createRecipeBackend());

  await pressButton("More servings");

  expect(screen.getByText(/serves 5$/)).toBeOnTheScreen();
});

test("offline, a recipe that was never opened says which recipes are saved", async () => {
  const backend = createRecipeBackend();
  backend.server.isReachable = false;

  await renderApp(backend);

  const message = await screen.findByText(
    /^Favourites and recipes you have/,
    {},
    { timeout: 5_000 },
  );
  expect(message).toBeOnTheScreen();
});

test("a recipe without servings is scaled in batches", async () => {
  await renderApp(createRecipeBackend({ servings: null }));

  await pressButton("More batches");

  expect(screen.getByText("400 g")).toBeOnTheScreen();
});

test("the shopping list gets the scaled amounts", async () => {
  await renderApp(createRecipeBackend());
  await pressButton("Fewer servings");

  await pressButton("Add ingredients to shopping list");
  await pressButton("View list");

  expect(screen).toHavePathname("/shopping");
  expect(await screen.findByText("150 g")).toBeOnTheScreen();
});

test("a swap updates the score and lifts the warning", async () => {
  await renderApp(createRecipeBackend());

  await pressButton(SWAP_LABEL);

  expect(screen.getByLabelText("Recipe score 8.9 out of 10")).toBeOnTheScreen();
  expect(screen.queryByText("Has 1 food to avoid: garlic")).not.toBeOnTheScreen();
});

test("undoing a swap brings the warning back", async () => {
  await renderApp(createRecipeBackend());
  await pressButton(SWAP_LABEL);

  await pressButton("Undo swap of garlic");

  expect(screen.getByText("Has 1 food to avoid: garlic")).toBeOnTheScreen();
});

test("a swap outlasts a restart", async () => {
  const backend = createRecipeBackend();
  const { unmount } = await renderApp(backend);
  await pressButton(SWAP_LABEL);
  unmount();

  await renderApp(backend);

  expect(await screen.findByText("In place of 2 cloves garlic")).toBeOnTheScreen();
});

test("adding the recipe again after a swap replaces the ingredient on the list", async () => {
  await renderApp(createRecipeBackend());
  await pressButton("Add ingredients to shopping list");
  await pressButton(SWAP_LABEL);

  await pressButton("Add ingredients to shopping list");
  await pressButton("View list");

  expect(await screen.findByText("Chives")).toBeOnTheScreen();
  expect(screen.queryByText("Garlic")).not.toBeOnTheScreen();
});

test("adding the recipe again after Undo removes a substitute without an amount", async () => {
  await renderApp(createRecipeBackend());
  await pressButton(SWAP_LABEL);
  await pressButton("Add ingredients to shopping list");
  await pressButton("Undo swap of garlic");

  await pressButton("Add ingredients to shopping list");
  await pressButton("View list");

  expect(await screen.findByText("Garlic")).toBeOnTheScreen();
  expect(screen.queryByText("Chives")).not.toBeOnTheScreen();
});

test("an imported recipe credits its author and licence", async () => {
  const credit = { author: "A. Cook", url: "https://example.org/dal", licence: "CC0" };

  await renderApp(createRecipeBackend({ credit }));

  expect(await screen.findByText("Recipe by A. Cook")).toBeOnTheScreen();
  expect(screen.getByText("Licence: CC0")).toBeOnTheScreen();
});

test("an unknown recipe says that it cannot be found", async () => {
  await renderApp({ ...createRecipeBackend(), url: "/recipe/99" });

  expect(await screen.findByText("We can’t find this recipe")).toBeOnTheScreen();
});
