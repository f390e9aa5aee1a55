import { createFoodGuide } from "@/features/foods/domain/foodGuide";
import type { DietaryRestrictions } from "@/features/foods/domain/types";
import { INGREDIENTS } from "@dev/testing/foodFixtures";

import { getFoodMarks } from "./foodMarks";

function listVeganWarnings(text: string, overrides: Partial<DietaryRestrictions> = {}) {
  const restrictions = { allergies: [], excludedFoods: [], dietType: "vegan", ...overrides };
  const guide = createFoodGuide(null, INGREDIENTS, restrictions);
  return getFoodMarks(text, guide).warnings.map(({ label }) => label);
}

test.each(["bin bags", "rice cooker"])("%s has no warning for a diet alone", (text) => {
  expect(listVeganWarnings(text)).toEqual([]);
});

test("unrecognized text that names a food outside the diet keeps that warning", () => {
  expect(listVeganWarnings("satay chicken")).toEqual(["Not vegan"]);
});

test.each([{ allergies: ["milk"] }, { excludedFoods: ["kiwi"] }])(
  "unrecognized text is marked as not checked for a user with %j",
  (restrictions) => {
    expect(listVeganWarnings("bin bags", restrictions)).toEqual(["Contents not checked"]);
  },
);
