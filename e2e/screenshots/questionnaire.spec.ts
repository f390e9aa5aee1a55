import { getTimeZone, toIsoDate } from "@/shared/format/dates";

import { createAccount } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import { pressButton, registerKit } from "../support/kits";

test("every step", async ({ page, openApp, captureScreen }) => {
  const account = await createAccount("three-reports");
  const code = await registerKit();
  const link = { code, collectedOn: toIsoDate(new Date()), timeZone: getTimeZone() };
  await account.api.POST("/v1/kits", { body: link });
  await openApp(account, `/kits/${code}/questionnaire`);
  await expect(page.getByText("Step 1 of 7")).toBeVisible();
  await captureScreen("questionnaire-1-about");

  await pressButton(page, "Continue");
  await page.getByRole("tab", { name: "ft and lb" }).click();
  await page.getByRole("textbox", { name: "Weight" }).fill("15");
  await pressButton(page, "Continue");
  await captureScreen("questionnaire-2-body-error");

  await page.getByRole("textbox", { name: "Weight" }).fill("150");
  for (const name of [
    "3-diet",
    "4-digestion",
    "5-antibiotics",
    "6-sleep",
    "7-allergies",
    "review",
  ]) {
    await pressButton(page, "Continue");
    await captureScreen(`questionnaire-${name}`);
  }

  await page.route("**/submit", (route) => route.abort(), { times: 1 });
  await pressButton(page, "Submit");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen("questionnaire-submit-offline");

  await pressButton(page, "Retry");
  await pressButton(page, "View questionnaire");
  await expect(page.getByRole("heading", { name: "Your answers" })).toBeVisible();
  await captureScreen("questionnaire-submitted");
});
