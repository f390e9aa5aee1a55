import type { Schemas } from "@/shared/api/types";
import { formatAmount } from "@/shared/format/amounts";

export type Quantity = Schemas["Quantity"];
export type QuantitiesBySource = Record<string, Quantity[]>;

type MeasuredQuantity = Quantity & { amount: number };

/** The source of an item that the user typed or picked, which no recipe may remove. */
export const USER_SOURCE = "user";
/** Records that a source needs an item, such as salt to taste, without adding to its total. */
export const UNMEASURED_QUANTITY: Quantity = { amount: null, unit: null };

const METRIC_FACTOR = 1_000;
const METRIC_UNIT_PAIRS = [
  { small: "g", large: "kg" },
  { small: "ml", large: "l" },
];

function isMeasured(quantity: Quantity): quantity is MeasuredQuantity {
  return quantity.amount !== null;
}

function convertToSmallUnit(quantity: MeasuredQuantity): MeasuredQuantity {
  const pair = METRIC_UNIT_PAIRS.find(({ large }) => large === quantity.unit);
  return pair ? { amount: quantity.amount * METRIC_FACTOR, unit: pair.small } : quantity;
}

function convertToReadableUnit(quantity: MeasuredQuantity): MeasuredQuantity {
  const pair = METRIC_UNIT_PAIRS.find(({ small }) => small === quantity.unit);
  return pair && quantity.amount >= METRIC_FACTOR
    ? { amount: quantity.amount / METRIC_FACTOR, unit: pair.large }
    : quantity;
}

/** Returns one total for each unit. Grams add to kilograms, and millilitres to litres. */
function sumQuantities(quantities: Quantity[]): MeasuredQuantity[] {
  const totalsByUnit = new Map<string | null, number>();
  for (const { amount, unit } of quantities.filter(isMeasured).map(convertToSmallUnit)) {
    totalsByUnit.set(unit, (totalsByUnit.get(unit) ?? 0) + amount);
  }
  return [...totalsByUnit].map(([unit, amount]) => convertToReadableUnit({ amount, unit }));
}

/** Never returns an empty list, which would remove the source. */
export function addQuantity(quantities: Quantity[], quantity: Quantity): Quantity[] {
  const totals = sumQuantities([...quantities, quantity]);
  return totals.length > 0 ? totals : [UNMEASURED_QUANTITY];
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

/** The `quantities` of a change that removes `sources`. */
export function buildSourceRemoval(sources: string[]): QuantitiesBySource {
  return Object.fromEntries(sources.map((source) => [source, []]));
}

/** "2 + 1 tbsp", or "" without amounts. The order does not depend on that of the sources. */
export function formatQuantities(quantities: QuantitiesBySource): string {
  return sumQuantities(Object.values(quantities).flat())
    .sort((first, second) => ((first.unit ?? "") < (second.unit ?? "") ? -1 : 1))
    .map(formatAmount)
    .join(" + ");
}
