export interface PdfSource {
  /** The file name that the recipient sees, with its extension. */
  name: string;
  /** A self-contained document that lays out its own pages and margins. */
  html: string;
}

export interface PdfExporter {
  /** Builds an A4 PDF on the device and opens the share sheet. The file is temporary. */
  sharePdf(source: PdfSource): Promise<void>;
}
