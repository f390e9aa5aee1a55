import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { TextFile } from "./fileSharer";

type SharedFile = Omit<TextFile, "content"> & { content: string | Uint8Array };

/** Writes the file to the cache, opens the share sheet, and removes the file when that closes. */
export async function shareTemporaryFile({
  name,
  content,
  mimeType,
  uti,
}: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  try {
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
  } finally {
    file.delete();
  }
}
