import type { Schemas } from "@/shared/api/types";

export type Allergen = Schemas["Allergen"];
export type DietType = Schemas["DietType"];
export type FoodGroup = Schemas["FoodGroup"];
/** A food that the lab scored. */
export type FoodScore = Schemas["FoodScore"];
/** An entry of the ingredient reference. */
export type Ingredient = Schemas["Ingredient"];
export type IngredientCategory = Schemas["IngredientCategory"];
export type Supplement = Schemas["SupplementSuggestion"];

export type DietaryRestrictions = Pick<
  Schemas["Profile"],
  "allergies" | "excludedFoods" | "dietType"
>;

/** What one ingredient name, line of free text or lab food means for one user. */
export interface FoodAssessment {
  /** The reference entries that the text names, in the order of the text. */
  ingredients: readonly Ingredient[];
  /** The distinct lab foods that the text names or is made from. */
  foods: readonly FoodScore[];
  /** The lowest-scoring of `foods`. Its group sets the flag. */
  worstFood: FoodScore | null;
  /** Every allergen, whether or not the user has that allergy. */
  allergens: readonly Allergen[];
  /** The user's allergens and excluded foods that it holds, in lower case: ["tree nuts", "kiwi"]. */
  allergyConflicts: readonly string[];
  isOutsideDiet: boolean;
  /** The text names no entry, or has a word that is neither in one nor a preparation word. */
  isUnrecognized: boolean;
  /** It is unrecognized and the user has allergies, excluded foods or a restricted diet. */
  isUnchecked: boolean;
  /** It is no avoid food, has no allergy conflict, is within the diet and is not unchecked. */
  isSuitable: boolean;
  plantSpecies: readonly string[];
}
