import { buildGuide } from "@dev/testing/recipeFixtures";

import { assessRecipe, listPlantSpecies } from "./recipeAssessment";
import { listRecipeWarnings } from "./recipeWarnings";

function assessNames(names: string[], guide = buildGuide()) {
  return assessRecipe(names.map((name) => guide.assessText(name)));
}

test("the score is the mean of the matched foods", () => {
  expect(assessNames(["lentils", "onion", "salt"]).score).toBeCloseTo((9.6 + 6.4) / 2);
});

test("a food that two ingredients match counts once", () => {
  expect(assessNames(["garlic", "garlic powder", "lentils"]).score).toBeCloseTo((2.4 + 9.6) / 2);
});

test("a recipe that matches no food has no score", () => {
  expect(assessNames(["salt", "water"]).score).toBeNull();
});

test("a plant that two ingredients name is listed once", () => {
  const assessment = assessNames(["tomato", "tomatoes, chopped", "rice"]);

  expect(listPlantSpecies(assessment)).toEqual(["Solanum lycopersicum"]);
});

test.each([
  ["an avoid food", "garlic powder", {}, "Avoid: garlic"],
  ["an allergen", "peanuts", { allergies: ["peanuts"] }, "Contains peanuts"],
  ["an excluded food", "kiwi", { excludedFoods: ["kiwi"] }, "Contains kiwi"],
  ["an ingredient outside the diet", "salmon", { dietType: "vegan" }, "Not vegan"],
  ["an allergen and no report", "milk", { allergies: ["milk"], foodScores: null }, "Contains milk"],
])("a recipe with %s is hidden, and its warning names the cause", (_, name, options, label) => {
  const guide = buildGuide(options);

  const assessment = assessNames(["lentils", name], guide);

  expect(assessment.isHidden).toBe(true);
  expect(listRecipeWarnings(assessment, guide.restrictions.dietType)).toMatchObject([{ label }]);
});

test("an unrecognized ingredient leaves a recipe listed but unsuitable for a user with allergies", () => {
  const assessment = assessNames(["satay chicken"], buildGuide({ allergies: ["peanuts"] }));

  expect(assessment).toMatchObject({ isHidden: false, isSuitable: false });
  expect(listRecipeWarnings(assessment, null)).toMatchObject([{ kind: "unchecked" }]);
});

test("an unrecognized ingredient does not affect a user without allergies", () => {
  expect(assessNames(["satay chicken"]).isSuitable).toBe(true);
});
