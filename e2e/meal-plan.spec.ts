import { readData } from "@/shared/api/client";

import { expect, test } from "./support/fixtures";

test("a week planned from Home fills the shopping list, and a cooked meal the journal", async ({
  page,
  openApp,
}) => {
  const { api } = await openApp("one-report");
  const countRecords = async (
    path: "/v1/meal-plan" | "/v1/shopping-items" | "/v1/journal/plants",
  ) => (await readData(api.GET(path))).length;

  await page.getByRole("button", { name: "My week" }).click();
  await page.getByRole("button", { name: "Plan my week" }).click();
  await expect.poll(() => countRecords("/v1/meal-plan")).toBe(21);

  await page.getByRole("button", { name: "Add this week to my list" }).click();
  await expect.poll(() => countRecords("/v1/shopping-items")).toBeGreaterThan(30);

  await page.getByRole("button", { name: "Back", exact: true }).click();
  await page.getByRole("checkbox", { name: "Cooked dinner" }).click();
  await expect.poll(() => countRecords("/v1/journal/plants")).toBeGreaterThan(0);
  await expect(page.getByRole("img", { name: /^[1-9]\d* of 30 plants$/ })).toBeVisible();
});
