import { expect } from "@playwright/test";

import { readData } from "@/shared/api/client";

import { testContract } from "../support/contract";

testContract("a profile update keeps the fields that it omits", async (backend) => {
  const api = await backend.signUp();
  await api.PATCH("/v1/me", { body: { allergies: ["milk"] } });

  const profile = await readData(api.PATCH("/v1/me", { body: { displayName: "Maya" } }));

  expect(profile).toMatchObject({ displayName: "Maya", allergies: ["milk"], notifyResults: true });
});
