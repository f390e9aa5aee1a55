import type { FilterIndex } from "./filterIndex";
import { compareByScore, type RankedCatalog, type RankedRecipe } from "./rankedCatalog";

export interface RecipeFilter {
  /** The ids that a search found, most relevant first, or null without a search. */
  searchIds: number[] | null;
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

/** The elements of `ranks` that are in `otherRanks`, in the order of `ranks`. */
function intersectRanks(index: FilterIndex, ranks: number[], otherRanks: number[]): number[] {
  const isInOtherRanks = new Uint8Array(index.recipes.length);
  for (const rank of otherRanks) isInOtherRanks[rank] = 1;
  return ranks.filter((rank) => isInOtherRanks[rank] === 1);
}

function selectRanks(
  { filterIndex: index, guide }: RankedCatalog,
  { searchIds, cuisine, favouriteIds }: RecipeFilter,
): number[] {
  const keepCuisine = (ranks: number[]): number[] =>
    cuisine === null
      ? ranks
      : ranks.filter((rank) => index.recipes[rank]!.recipe.cuisine.includes(cuisine));

  if (favouriteIds) {
    const recipeIds = searchIds?.filter((recipeId) => favouriteIds.has(recipeId)) ?? [
      ...favouriteIds,
    ];
    return keepCuisine(getRanks(index, recipeIds)).sort((first, second) =>
      compareByScore(index.recipes[first]!, index.recipes[second]!),
    );
  }
  // Without scores to rank by, the search's own order is kept.
  if (searchIds && !guide.hasReport) return keepCuisine(getRanks(index, searchIds));
  const ranks = cuisine === null ? index.activeRanks : (index.ranksByCuisine.get(cuisine) ?? []);
  return searchIds ? intersectRanks(index, ranks, getRanks(index, searchIds)) : ranks;
}

/** Selects from the ranked catalog and matches no ingredient again. */
export function filterRecipes(catalog: RankedCatalog, filter: RecipeFilter): FilteredRecipes {
  const { recipes, statuses } = catalog.filterIndex;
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
