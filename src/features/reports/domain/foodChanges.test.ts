import { createFoodGuide } from "@/features/foods/domain/foodGuide";
import type { Allergen } from "@/features/foods/domain/types";
import { buildFoodScore, INGREDIENTS } from "@dev/testing/foodFixtures";

import { listFoodChanges } from "./foodChanges";

function listMovedFoods(
  scores: Record<string, [previous: number, current: number]>,
  allergies: Allergen[] = [],
) {
  const entries = Object.entries(scores);
  const previousFoods = entries.map(([name, [score]]) => buildFoodScore(name, score));
  const currentFoods = entries.map(([name, [, score]]) => buildFoodScore(name, score));
  const guide = createFoodGuide(currentFoods, INGREDIENTS, {
    allergies,
    excludedFoods: [],
    dietType: null,
  });
  return listFoodChanges(previousFoods, guide).map(({ current }) => current.name);
}

test("foods that changed group are listed, largest change first", () => {
  expect(listMovedFoods({ lemon: [6.1, 7.1], garlic: [8, 2] })).toEqual(["Garlic", "Lemon"]);
});

test("a small step across a threshold is not a change", () => {
  expect(listMovedFoods({ lemon: [6.8, 7.2] })).toEqual([]);
});

test("a step within a group is not a change", () => {
  expect(listMovedFoods({ lemon: [7, 9.5] })).toEqual([]);
});

test("an allergen is not listed as having moved to a better group", () => {
  expect(listMovedFoods({ peanut: [3, 9] }, ["peanuts"])).toEqual([]);
});
