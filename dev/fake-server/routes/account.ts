import { defineRoute, FakeApiError } from "../route";

export const accountRoutes = [
  defineRoute("get", "/v1/me", ({ getAccount }) => getAccount().profile),
  defineRoute("patch", "/v1/me", ({ getAccount, body }) =>
    Object.assign(getAccount().profile, body),
  ),
  defineRoute("get", "/v1/me/export", ({ getAccount }) => {
    const { profile, kits, reports, favourites } = getAccount();
    return {
      exportedAt: new Date().toISOString(),
      profile,
      records: { kits, reports, favourites },
    };
  }),
  defineRoute("delete", "/v1/me", ({ state, getAccount, query }) => {
    const account = getAccount();
    if (account.reports.length > 0 && query.get("deleteReports") !== "true") {
      throw new FakeApiError(409, "report_deletion_unconfirmed");
    }
    state.accounts = state.accounts.filter((otherAccount) => otherAccount !== account);
  }),
];
