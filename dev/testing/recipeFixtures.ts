import type { RecipeDetail, RecipeIngredient } from "@/features/recipes/domain/recipe";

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
