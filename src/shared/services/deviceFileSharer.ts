import type { FileSharer } from "./fileSharer";
import { removeSharedFiles, shareTemporaryFile } from "./shareTemporaryFile";

export const deviceFileSharer: FileSharer = {
  shareTextFile: shareTemporaryFile,
  removeSharedFiles,
};
