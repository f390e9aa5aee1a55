import type { PlannedMeal } from "@/features/meal-plan/domain/plannedMeal";
import type { RecipeDetail } from "@/features/recipes/domain/recipe";

import { buildRecipe } from "./recipeFixtures";

/** An uncooked dinner for two. */
export function buildMeal(
  date: string,
  recipeId: number,
  overrides: Partial<PlannedMeal> = {},
): PlannedMeal {
  return { date, mealType: "dinner", recipeId, servings: 2, cooked: false, ...overrides };
}

/** `count` recipes of lentils and onion, with ids from `firstId`. */
export function buildRecipes(
  firstId: number,
  count: number,
  overrides: Partial<RecipeDetail> = {},
): RecipeDetail[] {
  return Array.from({ length: count }, (_, index) =>
    buildRecipe(firstId + index, `Recipe ${firstId + index}`, ["lentils", "onion"], overrides),
  );
}
