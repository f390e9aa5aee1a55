import { shareAsync } from "expo-sharing";

import { contentsByUri } from "@dev/testing/expoFileSystemMock";

import { deviceFileSharer } from "./deviceFileSharer";
import {
  SHARED_FILE_MAX_AGE_MS,
  SHARED_FILE_RETENTION_MS,
  SHEET_OPENING_TIMEOUT_MS,
} from "./shareTemporaryFile";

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

describe("a share sheet that never reports its closing", () => {
  beforeEach(() => {
    jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => {}));
  });

  test("does not keep the caller waiting", async () => {
    const sharing = deviceFileSharer.shareTextFile(FILE);

    jest.advanceTimersByTime(SHEET_OPENING_TIMEOUT_MS);

    await expect(sharing).resolves.toBeUndefined();
  });

  test("keeps its file past the retention time, since it may still be open", async () => {
    void deviceFileSharer.shareTextFile(FILE);

    await jest.advanceTimersByTimeAsync(SHEET_OPENING_TIMEOUT_MS + SHARED_FILE_RETENTION_MS);

    expect(contentsByUri.size).toBe(1);
  });

  test("has its file removed at the maximum age", async () => {
    void deviceFileSharer.shareTextFile(FILE);

    await jest.advanceTimersByTimeAsync(SHEET_OPENING_TIMEOUT_MS + SHARED_FILE_MAX_AGE_MS);

    expect(contentsByUri.size).toBe(0);
  });
});
