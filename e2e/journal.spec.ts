import { readData } from "@/shared/api/client";

import { expect, test } from "./support/fixtures";

test("a check-in and a plant logged offline reach the server after reconnecting", async ({
  page,
  context,
  openApp,
}) => {
  const { api } = await openApp("in-transit", "/journal");
  await page.getByRole("button", { name: "Log plants" }).click();
  await expect(page.getByRole("heading", { name: "Vegetables" })).toBeVisible();
  await context.setOffline(true);

  await page.getByLabel("Search plants").fill("Lentil");
  await page.getByRole("checkbox", { name: "Red lentils" }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("button", { name: "Check in", exact: true }).click();
  await page.getByRole("radio", { name: "Good" }).click();
  await page.getByRole("radio", { name: "Type 4" }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Felt good", { exact: true })).toBeVisible();
  await expect(page.getByText("1 different plant", { exact: true })).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(() => readData(api.GET("/v1/journal/check-ins")))
    .toMatchObject([{ comfort: 4, stoolType: 4 }]);
  expect(await readData(api.GET("/v1/journal/plants"))).toMatchObject([
    { name: "red lentils", species: "Lens culinaris" },
  ]);
});
