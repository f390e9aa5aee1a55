import type { PdfExporter, PdfSource } from "@/shared/services/pdfExporter";

export class FakePdfExporter implements PdfExporter {
  readonly sharedPdfs: PdfSource[] = [];

  async sharePdf(source: PdfSource, onSheetClosed?: () => void): Promise<void> {
    this.sharedPdfs.push(source);
    onSheetClosed?.();
  }
}
