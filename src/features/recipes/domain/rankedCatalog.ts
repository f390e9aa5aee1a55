import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import type { FoodAssessment } from "@/features/foods/domain/types";

import { hashInteger } from "./hash";
import type { RecipeIndex, RecipeIndexEntry } from "./recipe";
import { assessRecipe, type RecipeAssessment } from "./recipeAssessment";

export interface RankedRecipe {
  recipe: RecipeIndexEntry;
  assessment: RecipeAssessment;
  /** Orders equal scores. Ids run cuisine by cuisine, so a hash of the id mixes the cuisines. */
  idHash: number;
}

export interface RankedCatalog {
  guide: FoodGuide;
  /** Highest score first and unscored last, including hidden recipes. */
  recipes: RankedRecipe[];
  /** In the same order. Only a favourite or a meal plan leads to these. */
  archivedRecipes: RankedRecipe[];
  /** Holds archived recipes too. */
  recipesById: ReadonlyMap<number, RankedRecipe>;
}

export function compareByScore(first: RankedRecipe, second: RankedRecipe): number {
  return (
    (second.assessment.score ?? -1) - (first.assessment.score ?? -1) || first.idHash - second.idHash
  );
}

export function rankCatalog(index: RecipeIndex, guide: FoodGuide): RankedCatalog {
  const nameAssessments = index.ingredientNames.map((name) => guide.assessText(name));
  const getNameAssessment = (nameIndex: number): FoodAssessment => nameAssessments[nameIndex]!;
  const recipesById = new Map<number, RankedRecipe>();

  function rankRecipes(entries: RecipeIndexEntry[]): RankedRecipe[] {
    const rankedRecipes = entries.map((recipe) => ({
      recipe,
      assessment: assessRecipe(recipe.ingredientIndexes.map(getNameAssessment)),
      idHash: hashInteger(recipe.id),
    }));
    for (const rankedRecipe of rankedRecipes) recipesById.set(rankedRecipe.recipe.id, rankedRecipe);
    return rankedRecipes.sort(compareByScore);
  }

  return {
    guide,
    recipes: rankRecipes(index.recipes),
    archivedRecipes: rankRecipes(index.archivedRecipes),
    recipesById,
  };
}
