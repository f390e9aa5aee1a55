/**
 * Upper bounds of a character's width in em, for bold Helvetica, Arial and Roboto and their
 * fallback fonts. The first matching pattern applies.
 */
const CHARACTER_WIDTHS: [pattern: RegExp, widthEm: number][] = [
  [/[ ijlI.,'’]/, 0.31],
  [/[ftr:;!()/-]/, 0.42],
  [/[aceksvxyz0-9–]/, 0.57],
  [/[mwMW@%]/, 1],
  [/[A-Z&]/, 0.78],
  [/[ -~]/, 0.62],
];
const OTHER_CHARACTER_WIDTH_EM = 1.4;

function estimateWidthEm(text: string): number {
  return Array.from(text).reduce((total, character) => {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    return total + (match?.[1] ?? OTHER_CHARACTER_WIDTH_EM);
  }, 0);
}

/** Joins consecutive parts with `separator` for as long as the result fits in `maxWidthEm`. */
function packLines(parts: string[], separator: string, maxWidthEm: number): string[] {
  const lines: string[] = [];
  let lineWidthEm = Infinity;
  for (const part of parts) {
    lineWidthEm += estimateWidthEm(separator + part);
    if (lineWidthEm <= maxWidthEm) {
      lines[lines.length - 1] += separator + part;
    } else {
      lines.push(part);
      lineWidthEm = estimateWidthEm(part);
    }
  }
  return lines;
}

/** Breaks `text` at white space, and inside any word that is wider than `maxWidthEm`. */
export function wrapText(text: string, maxWidthEm: number): string[] {
  const words = text.split(/\s+/).flatMap((word) => packLines(Array.from(word), "", maxWidthEm));
  return packLines(words, " ", maxWidthEm);
}
