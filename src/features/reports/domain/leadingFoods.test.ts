import { createFoodGuide } from "@/features/foods/domain/foodGuide";
import type { DietaryRestrictions } from "@/features/foods/domain/types";
import { buildFoodScore, buildFoodScores, INGREDIENTS } from "@dev/testing/foodFixtures";

import { listFoodsToEat, selectRelatedFoods } from "./leadingFoods";

function buildGuide(
  restrictions: Partial<DietaryRestrictions> = {},
  foodScores = buildFoodScores(),
) {
  return createFoodGuide(foodScores, INGREDIENTS, {
    allergies: [],
    excludedFoods: [],
    dietType: null,
    ...restrictions,
  });
}

test("fitting foods are taken from each of the score's categories in turn", () => {
  const foods = selectRelatedFoods(buildGuide(), "microbiome_diversity", 4);

  expect(foods.map(({ name }) => name)).toEqual(["Lentils", "Broccoli", "Kiwi", "Peanut"]);
});

test.each<[string, Partial<DietaryRestrictions>, string]>([
  ["an allergen", { allergies: ["peanuts"] }, "Peanut"],
  ["an excluded food", { excludedFoods: ["kiwi"] }, "Kiwi"],
  ["a food outside the diet", { dietType: "vegetarian" }, "Salmon"],
])("%s is not a food to eat", (_, restrictions, name) => {
  const isNamedFood = (food: { name: string }) => food.name === name;

  expect(listFoodsToEat(buildGuide()).some(isNamedFood)).toBe(true);
  expect(listFoodsToEat(buildGuide(restrictions)).some(isNamedFood)).toBe(false);
});

test("a food that the reference lacks is not suggested to a vegan", () => {
  const guide = buildGuide({ dietType: "vegan" }, [buildFoodScore("kangaroo", 9)]);

  expect(listFoodsToEat(guide)).toEqual([]);
});

test("no food is suggested for the Autoimmunity Index", () => {
  expect(selectRelatedFoods(buildGuide(), "autoimmunity_index", 4)).toEqual([]);
});
