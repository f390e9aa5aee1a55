import { buildRecipe } from "@dev/testing/recipeFixtures";

import { formatCuisineAndDuration, formatDuration, formatLicence } from "./recipeText";

test.each([
  [59, "59 min"],
  [60, "1 hr"],
  [95, "1 hr 35 min"],
  [1439, "23 hr 59 min"],
  [1440, "1 day"],
  [2870, "2 days"],
  [4560, "3 days 4 hr"],
])("%i minutes is %s", (totalMinutes, expected) => {
  expect(formatDuration(totalMinutes)).toBe(expected);
});

test.each([
  [["Indian", "Nepali"], 35, "Indian · 35 min"],
  [[], 35, "35 min"],
  [["Indian"], null, "Indian"],
  [[], null, ""],
])("cuisine %j and %p minutes is %p", (cuisine, totalMinutes, expected) => {
  const recipe = buildRecipe(1, "Dal", [], { cuisine, totalMinutes });

  expect(formatCuisineAndDuration(recipe)).toBe(expected);
});

test.each([
  ["https://creativecommons.org/licenses/by-sa/4.0/", "CC BY-SA 4.0"],
  ["https://example.org/terms/", "example.org/terms"],
  ["All rights reserved", "All rights reserved"],
])("the licence %s is shown as %s", (licence, expected) => {
  expect(formatLicence(licence)).toBe(expected);
});
