import { addToGroup } from "@/features/foods/domain/arrays";
import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import type { FoodAssessment } from "@/features/foods/domain/types";

import { hashInteger } from "./hash";
import type { RecipeIndex, RecipeIndexEntry } from "./recipe";
import { createRecipeAssessor, type RecipeAssessment } from "./recipeAssessment";

export interface RankedRecipe {
  recipe: RecipeIndexEntry;
  assessment: RecipeAssessment;
  /** Orders equal scores. Ids run cuisine by cuisine, so a hash of the id mixes the cuisines. */
  idHash: number;
}

export interface RankedCatalog {
  guide: FoodGuide;
  /** One for each of the index's `ingredientNames`. */
  nameAssessments: FoodAssessment[];
  /** Highest score first and unscored last, including hidden recipes. */
  recipes: RankedRecipe[];
  /** Unsorted. Only a favourite or a meal plan leads to these. */
  archivedRecipes: RankedRecipe[];
  /** Holds archived recipes too. */
  recipesById: ReadonlyMap<number, RankedRecipe>;
}

const NO_SCORE = -1;

export function compareByScore(first: RankedRecipe, second: RankedRecipe): number {
  return (
    (second.assessment.score ?? NO_SCORE) - (first.assessment.score ?? NO_SCORE) ||
    first.idHash - second.idHash
  );
}

/** Gives the order of `compareByScore`. A typed array sorts the scores without a callback. */
function sortByScore(recipes: RankedRecipe[]): RankedRecipe[] {
  const recipesByScore = new Map<number, RankedRecipe[]>();
  for (const recipe of recipes) {
    addToGroup(recipesByScore, recipe.assessment.score ?? NO_SCORE, recipe);
  }
  const sortedRecipes: RankedRecipe[] = [];
  for (const score of new Float64Array([...recipesByScore.keys()]).sort().reverse()) {
    const tiedRecipes = recipesByScore.get(score)!;
    if (tiedRecipes.length > 1) tiedRecipes.sort(compareByScore);
    for (const recipe of tiedRecipes) sortedRecipes.push(recipe);
  }
  return sortedRecipes;
}

export function rankCatalog(index: RecipeIndex, guide: FoodGuide): RankedCatalog {
  const nameAssessments = index.ingredientNames.map((name) => guide.assessText(name));
  const assessIngredients = createRecipeAssessor(nameAssessments);
  const recipesById = new Map<number, RankedRecipe>();

  function addRecipe(recipe: RecipeIndexEntry): RankedRecipe {
    const assessment = assessIngredients(recipe.ingredientIndexes);
    const rankedRecipe = { recipe, assessment, idHash: hashInteger(recipe.id) };
    recipesById.set(recipe.id, rankedRecipe);
    return rankedRecipe;
  }

  const recipes = sortByScore(index.recipes.map(addRecipe));
  const archivedRecipes = index.archivedRecipes.map(addRecipe);
  return { guide, nameAssessments, recipes, archivedRecipes, recipesById };
}
