import { defineRoute } from "../route";

export const pushTokenRoutes = [
  defineRoute("put", "/v1/me/push-token", ({ state, getAccount, body }) => {
    const account = getAccount();
    const previousOwner = state.accounts.find(({ profile }) => profile.pushToken === body.token);
    if (previousOwner) previousOwner.profile.pushToken = null;
    account.profile.pushToken = body.token;
  }),
  defineRoute("delete", "/v1/me/push-token", ({ getAccount }) => {
    getAccount().profile.pushToken = null;
  }),
];
