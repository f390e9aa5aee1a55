import { createMemoryStorage } from "@dev/testing/memoryStorage";

import { createNamespacedStorage } from "./keyValueStorage";

test("destroying a namespace keeps another whose name starts the same", async () => {
  const storage = createMemoryStorage();
  const namespace = createNamespacedStorage(storage, "user-1");
  await namespace.setItem("draft", "first");
  await createNamespacedStorage(storage, "user-12").setItem("draft", "second");

  await namespace.destroy();

  expect(await storage.getAllKeys()).toEqual(["user-12.draft"]);
});

test("a write after destruction is ignored", async () => {
  const storage = createMemoryStorage();
  const namespace = createNamespacedStorage(storage, "user-1");
  await namespace.destroy();

  await namespace.setItem("report", "late response");

  expect(await storage.getAllKeys()).toEqual([]);
});

test("a write that is in progress during destruction is removed", async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage, "setItem").mockImplementation(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 1));
    storage.values.set(key, value);
  });
  const namespace = createNamespacedStorage(storage, "user-1");

  await Promise.all([namespace.setItem("report", "slow write"), namespace.destroy()]);

  expect(await storage.getAllKeys()).toEqual([]);
});
