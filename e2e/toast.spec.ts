import type { Locator, Page } from "@playwright/test";

import { createAccount } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { findRecipeId, GARLIC_RECIPE_TITLE } from "./support/recipes";

const DOUBLE_SIZE_TEXT =
  ".text-subheading { font-size: 32px !important; line-height: 44px !important; }";

test.use({ viewport: { width: 320, height: 640 } });

const getFooterButton = (page: Page) => page.getByRole("button", { name: /^Add ingredients/ });

async function getBottomEdge(locator: Locator): Promise<number> {
  const { y, height } = (await locator.boundingBox())!;
  return y + height;
}

test.beforeEach(async ({ page, openApp }) => {
  const account = await createAccount("one-report");
  await openApp(account, `/recipe/${await findRecipeId(account, GARLIC_RECIPE_TITLE)}`);
  await page.addStyleTag({ content: DOUBLE_SIZE_TEXT });
});

test("a toast is above a footer that large text made tall", async ({ page }) => {
  await getFooterButton(page).click();

  const buttonBox = (await getFooterButton(page).boundingBox())!;
  expect(await getBottomEdge(page.getByRole("status"))).toBeLessThan(buttonBox.y);
});

test("a toast ignores the footer of a screen that another has covered", async ({ page }) => {
  await getFooterButton(page).click();
  const edgeAboveTallFooter = await getBottomEdge(page.getByRole("status"));
  await page.getByRole("button", { name: "View list" }).click();

  await page.getByRole("button", { name: "Copy list" }).click();

  expect(await getBottomEdge(page.getByRole("status"))).toBeGreaterThan(edgeAboveTallFooter);
});
