import { buildShoppingItem } from "@dev/testing/shoppingFixtures";

import { buildFormEdit, itemTextSchema } from "./itemForm";
import { UNMEASURED_QUANTITY, USER_SOURCE } from "./quantities";

const TWO_LEMONS = [{ amount: 2, unit: null }];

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

test("renaming a recipe's item makes the user a source", () => {
  const item = buildShoppingItem("Lemon", { quantities: { dal: TWO_LEMONS } });
  const values = { text: "Lime", category: "Fruit", keepsAmounts: true };

  const edit = buildFormEdit(item, values, undefined);

  expect(edit.quantities).toEqual({ [USER_SOURCE]: [UNMEASURED_QUANTITY] });
});

test("removing the amounts keeps the user as a source", () => {
  const quantities = { dal: TWO_LEMONS, [USER_SOURCE]: [UNMEASURED_QUANTITY] };
  const values = { text: "Lemon", category: "Fruit", keepsAmounts: false };

  const edit = buildFormEdit(buildShoppingItem("Lemon", { quantities }), values, undefined);

  expect(edit.quantities).toEqual({ dal: [] });
});
