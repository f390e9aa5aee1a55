import type { FileSharer } from "./fileSharer";
import { shareTemporaryFile } from "./shareTemporaryFile";

export const deviceFileSharer: FileSharer = { shareTextFile: shareTemporaryFile };
