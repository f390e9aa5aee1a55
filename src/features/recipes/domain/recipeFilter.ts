import { compareByScore, type RankedCatalog, type RankedRecipe } from "./rankedCatalog";

export interface RecipeFilter {
  /** The ids that a search found, most relevant first, or null without a search. */
  searchIds: number[] | null;
  cuisine: string | null;
  /** Set while only favourites are listed. */
  favouriteIds: ReadonlySet<number> | null;
  isShowingAll: boolean;
}

export interface FilteredRecipes {
  listedRecipes: RankedRecipe[];
  /** The matches that only "Show all" lists, whether or not it is on. */
  hiddenRecipes: RankedRecipe[];
  suitableCount: number;
}

function getRecipes(catalog: RankedCatalog, recipeIds: Iterable<number>): RankedRecipe[] {
  return [...recipeIds]
    .map((recipeId) => catalog.recipesById.get(recipeId))
    .filter((rankedRecipe) => rankedRecipe !== undefined);
}

function selectCandidates(
  catalog: RankedCatalog,
  { searchIds, favouriteIds }: RecipeFilter,
): RankedRecipe[] {
  if (favouriteIds) {
    const recipeIds = searchIds?.filter((recipeId) => favouriteIds.has(recipeId)) ?? favouriteIds;
    return getRecipes(catalog, recipeIds).sort(compareByScore);
  }
  if (!searchIds) return catalog.recipes;
  // Without scores to rank by, the search's own order is kept.
  if (!catalog.guide.hasReport) return getRecipes(catalog, searchIds);
  const searchIdSet = new Set(searchIds);
  return catalog.recipes.filter(({ recipe }) => searchIdSet.has(recipe.id));
}

/** Selects from the ranked catalog and matches no ingredient again. */
export function filterRecipes(catalog: RankedCatalog, filter: RecipeFilter): FilteredRecipes {
  const listedRecipes: RankedRecipe[] = [];
  const hiddenRecipes: RankedRecipe[] = [];
  let suitableCount = 0;
  for (const candidate of selectCandidates(catalog, filter)) {
    const { recipe, assessment } = candidate;
    if (filter.cuisine !== null && !recipe.cuisine.includes(filter.cuisine)) continue;
    if (assessment.isSuitable) suitableCount += 1;
    if (assessment.isHidden) hiddenRecipes.push(candidate);
    if (filter.isShowingAll || !assessment.isHidden) listedRecipes.push(candidate);
  }
  return { listedRecipes, hiddenRecipes, suitableCount };
}

/** Each cuisine of `recipes` with its number of recipes, in alphabetical order. */
export function countCuisines(recipes: RankedRecipe[]): { cuisine: string; recipeCount: number }[] {
  const countsByCuisine = new Map<string, number>();
  for (const cuisine of recipes.flatMap(({ recipe }) => recipe.cuisine)) {
    countsByCuisine.set(cuisine, (countsByCuisine.get(cuisine) ?? 0) + 1);
  }
  return [...countsByCuisine.keys()]
    .sort()
    .map((cuisine) => ({ cuisine, recipeCount: countsByCuisine.get(cuisine)! }));
}
