export interface PdfSource {
  /** The file name that the recipient sees, with its extension. */
  name: string;
  /** A self-contained document that lays out its own pages and margins. */
  html: string;
}

export interface PdfExporter {
  /**
   * Builds a temporary A4 PDF on the device, and resolves once the share sheet is open. On iOS,
   * `onSheetClosed` may never be called.
   */
  sharePdf(source: PdfSource, onSheetClosed?: () => void): Promise<void>;
}
