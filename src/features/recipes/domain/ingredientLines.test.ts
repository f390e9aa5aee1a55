import { buildGuide, buildRecipe, buildRecipeIngredient } from "@dev/testing/recipeFixtures";

import { buildIngredientLines } from "./ingredientLines";
import type { RecipeIngredient } from "./recipe";

const CHIVES_FOR_GARLIC = { garlic: "chives" };

function buildGarlicLine(
  overrides: Partial<RecipeIngredient>,
  { choices = {}, scale = 1, guide = buildGuide() },
) {
  const ingredients = [buildRecipeIngredient("garlic", overrides)];
  return buildIngredientLines(buildRecipe(1, "Dal", [], { ingredients }), guide, choices, scale)[0];
}

test("scaling applies to both ends of a range", () => {
  const line = buildGarlicLine({ amount: 2, amountMax: 3 }, { scale: 1.5 });

  expect(line.ingredient).toMatchObject({ amount: 3, amountMax: 4.5 });
});

test("scaling leaves a missing amount missing", () => {
  expect(buildGarlicLine({ amount: null }, { scale: 2 }).ingredient.amount).toBeNull();
});

test("a substitute takes over a measured amount", () => {
  const line = buildGarlicLine(
    { amount: 1, unit: "tbsp" },
    { choices: CHIVES_FOR_GARLIC, scale: 2 },
  );

  expect(line.ingredient).toMatchObject({ name: "chives", amount: 2, unit: "tbsp" });
});

test("a substitute does not take over a count or a preparation", () => {
  const garlic = { amount: 3, unit: "clove", preparation: "crushed" };

  const line = buildGarlicLine(garlic, { choices: CHIVES_FOR_GARLIC });

  expect(line.ingredient).toMatchObject({ amount: null, unit: null, preparation: null });
});

test("a chosen substitute lapses when the user excludes it", () => {
  const guide = buildGuide({ excludedFoods: ["chives"] });

  const line = buildGarlicLine({}, { choices: CHIVES_FOR_GARLIC, guide });

  expect(line).toMatchObject({ ingredient: { name: "garlic" }, isSubstituted: false });
});
