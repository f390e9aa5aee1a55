import { readRealIngredients } from "@dev/testing/realIngredients";

import { createFoodGuide } from "./foodGuide";
import type { DietaryRestrictions, DietType } from "./types";

const INGREDIENTS = readRealIngredients();
const UNCHECKED = { isOutsideDiet: false, isUnchecked: true, isSuitable: false };

function assessText(text: string, restrictions: Partial<DietaryRestrictions>) {
  const defaults = { allergies: [], excludedFoods: [], dietType: null };
  return createFoodGuide(null, INGREDIENTS, { ...defaults, ...restrictions }).assessText(text);
}

describe("a food that is free of an animal product", () => {
  test.each<[DietType, string]>([
    ["vegan", "dairy-free milk"],
    ["vegan", "non-dairy cream"],
    ["vegan", "dairy-free Greek yoghurt"],
    ["vegan", "egg-free mayonnaise"],
    ["vegan", "dairy-free egg-free ice cream"],
    ["vegetarian", "dairy-free pesto"],
    ["vegetarian", "fish-free fish sauce"],
  ])("for a %s, %j is unchecked and not outside the diet", (dietType, text) => {
    expect(assessText(text, { dietType })).toMatchObject(UNCHECKED);
  });

  test.each<[DietType, string]>([
    ["vegan", "dairy-free ice cream"],
    ["vegan", "lactose-free milk"],
    ["vegan", "gluten-free naan"],
    ["vegan", "dairy-free milk or cream"],
    ["vegetarian", "dairy-free chorizo"],
    ["vegetarian", "dairy-free Caesar dressing"],
    ["pescatarian", "dairy-free cream of chicken soup"],
  ])("for a %s, %j is still outside the diet", (dietType, text) => {
    expect(assessText(text, { dietType }).isOutsideDiet).toBe(true);
  });
});

describe("a replacement for a food", () => {
  test.each([
    "egg replacer",
    "2 tsp egg replacer powder",
    "egg substitute, beaten",
    "milk alternative",
    "meat substitutes",
    "mock duck",
  ])("%j is unchecked for a vegan and not outside the diet", (text) => {
    expect(assessText(text, { dietType: "vegan" })).toMatchObject(UNCHECKED);
  });

  test.each(["egg or egg replacer", "butter - substitute oil", "imitation crab meat"])(
    "%j is still not vegan",
    (text) => {
      expect(assessText(text, { dietType: "vegan" }).isOutsideDiet).toBe(true);
    },
  );

  test("keeps the allergens of the food that it replaces", () => {
    expect(assessText("egg substitute", { allergies: ["eggs"] }).allergyConflicts).toEqual([
      "eggs",
    ]);
  });

  test("is unchecked if it replaces a plant food", () => {
    expect(assessText("sugar substitute", { allergies: ["milk"] })).toMatchObject(UNCHECKED);
  });
});

describe("a plant product with a dairy name", () => {
  test.each([
    "shea butter",
    "pumpkin seed butter",
    "250 ml hemp milk, warmed",
    "pea milk",
    "cashew cheese",
    "oat yogurt",
  ])("%j is unchecked for a vegan with a milk allergy, and has no conflict", (text) => {
    expect(assessText(text, { allergies: ["milk"], dietType: "vegan" })).toMatchObject({
      ...UNCHECKED,
      allergyConflicts: [],
    });
  });

  test("keeps the allergens of its plant", () => {
    expect(assessText("macadamia milk", {}).allergens).toEqual(["tree_nuts"]);
  });

  test.each([
    "garlic butter",
    "walnut butter",
    "banana milk",
    "soy cheese",
    "hazelnut milk chocolate",
    "coconut butter chicken",
    "coconut, butter",
    "whole or hemp milk",
    "shea butter or butter",
  ])("%j still has milk", (text) => {
    expect(assessText(text, {}).allergens).toContain("milk");
  });
});
