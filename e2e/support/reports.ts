import type { Page } from "@playwright/test";

import type { Schemas } from "@/shared/api/types";

import { type Account, createAccount, getKitCode, labApi } from "./accounts";
import sampleReport from "../../docs/sample-report.json";

const LONG_TEXT = "Supports Bifidobacterium, Akkermansia and other WIDELY MEASURED microbes. ";

/** The most that the lab may send, with markup, words that cannot break and wide scripts. */
export const LONGEST_LISTS: Partial<Schemas["LabReport"]> = {
  modelVersion: "W".repeat(80),
  similarProfiles: Array.from({ length: 100 }, (_, index) => ({
    condition: `${index} <img src=x> ${LONG_TEXT.repeat(3)}`.slice(0, 200),
    similarityPct: 100 - index,
  })),
  supplements: Array.from({ length: 100 }, (_, index) => ({
    type: "probiotic",
    name: `<b>${index}</b> ${"W".repeat(180)}`,
    reason: (index === 1 ? "腸内細菌🦠Ж" : LONG_TEXT).repeat(300).slice(0, 1995),
  })),
};

/** Sends the documented sample with `overrides` for the account's kit, through the lab's API. */
export async function publishReport(
  account: Account,
  overrides: Partial<Schemas["LabReport"]> = {},
) {
  const code = await getKitCode(account);
  await labApi.PUT("/v1/lab/reports/{report_id}", {
    params: { path: { report_id: `report-${code}` } },
    body: { ...(sampleReport as Schemas["LabReport"]), kitCode: code, ...overrides },
  });
}

export async function createAccountWithReport(
  overrides: Partial<Schemas["LabReport"]> = {},
): Promise<Account> {
  const account = await createAccount("in-transit");
  await publishReport(account, overrides);
  return account;
}

/** Presses the button and returns the tab in which the preview shows the PDF's pages. */
export async function exportPdf(page: Page, buttonName = "Export PDF"): Promise<Page> {
  const popup = page.waitForEvent("popup");
  await page.getByRole("button", { name: buttonName }).click();
  const pdfPage = await popup;
  await pdfPage.waitForLoadState();
  return pdfPage;
}
