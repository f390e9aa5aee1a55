export interface PdfColumn {
  title?: string;
  widthPct: number;
}

export interface PdfRow {
  cells: string[];
  isBold?: boolean;
}

/** A titled table. Every string is plain text. */
export interface PdfSection {
  title: string;
  note?: string;
  columns: PdfColumn[];
  rows: PdfRow[];
}

export function buildNoteSection(title: string, note: string): PdfSection {
  return { title, note, columns: [], rows: [] };
}

/** For data that is neither cached nor reachable, so that its absence is not read as "none". */
export function buildUnavailableSection(title: string): PdfSection {
  return buildNoteSection(
    title,
    "This part could not be loaded. Export the PDF again with a connection to include it.",
  );
}
