import { contentsByUri, File } from "@dev/testing/expoFileSystemMock";

import { deviceFileStorage } from "./deviceFileStorage";

jest.mock("expo-file-system", () => jest.requireActual("@dev/testing/expoFileSystemMock"));

beforeEach(() => contentsByUri.clear());

test("a value is stored in the document directory, which the system never empties", async () => {
  await deviceFileStorage.setItem("queue.1", "{}");

  expect([...contentsByUri]).toEqual([["file:///document/storage/queue.1", "{}"]]);
});

test("a missing file is read as null", async () => {
  expect(await deviceFileStorage.getItem("queue.1")).toBeNull();
});

test("an I/O error rejects", async () => {
  await deviceFileStorage.setItem("queue.1", "{}");
  jest.spyOn(File.prototype, "text").mockRejectedValueOnce(new Error("Disk I/O error"));

  await expect(deviceFileStorage.getItem("queue.1")).rejects.toThrow("Disk I/O error");
});
