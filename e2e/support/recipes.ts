import { readData } from "@/shared/api/client";

import type { Account } from "./accounts";

/** The id of the starter recipe with this title. */
export async function findRecipeId({ api }: Account, title: string) {
  const { recipes } = await readData(api.GET("/v1/recipes/index"));
  return recipes.find((recipe) => recipe.title === title)!.id;
}
