import { expect, test } from "@playwright/test";
import fc from "fast-check";

import { createFoodGuide } from "@/features/foods/domain/foodGuide";
import { ALLERGENS, DIET_TYPES } from "@/features/foods/domain/labels";
import type { FoodScore } from "@/features/foods/domain/types";
import { listSlots } from "@/features/meal-plan/domain/plannedMeal";
import { planMeals } from "@/features/meal-plan/domain/planner";
import { rankCatalog } from "@/features/recipes/domain/rankedCatalog";
import { readData } from "@/shared/api/client";
import { listDates } from "@/shared/format/dates";

import { createAccount } from "./support/accounts";
import { createPlanChecker, type TestProfile } from "./support/planChecker";

const PROFILE_COUNT = 200;
const AVOIDED_FRACTION = 0.15;
const PLANNING_TIMEOUT_MS = 300_000;

function generateProfiles(foods: FoodScore[]): TestProfile[] {
  const avoidedCount = Math.round(foods.length * AVOIDED_FRACTION);
  const arbitrary = fc.record({
    avoidedFoods: fc.shuffledSubarray(foods, { minLength: avoidedCount, maxLength: avoidedCount }),
    allergies: fc.shuffledSubarray(ALLERGENS, { maxLength: 2 }),
    excludedFoods: fc.shuffledSubarray(["kiwi", "tomato", "mushroom", "coconut"], { maxLength: 1 }),
  });
  return fc
    .sample(arbitrary, { seed: 1, numRuns: PROFILE_COUNT, unbiased: true })
    .map(({ avoidedFoods, allergies, excludedFoods }, index) => ({
      dietType: DIET_TYPES[index % DIET_TYPES.length]!,
      allergies,
      excludedFoods,
      foodScores: foods.map((food) =>
        avoidedFoods.includes(food)
          ? { ...food, score: 2, group: "avoid" }
          : { ...food, score: Math.max(food.score, 4), group: food.score < 7 ? "moderate" : "eat" },
      ),
    }));
}

/** Plans a week for each profile from the real server's starter catalog. */
async function planWeeks() {
  const { api } = await createAccount("one-report");
  const [report] = await readData(api.GET("/v1/reports"));
  const [index, ingredients, foods] = await Promise.all([
    readData(api.GET("/v1/recipes/index")),
    readData(api.GET("/v1/ingredients")),
    readData(
      api.GET("/v1/reports/{report_id}/foods", { params: { path: { report_id: report!.id } } }),
    ),
  ]);
  const checker = createPlanChecker(index, ingredients);
  const profiles = generateProfiles(foods);
  return profiles.map((profile, seed) => {
    const meals = planMeals({
      catalog: rankCatalog(index, createFoodGuide(profile.foodScores, ingredients, profile)),
      slots: listSlots(listDates("2027-01-11", 7)),
      keptRecipeIds: [],
      replacedRecipeIds: [],
      recentRecipeIds: [],
      seed,
    });
    return {
      violations: checker.listViolations(meals, profile),
      nextProfileViolations: checker.listViolations(meals, profiles[(seed + 1) % PROFILE_COUNT]!),
      mealCount: meals.length,
      plantCount: checker.countPlants(meals),
    };
  });
}

test.describe("over 200 seeded profiles", () => {
  test.describe.configure({ mode: "default" });
  let results: Awaited<ReturnType<typeof planWeeks>>;

  test.beforeAll(async () => {
    test.setTimeout(PLANNING_TIMEOUT_MS);
    results = await planWeeks();
  });

  test("no plan breaks a hard rule", () => {
    expect(results.flatMap(({ violations }) => violations)).toEqual([]);
  });

  test("the checker rejects each plan for another profile", () => {
    expect(results.filter((result) => result.nextProfileViolations.length === 0)).toEqual([]);
  });

  test("95% of plans or more fill 21 meals and reach 30 plants", () => {
    const completePlans = results.filter(
      ({ mealCount, plantCount }) => mealCount === 21 && plantCount >= 30,
    );

    expect(completePlans.length).toBeGreaterThanOrEqual(0.95 * PROFILE_COUNT);
  });
});
