import type { ApiClient } from "@/shared/api/client";

import type { RecipeIndex } from "../domain/recipe";

export interface TaggedRecipeIndex extends RecipeIndex {
  etag: string | null;
}

/** Returns `cachedIndex` if its ETag is current, which saves parsing and comparing a megabyte. */
export async function fetchRecipeIndex(
  api: ApiClient,
  cachedIndex: TaggedRecipeIndex | undefined,
): Promise<TaggedRecipeIndex> {
  const { data: json = "", response } = await api.GET("/v1/recipes/index", { parseAs: "text" });
  const etag = response.headers.get("ETag");
  if (etag !== null && etag === cachedIndex?.etag) return cachedIndex;
  return { ...(JSON.parse(json) as RecipeIndex), etag };
}
