import { Directory, File, Paths } from "expo-file-system";

import type { ListableStorage } from "@/shared/storage/keyValueStorage";

// Not Paths.cache: the system may empty that, and the app must keep working offline.
const getDirectory = (): Directory => new Directory(Paths.document, "storage");
const getFile = (key: string): File => new File(getDirectory(), key);

/**
 * On iOS, `text()` rejects for invalid UTF-8, as in a truncated file. Decoding the bytes returns
 * that content for the caller to validate, so that only an I/O error rejects.
 */
function readText(file: File): Promise<string> {
  return file.text().catch(async () => new TextDecoder().decode(await file.bytes()));
}

/** Stores each value as a file. A key is a file name, so it may hold only [A-Za-z0-9._-]. */
export const deviceFileStorage: ListableStorage = {
  async getItem(key) {
    const file = getFile(key);
    return file.exists ? readText(file) : null;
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
