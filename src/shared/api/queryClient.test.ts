import type { QueryClient } from "@tanstack/react-query";
import { addYears } from "date-fns";

import { createMemoryStorage } from "@dev/testing/memoryStorage";

import { createQueryClient, UNSTORED_RESOURCE, waitForCacheWrites } from "./queryClient";

function createDevice() {
  const storage = createMemoryStorage();
  const fileStorage = createMemoryStorage();
  /** Starts the app, and returns what it first shows when the server would answer `data`. */
  async function loadQuery(queryKey: unknown[], data: unknown) {
    const queryClient = createQueryClient(storage, fileStorage);
    const result = await queryClient.fetchQuery({ queryKey, queryFn: async () => data });
    await jest.advanceTimersByTimeAsync(10);
    return result;
  }
  return { storage, fileStorage, loadQuery };
}

beforeEach(() => jest.useFakeTimers());

test("a fetched response is restored after a restart", async () => {
  const { loadQuery } = createDevice();
  await loadQuery(["kits"], ["stored"]);

  expect(await loadQuery(["kits"], ["fetched"])).toEqual(["stored"]);
});

test("data that was set directly is restored after a restart", async () => {
  const { storage, fileStorage, loadQuery } = createDevice();
  const queryClient = createQueryClient(storage, fileStorage);
  queryClient.setQueryData(["kits"], ["stored"]);
  await waitForCacheWrites(queryClient);

  expect(await loadQuery(["kits"], ["fetched"])).toEqual(["stored"]);
});

test.each<[string, (value: string) => string]>([
  ["truncated", (value) => value.slice(0, -10)],
  ["empty", () => ""],
  ["other JSON", () => "null"],
  ["valid JSON of the wrong shape", (value) => value.replace('["stored"]', '{"stored":1}')],
  ["changed in one letter", (value) => value.replace("stored", "stared")],
])("a stored response that is %s is refetched", async (_, damageValue) => {
  const { storage, loadQuery } = createDevice();
  await loadQuery(["kits"], ["stored"]);
  storage.values.forEach((value, key) => storage.values.set(key, damageValue(value)));

  expect(await loadQuery(["kits"], ["fetched"])).toEqual(["fetched"]);
});

test("a response that cannot be read from storage is refetched", async () => {
  const { storage, loadQuery } = createDevice();
  jest.spyOn(storage, "getItem").mockRejectedValue(new Error("Row too big"));

  expect(await loadQuery(["kits"], ["fetched"])).toEqual(["fetched"]);
});

test("a stored response outlasts an I/O error while the server is unreachable", async () => {
  const { storage, fileStorage, loadQuery } = createDevice();
  await loadQuery(["kits"], ["stored"]);
  jest.spyOn(storage, "getItem").mockRejectedValueOnce(new Error("Disk I/O error"));
  await createQueryClient(storage, fileStorage).prefetchQuery({
    queryKey: ["kits"],
    queryFn: () => Promise.reject(new Error("Network request failed")),
  });

  expect(await loadQuery(["kits"], ["fetched"])).toEqual(["stored"]);
});

test("keys that differ only in punctuation are stored apart", async () => {
  const { loadQuery } = createDevice();
  await loadQuery(["reports", "a_b"], "first");

  expect(await loadQuery(["reports", "a,b"], "second")).toBe("second");
});

test.each(["recipe", "recipe-index", "ingredients", "favourites", "shopping-items"])(
  "%s is stored as a file with a safe name, outside AsyncStorage's size limit",
  async (resource) => {
    const { storage, fileStorage, loadQuery } = createDevice();

    await loadQuery([resource, "../a b"], "data");

    expect(await storage.getAllKeys()).toEqual([]);
    expect(await fileStorage.getAllKeys()).toEqual([expect.stringMatching(/^\w+$/)]);
  },
);

test("a search is not stored", async () => {
  const { loadQuery } = createDevice();
  await loadQuery([UNSTORED_RESOURCE, "dal"], "first");

  expect(await loadQuery([UNSTORED_RESOURCE, "dal"], "second")).toBe("second");
});

describe("a refetch", () => {
  async function fetchKits(queryClient: QueryClient, data: unknown) {
    await queryClient.fetchQuery({ queryKey: ["kits"], queryFn: async () => data, staleTime: 0 });
    await jest.advanceTimersByTimeAsync(10);
  }

  test("of equal data writes nothing", async () => {
    const { storage, fileStorage } = createDevice();
    const queryClient = createQueryClient(storage, fileStorage);
    await fetchKits(queryClient, ["stored"]);
    const setItem = jest.spyOn(storage, "setItem");

    await fetchKits(queryClient, ["stored"]);

    expect(setItem).not.toHaveBeenCalled();
  });

  test("of equal data after a restart writes nothing", async () => {
    const { storage, loadQuery } = createDevice();
    await loadQuery(["kits"], ["stored"]);
    const setItem = jest.spyOn(storage, "setItem");

    await loadQuery(["kits"], ["stored"]);

    expect(setItem).not.toHaveBeenCalled();
  });

  test("of changed data is stored", async () => {
    const { loadQuery } = createDevice();
    await loadQuery(["kits"], ["stored"]);

    await loadQuery(["kits"], ["changed"]);

    expect(await loadQuery(["kits"], ["fetched"])).toEqual(["changed"]);
  });

  test("of equal data repeats a write that failed", async () => {
    const { storage, fileStorage, loadQuery } = createDevice();
    const queryClient = createQueryClient(storage, fileStorage);
    jest.spyOn(storage, "setItem").mockRejectedValueOnce(new Error("Disk is full"));
    queryClient.setQueryData(["kits"], ["stored"]);
    await waitForCacheWrites(queryClient);

    await fetchKits(queryClient, ["stored"]);

    expect(await loadQuery(["kits"], ["fetched"])).toEqual(["stored"]);
  });
});

test("a stored response is restored a year after its last write", async () => {
  const { loadQuery } = createDevice();
  await loadQuery(["kits"], ["stored"]);

  jest.setSystemTime(addYears(Date.now(), 1));

  expect(await loadQuery(["kits"], ["fetched"])).toEqual(["stored"]);
});
