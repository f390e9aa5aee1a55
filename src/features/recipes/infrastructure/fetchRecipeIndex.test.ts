import { type ApiClient, createApiClient } from "@/shared/api/client";

import { fetchRecipeIndex } from "./fetchRecipeIndex";

const CACHED_INDEX = { ingredientNames: ["leek"], recipes: [], archivedRecipes: [] };
const SERVED_INDEX = { ...CACHED_INDEX, ingredientNames: ["kale"] };

function createApi(headers: Record<string, string>): ApiClient {
  return createApiClient({
    config: { apiUrl: "https://api.example.org", websiteUrl: "https://example.org" },
    fetch: async () => new Response(JSON.stringify(SERVED_INDEX), { headers }),
  });
}

test("returns the cached index when the ETag is unchanged", async () => {
  const cachedIndex = { ...CACHED_INDEX, etag: '"1"' };

  expect(await fetchRecipeIndex(createApi({ ETag: '"1"' }), cachedIndex)).toBe(cachedIndex);
});

test("returns the served index when the ETag has changed", async () => {
  const index = await fetchRecipeIndex(createApi({ ETag: '"2"' }), {
    ...CACHED_INDEX,
    etag: '"1"',
  });

  expect(index).toEqual({ ...SERVED_INDEX, etag: '"2"' });
});

test("returns the served index when responses have no ETag", async () => {
  const index = await fetchRecipeIndex(createApi({}), { ...CACHED_INDEX, etag: null });

  expect(index).toEqual({ ...SERVED_INDEX, etag: null });
});
