import type { Schemas } from "@/shared/api/types";

import { defineRoute, FakeApiError } from "../route";
import { addAccount, type FakeAccount, type FakeState } from "../state";

function findAccount(state: FakeState, email: string): FakeAccount | undefined {
  return state.accounts.find(({ profile }) => profile.email === email);
}

function issueToken(account: FakeAccount, advisoryAckAt?: string | null): Schemas["SignInResult"] {
  const token = `token-${Math.random().toString(36).slice(2)}`;
  account.tokens.push(token);
  account.profile.advisoryAckAt ??= advisoryAckAt ?? null;
  return { token, user: account.profile };
}

export const authRoutes = [
  defineRoute("post", "/v1/auth/code", ({ state, body }) => {
    state.verificationCodesByEmail[body.email] = Math.random().toFixed(6).slice(2);
  }),
  defineRoute("post", "/v1/auth/code/verify", ({ state, body }) => {
    const { email, verificationCode, advisoryAckAt } = body;
    if (state.verificationCodesByEmail[email] !== verificationCode) {
      throw new FakeApiError(401, "invalid_verification_code");
    }
    delete state.verificationCodesByEmail[email];
    return issueToken(findAccount(state, email) ?? addAccount(state, { email }), advisoryAckAt);
  }),
  defineRoute("post", "/v1/auth/password/verify", ({ state, body }) => {
    const account = findAccount(state, body.email);
    if (account?.password !== body.password) throw new FakeApiError(401, "invalid_credentials");
    return issueToken(account, body.advisoryAckAt);
  }),
  defineRoute("post", "/v1/auth/session/refresh", ({ getAccount }) => issueToken(getAccount())),
  defineRoute("delete", "/v1/auth/session", ({ getAccount, token }) => {
    const account = getAccount();
    account.tokens = account.tokens.filter((otherToken) => otherToken !== token);
  }),
  defineRoute("put", "/v1/me/password", ({ getAccount, token, body }) => {
    const account = getAccount();
    account.password = body.password;
    account.profile.hasPassword = true;
    account.tokens = [token];
  }),
];
