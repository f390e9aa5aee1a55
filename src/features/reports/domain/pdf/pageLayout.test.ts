import fc from "fast-check";

import { getPageHeight, LAYOUT, paginateSections } from "./pageLayout";
import type { PdfSection } from "./pdfSection";

const COLUMNS = [
  { title: "Name", widthPct: 30 },
  { title: "Reason", widthPct: 70 },
];

const texts = fc.oneof(
  fc.lorem({ maxCount: 60 }),
  fc.string({ unit: "grapheme", maxLength: 2000, size: "max" }),
);
const sections = fc.array(fc.array(fc.tuple(texts, texts), { maxLength: 6 }).map(buildSection), {
  maxLength: 3,
});

function buildSection(rows: string[][]): PdfSection {
  return { title: "Supplements", columns: COLUMNS, rows: rows.map((cells) => ({ cells })) };
}

const removeSpace = (parts: string[]) => parts.join("").replace(/\s/g, "");

test("no page is taller than its body", () => {
  fc.assert(
    fc.property(sections, (input) => {
      expect(Math.max(...paginateSections(input).map(getPageHeight))).toBeLessThanOrEqual(
        LAYOUT.bodyHeight,
      );
    }),
    { numRuns: 30 },
  );
});

test("no text is lost or reordered", () => {
  fc.assert(
    fc.property(sections, (input) => {
      const lines = paginateSections(input)
        .flat()
        .flatMap(({ rows }) => rows.filter(({ style }) => style === "regular"))
        .flatMap(({ cells }) => cells[1]!.lines);
      const expectedTexts = input.flatMap(({ rows }) => rows.map(({ cells }) => cells[1]!));
      expect(removeSpace(lines)).toBe(removeSpace(expectedTexts));
    }),
    { numRuns: 30 },
  );
});

test("a section that continues on another page repeats its title and column titles", () => {
  const pages = paginateSections([buildSection(Array(60).fill(["Inulin", "A fibre."]))]);

  expect(pages[1]![0]!.title).toBe("Supplements (continued)");
  expect(pages[1]![0]!.rows[0]!.cells.map(({ lines }) => lines)).toEqual([["Name"], ["Reason"]]);
});

test("a short section moves to the next page whole", () => {
  const row = ["Inulin", "A fibre."];

  const pages = paginateSections([
    buildSection(Array(34).fill(row)),
    buildSection(Array(5).fill(row)),
  ]);

  expect(pages.map((page) => page.length)).toEqual([1, 1]);
});
