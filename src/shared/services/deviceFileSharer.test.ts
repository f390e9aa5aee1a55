import { shareAsync } from "expo-sharing";

import { deviceFileSharer } from "./deviceFileSharer";

const mockContentsByUri = new Map<string, string>();

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: jest.fn((directory: string, name: string) => {
    const uri = `${directory}/${name}`;
    return {
      uri,
      create: () => mockContentsByUri.set(uri, ""),
      write: (content: string) => mockContentsByUri.set(uri, content),
      delete: () => mockContentsByUri.delete(uri),
    };
  }),
}));

const FILE = { name: "My data.json", content: "{}", mimeType: "text/json", uti: "public.json" };

test("the share sheet receives the content under the given name", async () => {
  const sharedFiles: unknown[] = [];
  jest.mocked(shareAsync).mockImplementationOnce(async (uri, options) => {
    sharedFiles.push({ uri, content: mockContentsByUri.get(uri), ...options });
  });

  await deviceFileSharer.shareTextFile(FILE);

  expect(sharedFiles).toMatchObject([
    { uri: "file:///cache/My data.json", content: "{}", mimeType: "text/json", UTI: "public.json" },
  ]);
});

test("the file is removed after the share sheet closes", async () => {
  await deviceFileSharer.shareTextFile(FILE);

  expect(mockContentsByUri.size).toBe(0);
});

test("the file is removed when sharing fails", async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error("No activity handles the intent."));

  await expect(deviceFileSharer.shareTextFile(FILE)).rejects.toThrow();

  expect(mockContentsByUri.size).toBe(0);
});
