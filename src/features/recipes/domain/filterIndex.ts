import { addToGroup } from "@/features/foods/domain/arrays";
import { memoize } from "@/features/foods/domain/memoize";

import type { RankedCatalog, RankedRecipe } from "./rankedCatalog";
import type { RecipeAssessment } from "./recipeAssessment";

/** The last three hide a recipe. Of several causes, the status is the most serious. */
export type RecipeStatus = "suitable" | "unchecked" | "allergy" | "avoid" | "diet";

/**
 * What filters read, by rank: a recipe's index in `recipes`. Reading it from the recipes' own
 * objects would miss the CPU cache in a large catalog, because they are not in ranked order in memory.
 */
export interface FilterIndex {
  /** The ranked catalog, followed by the archived recipes. */
  recipes: RankedRecipe[];
  statuses: RecipeStatus[];
  /** The ranks of the recipes that are not archived. */
  activeRanks: number[];
  /** Each list is a part of `activeRanks`, in the same order. */
  ranksByCuisine: ReadonlyMap<string, number[]>;
  ranksById: ReadonlyMap<number, number>;
}

function getStatus(assessment: RecipeAssessment): RecipeStatus {
  if (assessment.hasAllergyConflict) return "allergy";
  if (assessment.hasAvoidFood) return "avoid";
  if (assessment.isOutsideDiet) return "diet";
  return assessment.isSuitable ? "suitable" : "unchecked";
}

function buildFilterIndex({ recipes: activeRecipes, archivedRecipes }: RankedCatalog): FilterIndex {
  const recipes = activeRecipes.concat(archivedRecipes);
  const ranksByCuisine = new Map<string, number[]>();
  const ranksById = new Map<number, number>();
  const activeRanks = activeRecipes.map((_, rank) => rank);
  recipes.forEach(({ recipe }, rank) => ranksById.set(recipe.id, rank));
  for (const rank of activeRanks) {
    for (const cuisine of recipes[rank]!.recipe.cuisine) addToGroup(ranksByCuisine, cuisine, rank);
  }
  const statuses = recipes.map(({ assessment }) => getStatus(assessment));
  return { recipes, statuses, activeRanks, ranksByCuisine, ranksById };
}

/** Built at the first call for a catalog, because only the Recipes tab filters. */
export const getFilterIndex = memoize(buildFilterIndex, new WeakMap<RankedCatalog, FilterIndex>());
