import { SCORE_DEFINITIONS } from "@/features/reports/domain/scoreDefinitions";

import { expect, test } from "./support/fixtures";
import { acceptOffer, getNotificationBanner, markKitSent } from "./support/notifications";
import { publishReport } from "./support/reports";
import sampleReport from "../docs/sample-report.json";

test("tapping the report notification opens all 15 scores and the similar profiles", async ({
  page,
  openApp,
}) => {
  const account = await openApp("ready-to-send");
  await markKitSent(page);
  await acceptOffer(page);

  await publishReport(account);
  await getNotificationBanner(page).click();

  await expect(page).toHaveURL(/\/report\?reportId=/);
  for (const { name } of Object.values(SCORE_DEFINITIONS)) {
    await expect(page.getByText(name, { exact: true })).toBeVisible();
  }
  for (const { condition } of sampleReport.similarProfiles) {
    await expect(page.getByText(condition, { exact: true })).toBeVisible();
  }
});
