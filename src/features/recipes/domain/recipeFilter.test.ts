import { buildCatalog, buildGuide, buildRecipe } from "@dev/testing/recipeFixtures";

import { countCuisines, filterRecipes, type RecipeFilter } from "./recipeFilter";
import { formatHiddenCauses } from "./recipeWarnings";

const RECIPES = [
  buildRecipe(1, "Brine", ["salt", "water"]),
  buildRecipe(2, "Risotto", ["rice"], { cuisine: ["Italian"] }),
  buildRecipe(3, "Dal", ["lentils"], { cuisine: ["Indian", "Nepali"] }),
  buildRecipe(4, "Toum", ["garlic"]),
];
const ARCHIVED_RECIPES = [buildRecipe(5, "Broccoli soup", ["broccoli"])];
const NO_FILTER = { searchResult: null, cuisine: null, favouriteIds: null, isShowingAll: false };

function buildSearchResult(recipeIds: number[], titleMatchCount = 0) {
  return { recipeIds, titleMatchCount };
}

function listTitles(filter: Partial<RecipeFilter>, guide = buildGuide()) {
  const catalog = buildCatalog(RECIPES, guide, ARCHIVED_RECIPES);
  const { listedRecipes } = filterRecipes(catalog, { ...NO_FILTER, ...filter });
  return listedRecipes.map(({ recipe }) => recipe.title);
}

test("the default list runs from the best score to no score, without hidden or archived recipes", () => {
  expect(listTitles({})).toEqual(["Dal", "Risotto", "Brine"]);
});

test("showing all ranks a hidden recipe by its score", () => {
  expect(listTitles({ isShowingAll: true })).toEqual(["Dal", "Risotto", "Toum", "Brine"]);
});

test("search results are ranked by score", () => {
  expect(listTitles({ searchResult: buildSearchResult([2, 3]) })).toEqual(["Dal", "Risotto"]);
});

test("a title match precedes a search result with a higher score", () => {
  expect(listTitles({ searchResult: buildSearchResult([2, 3], 1) })).toEqual(["Risotto", "Dal"]);
});

test("without a report, search results keep the search's order", () => {
  const guide = buildGuide({ foodScores: null });

  expect(listTitles({ searchResult: buildSearchResult([2, 4, 3]) }, guide)).toEqual([
    "Risotto",
    "Toum",
    "Dal",
  ]);
});

test("a search id that the catalog lacks is skipped", () => {
  expect(
    listTitles({ searchResult: buildSearchResult([99, 3]) }, buildGuide({ foodScores: null })),
  ).toEqual(["Dal"]);
});

test("a recipe is found under each of its cuisines", () => {
  expect(listTitles({ cuisine: "Nepali" })).toEqual(["Dal"]);
});

test("a search within a cuisine lists only that cuisine's matches", () => {
  expect(listTitles({ searchResult: buildSearchResult([1, 2, 3]), cuisine: "Italian" })).toEqual([
    "Risotto",
  ]);
});

test("a cuisine narrows the favourites", () => {
  expect(listTitles({ favouriteIds: new Set([2, 3]), cuisine: "Indian" })).toEqual(["Dal"]);
});

test("a cuisine does not list its archived recipes", () => {
  expect(listTitles({ cuisine: "British" })).toEqual(["Brine"]);
});

test("favourites include an archived recipe", () => {
  expect(listTitles({ favouriteIds: new Set([2, 5]) })).toEqual(["Broccoli soup", "Risotto"]);
});

test("a search narrows the favourites", () => {
  expect(
    listTitles({ favouriteIds: new Set([1, 2]), searchResult: buildSearchResult([2, 3]) }),
  ).toEqual(["Risotto"]);
});

test("filtering assesses no ingredient again", () => {
  const catalog = buildCatalog(RECIPES);
  const assessText = jest.spyOn(catalog.guide, "assessText");

  filterRecipes(catalog, {
    ...NO_FILTER,
    searchResult: buildSearchResult([3, 4]),
    isShowingAll: true,
  });

  expect(assessText).not.toHaveBeenCalled();
});

test("each hidden recipe is counted once, under its most serious cause", () => {
  const recipes = [
    buildRecipe(1, "Satay", ["peanut", "garlic", "chicken"]),
    buildRecipe(2, "Kiev", ["garlic", "chicken"]),
    buildRecipe(3, "Roast", ["chicken"]),
  ];
  const catalog = buildCatalog(recipes, buildGuide({ allergies: ["peanuts"], dietType: "vegan" }));

  expect(formatHiddenCauses(filterRecipes(catalog, NO_FILTER).hiddenCountsByCause)).toBe(
    "(1 for your allergies, 1 for foods to avoid and 1 for your diet)",
  );
});

test("cuisines are counted in alphabetical order", () => {
  expect(countCuisines(buildCatalog(RECIPES).recipes)).toEqual([
    { cuisine: "British", recipeCount: 2 },
    { cuisine: "Indian", recipeCount: 1 },
    { cuisine: "Italian", recipeCount: 1 },
    { cuisine: "Nepali", recipeCount: 1 },
  ]);
});
