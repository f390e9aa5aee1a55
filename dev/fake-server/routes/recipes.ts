import type { Schemas } from "@/shared/api/types";

import { defineRoute, FakeApiError } from "../route";
import type { FakeState } from "../state";

type Recipe = Schemas["RecipeDetail"];

export function buildRecipeIndex(
  recipes: Recipe[],
  archivedRecipes: Recipe[] = [],
): Schemas["RecipeIndex"] {
  const listNames = (recipe: Recipe): string[] =>
    recipe.ingredients.map(({ name }) => name.toLowerCase());
  const ingredientNames = [...new Set([...recipes, ...archivedRecipes].flatMap(listNames))];
  const buildEntry = (recipe: Recipe): Schemas["RecipeIndexEntry"] => {
    const { id, title, imageUrl, cuisine, course, totalMinutes } = recipe;
    const ingredientIndexes = [...new Set(listNames(recipe))].map((name) =>
      ingredientNames.indexOf(name),
    );
    return { id, title, imageUrl, cuisine, course, totalMinutes, ingredientIndexes };
  };
  return {
    ingredientNames,
    recipes: recipes.map(buildEntry),
    archivedRecipes: archivedRecipes.map(buildEntry),
  };
}

function getRecipe(state: FakeState, recipeId: number): Recipe {
  const recipe = [...state.recipes, ...state.archivedRecipes].find(({ id }) => id === recipeId);
  if (!recipe) throw new FakeApiError(404, "not_found");
  return recipe;
}

export const recipeRoutes = [
  defineRoute("get", "/v1/recipes/index", ({ state }) =>
    buildRecipeIndex(state.recipes, state.archivedRecipes),
  ),
  defineRoute("get", "/v1/recipes/search", ({ state, query }) => {
    const searchText = (query.get("query") ?? "").toLowerCase();
    const isMatch = (text: string): boolean => text.toLowerCase().includes(searchText);
    const titleMatches = state.recipes.filter(({ title }) => isMatch(title));
    const otherMatches = state.recipes.filter(
      ({ title, ingredients }) => !isMatch(title) && ingredients.some(({ name }) => isMatch(name)),
    );
    return {
      recipeIds: [...titleMatches, ...otherMatches].map(({ id }) => id),
      titleMatchCount: titleMatches.length,
    };
  }),
  defineRoute("get", "/v1/recipes/{recipe_id}", ({ state, pathParameters }) =>
    getRecipe(state, Number(pathParameters.recipe_id)),
  ),
  defineRoute("get", "/v1/favourites", ({ state, getAccount }) =>
    getAccount().favourites.map((favourite) => ({
      ...favourite,
      recipe: getRecipe(state, favourite.recipeId),
    })),
  ),
  defineRoute("put", "/v1/favourites/{recipe_id}", ({ state, getAccount, pathParameters }) => {
    const { favourites } = getAccount();
    const { id } = getRecipe(state, Number(pathParameters.recipe_id));
    if (favourites.some(({ recipeId }) => recipeId === id)) return;
    favourites.unshift({ recipeId: id, addedAt: new Date().toISOString() });
  }),
  defineRoute("delete", "/v1/favourites/{recipe_id}", ({ getAccount, pathParameters }) => {
    const account = getAccount();
    account.favourites = account.favourites.filter(
      ({ recipeId }) => recipeId !== Number(pathParameters.recipe_id),
    );
  }),
];
