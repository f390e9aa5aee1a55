import type { Page } from "@playwright/test";

import { SCORE_DEFINITIONS } from "@/features/reports/domain/scoreDefinitions";
import { HEALTH_ADVISORY } from "@/shared/healthAdvisory";

import { expect, test } from "./support/fixtures";
import { createAccountWithReport, exportPdf, LONGEST_LISTS } from "./support/reports";

async function countPrintedPages(pdfPage: Page, options: Parameters<Page["pdf"]>[0]) {
  const pdf = await pdfPage.pdf(options);
  return pdf.toString("latin1").match(/\/Type \/Page\b/g)!.length;
}

function findOverflowingText(pdfPage: Page) {
  return pdfPage
    .locator("main, footer, .row, .row p")
    .evaluateAll((elements) =>
      elements
        .filter(
          (element) =>
            element.scrollHeight > element.clientHeight + 1 ||
            element.scrollWidth > element.clientWidth,
        )
        .map((element) => element.textContent),
    );
}

test("a Sugar Index of 80 shows the band low (worse)", async ({ page, openApp }) => {
  await openApp(await createAccountWithReport(), "/report");

  const card = page.getByRole("button", { name: /^Sugar Index/ });

  await expect(card.getByText("80", { exact: true })).toBeVisible();
  await expect(card.getByText("Low (worse)")).toBeVisible();
});

test("Export PDF opens a document with the scores and the advisory in every footer", async ({
  page,
  openApp,
}) => {
  await openApp("one-report", "/report");

  const pdfPage = await exportPdf(page);

  const scoreNames = Object.values(SCORE_DEFINITIONS).map(({ name }) => name);
  await expect(pdfPage.locator(".row")).toContainText(scoreNames);
  await expect(pdfPage.locator(".page > footer > p")).toHaveText([
    HEALTH_ADVISORY,
    HEALTH_ADVISORY,
  ]);
});

test("the longest lists overflow no page of the PDF", async ({ page, openApp }) => {
  await openApp(await createAccountWithReport(LONGEST_LISTS), "/report");

  const pdfPage = await exportPdf(page);

  const pageCount = await pdfPage.locator(".page").count();
  expect(await findOverflowingText(pdfPage)).toEqual([]);
  expect(await countPrintedPages(pdfPage, { format: "A4" })).toBe(pageCount);
  expect(await countPrintedPages(pdfPage, { format: "Letter" })).toBe(pageCount);
  // WebKit prints a CSS pixel as 0.8 pt, and Chromium as 0.75.
  expect(await countPrintedPages(pdfPage, { format: "Letter", scale: 0.8 / 0.75 })).toBe(pageCount);
});

test("markup from the lab stays text in the PDF", async ({ page, openApp }) => {
  const condition = '<img src="x"> &amp; </p>';
  await openApp(
    await createAccountWithReport({ similarProfiles: [{ condition, similarityPct: 5 }] }),
    "/report",
  );

  const pdfPage = await exportPdf(page);

  await expect(pdfPage.getByText(condition)).toBeVisible();
});
