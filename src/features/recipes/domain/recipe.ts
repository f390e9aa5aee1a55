import type { Schemas } from "@/shared/api/types";

export type RecipeIndex = Schemas["RecipeIndex"];
export type RecipeIndexEntry = Schemas["RecipeIndexEntry"];
export type RecipeDetail = Schemas["RecipeDetail"];
export type RecipeIngredient = Schemas["RecipeIngredient"];
export type RecipeSummary = Omit<RecipeIndexEntry, "ingredientIndexes">;
export type RecipeSearchResult = Schemas["RecipeSearchResult"];
