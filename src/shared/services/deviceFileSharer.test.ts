import { shareAsync } from "expo-sharing";

import { contentsByUri } from "@dev/testing/expoFileSystemMock";

import { deviceFileSharer } from "./deviceFileSharer";
import { SHARED_FILE_RETENTION_MS } from "./shareTemporaryFile";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => jest.requireActual("@dev/testing/expoFileSystemMock"));

const FILE = { name: "My data.json", content: "{}", mimeType: "text/json", uti: "public.json" };

beforeEach(() => {
  jest.useFakeTimers();
  contentsByUri.clear();
});

test("the share sheet receives the file under the given name and type", async () => {
  await deviceFileSharer.shareTextFile(FILE);

  expect(shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(/\/My data\.json$/),
    expect.objectContaining({ mimeType: "text/json", UTI: "public.json" }),
  );
});

test("the receiving app can read the file after the share sheet has closed", async () => {
  await deviceFileSharer.shareTextFile(FILE);

  jest.advanceTimersByTime(SHARED_FILE_RETENTION_MS - 1);

  const [sharedUri] = jest.mocked(shareAsync).mock.lastCall!;
  expect(contentsByUri.get(sharedUri)).toBe("{}");
});

test("the file is removed after its retention time", async () => {
  await deviceFileSharer.shareTextFile(FILE);

  jest.advanceTimersByTime(SHARED_FILE_RETENTION_MS);

  expect(contentsByUri.size).toBe(0);
});

test("the removal of one file keeps a later file of the same name", async () => {
  await deviceFileSharer.shareTextFile(FILE);
  jest.advanceTimersByTime(SHARED_FILE_RETENTION_MS - 1);
  await deviceFileSharer.shareTextFile({ ...FILE, content: "[]" });

  jest.advanceTimersByTime(1);

  expect([...contentsByUri.values()]).toEqual(["[]"]);
});

test("removeSharedFiles removes a file before its retention time", async () => {
  await deviceFileSharer.shareTextFile(FILE);

  await deviceFileSharer.removeSharedFiles();

  expect(contentsByUri.size).toBe(0);
});

test("the file is removed when sharing fails", async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error("No activity handles the intent."));

  await expect(deviceFileSharer.shareTextFile(FILE)).rejects.toThrow();

  expect(contentsByUri.size).toBe(0);
});
