import { expect } from "@playwright/test";

import { readData } from "@/shared/api/client";
import { toIsoDate } from "@/shared/format/dates";
import { buildCheckIn, buildPlantEntry } from "@dev/testing/journalFixtures";

import { testContract } from "../support/contract";

const date = toIsoDate(new Date());

function buildBody<Item>(record: Item, deleted = false) {
  const now = new Date().toISOString();
  return { body: { sentAt: now, changes: [{ ...record, deleted, updatedAt: now }] } };
}

testContract("a second check-in of a day replaces the first", async (backend) => {
  const api = await backend.signUp();
  await api.POST("/v1/journal/check-ins/sync", buildBody(buildCheckIn(date, { comfort: 1 })));

  await api.POST("/v1/journal/check-ins/sync", buildBody(buildCheckIn(date, { comfort: 5 })));

  expect(await readData(api.GET("/v1/journal/check-ins"))).toEqual([
    buildCheckIn(date, { comfort: 5 }),
  ]);
});

testContract("deleting a plant entry keeps the one from another source", async (backend) => {
  const api = await backend.signUp();
  const pickedEntry = buildPlantEntry(date, "onion");
  const cookedEntry = { ...pickedEntry, source: "dinner" as const };
  await api.POST("/v1/journal/plants/sync", buildBody(pickedEntry));
  await api.POST("/v1/journal/plants/sync", buildBody(cookedEntry));

  const entries = await readData(api.POST("/v1/journal/plants/sync", buildBody(cookedEntry, true)));

  expect(entries).toEqual([pickedEntry]);
});

testContract("a new account has no planned meal", async (backend) => {
  const api = await backend.signUp();

  expect(await readData(api.GET("/v1/meal-plan"))).toEqual([]);
});
