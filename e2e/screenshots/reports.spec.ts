import type { Page } from "@playwright/test";

import { expect, test } from "../support/fixtures";
import { createAccountWithReport, exportPdf, LONGEST_LISTS } from "../support/reports";

async function scrollToHeading(page: Page, name: string) {
  await page
    .getByRole("heading", { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

test("report", async ({ page, openApp, captureScreen }) => {
  await openApp("three-reports", "/report");
  await expect(page.getByRole("button", { name: "Export PDF" })).toBeEnabled();
  await captureScreen("reports-top");
  await scrollToHeading(page, "Metabolism");
  await captureScreen("reports-scores");
  await scrollToHeading(page, "Similar Profiles");
  await captureScreen("reports-similar-profiles");

  await page.getByRole("button", { name: /choose another report/ }).click();
  await captureScreen("reports-picker");
  await page.getByRole("radio").nth(1).click();
  await expect(page.getByText("This is an earlier report.")).toBeVisible();
  await captureScreen("reports-earlier");
  await page.getByRole("button", { name: /What changed/ }).click();
  await expect(page.getByText(/model changed from version/)).toBeVisible();
  await captureScreen("reports-changes-scores");
  await page.getByRole("tab", { name: "Foods" }).click();
  await expect(page.getByRole("heading", { name: /^Moved to/ }).first()).toBeVisible();
  await captureScreen("reports-changes-foods");
});

test("score detail", async ({ page, openApp, captureScreen }) => {
  await openApp("three-reports", "/report");
  await page.getByRole("button", { name: /^Microbiome Diversity/ }).click();
  await expect(page.getByText("From your Eat often list")).toBeVisible();
  await captureScreen("reports-score-history");
  await scrollToHeading(page, "What it means");
  await captureScreen("reports-score-explanation");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: /^Microbiome Age/ }).click();
  await expect(page.getByText("Your history")).toBeVisible();
  await captureScreen("reports-score-age");
});

test("one report", async ({ page, openApp, captureScreen }) => {
  await openApp("one-report", "/report?reportId=missing");
  await expect(page.getByText("We couldn’t load that report")).toBeVisible();
  await captureScreen("reports-not-found");
  await page.getByRole("button", { name: /^Sugar Index/ }).click();
  await expect(page.getByText("From your Eat often list")).toBeVisible();
  await captureScreen("reports-score-inverted");
  await page.goto("/changes");
  await expect(page.getByText("Nothing to compare yet")).toBeVisible();
  await captureScreen("reports-changes-empty");
});

test("no report", async ({ page, openApp, captureScreen }) => {
  await openApp("in-transit", "/report");
  await expect(page.getByText("We expect your report")).toBeVisible();
  await captureScreen("reports-empty");
});

test("loading, error and offline", async ({ page, context, openApp, captureScreen }) => {
  await page.route("**/v1/reports", () => {});
  await openApp("one-report", "/report");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen("reports-loading");

  await page.route("**/v1/reports", (route) => route.abort());
  await page.reload();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen("reports-error");

  await page.unrouteAll();
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByRole("button", { name: "Export PDF" })).toBeEnabled();
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  await context.setOffline(true);
  await expect(page.getByText("You are offline")).toBeVisible();
  await captureScreen("reports-offline");
});

test("long lab text", async ({ page, openApp, captureScreen }) => {
  const similarProfiles = LONGEST_LISTS.similarProfiles!.slice(0, 2);
  await openApp(await createAccountWithReport({ ...LONGEST_LISTS, similarProfiles }), "/report");
  await scrollToHeading(page, "Similar Profiles");
  await captureScreen("reports-long-text");
});

test("PDF", async ({ page, openApp, captureScreen }) => {
  await openApp("three-reports", "/report");
  await page.getByRole("button", { name: "Export PDF" }).click();
  await captureScreen("reports-export-options");

  const pdfPage = await exportPdf(page, "Share PDF");
  await pdfPage.pdf({ path: "screenshots/report-a4.pdf", format: "A4" });
  await pdfPage.pdf({ path: "screenshots/report-letter.pdf", format: "Letter" });
});
