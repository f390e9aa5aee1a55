import { itemTextSchema } from "./itemForm";

test.each([
  ["  oat   milk ", "oat milk"],
  ["oat\nmilk\u0000", "oat milk"],
  ["rice\ud83e", "rice"],
  ["🥦".repeat(80), "🥦".repeat(80)],
])("%j is cleaned", (text, expected) => {
  expect(itemTextSchema.parse(text)).toBe(expected);
});

test.each([
  [" \u200b ", "Type what you need."],
  ["x".repeat(81), "Keep it to 80 characters or fewer."],
])("%j is refused with its cause", (text, message) => {
  expect(itemTextSchema.safeParse(text).error?.issues).toMatchObject([{ message }]);
});
