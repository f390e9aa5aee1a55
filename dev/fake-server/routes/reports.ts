import { defineRoute, FakeApiError } from "../route";
import type { FakeAccount } from "../state";

function selectByReport<Row extends { reportId: string }>(
  account: FakeAccount,
  rows: Row[],
  reportId: string,
): Row[] {
  if (!account.reports.some(({ id }) => id === reportId)) throw new FakeApiError(404, "not_found");
  return rows.filter((row) => row.reportId === reportId);
}

export const reportRoutes = [
  defineRoute("get", "/v1/reports", ({ getAccount }) => getAccount().reports),
  defineRoute("get", "/v1/reports/{report_id}/foods", ({ getAccount, pathParameters }) =>
    selectByReport(getAccount(), getAccount().foodScores, pathParameters.report_id),
  ),
  defineRoute("get", "/v1/reports/{report_id}/supplements", ({ getAccount, pathParameters }) =>
    selectByReport(getAccount(), getAccount().supplements, pathParameters.report_id),
  ),
];
