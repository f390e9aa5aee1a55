import { defineRoute } from "../route";

export const kitRoutes = [defineRoute("get", "/v1/kits", ({ getAccount }) => getAccount().kits)];
