import { buildCatalog, buildRecipe } from "@dev/testing/recipeFixtures";

import { compareByScore } from "./rankedCatalog";

test("a food counts in every recipe that has it", () => {
  const { recipesById } = buildCatalog([
    buildRecipe(1, "Dal", ["lentils"]),
    buildRecipe(2, "Lentil soup", ["lentils", "onion"]),
  ]);

  expect(recipesById.get(2)?.assessment.score).toBeCloseTo((9.6 + 6.4) / 2);
});

test("tied and unscored recipes are in the order of compareByScore", () => {
  const ingredientNames = ["salt", "garlic", "lentils"];
  const { recipes } = buildCatalog(
    Array.from({ length: 12 }, (_, id) => buildRecipe(id, "Soup", [ingredientNames[id % 3]!])),
  );

  expect(recipes).toEqual([...recipes].sort(compareByScore));
});
