import { z } from "zod";

import type { ApiClient } from "@/shared/api/client";

import { cacheSyncResult } from "./cacheSyncResult";
import type { SyncChannel } from "./syncChannel";

const MAX_BATCH_SIZE = 500;

const changeFieldsSchema = z.object({ deleted: z.boolean(), updatedAt: z.string() });

export type RecordChange<Item> = Item & z.infer<typeof changeFieldsSchema>;

interface RecordCollectionOptions<Item> {
  /** The name of the sync channel. */
  name: string;
  queryKey: string[];
  recordSchema: z.ZodType<Item>;
  getRecordKey(record: Item): string;
  fetchRecords(api: ApiClient): Promise<Item[]>;
  /** Resolves to the whole collection, with the changes applied. */
  postChanges(
    api: ApiClient,
    body: { sentAt: string; deviceId: string; changes: RecordChange<Item>[] },
  ): Promise<Item[]>;
}

export type RecordCollection<Item> = RecordCollectionOptions<Item> &
  SyncChannel<RecordChange<Item>>;

/** Records with a natural key that are edited offline. The later edit of a record wins. */
export function defineRecordCollection<Item>(
  options: RecordCollectionOptions<Item>,
): RecordCollection<Item> {
  return {
    ...options,
    changeSchema: options.recordSchema.and(changeFieldsSchema),
    maxBatchSize: MAX_BATCH_SIZE,
    sendChanges: (changes, { api, queryClient, deviceId }) =>
      cacheSyncResult(queryClient, options.queryKey, () =>
        options.postChanges(api, { sentAt: new Date().toISOString(), deviceId, changes }),
      ),
  };
}

export function applyRecordChanges<Item>(
  records: Item[],
  changes: RecordChange<Item>[],
  getRecordKey: (record: Item) => string,
): Item[] {
  const recordsByKey = new Map(records.map((record) => [getRecordKey(record), record]));
  for (const change of changes) {
    if (change.deleted) recordsByKey.delete(getRecordKey(change));
    else recordsByKey.set(getRecordKey(change), change);
  }
  return [...recordsByKey.values()];
}
