import { z } from "zod";
import { createStore, type StoreApi } from "zustand";

import { ApiError } from "@/shared/api/apiError";
import type { KeyValueStorage } from "@/shared/storage/keyValueStorage";
import { createStoredValue } from "@/shared/storage/storedValue";

import type { SyncChannel, SyncContext } from "./syncChannel";

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;
const REJECTION_STATUSES = [400, 404, 409, 413, 422];

const entrySchema = z.object({ channelName: z.string(), change: z.unknown() });
type QueueEntry = z.infer<typeof entrySchema>;

export interface SyncQueueState {
  entries: QueueEntry[];
  failureCount: number;
}

export interface SyncQueue {
  store: StoreApi<SyncQueueState>;
  /** Applies at once for readers of `store`, and resolves when the changes are stored. */
  enqueue<Change>(channel: SyncChannel<Change>, changes: Change[]): Promise<void>;
  /** Sends the entries in order. It never rejects: a failure schedules a retry. */
  flush(): Promise<void>;
  stop(): void;
}

interface SyncQueueOptions {
  storage: KeyValueStorage;
  channels: SyncChannel<unknown>[];
  context: SyncContext;
  /** Called when the server refuses a change for good, which removes it from the queue. */
  onRejected(error: ApiError): void;
}

function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && REJECTION_STATUSES.includes(error.status ?? 0);
}

function takeBatch(entries: QueueEntry[], channelName: string, maxBatchSize: number): QueueEntry[] {
  const candidates = entries.slice(0, maxBatchSize);
  const endIndex = candidates.findIndex((entry) => entry.channelName !== channelName);
  return endIndex === -1 ? candidates : candidates.slice(0, endIndex);
}

export async function openSyncQueue({
  storage,
  channels,
  context,
  onRejected,
}: SyncQueueOptions): Promise<SyncQueue> {
  const findChannel = (entry?: QueueEntry): SyncChannel<unknown> | undefined =>
    channels.find((channel) => channel.name === entry?.channelName);
  const storedEntries = createStoredValue(storage, "sync-queue", z.array(entrySchema));
  const entries = ((await storedEntries.read()) ?? []).filter(
    (entry) => findChannel(entry)?.changeSchema.safeParse(entry.change).success,
  );
  const store = createStore<SyncQueueState>(() => ({ entries, failureCount: 0 }));
  let activeFlush: Promise<void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function setEntries(nextEntries: QueueEntry[]): Promise<void> {
    store.setState({ entries: nextEntries });
    return storedEntries.write(nextEntries);
  }

  async function sendEntries(): Promise<void> {
    let batchSizeLimit = Infinity;
    while (!isStopped) {
      const channel = findChannel(store.getState().entries[0]);
      if (!channel) return;
      const maxBatchSize = Math.min(channel.maxBatchSize, batchSizeLimit);
      const batch = takeBatch(store.getState().entries, channel.name, maxBatchSize);
      try {
        await channel.sendChanges(
          batch.map((entry) => entry.change),
          context,
        );
      } catch (error) {
        if (!isRejection(error)) throw error;
        // Halving the batch isolates the rejected change, so that the others still apply.
        batchSizeLimit = Math.floor(batch.length / 2) || Infinity;
        if (batch.length > 1) continue;
        onRejected(error);
      }
      // After stop(), the stored queue may belong to a newer instance for the same account.
      if (isStopped) return;
      store.setState({ failureCount: 0 });
      await setEntries(store.getState().entries.slice(batch.length));
    }
  }

  function scheduleRetry(): void {
    if (isStopped) return;
    const { failureCount } = store.getState();
    store.setState({ failureCount: failureCount + 1 });
    retryTimer = setTimeout(
      flush,
      Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS),
    );
  }

  function flush(): Promise<void> {
    clearTimeout(retryTimer);
    activeFlush ??= sendEntries()
      .catch(scheduleRetry)
      .finally(() => (activeFlush = undefined));
    return activeFlush;
  }

  return {
    store,
    flush,
    async enqueue(channel, changes) {
      const addedEntries = changes.map((change) => ({ channelName: channel.name, change }));
      try {
        await setEntries([...store.getState().entries, ...addedEntries]);
      } finally {
        void flush();
      }
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
