import type { FileSharer } from "@/shared/services/fileSharer";

/** The preview has no share sheet, so it downloads the file. */
export const browserFileSharer: FileSharer = {
  async shareTextFile({ name, content, mimeType }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  async removeSharedFiles() {},
};
