import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useApi } from "@/shared/account/accountScope";
import type { Loadable } from "@/shared/api/loadable";

import { applyRecordChanges, type RecordCollection } from "./recordCollection";
import { useEnqueue, usePendingChanges } from "./useSyncQueue";

/** The server's records with the queued changes applied on top. */
export function useRecords<Item>(collection: RecordCollection<Item>): Loadable<Item[]> {
  const api = useApi();
  const { data, error, refetch } = useQuery({
    queryKey: collection.queryKey,
    queryFn: () => collection.fetchRecords(api),
  });
  const changes = usePendingChanges(collection);
  const records = useMemo(
    () =>
      // A change made before the first successful fetch must show too.
      data || changes.length > 0
        ? applyRecordChanges(data ?? [], changes, collection.getRecordKey)
        : undefined,
    [data, changes, collection],
  );
  return { data: records, error, refetch };
}

export interface RecordEditor<Item> {
  saveRecords(records: Item[]): void;
  deleteRecords(records: Item[]): void;
}

export function useRecordEditor<Item>(collection: RecordCollection<Item>): RecordEditor<Item> {
  const enqueue = useEnqueue(collection);

  function enqueueRecords(records: Item[], deleted: boolean): void {
    const updatedAt = new Date().toISOString();
    enqueue(records.map((record) => ({ ...record, deleted, updatedAt })));
  }

  return {
    saveRecords: (records) => enqueueRecords(records, false),
    deleteRecords: (records) => enqueueRecords(records, true),
  };
}
