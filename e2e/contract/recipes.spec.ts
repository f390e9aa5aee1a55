import { expect } from "@playwright/test";

import { readData } from "@/shared/api/client";

import { testContract } from "../support/contract";

const buildOptions = (recipeId: number) => ({ params: { path: { recipe_id: recipeId } } });

testContract("an index entry names the ingredients of its recipe", async (backend) => {
  const api = await backend.signUp();
  const { ingredientNames, recipes } = await readData(api.GET("/v1/recipes/index"));

  const recipe = await readData(api.GET("/v1/recipes/{recipe_id}", buildOptions(recipes[1].id)));

  expect(recipes[1].ingredientIndexes.map((index) => ingredientNames[index])).toEqual([
    ...new Set(recipe.ingredients.map(({ name }) => name)),
  ]);
});

testContract("a favourite added twice is listed once, with its whole recipe", async (backend) => {
  const api = await backend.signUp();
  const options = buildOptions((await readData(api.GET("/v1/recipes/index"))).recipes[0].id);
  const recipe = await readData(api.GET("/v1/recipes/{recipe_id}", options));

  await api.PUT("/v1/favourites/{recipe_id}", options);
  await api.PUT("/v1/favourites/{recipe_id}", options);

  expect(await readData(api.GET("/v1/favourites"))).toMatchObject([{ recipe }]);
});

testContract("removing a favourite that is absent succeeds", async (backend) => {
  const api = await backend.signUp();

  const { response } = await api.DELETE("/v1/favourites/{recipe_id}", buildOptions(1));

  expect(response.status).toBe(204);
});

testContract("an unknown recipe cannot become a favourite", async (backend) => {
  const api = await backend.signUp();

  await expect(
    api.PUT("/v1/favourites/{recipe_id}", buildOptions(9_999_999)),
  ).rejects.toMatchObject({
    status: 404,
    errorCode: "not_found",
  });
});
