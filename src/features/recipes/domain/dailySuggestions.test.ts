import { buildCatalog, buildGuide, buildRecipe } from "@dev/testing/recipeFixtures";

import { selectDailySuggestions } from "./dailySuggestions";

const RECIPES = Array.from({ length: 12 }, (_, id) => buildRecipe(id, `Dal ${id}`, ["lentils"]));

function selectIds(isoDate: string) {
  return selectDailySuggestions(buildCatalog(RECIPES), isoDate).map(({ recipe }) => recipe.id);
}

test("a day's suggestions are the same each time", () => {
  expect(selectIds("2027-01-10")).toEqual(selectIds("2027-01-10"));
});

test("no suggestion returns until every candidate was shown", () => {
  const recipeIds = ["2026-12-31", "2027-01-01", "2027-01-02"].flatMap(selectIds);

  expect(new Set(recipeIds).size).toBe(12);
});

test("a single candidate is suggested once", () => {
  expect(selectDailySuggestions(buildCatalog(RECIPES.slice(0, 1)), "2027-01-10")).toHaveLength(1);
});

test("a side dish is not suggested", () => {
  const catalog = buildCatalog([buildRecipe(1, "Greens", ["broccoli"], { course: "side" })]);

  expect(selectDailySuggestions(catalog, "2027-01-10")).toEqual([]);
});

test.each([
  ["an avoid food", ["lentils", "broccoli", "olive oil", "sugar"]],
  ["an allergen", ["lentils", "peanut"]],
  ["an unchecked ingredient", ["lentils", "satay"]],
  ["a moderate score", ["rice"]],
  ["no score", ["salt"]],
])("a recipe with %s is not suggested", (_, names) => {
  const guide = buildGuide({ allergies: ["peanuts"] });
  const catalog = buildCatalog([buildRecipe(1, "Supper", names)], guide);

  expect(selectDailySuggestions(catalog, "2027-01-10")).toEqual([]);
});
