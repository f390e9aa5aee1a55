import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { TextFile } from "./fileSharer";

/** On Android, `shareAsync` can resolve before the receiving app has read the file. */
export const SHARED_FILE_RETENTION_MS = 10 * 60_000;

type SharedFile = Omit<TextFile, "content"> & { content: string | Uint8Array };

const getRootDirectory = (): Directory => new Directory(Paths.cache, "shared");

function removeDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

function tryRemoveDirectory(directory: Directory): void {
  try {
    removeDirectory(directory);
  } catch {
    // The next call of removeSharedFiles removes it.
  }
}

export async function removeSharedFiles(): Promise<void> {
  removeDirectory(getRootDirectory());
}

/** Opens the share sheet, and removes the file SHARED_FILE_RETENTION_MS after that closes. */
export async function shareTemporaryFile({
  name,
  content,
  mimeType,
  uti,
}: SharedFile): Promise<void> {
  // One directory for each call, so that its removal never affects a later file of the same name.
  const directory = new Directory(getRootDirectory(), randomUUID());
  const file = new File(directory, name);
  try {
    directory.create({ intermediates: true });
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
  } catch (error) {
    tryRemoveDirectory(directory);
    throw error;
  }
  setTimeout(() => tryRemoveDirectory(directory), SHARED_FILE_RETENTION_MS);
}
