import type { Page } from "@playwright/test";

/** Goes from Home to the notification offer. */
export async function markKitSent(page: Page) {
  await page.getByRole("button", { name: /Post your sample/ }).click();
  await page.getByRole("button", { name: "Mark as sent" }).click();
  await page.getByRole("button", { name: "Confirm" }).click();
  await page.getByRole("button", { name: "Notify me" }).waitFor();
}

/** Accepts the notification offer and returns to Home. */
export async function acceptOffer(page: Page) {
  await page.getByRole("button", { name: "Notify me" }).click();
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await page.getByRole("button", { name: "Back" }).click();
}

export function getNotificationBanner(page: Page) {
  return page.getByRole("button", { name: /Your Innerleaf report is ready/ });
}
