import { type FilterIndex, getFilterIndex } from "./filterIndex";
import { compareByScore, type RankedCatalog, type RankedRecipe } from "./rankedCatalog";
import type { RecipeSearchResult } from "./recipe";

export interface RecipeFilter {
  /** Null without a search. */
  searchResult: RecipeSearchResult | null;
  cuisine: string | null;
  /** Set while only favourites are listed. */
  favouriteIds: ReadonlySet<number> | null;
  isShowingAll: boolean;
}

/** A recipe counts under its most serious cause. */
export interface HiddenCounts {
  allergy: number;
  avoid: number;
  diet: number;
}

export interface FilteredRecipes {
  listedRecipes: RankedRecipe[];
  /** The matches that only "Show all" lists, whether or not it is on. */
  hiddenCount: number;
  hiddenCountsByCause: HiddenCounts;
  suitableCount: number;
}

function getRanks({ ranksById }: FilterIndex, recipeIds: number[]): number[] {
  return recipeIds.map((recipeId) => ranksById.get(recipeId)).filter((rank) => rank !== undefined);
}

/** On Hermes, marking the ranks and scanning them in order is faster than a comparison sort. */
function sortRanks({ activeRanks }: FilterIndex, ranks: number[]): number[] {
  const isSelected = new Uint8Array(activeRanks.length);
  for (const rank of ranks) isSelected[rank] = 1;
  return activeRanks.filter((rank) => isSelected[rank] === 1);
}

function selectRanks(
  catalog: RankedCatalog,
  { searchResult, cuisine, favouriteIds }: RecipeFilter,
): number[] {
  const index = getFilterIndex(catalog);
  const keepCuisine = (ranks: number[]): number[] =>
    cuisine === null
      ? ranks
      : ranks.filter((rank) => index.recipes[rank]!.recipe.cuisine.includes(cuisine));

  if (favouriteIds) {
    const recipeIds = searchResult?.recipeIds.filter((id) => favouriteIds.has(id)) ?? [
      ...favouriteIds,
    ];
    return keepCuisine(getRanks(index, recipeIds)).sort((first, second) =>
      compareByScore(index.recipes[first]!, index.recipes[second]!),
    );
  }
  if (!searchResult) {
    return cuisine === null ? index.activeRanks : (index.ranksByCuisine.get(cuisine) ?? []);
  }
  const { recipeIds, titleMatchCount } = searchResult;
  // Without scores to rank by, the search's own order is kept.
  if (!catalog.guide.hasReport) return keepCuisine(getRanks(index, recipeIds));
  // Title matches come first, so that "hummus" lists hummus before the wraps that contain it.
  const titleRanks = sortRanks(index, getRanks(index, recipeIds.slice(0, titleMatchCount)));
  const otherRanks = sortRanks(index, getRanks(index, recipeIds.slice(titleMatchCount)));
  return keepCuisine(titleRanks.concat(otherRanks));
}

/** Selects from the ranked catalog and matches no ingredient again. */
export function filterRecipes(catalog: RankedCatalog, filter: RecipeFilter): FilteredRecipes {
  const { recipes, statuses } = getFilterIndex(catalog);
  const ranks = selectRanks(catalog, filter);
  const counts = { suitable: 0, unchecked: 0, allergy: 0, avoid: 0, diet: 0 };
  for (const rank of ranks) counts[statuses[rank]!] += 1;
  const listedRanks = filter.isShowingAll
    ? ranks
    : ranks.filter((rank) => statuses[rank] === "suitable" || statuses[rank] === "unchecked");
  return {
    listedRecipes: listedRanks.map((rank) => recipes[rank]!),
    hiddenCount: counts.allergy + counts.avoid + counts.diet,
    hiddenCountsByCause: counts,
    suitableCount: counts.suitable,
  };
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
