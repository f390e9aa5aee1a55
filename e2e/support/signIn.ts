import { expect, type Page } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { readVerificationCode } from "./accounts";

export function generateEmail(): string {
  return `maya.${randomUUID().slice(0, 8)}@example.org`;
}

/** Goes from the welcome screen to the code screen. */
export async function requestCode(page: Page, email: string) {
  const checkbox = page.getByRole("checkbox", { name: "I understand" });
  await expect(() => checkbox.check()).toPass();
  await page.getByRole("button", { name: "Continue with email" }).click();
  await page.getByLabel("Email address").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByLabel("Six-digit code")).toBeVisible();
}

/** Goes from the welcome screen to Home with the e-mailed code. A new address creates an account. */
export async function signInWithCode(page: Page, email: string = generateEmail()) {
  await requestCode(page, email);
  await page.getByLabel("Six-digit code").fill(await readVerificationCode(email));
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
}
