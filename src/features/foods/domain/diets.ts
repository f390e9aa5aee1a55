import {
  ANIMAL_ALLERGENS,
  type DietaryClaim,
  listRemainingAllergens,
  SEAFOOD_ALLERGENS,
} from "./dietaryClaims";
import type { IngredientReference } from "./ingredientReference";
import type { Allergen, DietType, Ingredient } from "./types";

const ALLERGENS_OUTSIDE_DIET: Record<DietType, Allergen[]> = {
  omnivore: [],
  pescatarian: [],
  vegetarian: SEAFOOD_ALLERGENS,
  vegan: ANIMAL_ALLERGENS,
};

/**
 * True if `ingredient`, changed by `claims`, is known to be outside the diet. A claim that removes
 * an animal product leaves only what else the food holds: nothing in "dairy-free milk", but eggs in
 * "dairy-free ice cream" and pork in "dairy-free chorizo".
 */
export function violatesDiet(
  ingredient: Ingredient,
  claims: DietaryClaim[],
  dietType: DietType,
  reference: IngredientReference,
): boolean {
  if (ingredient.diets.includes(dietType)) return false;
  if (claims.length === 0) return true;
  if (claims.some(({ diets }) => diets.includes(dietType))) return false;

  const remainingAllergens = listRemainingAllergens(ingredient, claims);
  const losesAnimalProduct = ingredient.allergens.some(
    (allergen) => ANIMAL_ALLERGENS.includes(allergen) && !remainingAllergens.includes(allergen),
  );
  return (
    !losesAnimalProduct ||
    ingredient.category === "Meat" ||
    remainingAllergens.some((allergen) => ALLERGENS_OUTSIDE_DIET[dietType].includes(allergen)) ||
    reference
      .listBaseFoods(ingredient)
      .some((base) => violatesDiet(base, claims, dietType, reference))
  );
}
