import { expect } from "@playwright/test";

import { readData } from "@/shared/api/client";

import { testContract } from "../support/contract";

testContract("the reference links a product to its base food", async (backend) => {
  const api = await backend.signUp();

  const ingredients = await readData(api.GET("/v1/ingredients"));

  expect(ingredients.find(({ name }) => name === "garlic powder")?.baseFoods).toEqual(["garlic"]);
});
