import AsyncStorage from "@react-native-async-storage/async-storage";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import type { ListableStorage } from "@/shared/storage/keyValueStorage";

// Not Paths.cache: the system may empty that, and the app must keep working offline.
const getDirectory = (): Directory => new Directory(Paths.document, "storage");
const getFile = (key: string): File => new File(getDirectory(), key);

/** Stores each value as a file. A key is a file name, so it may hold only [A-Za-z0-9._-]. */
const documentStorage: ListableStorage = {
  async getItem(key) {
    const file = getFile(key);
    return file.exists ? file.text() : null;
  },
  async setItem(key, value) {
    getDirectory().create({ idempotent: true });
    getFile(key).write(value);
  },
  async removeItem(key) {
    const file = getFile(key);
    if (file.exists) file.delete();
  },
  async getAllKeys() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
};

/**
 * iOS backs up Paths.document, and expo-file-system cannot exclude a directory. AsyncStorage on iOS
 * has no size limit, and excludes its own directory from backups.
 */
export const deviceFileStorage: ListableStorage =
  Platform.OS === "ios" ? AsyncStorage : documentStorage;
