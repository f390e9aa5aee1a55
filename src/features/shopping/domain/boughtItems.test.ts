import { randomUUID } from "node:crypto";

import { buildShoppingItem } from "@dev/testing/shoppingFixtures";

import { buildAdditionChanges } from "./additions";
import { omitBoughtItemChanges } from "./boughtItems";
import { applyChanges } from "./localList";
import { type QuantitiesBySource, type Quantity, UNMEASURED_QUANTITY } from "./quantities";

const KEEP_TICKS_SINCE = new Date("2027-01-05T10:00:00Z");
const GRAMS = { amount: 100, unit: "g" };
const SPOONS = { amount: 2, unit: "tbsp" };

/** Adds `amounts` of sugar from the source "week" to a list on which sugar is ticked. */
function addToTickedSugar(
  quantities: QuantitiesBySource,
  amounts: Quantity[],
  createdAt = "2027-01-09T10:00:00Z",
) {
  const sugar = buildShoppingItem("Sugar", { checked: true, quantities, createdAt });
  const additions = amounts.map((quantity) => ({ ...sugar, source: "week", quantity }));
  const changes = buildAdditionChanges([sugar], additions, randomUUID, "2027-01-10T10:00:00Z");
  return applyChanges([sugar], omitBoughtItemChanges([sugar], changes, KEEP_TICKS_SINCE));
}

test.each<[string, QuantitiesBySource, Quantity[]]>([
  ["the same amount", { week: [GRAMS] }, [GRAMS]],
  ["the same total", { week: [{ amount: 200, unit: "g" }] }, [GRAMS, GRAMS]],
  ["the same amounts in another order", { week: [GRAMS, SPOONS] }, [SPOONS, GRAMS]],
  ["no amount again", { week: [UNMEASURED_QUANTITY] }, [UNMEASURED_QUANTITY]],
  ["the same amount beside another source's", { week: [GRAMS], cake: [SPOONS] }, [GRAMS]],
])("a ticked item stays as it is when its source adds %s", (_, quantities, amounts) => {
  const [sugar] = addToTickedSugar(quantities, amounts);

  expect(sugar).toEqual(expect.objectContaining({ checked: true, quantities }));
});

test.each<[string, QuantitiesBySource, Quantity[]]>([
  ["a larger amount", { week: [GRAMS] }, [GRAMS, GRAMS]],
  ["a further unit", { week: [GRAMS] }, [GRAMS, SPOONS]],
  ["the same amount from a new source", { cake: [GRAMS] }, [GRAMS]],
  ["a new source with no amount", { cake: [UNMEASURED_QUANTITY] }, [UNMEASURED_QUANTITY]],
])("a ticked item is unticked by %s", (_, quantities, amounts) => {
  expect(addToTickedSugar(quantities, amounts)).toMatchObject([{ checked: false }]);
});

test("a ticked item from an earlier week is unticked by the same amount", () => {
  const items = addToTickedSugar({ week: [GRAMS] }, [GRAMS], "2027-01-03T10:00:00Z");

  expect(items).toMatchObject([{ checked: false }]);
});
