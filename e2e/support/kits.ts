import type { Page } from "@playwright/test";
import { randomInt } from "node:crypto";

import { computeCheckDigit } from "@/features/kits/domain/kitCode";
import { readData } from "@/shared/api/client";

import { type Account, labApi } from "./accounts";

export function generateKitCode(): string {
  const payload = randomInt(36 ** 8, 36 ** 9)
    .toString(36)
    .toUpperCase();
  return payload + computeCheckDigit(payload);
}

/** Returns the code of a new, unlinked kit on the real server. */
export async function registerKit(): Promise<string> {
  const code = generateKitCode();
  await labApi.POST("/v1/lab/kits", { body: { kitCodes: [code] } });
  return code;
}

export async function getNewestKitCode({ api }: Account): Promise<string> {
  const [kit] = await readData(api.GET("/v1/kits"));
  return kit.code;
}

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

/** Answers every step from the first, and stops at the review. */
export async function answerQuestionnaire(page: Page): Promise<void> {
  await page.getByRole("textbox", { name: "Age" }).fill("34");
  await page.getByRole("combobox", { name: "Sex" }).selectOption("female");
  await pressButton(page, "Continue");
  await page.getByRole("textbox", { name: "Height" }).fill("168");
  await page.getByRole("textbox", { name: "Weight" }).fill("72,5");
  await pressButton(page, "Continue");
  await page.getByRole("combobox", { name: "Diet" }).selectOption("omnivore");
  await pressButton(page, "Continue");
  await page.getByRole("checkbox", { name: "Bloating" }).click();
  await pressButton(page, "Continue");
  await page.getByRole("radio", { name: "Not sure" }).click();
  await pressButton(page, "Continue");
  await page.getByRole("textbox", { name: "Sleep each night" }).fill("7");
  await pressButton(page, "Continue");
  await page.getByRole("checkbox", { name: "Sesame" }).click();
  await pressButton(page, "Continue");
}
