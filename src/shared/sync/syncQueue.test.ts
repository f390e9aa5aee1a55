import { z } from "zod";

import { ApiError } from "@/shared/api/apiError";
import type { ApiClient } from "@/shared/api/client";
import { createQueryClient } from "@/shared/api/queryClient";
import { createMemoryStorage } from "@dev/testing/memoryStorage";

import type { SyncChannel } from "./syncChannel";
import { openSyncQueue, selectPendingChanges } from "./syncQueue";

const NETWORK_ERROR = new ApiError("network_unreachable", "POST request failed.");

function createChannel(name: string) {
  const sendChanges = jest.fn<Promise<void>, Parameters<SyncChannel<number>["sendChanges"]>>();
  return { name, changeSchema: z.number(), maxBatchSize: 4, sendChanges };
}

function listBatches(channel: ReturnType<typeof createChannel>) {
  return channel.sendChanges.mock.calls.map(([changes]) => changes);
}

async function openQueue(storage = createMemoryStorage()) {
  const [channel, otherChannel] = [createChannel("first"), createChannel("second")];
  const cacheStorage = createMemoryStorage();
  const queryClient = createQueryClient(cacheStorage, cacheStorage);
  const onRejected = jest.fn();
  const queue = await openSyncQueue({
    storage,
    channels: [channel, otherChannel],
    context: { api: {} as ApiClient, queryClient, deviceId: "device" },
    onRejected,
  });
  const getPendingChanges = () => selectPendingChanges(queue.store.getState(), channel);
  return { queue, channel, otherChannel, storage, cacheStorage, onRejected, getPendingChanges };
}

/** Returns the storage of a queue that was stopped with these edits unsent. */
async function storeEdits(...edits: number[][]) {
  const { queue, channel, storage } = await openQueue();
  channel.sendChanges.mockRejectedValue(NETWORK_ERROR);
  for (const changes of edits) await queue.enqueue(channel, changes);
  queue.stop();
  return storage;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test("changes are sent in order, in batches that end where another channel's begin", async () => {
  const { queue, channel, otherChannel } = await openQueue();

  void queue.enqueue(channel, [1, 2, 3, 4, 5]);
  void queue.enqueue(otherChannel, [6]);
  void queue.enqueue(channel, [7]);
  await queue.flush();

  expect(listBatches(channel)).toEqual([[1, 2, 3, 4], [5], [7]]);
});

test("a restart restores the unsent changes in order", async () => {
  const changes = Array.from({ length: 12 }, (_, index) => index);

  const { getPendingChanges } = await openQueue(await storeEdits(...changes.map((edit) => [edit])));

  expect(getPendingChanges()).toEqual(changes);
});

test("answered changes leave storage", async () => {
  const { queue, storage } = await openQueue(await storeEdits([1, 2, 3], [4, 5]));

  await queue.flush();

  expect(storage.values.size).toBe(0);
});

test("a long queue is stored in values that do not grow with it", async () => {
  const storage = await storeEdits(...Array.from({ length: 2_000 }, (_, index) => [index]));

  expect(Math.max(...[...storage.values.values()].map((value) => value.length))).toBeLessThan(100);
});

test.each(["{", "[]", '{"version":1,"value":[{"channelName":"first","change":"text"}]}'])(
  "a stored edit that is damaged as %s is reported, and the others are kept",
  async (damagedValue) => {
    const storage = await storeEdits([1], [2], [3]);
    storage.values.set("2", damagedValue);

    const { getPendingChanges, onRejected } = await openQueue(storage);

    expect(getPendingChanges()).toEqual([1, 3]);
    expect(onRejected).toHaveBeenCalledTimes(1);
  },
);

test("an I/O error at start-up loses no stored edit", async () => {
  const storage = await storeEdits([1], [2], [3]);
  jest.spyOn(storage, "getItem").mockRejectedValueOnce(new Error("Disk I/O error"));
  await expect(openQueue(storage)).rejects.toThrow("Disk I/O error");

  const { getPendingChanges } = await openQueue(storage);

  expect(getPendingChanges()).toEqual([1, 2, 3]);
});

test("a change that cannot be stored is reported and still sent", async () => {
  const { queue, channel, storage } = await openQueue();
  jest.spyOn(storage, "setItem").mockRejectedValue(new Error("Disk full"));

  await expect(queue.enqueue(channel, [1])).rejects.toThrow("Disk full");

  expect(listBatches(channel)).toEqual([[1]]);
});

test("the retry delay doubles up to a minute", async () => {
  const { queue, channel } = await openQueue();
  const attemptSeconds: number[] = [];
  const startTime = Date.now();
  channel.sendChanges.mockImplementation(async () => {
    attemptSeconds.push((Date.now() - startTime) / 1_000);
    throw NETWORK_ERROR;
  });

  await queue.enqueue(channel, [1]);
  await jest.advanceTimersByTimeAsync(200_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test("a retry waits for Retry-After", async () => {
  const { queue, channel } = await openQueue();
  channel.sendChanges.mockRejectedValue(new ApiError("rate_limited", "HTTP 429", 429, 30));

  await queue.enqueue(channel, [1]);
  await jest.advanceTimersByTimeAsync(31_000);

  expect(channel.sendChanges).toHaveBeenCalledTimes(2);
});

test("a change that gets 422 is dropped and reported, and the rest of its batch applies", async () => {
  const { queue, channel, onRejected } = await openQueue();
  const appliedChanges: number[] = [];
  channel.sendChanges.mockImplementation(async (changes) => {
    if (changes.includes(2)) throw new ApiError("validation_failed", "HTTP 422", 422);
    appliedChanges.push(...changes);
  });

  await queue.enqueue(channel, [1, 2, 3, 4]);
  await queue.flush();

  expect(appliedChanges).toEqual([1, 3, 4]);
  expect(onRejected).toHaveBeenCalledTimes(1);
});

test("a change stays queued until the server's answer is in storage", async () => {
  const { queue, channel, cacheStorage, getPendingChanges } = await openQueue();
  jest.spyOn(cacheStorage, "setItem").mockReturnValue(new Promise(() => {}));
  channel.sendChanges.mockImplementation(async (changes, { queryClient }) => {
    queryClient.setQueryData(["kits"], changes);
  });

  await queue.enqueue(channel, [1]);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(getPendingChanges()).toEqual([1]);
});

test("a stopped queue does not retry", async () => {
  const { queue, channel } = await openQueue();
  channel.sendChanges.mockRejectedValue(NETWORK_ERROR);
  await queue.enqueue(channel, [1]);

  queue.stop();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(channel.sendChanges).toHaveBeenCalledTimes(1);
});

test("a channel that the queue cannot replay is refused", async () => {
  const { queue } = await openQueue();

  await expect(queue.enqueue(createChannel("third"), [1])).rejects.toThrow('"third"');
});
