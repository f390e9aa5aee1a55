import type { Plant } from "@/features/journal/domain/plantEntry";
import { selectPlants } from "@/features/journal/domain/plantSuggestions";
import type { RankedCatalog, RankedRecipe } from "@/features/recipes/domain/rankedCatalog";
import type { RecipeSummary } from "@/features/recipes/domain/recipe";
import {
  listIngredientAssessments,
  type RecipeAssessment,
} from "@/features/recipes/domain/recipeAssessment";
import { listDates } from "@/shared/format/dates";

import {
  findMeal,
  getUsualServings,
  listSlots,
  type MealSlot,
  PLAN_DAY_COUNT,
  type PlannedMeal,
} from "./plannedMeal";
import { planMeals } from "./planner";

/** Today and the six days after it. */
export interface Week {
  catalog: RankedCatalog;
  dates: string[];
  /** In the order that they are eaten. */
  meals: PlannedMeal[];
  emptySlots: MealSlot[];
  /** The uncooked meals that do not suit the current report, diet or allergies. */
  unsuitableMeals: PlannedMeal[];
  earlierMeals: PlannedMeal[];
  usualServings: number;
}

/** Undefined if the meal was planned on a phone with a newer catalog. */
export function findRecipe(catalog: RankedCatalog, meal: PlannedMeal): RankedRecipe | undefined {
  return catalog.recipesById.get(meal.recipeId);
}

export function getMealTitle(catalog: RankedCatalog, meal: PlannedMeal): string {
  return findRecipe(catalog, meal)?.recipe.title ?? "A new recipe";
}

export function hasAllergyRisk(assessment: RecipeAssessment): boolean {
  return (
    assessment.hasAllergyConflict ||
    listIngredientAssessments(assessment).some((ingredient) => ingredient.isUnchecked)
  );
}

/** Checks each meal against `catalog`, so a new report or allergy applies to a stored plan. */
export function buildWeek(allMeals: PlannedMeal[], catalog: RankedCatalog, today: string): Week {
  const dates = listDates(today, PLAN_DAY_COUNT);
  const slots = listSlots(dates);
  const meals = slots.flatMap((slot) => findMeal(allMeals, slot) ?? []);
  const earlierMeals = allMeals.filter((meal) => meal.date < today);
  return {
    catalog,
    dates,
    meals,
    emptySlots: slots.filter((slot) => !findMeal(meals, slot)),
    unsuitableMeals: meals.filter(
      (meal) => !meal.cooked && findRecipe(catalog, meal)?.assessment.isSuitable === false,
    ),
    earlierMeals,
    usualServings: getUsualServings(meals.length > 0 ? meals : earlierMeals),
  };
}

/**
 * Plans `slots` and keeps the week's other meals. A slot that has a meal keeps its servings, and
 * an empty one gets `servings`.
 */
export function planSlots(
  week: Week,
  slots: MealSlot[],
  seed: number,
  servings: number = week.usualServings,
): PlannedMeal[] {
  const keptMeals = week.meals.filter((meal) => !findMeal(slots, meal));
  const replacedMeals = week.meals.filter((meal) => findMeal(slots, meal));
  const choices = planMeals({
    catalog: week.catalog,
    slots,
    keptRecipeIds: keptMeals.map((meal) => meal.recipeId),
    recentRecipeIds: week.earlierMeals.map((meal) => meal.recipeId),
    replacedRecipeIds: replacedMeals.map((meal) => meal.recipeId),
    seed,
  });
  return choices.map((choice) => ({
    ...choice,
    servings: findMeal(week.meals, choice)?.servings ?? servings,
    cooked: false,
  }));
}

/** The first empty breakfast or dinner, as suits the course, or else today's. */
export function suggestSlot({ dates, emptySlots }: Week, { course }: RecipeSummary): MealSlot {
  const mealType = course === "breakfast" ? "breakfast" : "dinner";
  return emptySlots.find((slot) => slot.mealType === mealType) ?? { date: dates[0]!, mealType };
}

export function listMealPlants(catalog: RankedCatalog, meals: PlannedMeal[]): Plant[] {
  const assessments = meals.flatMap((meal) => {
    const rankedRecipe = findRecipe(catalog, meal);
    return rankedRecipe ? listIngredientAssessments(rankedRecipe.assessment) : [];
  });
  return selectPlants(assessments.flatMap(({ ingredients }) => ingredients));
}

/** One food for each species that the week first uses on `date`. */
export function listNewPlants({ catalog, meals }: Week, date: string): Plant[] {
  const mealsBefore = meals.filter((meal) => meal.date < date);
  const mealsOnDate = meals.filter((meal) => meal.date === date);
  const earlierSpecies = listMealPlants(catalog, mealsBefore).map((plant) => plant.species);
  const newPlants = listMealPlants(catalog, mealsOnDate).filter(
    (plant) => !earlierSpecies.includes(plant.species),
  );
  return [...new Map(newPlants.map((plant) => [plant.species, plant])).values()];
}
