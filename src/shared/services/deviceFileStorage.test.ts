import AsyncStorage from "@react-native-async-storage/async-storage";

import { contentsByUri } from "@dev/testing/expoFileSystemMock";

import { deviceFileStorage } from "./deviceFileStorage";

jest.mock("expo-file-system", () => jest.requireActual("@dev/testing/expoFileSystemMock"));

test("on iOS a value is stored in AsyncStorage, which backups exclude", async () => {
  await deviceFileStorage.setItem("queue.1", "{}");

  expect(await AsyncStorage.getItem("queue.1")).toBe("{}");
  expect(contentsByUri.size).toBe(0);
});
