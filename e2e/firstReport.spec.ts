import type { Schemas } from "@/shared/api/types";

import { labApi } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { answerQuestionnaire, pressButton, registerKit } from "./support/kits";
import { signInWithCode } from "./support/signIn";
import sampleReport from "../docs/sample-report.json";

test("a new user goes from sign-in to their report and food guide", async ({ page }) => {
  test.slow();
  const code = await registerKit();

  await test.step("sign in with the e-mailed code", async () => {
    await page.goto("/");
    await signInWithCode(page);
  });

  await test.step("link the kit", async () => {
    await pressButton(page, "Link your kit");
    await page.getByRole("textbox", { name: "Kit code" }).fill(code.toLowerCase());
    await pressButton(page, "Link kit");
  });

  await test.step("answer the questionnaire", async () => {
    await answerQuestionnaire(page);
    await expect(page.getByText("168 cm · 72.5 kg")).toBeVisible();
    await pressButton(page, "Submit");
  });

  await test.step("mark the kit as sent", async () => {
    await pressButton(page, "Mark as sent");
    await pressButton(page, "Confirm");
    await pressButton(page, "Not now");
    await expect(page.getByText(/^Expected /)).toBeVisible();
    await pressButton(page, "Back");
    await expect(page.getByText("Sent today")).toBeVisible();
  });

  await test.step("the lab receives the kit and publishes the report", async () => {
    const { data: labKit } = await labApi.PUT("/v1/lab/kits/{code}/status", {
      params: { path: { code } },
      body: { status: "received" },
    });
    expect(labKit?.answers).toMatchObject({ weightKg: 72.5, allergies: ["sesame"] });
    await labApi.PUT("/v1/lab/reports/{report_id}", {
      params: { path: { report_id: `report-${code}` } },
      body: { ...(sampleReport as Schemas["LabReport"]), kitCode: code },
    });
  });

  await test.step("read the report", async () => {
    await pressButton(page, "Kit details");
    await pressButton(page, "View report");
    await expect(page.getByRole("button", { name: /^Sugar Index/ })).toContainText("Low (worse)");
  });

  await test.step("read the food guide", async () => {
    await page.getByRole("tab", { name: "Food guide" }).click();
    await page.getByRole("textbox", { name: "Search foods" }).fill("garlic");
    await expect(page.getByRole("heading", { name: "Avoid (1)" })).toBeVisible();
  });
});
