import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import { readData } from "@/shared/api/client";

import { type Account, createAccount } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { signInWithCode } from "./support/signIn";

async function createAccountWithListAndFavourite(): Promise<Account> {
  const account = await createAccount("one-report");
  const { recipes } = await readData(account.api.GET("/v1/recipes/index"));
  await account.api.PUT("/v1/favourites/{recipe_id}", {
    params: { path: { recipe_id: recipes[0].id } },
  });
  const now = new Date().toISOString();
  const item = { id: randomUUID(), text: "Limes", foodId: null, category: "Fruit", checked: false };
  await account.api.POST("/v1/shopping-items/sync", {
    body: { sentAt: now, changes: [{ ...item, deleted: false, updatedAt: now }] },
  });
  return account;
}

test("after deleting the account, signing in again shows the empty state", async ({
  page,
  openApp,
}) => {
  const { user } = await openApp(await createAccountWithListAndFavourite(), "/shopping");
  await expect(page.getByText("Limes")).toBeVisible();
  await page.goto("/settings");

  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("button", { name: "Delete my account" }).click();
  await page.getByRole("checkbox", { name: "I understand this can’t be undone" }).click();
  await page.getByRole("button", { name: "Delete reports and account" }).click();
  await expect(page.getByText("Your account and its data have been deleted.")).toBeVisible();
  await signInWithCode(page, user.email);

  await expect(page.getByRole("button", { name: "Link your kit" })).toBeVisible();
  await page.getByRole("tab", { name: "Report" }).click();
  await expect(page.getByText("Your results will appear here")).toBeVisible();
  await page.getByRole("tab", { name: "Recipes" }).click();
  await page.getByRole("checkbox", { name: "Favourites" }).click();
  await expect(page.getByText("No favourites yet")).toBeVisible();
  await page.goto("/shopping");
  await expect(page.getByText("Your list is empty")).toBeVisible();
});

test("the data export holds the report, the list and the favourites", async ({ page, openApp }) => {
  await openApp(await createAccountWithListAndFavourite(), "/settings");
  const download = page.waitForEvent("download");

  await page.getByRole("button", { name: "Export my data" }).click();

  const { records } = JSON.parse(await readFile(await (await download).path(), "utf8"));
  expect(records).toMatchObject({
    reports: [{ modelVersion: expect.any(String) }],
    shoppingItems: [{ text: "Limes" }],
    favourites: [{ recipeId: expect.any(Number) }],
  });
});
