import { z } from "zod";

import type { ApiClient } from "@/shared/api/client";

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
  const { queryKey } = options;
  return {
    ...options,
    changeSchema: options.recordSchema.and(changeFieldsSchema),
    maxBatchSize: MAX_BATCH_SIZE,
    async sendChanges(changes, { api, queryClient, deviceId }) {
      const sentAt = new Date().toISOString();
      const records = await options.postChanges(api, { sentAt, deviceId, changes });
      // A fetch that started before the changes were stored would overwrite them.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, records);
    },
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
