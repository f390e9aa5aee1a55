import { formatAmount } from "./amounts";

test.each([
  [{ amount: 400, unit: "g" }, "400 g"],
  [{ amount: 133.333, unit: "g" }, "133 g"],
  [{ amount: 1.5, unit: "kg" }, "1.5 kg"],
  [{ amount: 1.5, unit: "tsp" }, "1½ tsp"],
  [{ amount: 0.333, unit: "cup" }, "⅓ cup"],
  [{ amount: 0.004, unit: "g" }, "0.004 g"],
  [{ amount: 0.1 + 0.2, unit: "l" }, "0.3 l"],
  [{ amount: 1, unit: "clove" }, "1 clove"],
  [{ amount: 2, amountMax: 3, unit: "clove" }, "2–3 cloves"],
  [{ amount: 2, unit: "bunch" }, "2 bunches"],
  [{ amount: 6, unit: "leaf" }, "6 leaves"],
  [{ amount: 4, unit: null }, "4"],
  [{ amount: null, unit: "pinch" }, "pinch"],
  [{ amount: null, unit: null }, ""],
])("%j is formatted as %j", (amount, expected) => {
  expect(formatAmount(amount)).toBe(expected);
});
