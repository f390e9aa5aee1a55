import { formatCount } from "@/shared/format/text";

export interface AdditionSummary {
  itemCount: number;
  /** How many of those items were ticked and stay so. */
  tickedCount: number;
}

/** "8 items on your list, 3 already ticked". */
export function formatAdditionSummary({ itemCount, tickedCount }: AdditionSummary): string {
  const tickedNote = tickedCount > 0 ? `, ${tickedCount} already ticked` : "";
  return `${formatCount(itemCount, "item")} on your list${tickedNote}`;
}
