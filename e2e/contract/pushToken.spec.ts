import { expect } from "@playwright/test";
import { randomUUID } from "node:crypto";

import { type ApiClient, readData } from "@/shared/api/client";

import { testContract } from "../support/contract";

async function getPushToken(api: ApiClient) {
  return (await readData(api.GET("/v1/me"))).pushToken;
}

testContract("a push token moves to the user who registers it", async (backend) => {
  const [firstApi, secondApi] = [await backend.signUp(), await backend.signUp()];
  const body = { token: randomUUID(), platform: "ios" } as const;
  await firstApi.PUT("/v1/me/push-token", { body });

  await secondApi.PUT("/v1/me/push-token", { body });

  expect(await getPushToken(firstApi)).toBeNull();
  expect(await getPushToken(secondApi)).toBe(body.token);
});

testContract("deleting the push token empties it", async (backend) => {
  const api = await backend.signUp();
  await api.PUT("/v1/me/push-token", { body: { token: randomUUID(), platform: "android" } });

  await api.DELETE("/v1/me/push-token");

  expect(await getPushToken(api)).toBeNull();
});
