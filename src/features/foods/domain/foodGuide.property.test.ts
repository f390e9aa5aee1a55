import fc from "fast-check";

import { readRealIngredients } from "@dev/testing/realIngredients";

import { createFoodGuide } from "./foodGuide";
import { ALLERGENS } from "./labels";

const INGREDIENTS = readRealIngredients();
const NAMED_ENTRIES = INGREDIENTS.flatMap((ingredient) =>
  [ingredient.name, ...ingredient.aliases].map((name) => ({ name, ingredient })),
);
const guide = createFoodGuide(null, INGREDIENTS, {
  allergies: ALLERGENS,
  excludedFoods: [],
  dietType: "vegan",
});

const namedEntry = fc.constantFrom(...NAMED_ENTRIES);
const conjunction = fc.constantFrom(", ", " or ", " and ", " / ", "; ", " (", " plus ");
const RUN_PARAMETERS = { numRuns: 3000, seed: 1 };

test("every name and alias of the reference finds its own entry", () => {
  const mismatches = NAMED_ENTRIES.filter(
    ({ name, ingredient }) => guide.findIngredient(name.toUpperCase()) !== ingredient,
  );
  expect(mismatches.map(({ name }) => name)).toEqual([]);
});

test("an amount and a preparation leave every name and alias recognized as its entry", () => {
  const mismatches = NAMED_ENTRIES.filter(({ name, ingredient }) => {
    const { ingredients, isUnrecognized } = guide.assessText(`200 g ${name}, finely chopped`);
    return isUnrecognized || ingredients.length !== 1 || ingredients[0] !== ingredient;
  });
  expect(mismatches.map(({ name }) => name)).toEqual([]);
});

test("a list of two foods has the allergens of both", () => {
  fc.assert(
    fc.property(namedEntry, conjunction, namedEntry, (first, separator, second) => {
      expect(guide.assessText(first.name + separator + second.name).allergens).toEqual(
        expect.arrayContaining([...first.ingredient.allergens, ...second.ingredient.allergens]),
      );
    }),
    RUN_PARAMETERS,
  );
});

test("a list of two foods is outside the diet if either is", () => {
  const nonVeganEntry = namedEntry.filter(({ ingredient }) => !ingredient.diets.includes("vegan"));
  fc.assert(
    fc.property(nonVeganEntry, conjunction, namedEntry, (first, separator, second) => {
      expect(guide.assessText(first.name + separator + second.name).isOutsideDiet).toBe(true);
    }),
    RUN_PARAMETERS,
  );
});

test("an unknown word makes any food unsuitable for a user with allergies", () => {
  fc.assert(
    fc.property(namedEntry, fc.stringMatching(/^zq[a-z]{1,8}$/), ({ name }, unknownWord) => {
      expect(guide.assessText(`${unknownWord} ${name}`).isSuitable).toBe(false);
    }),
    RUN_PARAMETERS,
  );
});

test("an excluded food is found in everything that is made from it", () => {
  const product = fc.constantFrom(...INGREDIENTS.filter(({ baseFoods }) => baseFoods.length > 0));
  fc.assert(
    fc.property(product, ({ name, baseFoods }) => {
      const restrictions = { allergies: [], excludedFoods: baseFoods, dietType: null };
      expect(
        createFoodGuide(null, INGREDIENTS, restrictions).assessText(name).allergyConflicts,
      ).toEqual(baseFoods.map((baseFood) => baseFood.toLowerCase()));
    }),
    { ...RUN_PARAMETERS, numRuns: 100 },
  );
});

test("letter case never changes the entries of arbitrary text", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme-ascii" }), namedEntry, (prefix, { name }) => {
      const text = `${prefix} ${name}`;
      expect(guide.assessText(text.toUpperCase())).toEqual(guide.assessText(text));
    }),
    RUN_PARAMETERS,
  );
});
