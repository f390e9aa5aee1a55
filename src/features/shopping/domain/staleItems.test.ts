import type { ShoppingItem } from "./shoppingItem";
import { buildStaleItemEdits } from "./staleItems";

const CLOVES = [{ amount: 2, unit: "clove" }];
const GARLIC = { text: "Garlic", foodId: "garlic", category: "Vegetables" };

function buildEditsForGarlic(overrides: Partial<ShoppingItem>, additions = []) {
  const item = { ...GARLIC, id: "1", checked: false, quantities: { dal: CLOVES }, ...overrides };
  return buildStaleItemEdits([item], ["dal"], additions);
}

test("an item that its only source no longer needs is deleted", () => {
  expect(buildEditsForGarlic({})).toMatchObject([{ id: "1", deleted: true }]);
});

test("an item that another source needs loses only the stale amounts", () => {
  const [edit] = buildEditsForGarlic({ quantities: { dal: CLOVES, soup: CLOVES } });

  expect(edit).toEqual(expect.objectContaining({ deleted: false, quantities: { dal: [] } }));
});

test("an item that the source still needs is kept", () => {
  expect(buildEditsForGarlic({}, [GARLIC])).toEqual([]);
});

test("a ticked item is kept", () => {
  expect(buildEditsForGarlic({ checked: true })).toEqual([]);
});

test("an item without a source is kept", () => {
  expect(buildEditsForGarlic({ quantities: {} })).toEqual([]);
});
