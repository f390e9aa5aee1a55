import { isWeekend } from "date-fns/isWeekend";
import { parseISO } from "date-fns/parseISO";

import { WEEKLY_PLANT_TARGET } from "@/features/journal/domain/plantEntry";
import { hashInteger } from "@/features/recipes/domain/hash";
import type { RankedCatalog, RankedRecipe } from "@/features/recipes/domain/rankedCatalog";
import { listPlantSpecies } from "@/features/recipes/domain/recipeAssessment";

import type { MealSlot, MealType } from "./plannedMeal";

const WEEKDAY_MAX_MINUTES: Record<MealType, number> = { breakfast: 20, lunch: 30, dinner: 45 };
const WEEKEND_MAX_MINUTES: Record<MealType, number> = { breakfast: 60, lunch: 90, dinner: 150 };

/** Each slot takes the best of a random sample, so that another seed gives another plan. */
const SAMPLE_SIZE = 40;
// A recipe's rating is its score from 0 to 10, adjusted by these.
const NEW_PLANT_BONUS = 0.5;
const NEW_INGREDIENT_PENALTY = 0.2;
const REPEATED_CUISINE_PENALTY = 1.5;

export interface RecipeChoice extends MealSlot {
  recipeId: number;
}

export interface PlanRequest {
  catalog: RankedCatalog;
  /** The slots to fill, in order of priority. */
  slots: MealSlot[];
  /** The recipes of the week's other meals. */
  keptRecipeIds: number[];
  /** The recipes that `slots` hold now. They are chosen only if nothing else is allowed. */
  replacedRecipeIds: number[];
  /** The recipes of the last weeks. Others are preferred. */
  recentRecipeIds: number[];
  seed: number;
}

/** What the meals chosen so far already contain. */
class WeekContents {
  readonly recipeIds = new Set<number>();
  private readonly species = new Set<string>();
  private readonly ingredientIndexes = new Set<number>();
  private readonly cuisines: string[] = [];

  addRecipe({ recipe, assessment }: RankedRecipe): void {
    this.recipeIds.add(recipe.id);
    this.cuisines.push(...recipe.cuisine);
    for (const index of recipe.ingredientIndexes) this.ingredientIndexes.add(index);
    for (const species of listPlantSpecies(assessment)) this.species.add(species);
  }

  /** Past the plant target, reusing ingredients matters more, as it keeps the shopping short. */
  rateRecipe({ recipe, assessment }: RankedRecipe): number {
    const newSpecies = listPlantSpecies(assessment).filter((name) => !this.species.has(name));
    const missingPlantCount = Math.max(WEEKLY_PLANT_TARGET - this.species.size, 0);
    const newIngredients = recipe.ingredientIndexes.filter(
      (index) => !this.ingredientIndexes.has(index),
    );
    const repeatedCuisines = this.cuisines.filter((cuisine) => recipe.cuisine.includes(cuisine));
    return (
      (assessment.score ?? 0) +
      NEW_PLANT_BONUS * Math.min(newSpecies.length, missingPlantCount) -
      NEW_INGREDIENT_PENALTY * newIngredients.length -
      REPEATED_CUISINE_PENALTY * repeatedCuisines.length
    );
  }
}

type Preference = (candidate: RankedRecipe) => boolean;

/** Narrows `recipes` to those that pass `isPreferred`, unless none does. */
function applyPreference(recipes: RankedRecipe[], isPreferred: Preference): RankedRecipe[] {
  const preferredRecipes = recipes.filter(isPreferred);
  return preferredRecipes.length > 0 ? preferredRecipes : recipes;
}

function getMaxMinutes({ date, mealType }: MealSlot): number {
  return (isWeekend(parseISO(date)) ? WEEKEND_MAX_MINUTES : WEEKDAY_MAX_MINUTES)[mealType];
}

function chooseRecipe(recipes: RankedRecipe[], week: WeekContents, seed: number): RankedRecipe {
  const sample = Array.from({ length: SAMPLE_SIZE }, (_, index) => {
    const recipe = recipes[hashInteger(seed + index) % recipes.length]!;
    return { recipe, rating: week.rateRecipe(recipe) };
  });
  return sample.reduce((best, entry) => (entry.rating > best.rating ? entry : best)).recipe;
}

/**
 * Chooses a recipe for each slot, and leaves a slot out rather than break a hard rule: no avoid
 * food, allergen, excluded food or unrecognized ingredient, nothing outside the diet, and no
 * repeated lunch or dinner. The same request always gives the same result.
 */
export function planMeals(request: PlanRequest): RecipeChoice[] {
  const { catalog, slots, keptRecipeIds, seed } = request;
  const recentRecipeIds = new Set(request.recentRecipeIds);
  const replacedRecipeIds = new Set(request.replacedRecipeIds);
  const allowedRecipes = catalog.recipes.filter(
    ({ assessment }) => assessment.isSuitable && !assessment.hasUnrecognizedIngredient,
  );
  const breakfasts = allowedRecipes.filter(({ recipe }) => recipe.course === "breakfast");
  const mains = allowedRecipes.filter(({ recipe }) => recipe.course === "main");

  const week = new WeekContents();
  for (const recipeId of keptRecipeIds) {
    const keptRecipe = catalog.recipesById.get(recipeId);
    if (keptRecipe) week.addRecipe(keptRecipe);
  }
  const isUnused = ({ recipe }: RankedRecipe): boolean => !week.recipeIds.has(recipe.id);

  function listCandidates(slot: MealSlot): RankedRecipe[] {
    const maxMinutes = getMaxMinutes(slot);
    const preferences: Preference[] = [
      ({ recipe }) => !replacedRecipeIds.has(recipe.id),
      isUnused,
      ({ recipe }) => recipe.totalMinutes !== null && recipe.totalMinutes <= maxMinutes,
      ({ recipe }) => !recentRecipeIds.has(recipe.id),
    ];
    const recipes = slot.mealType === "breakfast" ? breakfasts : mains.filter(isUnused);
    return preferences.reduce(applyPreference, recipes);
  }

  const choices: RecipeChoice[] = [];
  slots.forEach((slot, slotIndex) => {
    const candidates = listCandidates(slot);
    if (candidates.length === 0) return;
    const chosenRecipe = chooseRecipe(candidates, week, hashInteger(hashInteger(seed) + slotIndex));
    week.addRecipe(chosenRecipe);
    choices.push({ date: slot.date, mealType: slot.mealType, recipeId: chosenRecipe.recipe.id });
  });
  return choices;
}
