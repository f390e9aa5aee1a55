import { deviceFileStorage } from "./deviceFileStorage";

const mockFile = { exists: true, text: jest.fn(), bytes: jest.fn() };

jest.mock("expo-file-system", () => ({
  Paths: {},
  Directory: jest.fn(),
  File: jest.fn(() => mockFile),
}));

test("a file that is not valid UTF-8 is read with a replacement character", async () => {
  mockFile.text.mockRejectedValueOnce(new Error("The text encoding is unknown."));
  mockFile.bytes.mockResolvedValueOnce(Uint8Array.of(0x7b, 0xc3));

  expect(await deviceFileStorage.getItem("queue.1")).toBe("{\uFFFD");
});

test("an I/O error rejects", async () => {
  mockFile.text.mockRejectedValueOnce(new Error("Disk I/O error"));
  mockFile.bytes.mockRejectedValueOnce(new Error("Disk I/O error"));

  await expect(deviceFileStorage.getItem("queue.1")).rejects.toThrow("Disk I/O error");
});
