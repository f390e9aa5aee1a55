import { readData } from "@/shared/api/client";

import { expect, test } from "./support/fixtures";

test("a food found by search goes on the shopping list and opens its recipes", async ({
  page,
  openApp,
}) => {
  const { api } = await openApp("one-report", "/foods");

  await page.getByRole("textbox", { name: "Search foods" }).fill("eggplant");
  await page.getByRole("button", { name: "Add Aubergine to list" }).click();
  await page.getByRole("button", { name: /^Aubergine/ }).click();

  await expect(page.getByText(/recipes that suit you/)).toBeVisible();
  await expect
    .poll(() => readData(api.GET("/v1/shopping-items")))
    .toMatchObject([{ foodId: "aubergine" }]);
});

test("an allergy puts a well-scored food under Avoid", async ({ page, openApp }) => {
  await openApp("three-reports", "/foods");

  await page.getByRole("textbox", { name: "Search foods" }).fill("tahini");

  await expect(page.getByRole("heading", { name: "Avoid (1)" })).toBeVisible();
  await expect(page.getByText("Contains sesame")).toBeVisible();
});
