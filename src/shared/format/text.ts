/** formatCount(1874, "recipe") is "1,874 recipes". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${count.toLocaleString("en-GB")} ${count === 1 ? singular : plural}`;
}

/** formatList(["a", "b", "c"]) is "a, b and c". */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join("");
  return `${items.slice(0, -1).join(", ")} and ${items[items.length - 1]}`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Truncates to one decimal, so that 6.96 shows as 6.9 and never contradicts its band. */
export function truncateToTenths(value: number): number {
  // The epsilon keeps a mean such as 6.999999999999999 in the band of its exact value.
  return Math.floor(value * 10 + 1e-9) / 10;
}
