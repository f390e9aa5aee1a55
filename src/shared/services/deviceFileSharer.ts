import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileSharer } from "./fileSharer";

export const deviceFileSharer: FileSharer = {
  async shareTextFile({ name, content, mimeType, uti }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    try {
      file.write(content);
      await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
    } finally {
      file.delete();
    }
  },
};
