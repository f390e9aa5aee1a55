import { randomUUID } from "node:crypto";

import { createFoodGuide, type FoodGuide } from "@/features/foods/domain/foodGuide";
import { buildFoodScores, INGREDIENTS } from "@dev/testing/foodFixtures";
import { buildShoppingItem, getTicksByText } from "@dev/testing/shoppingFixtures";

import {
  type Addition,
  buildAdditionChanges,
  buildUserAddition,
  describeIngredients,
  describeText,
} from "./additions";
import { applyChanges } from "./localList";
import { formatQuantities } from "./quantities";
import type { ShoppingItem } from "./shoppingItem";

type Line = [name: string, amount?: number, unit?: string];

const NO_RESTRICTIONS = { allergies: [], excludedFoods: [], dietType: null };
const guide = createFoodGuide(buildFoodScores(), INGREDIENTS, NO_RESTRICTIONS);

function addItems(items: ShoppingItem[], additions: Addition[]) {
  const changes = buildAdditionChanges(items, additions, randomUUID, "2027-01-10T10:00:00Z");
  return applyChanges(items, changes);
}

function addRecipe(items: ShoppingItem[], source: string, lines: Line[], foods: FoodGuide = guide) {
  const ingredients = lines.map(([name, amount = null, unit = null]) => ({ name, amount, unit }));
  return addItems(items, describeIngredients([{ source, ingredients }], foods));
}

function listRows(items: ShoppingItem[]) {
  return items.map(({ text, quantities }) => [text, formatQuantities(quantities)]);
}

test.each([
  ["broccoli", "broccoli", "Vegetables"],
  ["Eggplants", "aubergine", "Vegetables"],
  ["garlic powder", null, "Herbs and spices"],
  ["Baking paper", null, "Other"],
])("%s has the foodId %s and the category %s", (text, foodId, category) => {
  expect(describeText(text, guide)).toEqual({ text, foodId, category });
});

test("typed text with an amount finds its category", () => {
  expect(describeText("2 kiwis", guide).category).toBe("Fruit");
});

test("adding milk while it is ticked leaves one unticked row", () => {
  const items = [buildShoppingItem("milk", { checked: true })];

  const addition = buildUserAddition(describeText("Milk", guide));

  expect(getTicksByText(addItems(items, [addition]))).toEqual({ milk: false });
});

test("recipe A twice and recipe B once, one lemon each, make one row of 2", () => {
  const afterA = addRecipe(addRecipe([], "a", [["lemon", 1]]), "a", [["lemon", 1]]);

  expect(listRows(addRecipe(afterA, "b", [["lemon", 1]]))).toEqual([["Lemon", "2"]]);
});

test("spellings of one ingredient merge without a report", () => {
  const referenceOnly = createFoodGuide(null, INGREDIENTS, NO_RESTRICTIONS);
  const afterA = addRecipe([], "a", [["lemons", 2]], referenceOnly);

  const items = addRecipe(afterA, "b", [["lemon, juiced", 1]], referenceOnly);

  expect(listRows(items)).toEqual([["Lemon", "3"]]);
});

test("an ingredient that one recipe lists twice adds up once, however often it is added", () => {
  const lines: Line[] = [
    ["sugar", 100, "g"],
    ["sugar", 50, "g"],
  ];

  expect(listRows(addRecipe(addRecipe([], "a", lines), "a", lines))).toEqual([["Sugar", "150 g"]]);
});

test("amounts in different units are listed side by side", () => {
  const items = addRecipe(addRecipe([], "a", [["sugar", 2, "tbsp"]]), "b", [["sugar", 50, "g"]]);

  expect(listRows(items)).toEqual([["Sugar", "50 g + 2 tbsp"]]);
});

test("grams add to kilograms", () => {
  const items = addRecipe(addRecipe([], "a", [["rice", 1, "kg"]]), "b", [["rice", 250, "g"]]);

  expect(listRows(items)).toEqual([["Rice", "1.25 kg"]]);
});

test("an ingredient without an amount records its source", () => {
  const [salt] = addRecipe([], "a", [["salt"]]);

  expect(Object.keys(salt!.quantities)).toEqual(["a"]);
});

test("an ingredient without an amount leaves the total as it is", () => {
  const items = addRecipe(addRecipe([], "a", [["lemon", 2]]), "b", [["lemon"]]);

  expect(listRows(items)).toEqual([["Lemon", "2"]]);
});

test("a range counts as its upper end", () => {
  const ingredients = [{ name: "egg", amount: 2, amountMax: 3, unit: null }];

  const items = addItems([], describeIngredients([{ source: "a", ingredients }], guide));

  expect(listRows(items)).toEqual([["Egg", "3"]]);
});

test("the amount of a ticked item is not added to a new recipe's", () => {
  const quantities = { a: [{ amount: 4, unit: null }] };
  const items = [buildShoppingItem("Lemon", { checked: true, quantities })];

  expect(listRows(addRecipe(items, "b", [["lemon", 1]]))).toEqual([["Lemon", "1"]]);
});

test("garlic powder does not merge with garlic", () => {
  const items = addRecipe([], "a", [["garlic cloves"], ["garlic powder"]]);

  expect(items.map(({ text }) => text)).toEqual(["Garlic", "Garlic powder"]);
});

test.each(["water", "Water, to cover", "cold water"])("%s is left out", (name) => {
  expect(addRecipe([], "a", [[name, 500, "ml"]])).toEqual([]);
});

test.each(["rose water", "water or milk"])("%s is not left out", (name) => {
  expect(addRecipe([], "a", [[name]])).toHaveLength(1);
});

test("a name over 80 characters is shortened, and the rest are still added", () => {
  const items = addRecipe([], "a", [["🥦".repeat(100)], ["rice"]]);

  expect(items.map(({ text }) => text)).toEqual([`${"🥦".repeat(79)}…`, "Rice"]);
});
