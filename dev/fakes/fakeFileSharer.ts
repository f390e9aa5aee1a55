import type { FileSharer, TextFile } from "@/shared/services/fileSharer";

export class FakeFileSharer implements FileSharer {
  readonly sharedFiles: TextFile[] = [];

  async shareTextFile(file: TextFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async removeSharedFiles(): Promise<void> {
    this.sharedFiles.length = 0;
  }
}
