import { buildShoppingItem } from "@dev/testing/shoppingFixtures";

import { applyChanges } from "./localList";
import { buildEdit, type ShoppingChange } from "./shoppingItem";
import duplicateCases from "../../../../fixtures/shopping-duplicates.json";

function buildChange(overrides: object): ShoppingChange {
  return { ...buildEdit(buildShoppingItem(""), overrides), updatedAt: "2027-01-10T10:00:00Z" };
}

test.each(duplicateCases)("$name", ({ changes, expected }) => {
  expect(applyChanges([], changes.map(buildChange))).toMatchObject(expected);
});

test("a queued delete reaches the item that the server merged its id into", () => {
  const items = [buildShoppingItem("Limes", { aliasIds: ["b"] })];

  expect(applyChanges(items, [buildChange({ id: "b", deleted: true })])).toEqual([]);
});

test("changes that the list already holds change nothing", () => {
  const changes = [
    buildChange({ id: "a", text: "Limes" }),
    buildChange({ id: "b", text: "limes", checked: true }),
  ];
  const items = applyChanges([], changes);

  expect(applyChanges(items, changes)).toEqual(items);
});
