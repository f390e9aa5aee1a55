import { ALLERGENS_BY_NAME } from "./allergenNames";
import { PhraseIndex } from "./phraseIndex";
import type { Allergen, DietType, Ingredient } from "./types";
import { splitWords } from "./words";

/** What "gluten-free" or "vegan" says about the food that follows it. */
export interface DietaryClaim {
  absentAllergens: Allergen[];
  diets: DietType[];
}

export const SEAFOOD_ALLERGENS: Allergen[] = ["fish", "crustaceans", "molluscs"];
export const ANIMAL_ALLERGENS: Allergen[] = ["milk", "eggs", ...SEAFOOD_ALLERGENS];

export const NON_DAIRY: DietaryClaim = { absentAllergens: ["milk"], diets: [] };
const VEGAN: DietaryClaim = {
  absentAllergens: ANIMAL_ALLERGENS,
  diets: ["pescatarian", "vegetarian", "vegan"],
};
const VEGETARIAN: DietaryClaim = {
  absentAllergens: SEAFOOD_ALLERGENS,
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
  "non dairy": NON_DAIRY,
  nondairy: NON_DAIRY,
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

export function listRemainingAllergens(ingredient: Ingredient, claims: DietaryClaim[]): Allergen[] {
  if (claims.length === 0) return ingredient.allergens;
  const absentAllergens = claims.flatMap((claim) => claim.absentAllergens);
  return ingredient.allergens.filter((allergen) => !absentAllergens.includes(allergen));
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
