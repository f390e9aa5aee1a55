import type { PdfColumn, PdfSection } from "./pdfSection";
import { wrapText } from "./wrapText";

/**
 * In CSS pixels. expo-print has no footer option and cannot measure text, so every line and page
 * break is decided here. The page fits A4 and Letter both at Chromium's 0.75 pt a pixel and at
 * WebKit's 0.8.
 */
export const LAYOUT = {
  pageWidth: 680,
  topMargin: 36,
  headerHeight: 44,
  bodyHeight: 850,
  footerHeight: 46,
  fontSize: 12,
  lineHeight: 16,
  sectionTitleHeight: 38,
  rowPadding: 2,
  columnGap: 10,
};

/** A row with more lines continues in another, so that any row fits on an empty page. */
const MAX_ROW_LINES = 20;
/** A section up to this height is never split between pages. */
const MAX_UNSPLIT_HEIGHT = 300;

export interface WrappedRow {
  cells: { lines: string[]; widthPct: number }[];
  style: "note" | "heading" | "regular" | "bold";
}

export interface PageSection {
  title: string;
  rows: WrappedRow[];
}

export type PdfPage = PageSection[];

function countLines(row: WrappedRow): number {
  return Math.max(...row.cells.map(({ lines }) => lines.length));
}

export function getRowHeight(row: WrappedRow): number {
  return countLines(row) * LAYOUT.lineHeight + 2 * LAYOUT.rowPadding;
}

function getSectionHeight({ rows }: PageSection): number {
  return rows.reduce((total, row) => total + getRowHeight(row), LAYOUT.sectionTitleHeight);
}

export function getPageHeight(page: PdfPage): number {
  return page.reduce((total, section) => total + getSectionHeight(section), 0);
}

function wrapRow(texts: string[], columns: PdfColumn[], style: WrappedRow["style"]): WrappedRow {
  const cells = columns.map(({ widthPct }, index) => {
    const width = (LAYOUT.pageWidth * widthPct) / 100 - LAYOUT.columnGap;
    return { lines: wrapText(texts[index] ?? "", width / LAYOUT.fontSize), widthPct };
  });
  return { cells, style };
}

function splitRow(row: WrappedRow): WrappedRow[] {
  return Array.from({ length: Math.ceil(countLines(row) / MAX_ROW_LINES) }, (_, index) => ({
    ...row,
    cells: row.cells.map((cell) => ({
      ...cell,
      lines: cell.lines.slice(index * MAX_ROW_LINES, (index + 1) * MAX_ROW_LINES),
    })),
  }));
}

/** The note and the column titles, which open the section on each of its pages. */
function buildOpeningRows({ note, columns, rows }: PdfSection): WrappedRow[] {
  const titles = columns.map(({ title }) => title ?? "");
  return [
    ...(note ? [wrapRow([note], [{ widthPct: 100 }], "note")] : []),
    ...(rows.length > 0 && titles.some(Boolean) ? [wrapRow(titles, columns, "heading")] : []),
  ];
}

/** Fills pages in order. A long section starts only where its first row fits too. */
export function paginateSections(sections: readonly PdfSection[]): PdfPage[] {
  let page: PdfPage = [];
  const pages = [page];
  const hasSpace = (height: number): boolean => getPageHeight(page) + height <= LAYOUT.bodyHeight;

  function openSection(title: string, rows: WrappedRow[]): PageSection {
    const pageSection = { title, rows };
    if (!hasSpace(getSectionHeight(pageSection))) {
      page = [];
      pages.push(page);
    }
    page.push(pageSection);
    return pageSection;
  }

  for (const section of sections) {
    const openingRows = buildOpeningRows(section);
    const rows = section.rows.flatMap(({ cells, isBold }) =>
      splitRow(wrapRow(cells, section.columns, isBold ? "bold" : "regular")),
    );
    const isShort = getSectionHeight({ title: section.title, rows }) <= MAX_UNSPLIT_HEIGHT;
    const firstRows = isShort ? rows : rows.slice(0, 1);
    let pageSection = openSection(section.title, [...openingRows, ...firstRows]);
    for (const row of rows.slice(firstRows.length)) {
      if (hasSpace(getRowHeight(row))) pageSection.rows.push(row);
      else pageSection = openSection(`${section.title} (continued)`, [...openingRows, row]);
    }
  }
  return pages;
}
