import { createFoodGuide } from "@/features/foods/domain/foodGuide";
import type { DietaryRestrictions, FoodScore } from "@/features/foods/domain/types";
import { rankCatalog } from "@/features/recipes/domain/rankedCatalog";
import type { RecipeDetail, RecipeIngredient } from "@/features/recipes/domain/recipe";

import { buildFoodScores, INGREDIENTS } from "./foodFixtures";
import { buildRecipeIndex } from "../fake-server/routes/recipes";

export function buildRecipeIngredient(
  name: string,
  overrides: Partial<RecipeIngredient> = {},
): RecipeIngredient {
  const defaults = { amount: 100, amountMax: null, unit: "g", preparation: null, group: null };
  return { name, ...defaults, ...overrides };
}

/** A main course for four, with 100 g of each ingredient. Put it in `server.state.recipes`. */
export function buildRecipe(
  id: number,
  title: string,
  ingredientNames: string[],
  overrides: Partial<RecipeDetail> = {},
): RecipeDetail {
  return {
    id,
    title,
    imageUrl: `/v1/media/generated/${id}.webp`,
    cuisine: ["British"],
    course: "main",
    totalMinutes: 30,
    servings: 4,
    ingredients: ingredientNames.map((name) => buildRecipeIngredient(name)),
    steps: ["Prepare the ingredients.", "Cook until tender."],
    credit: null,
    ...overrides,
  };
}

interface GuideOptions extends Partial<DietaryRestrictions> {
  /** Null for a user without a report. */
  foodScores?: FoodScore[] | null;
  ingredients?: typeof INGREDIENTS;
}

export function buildGuide({
  foodScores = buildFoodScores(),
  ingredients = INGREDIENTS,
  ...restrictions
}: GuideOptions = {}) {
  const noRestrictions = { allergies: [], excludedFoods: [], dietType: null };
  return createFoodGuide(foodScores, ingredients, { ...noRestrictions, ...restrictions });
}

export function buildCatalog(
  recipes: RecipeDetail[],
  guide = buildGuide(),
  archivedRecipes: RecipeDetail[] = [],
) {
  return rankCatalog(buildRecipeIndex(recipes, archivedRecipes), guide);
}
