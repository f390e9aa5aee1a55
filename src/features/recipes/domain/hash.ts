/** Maps integers to 30-bit integers so that neighbouring inputs give unrelated results. */
export function hashInteger(value: number): number {
  const product = Math.imul(value, 0x9e3779b1);
  return Math.imul(product ^ (product >>> 15), 0x85ebca6b) >>> 2;
}
