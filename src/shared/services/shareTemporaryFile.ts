import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { TextFile } from "./fileSharer";

/** On Android, `shareAsync` can resolve before the receiving app has read the file. */
export const SHARED_FILE_RETENTION_MS = 10 * 60_000;
/** Bounds the life of a file whose share sheet never reports that it closed. */
export const SHARED_FILE_MAX_AGE_MS = 60 * 60_000;
/** A share sheet that `shareAsync` has not rejected within this time counts as open. */
export const SHEET_OPENING_TIMEOUT_MS = 1_000;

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

/**
 * Resolves once the share sheet is open, and removes the file SHARED_FILE_RETENTION_MS after it
 * closes. Nothing may wait for `onSheetClosed`: on iOS, `shareAsync` does not settle when the user
 * picks a target and cancels there.
 */
export async function shareTemporaryFile(
  { name, content, mimeType, uti }: SharedFile,
  onSheetClosed?: () => void,
): Promise<void> {
  // One directory for each call, so that its removal never affects a later file of the same name.
  const directory = new Directory(getRootDirectory(), randomUUID());
  const file = new File(directory, name);
  const removeFile = (): void => tryRemoveDirectory(directory);

  async function showSheet(): Promise<void> {
    await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
    setTimeout(removeFile, SHARED_FILE_RETENTION_MS);
    onSheetClosed?.();
  }

  try {
    directory.create({ intermediates: true });
    file.create();
    file.write(content);
    await Promise.race([
      showSheet(),
      new Promise((resolve) => setTimeout(resolve, SHEET_OPENING_TIMEOUT_MS)),
    ]);
  } catch (error) {
    removeFile();
    throw error;
  }
  setTimeout(removeFile, SHARED_FILE_MAX_AGE_MS);
}
