import { createFoodGuide } from "@/features/foods/domain/foodGuide";
import type { DietaryRestrictions } from "@/features/foods/domain/types";
import { rankCatalog } from "@/features/recipes/domain/rankedCatalog";
import type { RecipeDetail } from "@/features/recipes/domain/recipe";
import { listDates } from "@/shared/format/dates";
import { buildRecipeIndex } from "@dev/fake-server/routes/recipes";
import { buildFoodScores, INGREDIENTS } from "@dev/testing/foodFixtures";
import { buildRecipes } from "@dev/testing/mealPlanFixtures";
import { buildRecipe } from "@dev/testing/recipeFixtures";

import { listSlots, type MealSlot } from "./plannedMeal";
import { planMeals, type PlanRequest } from "./planner";

const WEEK_SLOTS = listSlots(listDates("2027-01-11", 7));
const MONDAY_DINNER: MealSlot = { date: "2027-01-11", mealType: "dinner" };
const SATURDAY_DINNER: MealSlot = { date: "2027-01-16", mealType: "dinner" };

type Options = Partial<PlanRequest> & { restrictions?: Partial<DietaryRestrictions> };

function planRecipeIds(recipes: RecipeDetail[], { restrictions, ...request }: Options = {}) {
  const guide = createFoodGuide(buildFoodScores(), INGREDIENTS, {
    allergies: [],
    excludedFoods: [],
    dietType: null,
    ...restrictions,
  });
  return planMeals({
    catalog: rankCatalog(buildRecipeIndex(recipes), guide),
    slots: [MONDAY_DINNER],
    keptRecipeIds: [],
    replacedRecipeIds: [],
    recentRecipeIds: [],
    seed: 1,
    ...request,
  }).map((choice) => choice.recipeId);
}

test.each<[string, string, Partial<DietaryRestrictions>]>([
  ["an avoid food", "garlic powder", {}],
  ["an allergen", "pasta", { allergies: ["gluten"] }],
  ["an excluded food", "kiwi", { excludedFoods: ["kiwi"] }],
  ["a food outside the diet", "salmon", { dietType: "vegetarian" }],
  ["an unrecognized ingredient", "satay chicken", {}],
])("a slot stays empty if the only recipe has %s", (_, name, restrictions) => {
  expect(planRecipeIds([buildRecipe(1, "Stew", ["onion", name])], { restrictions })).toEqual([]);
});

test("a lunch or dinner is never repeated", () => {
  expect(planRecipeIds(buildRecipes(1, 3), { slots: WEEK_SLOTS }).sort()).toEqual([1, 2, 3]);
});

test("the recipe of a kept meal is not chosen again", () => {
  expect(planRecipeIds(buildRecipes(1, 1), { keptRecipeIds: [1] })).toEqual([]);
});

test("a breakfast repeats if there is no other", () => {
  const recipes = buildRecipes(1, 1, { course: "breakfast" });

  expect(planRecipeIds(recipes, { slots: WEEK_SLOTS })).toEqual([1, 1, 1, 1, 1, 1, 1]);
});

test("a dessert is not a meal", () => {
  expect(planRecipeIds(buildRecipes(1, 1, { course: "dessert" }))).toEqual([]);
});

describe("with a slow recipe that scores higher than a quick one", () => {
  const recipes = [
    buildRecipe(1, "Slow lentils", ["lentils"], { totalMinutes: 120 }),
    buildRecipe(2, "Quick rice", ["rice"], { totalMinutes: 20 }),
  ];

  test("a weekday gets the quick one", () => {
    expect(planRecipeIds(recipes, { slots: [MONDAY_DINNER] })).toEqual([2]);
  });

  test("a weekend gets the slow one", () => {
    expect(planRecipeIds(recipes, { slots: [SATURDAY_DINNER] })).toEqual([1]);
  });

  test("replacing the quick one gives the slow one", () => {
    expect(planRecipeIds(recipes, { replacedRecipeIds: [2] })).toEqual([1]);
  });
});

test("a cuisine that the week lacks is preferred", () => {
  const recipes = [...buildRecipes(1, 5), ...buildRecipes(6, 1, { cuisine: ["Thai"] })];

  expect(planRecipeIds(recipes, { keptRecipeIds: [1] })).toEqual([6]);
});

test("a plant that the week lacks outweighs a slightly higher score", () => {
  const recipes = [
    buildRecipe(1, "Tomato salad", ["tomato"]),
    buildRecipe(2, "Tomato soup", ["tomato"]),
    buildRecipe(3, "Lemon soup", ["lemon"]),
  ];

  expect(planRecipeIds(recipes, { keptRecipeIds: [1] })).toEqual([3]);
});

test("a recipe that reuses the week's ingredients is preferred", () => {
  const recipes = [
    buildRecipe(1, "Rice", ["rice", "water"]),
    buildRecipe(2, "Salted rice", ["rice", "salt"]),
    buildRecipe(3, "Rice porridge", ["rice", "water"]),
  ];

  expect(planRecipeIds(recipes, { keptRecipeIds: [1] })).toEqual([3]);
});

test("a recipe that was not eaten lately is preferred", () => {
  expect(planRecipeIds(buildRecipes(1, 4), { recentRecipeIds: [1, 2, 4] })).toEqual([3]);
});

describe("the seed", () => {
  const planWeek = (seed: number) =>
    planRecipeIds(buildRecipes(1, 50), { slots: WEEK_SLOTS, seed });

  test("gives the same plan each time", () => {
    expect(planWeek(7)).toEqual(planWeek(7));
  });

  test("gives another plan when it changes", () => {
    expect(planWeek(7)).not.toEqual(planWeek(8));
  });
});
