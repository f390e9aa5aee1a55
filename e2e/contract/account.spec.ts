import { expect } from "@playwright/test";

import { readData } from "@/shared/api/client";

import { testContract } from "../support/contract";

testContract("a profile update keeps the fields that it omits", async (backend) => {
  const api = await backend.signUp();
  await api.PATCH("/v1/me", { body: { allergies: ["milk"] } });

  const profile = await readData(api.PATCH("/v1/me", { body: { displayName: "Maya" } }));

  expect(profile).toMatchObject({ displayName: "Maya", allergies: ["milk"], notifyResults: true });
});

testContract("the export holds the profile and a list per kind of record", async (backend) => {
  const api = await backend.signUp();
  const profile = await readData(api.GET("/v1/me"));

  const accountExport = await readData(api.GET("/v1/me/export"));

  expect(accountExport).toMatchObject({ profile, records: { kits: [], reports: [] } });
});

testContract("an account without reports is deleted with one request", async (backend) => {
  const api = await backend.signUp();

  await api.DELETE("/v1/me");

  await expect(api.GET("/v1/me")).rejects.toMatchObject({ errorCode: "unauthorized" });
});
