import { z } from "zod";

import type { ListableStorage } from "@/shared/storage/keyValueStorage";
import { createSerialExecutor } from "@/shared/storage/serialExecutor";
import { createStoredValue, type StoredValue } from "@/shared/storage/storedValue";

const entrySchema = z.object({ channelName: z.string(), change: z.unknown() });
const segmentSchema = z.array(entrySchema);

export type QueueEntry = z.infer<typeof entrySchema>;

export interface QueueStorage {
  restoredEntries: QueueEntry[];
  hasLostEntries: boolean;
  appendEntries(entries: QueueEntry[]): Promise<void>;
  removeOldestEntries(entryCount: number): Promise<void>;
}

/**
 * Stores each call of `appendEntries` as one numbered segment that is never rewritten, so a write
 * costs the same however long the queue is, and damage to one segment leaves the others intact.
 * A segment stays until all its entries are removed; a restart before that repeats some of them.
 *
 * Rejects on an I/O error: skipping that segment would later replay its edits after newer ones.
 */
export async function openQueueStorage(
  storage: ListableStorage,
  isValidEntry: (entry: QueueEntry) => boolean,
): Promise<QueueStorage> {
  const getSegment = (sequenceNumber: number): StoredValue<QueueEntry[]> =>
    createStoredValue(storage, String(sequenceNumber), segmentSchema);
  const sequenceNumbers = (await storage.getAllKeys())
    .map(Number)
    .filter(Number.isInteger)
    .sort((first, second) => first - second);
  const restoredEntries: QueueEntry[] = [];
  const segments: { sequenceNumber: number; endIndex: number }[] = [];
  let hasLostEntries = false;
  for (const sequenceNumber of sequenceNumbers) {
    const storedEntries = await getSegment(sequenceNumber).read();
    const validEntries = storedEntries?.filter(isValidEntry) ?? [];
    hasLostEntries ||= validEntries.length !== storedEntries?.length;
    restoredEntries.push(...validEntries);
    if (validEntries.length === 0) await getSegment(sequenceNumber).remove();
    else segments.push({ sequenceNumber, endIndex: restoredEntries.length });
  }

  const executeInOrder = createSerialExecutor();
  let nextSequenceNumber = (sequenceNumbers.at(-1) ?? 0) + 1;
  let appendedCount = restoredEntries.length;
  let removedCount = 0;
  return {
    restoredEntries,
    hasLostEntries,
    appendEntries: (entries) =>
      executeInOrder(() => {
        const sequenceNumber = nextSequenceNumber++;
        appendedCount += entries.length;
        segments.push({ sequenceNumber, endIndex: appendedCount });
        return getSegment(sequenceNumber).write(entries);
      }),
    removeOldestEntries: (entryCount) =>
      executeInOrder(async () => {
        removedCount += entryCount;
        while (segments[0] && segments[0].endIndex <= removedCount) {
          await getSegment(segments[0].sequenceNumber).remove();
          segments.shift();
        }
      }),
  };
}
