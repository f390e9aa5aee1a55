import type { Schemas } from "@/shared/api/types";
import { formatAmount } from "@/shared/format/amounts";

export type Quantity = Schemas["Quantity"];
export type QuantitiesBySource = Record<string, Quantity[]>;

const METRIC_FACTOR = 1_000;
const METRIC_UNIT_PAIRS = [
  { small: "g", large: "kg" },
  { small: "ml", large: "l" },
];

function convertToSmallUnit(quantity: Quantity): Quantity {
  const pair = METRIC_UNIT_PAIRS.find(({ large }) => large === quantity.unit);
  return pair ? { amount: quantity.amount * METRIC_FACTOR, unit: pair.small } : quantity;
}

function convertToReadableUnit(quantity: Quantity): Quantity {
  const pair = METRIC_UNIT_PAIRS.find(({ small }) => small === quantity.unit);
  return pair && quantity.amount >= METRIC_FACTOR
    ? { amount: quantity.amount / METRIC_FACTOR, unit: pair.large }
    : quantity;
}

/** Returns one total for each unit. Grams add to kilograms, and millilitres to litres. */
export function sumQuantities(quantities: Quantity[]): Quantity[] {
  const totalsByUnit = new Map<string | null, number>();
  for (const { amount, unit } of quantities.map(convertToSmallUnit)) {
    totalsByUnit.set(unit, (totalsByUnit.get(unit) ?? 0) + amount);
  }
  return [...totalsByUnit].map(([unit, amount]) => convertToReadableUnit({ amount, unit }));
}

/** Each source in `later` replaces its earlier amounts, and an empty list removes the source. */
export function mergeQuantities(
  earlier: QuantitiesBySource,
  later: QuantitiesBySource,
): QuantitiesBySource {
  return Object.fromEntries(
    Object.entries({ ...earlier, ...later }).filter(([, amounts]) => amounts.length > 0),
  );
}

/** The `quantities` of a change that removes every source in `quantities`. */
export function buildQuantityRemoval(quantities: QuantitiesBySource): QuantitiesBySource {
  return Object.fromEntries(Object.keys(quantities).map((source) => [source, []]));
}

/** "2 + 1 tbsp", or "" without amounts. The order does not depend on that of the sources. */
export function formatQuantities(quantities: QuantitiesBySource): string {
  return sumQuantities(Object.values(quantities).flat())
    .sort((first, second) => ((first.unit ?? "") < (second.unit ?? "") ? -1 : 1))
    .map(formatAmount)
    .join(" + ");
}
