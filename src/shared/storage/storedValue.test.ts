import { z } from "zod";

import { createMemoryStorage } from "@dev/testing/memoryStorage";

import { createStoredValue } from "./storedValue";

const schema = z.object({ age: z.number() });

test("a written value is read back", async () => {
  const storedValue = createStoredValue(createMemoryStorage(), "draft", schema);

  await storedValue.write({ age: 34 });

  expect(await storedValue.read()).toEqual({ age: 34 });
});

test.each(["{", "null", '{"version":2,"value":{"age":34}}', '{"version":1,"value":{"age":"34"}}'])(
  "%s is read as missing",
  async (json) => {
    const storage = createMemoryStorage();
    storage.values.set("draft", json);

    expect(await createStoredValue(storage, "draft", schema).read()).toBeUndefined();
  },
);

test("an I/O error is not read as a missing value", async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage, "getItem").mockRejectedValue(new Error("Disk I/O error"));

  await expect(createStoredValue(storage, "draft", schema).read()).rejects.toThrow(
    "Disk I/O error",
  );
});
