import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import type { PdfExporter } from "./pdfExporter";
import { shareTemporaryFile } from "./shareTemporaryFile";

const A4_POINTS = { width: 595, height: 842 };

/** expo-print names its file by UUID, so the bytes are read and that file is removed. */
async function printToBytes(html: string): Promise<Uint8Array> {
  // Android's WebView applies the system font scale, which would overflow the fixed pages.
  const { uri } = await printToFileAsync({ html, ...A4_POINTS, textZoom: 100 });
  const printedFile = new File(uri);
  try {
    return await printedFile.bytes();
  } finally {
    printedFile.delete();
  }
}

export const devicePdfExporter: PdfExporter = {
  async sharePdf({ name, html }, onSheetClosed) {
    const content = await printToBytes(html);
    await shareTemporaryFile(
      { name, content, mimeType: "application/pdf", uti: "com.adobe.pdf" },
      onSheetClosed,
    );
  },
};
