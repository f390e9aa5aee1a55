import { createStore, type StoreApi } from "zustand";

import { ApiError } from "@/shared/api/apiError";
import { waitForCacheWrites } from "@/shared/api/queryClient";
import type { ListableStorage } from "@/shared/storage/keyValueStorage";

import { openQueueStorage, type QueueEntry } from "./queueStorage";
import type { SyncChannel, SyncContext } from "./syncChannel";

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;
const REJECTION_STATUSES = [400, 404, 409, 413, 422];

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
  /** Holds nothing but the queue. */
  storage: ListableStorage;
  channels: SyncChannel<unknown>[];
  context: SyncContext;
  /** Called when the server refuses a change for good, or when a stored one is invalid. */
  onRejected(): void;
}

/** The channel's changes that the server has not answered yet, oldest first. */
export function selectPendingChanges<Change>(
  { entries }: SyncQueueState,
  channel: SyncChannel<Change>,
): Change[] {
  return entries
    .filter((entry) => entry.channelName === channel.name)
    .map((entry) => entry.change as Change);
}

function isRejection(error: unknown): boolean {
  return error instanceof ApiError && REJECTION_STATUSES.includes(error.status ?? 0);
}

function takeBatch(entries: QueueEntry[], channelName: string, maxBatchSize: number): unknown[] {
  const candidates = entries.slice(0, maxBatchSize);
  const endIndex = candidates.findIndex((entry) => entry.channelName !== channelName);
  return candidates.slice(0, endIndex === -1 ? undefined : endIndex).map((entry) => entry.change);
}

function getRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  const retryAfterSeconds = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) : 0;
  return Math.max(backoffMs, retryAfterSeconds * 1_000);
}

export async function openSyncQueue({
  storage,
  channels,
  context,
  onRejected,
}: SyncQueueOptions): Promise<SyncQueue> {
  const findChannel = (entry?: QueueEntry): SyncChannel<unknown> | undefined =>
    channels.find((channel) => channel.name === entry?.channelName);
  const queueStorage = await openQueueStorage(
    storage,
    (entry) => findChannel(entry)?.changeSchema.safeParse(entry.change).success ?? false,
  );
  if (queueStorage.hasLostEntries) onRejected();
  const store = createStore<SyncQueueState>(() => ({
    entries: queueStorage.restoredEntries,
    failureCount: 0,
  }));
  let activeFlush: Promise<void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function sendEntries(): Promise<void> {
    let batchSizeLimit = Infinity;
    while (!isStopped) {
      const { entries } = store.getState();
      const channel = findChannel(entries[0]);
      if (!channel) return;
      const batch = takeBatch(
        entries,
        channel.name,
        Math.min(channel.maxBatchSize, batchSizeLimit),
      );
      try {
        await channel.sendChanges(batch, context);
      } catch (error) {
        if (!isRejection(error)) throw error;
        // Halving the batch isolates the rejected change, so that the others still apply.
        batchSizeLimit = Math.floor(batch.length / 2) || Infinity;
        if (batch.length > 1) continue;
        onRejected();
      }
      // The answer is stored before its changes are removed, so a restart shows one or the other.
      await waitForCacheWrites(context.queryClient);
      // After stop(), the stored queue may belong to a newer instance for the same account.
      if (isStopped) return;
      store.setState({ entries: store.getState().entries.slice(batch.length), failureCount: 0 });
      await queueStorage.removeOldestEntries(batch.length);
    }
  }

  function scheduleRetry(error: unknown): void {
    if (isStopped) return;
    const { failureCount } = store.getState();
    store.setState({ failureCount: failureCount + 1 });
    retryTimer = setTimeout(flush, getRetryDelayMs(failureCount, error));
  }

  function flush(): Promise<void> {
    clearTimeout(retryTimer);
    activeFlush ??= sendEntries().then(
      () => {
        activeFlush = undefined;
        // A change can be queued between the loop's last check and this callback.
        if (!isStopped && findChannel(store.getState().entries[0])) void flush();
      },
      (error) => {
        activeFlush = undefined;
        scheduleRetry(error);
      },
    );
    return activeFlush;
  }

  return {
    store,
    flush,
    async enqueue(channel, changes) {
      if (!channels.some(({ name }) => name === channel.name)) {
        throw new Error(`Channel "${channel.name}" is missing from the queue's channels.`);
      }
      if (changes.length === 0) return;
      const addedEntries = changes.map((change) => ({ channelName: channel.name, change }));
      store.setState({ entries: [...store.getState().entries, ...addedEntries] });
      try {
        await queueStorage.appendEntries(addedEntries);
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
