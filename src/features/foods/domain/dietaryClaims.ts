import { ALLERGENS_BY_NAME } from "./allergenNames";
import { PhraseIndex } from "./phraseIndex";
import type { Allergen, DietType, Ingredient } from "./types";
import { splitWords } from "./words";

/** What "gluten-free" or "vegan" says about the food that follows it. */
export interface DietaryClaim {
  absentAllergens: Allergen[];
  diets: DietType[];
}

const NO_SEAFOOD: Allergen[] = ["fish", "crustaceans", "molluscs"];
const VEGAN: DietaryClaim = {
  absentAllergens: ["milk", "eggs", ...NO_SEAFOOD],
  diets: ["pescatarian", "vegetarian", "vegan"],
};
const VEGETARIAN: DietaryClaim = {
  absentAllergens: NO_SEAFOOD,
  diets: ["pescatarian", "vegetarian"],
};

const CLAIMS_BY_PHRASE: Record<string, DietaryClaim> = {
  ...Object.fromEntries(
    Object.entries(ALLERGENS_BY_NAME).map(([name, absentAllergens]) => [
      `${name} free`,
      { absentAllergens, diets: [] },
    ]),
  ),
  "gluten free": { absentAllergens: ["gluten", "wheat"], diets: [] },
  "lactose free": { absentAllergens: [], diets: [] },
  "non dairy": { absentAllergens: ["milk"], diets: [] },
  nondairy: { absentAllergens: ["milk"], diets: [] },
  eggless: { absentAllergens: ["eggs"], diets: [] },
  vegan: VEGAN,
  "plant based": VEGAN,
  vegetarian: VEGETARIAN,
  "meat free": VEGETARIAN,
  meatless: VEGETARIAN,
};

export const CLAIM_PHRASES = new PhraseIndex<DietaryClaim>();
for (const [phrase, claim] of Object.entries(CLAIMS_BY_PHRASE)) {
  CLAIM_PHRASES.set(splitWords(phrase), claim);
}

/** True for cheese and "vegan": such a product is a substitute whose contents are not known. */
export function contradictsClaims(ingredient: Ingredient, claims: DietaryClaim[]): boolean {
  if (claims.length === 0) return false;
  return claims.some(
    ({ absentAllergens, diets }) =>
      absentAllergens.some((allergen) => ingredient.allergens.includes(allergen)) ||
      diets.some((diet) => !ingredient.diets.includes(diet)),
  );
}
