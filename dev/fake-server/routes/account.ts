import { defineRoute } from "../route";

export const accountRoutes = [
  defineRoute("get", "/v1/me", ({ getAccount }) => getAccount().profile),
  defineRoute("patch", "/v1/me", ({ getAccount, body }) =>
    Object.assign(getAccount().profile, body),
  ),
];
