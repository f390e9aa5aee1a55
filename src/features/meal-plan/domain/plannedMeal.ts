import type { Schemas } from "@/shared/api/types";

export const PLAN_DAY_COUNT = 7;
export const MEAL_TYPES = ["breakfast", "lunch", "dinner"] as const;
export const MAX_SERVINGS = 12;

const DEFAULT_SERVINGS = 2;

export type PlannedMeal = Schemas["PlannedMeal"];
export type MealType = PlannedMeal["mealType"];
export type MealSlot = Pick<PlannedMeal, "date" | "mealType">;

export function findMeal<Meal extends MealSlot>(meals: Meal[], slot: MealSlot): Meal | undefined {
  return meals.find(({ date, mealType }) => date === slot.date && mealType === slot.mealType);
}

export function listSlots(dates: string[]): MealSlot[] {
  return dates.flatMap((date) => MEAL_TYPES.map((mealType) => ({ date, mealType })));
}

/** The most frequent number of servings in `meals`, which a new meal starts with. */
export function getUsualServings(meals: PlannedMeal[]): number {
  const countMeals = (servings: number): number =>
    meals.filter((meal) => meal.servings === servings).length;
  return meals
    .map((meal) => meal.servings)
    .reduce(
      (usual, servings) => (countMeals(servings) > countMeals(usual) ? servings : usual),
      DEFAULT_SERVINGS,
    );
}

/** Limits the result to MAX_SERVINGS. It is undefined unless `text` is a positive integer. */
export function parseServings(text: string | undefined): number | undefined {
  const servings = Number(text);
  return Number.isInteger(servings) && servings > 0 ? Math.min(servings, MAX_SERVINGS) : undefined;
}
