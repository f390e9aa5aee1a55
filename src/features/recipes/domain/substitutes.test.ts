import { buildIngredient, INGREDIENTS } from "@dev/testing/foodFixtures";
import { buildGuide, buildRecipe, buildRecipeIngredient } from "@dev/testing/recipeFixtures";

import { listSubstitutes } from "./substitutes";

const GARLIC = buildRecipeIngredient("garlic", { amount: 3, unit: "clove" });

function buildGuideWithSubstitutes(name: string, substitutes: string[], options = {}) {
  const ingredients = INGREDIENTS.map((entry) =>
    entry.name === name ? { ...entry, substitutes } : entry,
  );
  return buildGuide({ ingredients, ...options });
}

function listNames(title: string, ingredient = GARLIC, guide = buildGuide()) {
  const recipe = buildRecipe(1, title, [], { ingredients: [ingredient] });
  return listSubstitutes(recipe, ingredient, guide).map(({ name }) => name);
}

test("an avoid ingredient has the reference's substitutes, the closest first", () => {
  const guide = buildGuideWithSubstitutes("garlic", ["lemon", "chives"]);

  expect(listNames("Dal", GARLIC, guide)).toEqual(["lemon", "chives"]);
});

test("an allergen has substitutes whatever its score", () => {
  const guide = buildGuideWithSubstitutes("peanut", ["lentils"], { allergies: ["peanuts"] });

  expect(listNames("Salad", buildRecipeIngredient("peanuts"), guide)).toEqual(["lentils"]);
});

test("an ingredient that the user can eat has none", () => {
  const guide = buildGuideWithSubstitutes("onion", ["chives"]);

  expect(listNames("Dal", buildRecipeIngredient("onion"), guide)).toEqual([]);
});

test.each([
  ["scores only moderately", "onion", {}],
  ["has no score", "salt", {}],
  ["holds an allergen", "peanut", { allergies: ["peanuts"] }],
  ["is an excluded food", "kiwi", { excludedFoods: ["kiwi"] }],
  ["is outside the diet", "salmon", { dietType: "vegan" }],
])("a substitute that %s is not offered", (_, substituteName, restrictions) => {
  const guide = buildGuideWithSubstitutes("garlic", [substituteName], restrictions);

  expect(listNames("Dal", GARLIC, guide)).toEqual([]);
});

test("an ingredient that the title names has none", () => {
  expect(listNames("Garlic soup")).toEqual([]);
});

test("a form of the food that the title names has none", () => {
  const guide = buildGuideWithSubstitutes("garlic powder", ["chives"]);

  expect(listNames("Garlic bread", buildRecipeIngredient("garlic powder"), guide)).toEqual([]);
});

test("an ingredient of the sauce that the title names has none", () => {
  const aioli = buildIngredient("aioli", "Sauces and condiments", { baseFoods: ["garlic"] });

  expect(listNames("Aioli", GARLIC, buildGuide({ ingredients: [...INGREDIENTS, aioli] }))).toEqual(
    [],
  );
});

test("the main ingredient by weight has none", () => {
  expect(listNames("Toum", buildRecipeIngredient("garlic", { amount: 400 }))).toEqual([]);
});

test("a line that names a second food has none", () => {
  expect(listNames("Dal", buildRecipeIngredient("garlic and lemon"))).toEqual([]);
});
