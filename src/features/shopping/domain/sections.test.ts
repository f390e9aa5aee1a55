import { buildShoppingItem } from "@dev/testing/shoppingFixtures";

import { formatListText, groupByCategory } from "./sections";

test("a lab's own category comes after the reference's and before Other", () => {
  const categories = ["Other", "Algae", "Fruit", "Vegetables"];

  const sections = groupByCategory(
    categories.map((category) => buildShoppingItem(category, { category })),
  );

  expect(sections.map(({ category }) => category)).toEqual([
    "Vegetables",
    "Fruit",
    "Algae",
    "Other",
  ]);
});

test("items are sorted without regard to case, accents or ticks", () => {
  const items = [
    buildShoppingItem("Foil"),
    buildShoppingItem("Éclairs"),
    buildShoppingItem("bin bags", { checked: true }),
  ];

  const texts = groupByCategory(items)[0]?.items.map(({ text }) => text);

  expect(texts).toEqual(["bin bags", "Éclairs", "Foil"]);
});

test("the copied text has categories, ticks and amounts", () => {
  const quantities = { "recipe-1": [{ amount: 3, unit: "clove" }] };
  const items = [
    buildShoppingItem("Foil", { checked: true }),
    buildShoppingItem("Garlic", { category: "Vegetables", quantities }),
  ];

  expect(formatListText(items)).toBe("Vegetables\n☐ Garlic (3 cloves)\n\nOther\n☑ Foil");
});
