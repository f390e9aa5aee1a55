import { readData } from "@/shared/api/client";

import type { Account } from "./accounts";

/** A starter recipe whose only avoid food in the sample report is garlic. */
export const GARLIC_RECIPE_TITLE = "Poichichade, Provençal chickpea spread";

export async function findRecipeId({ api }: Account, title: string) {
  const { recipes } = await readData(api.GET("/v1/recipes/index"));
  return recipes.find((recipe) => recipe.title === title)!.id;
}
