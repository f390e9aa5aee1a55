import { readRealIngredients } from "@dev/testing/realIngredients";

import { ILLUSTRATIONS_BY_STEM } from "./illustrationFiles";

test("every illustration of the reference is bundled", () => {
  const stems = readRealIngredients().map(({ illustration }) => illustration);

  expect(stems.filter((stem) => !(stem in ILLUSTRATIONS_BY_STEM))).toEqual([]);
});
