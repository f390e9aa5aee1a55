import type { RecordChange } from "@/shared/sync/recordCollection";

import { defineRoute } from "../route";

/** Applies the changes in arrival order. Only the real server compares their edit times. */
function applyChanges<Item extends object>(
  records: Item[],
  changes: RecordChange<Item>[],
  keyNames: (keyof Item)[],
): Item[] {
  for (const change of changes) {
    const { deleted, updatedAt: _updatedAt, ...record } = change;
    const index = records.findIndex((stored) =>
      keyNames.every((name) => stored[name] === change[name]),
    );
    if (index !== -1) records.splice(index, 1);
    if (!deleted) records.push(record as Item);
  }
  return records;
}

export const syncedRecordRoutes = [
  defineRoute("get", "/v1/journal/check-ins", ({ getAccount }) => getAccount().checkIns),
  defineRoute("post", "/v1/journal/check-ins/sync", ({ getAccount, body }) =>
    applyChanges(getAccount().checkIns, body.changes, ["date"]),
  ),
  defineRoute("get", "/v1/journal/plants", ({ getAccount }) => getAccount().plantEntries),
  defineRoute("post", "/v1/journal/plants/sync", ({ getAccount, body }) =>
    applyChanges(getAccount().plantEntries, body.changes, ["date", "name", "source"]),
  ),
  defineRoute("get", "/v1/meal-plan", ({ getAccount }) => getAccount().plannedMeals),
  defineRoute("post", "/v1/meal-plan/sync", ({ getAccount, body }) =>
    applyChanges(getAccount().plannedMeals, body.changes, ["date", "mealType"]),
  ),
];
