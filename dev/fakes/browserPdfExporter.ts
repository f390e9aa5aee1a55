import type { PdfExporter } from "@/shared/services/pdfExporter";

/** The preview cannot make a PDF file, so it opens the pages in a tab, ready to print. */
export const browserPdfExporter: PdfExporter = {
  async sharePdf({ html }, onSheetClosed) {
    window.open(URL.createObjectURL(new Blob([html], { type: "text/html" })));
    onSheetClosed?.();
  },
};
