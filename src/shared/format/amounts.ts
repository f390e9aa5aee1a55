export interface Amount {
  amount: number | null;
  /** The upper end of a range such as 2 to 3. */
  amountMax?: number | null;
  /** Singular or abbreviated, such as "clove" or "g". */
  unit: string | null;
}

const METRIC_UNITS = ["mg", "g", "kg", "ml", "cl", "dl", "l", "cm"];
const ABBREVIATED_UNITS = [...METRIC_UNITS, "tsp", "tbsp", "oz", "fl oz", "lb"];
const FRACTION_TOLERANCE = 0.02;
const FRACTIONS: [value: number, glyph: string][] = [
  [1 / 8, "⅛"],
  [1 / 4, "¼"],
  [1 / 3, "⅓"],
  [1 / 2, "½"],
  [2 / 3, "⅔"],
  [3 / 4, "¾"],
];

function formatNumber(value: number, unit: string | null): string {
  const wholePart = Math.floor(value);
  const fraction = FRACTIONS.find(
    ([fractionValue]) => Math.abs(value - wholePart - fractionValue) < FRACTION_TOLERANCE,
  );
  if (fraction && !METRIC_UNITS.includes(unit ?? "")) return `${wholePart || ""}${fraction[1]}`;
  if (value >= 100) return String(Math.round(value));
  return String(Number(value.toPrecision(value < 1 ? 2 : 3)));
}

function pluralizeUnit(unit: string): string {
  if (ABBREVIATED_UNITS.includes(unit)) return unit;
  if (unit.endsWith("f")) return `${unit.slice(0, -1)}ves`;
  return /(ch|sh|s|x)$/.test(unit) ? `${unit}es` : `${unit}s`;
}

/** "400 g", "1½ tsp", "2–3 cloves" or "4". It is empty if there is neither amount nor unit. */
export function formatAmount({ amount, amountMax, unit }: Amount): string {
  if (amount === null) return unit ?? "";
  const range = (amountMax ? [amount, amountMax] : [amount])
    .map((value) => formatNumber(value, unit))
    .join("–");
  if (!unit) return range;
  const isPlural = (amountMax ?? amount) > 1 + FRACTION_TOLERANCE;
  return `${range} ${isPlural ? pluralizeUnit(unit) : unit}`;
}
