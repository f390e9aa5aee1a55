import { formatList, truncateToTenths } from "@/shared/format/text";

import type { Allergen, DietType, FoodAssessment, FoodGroup, IngredientCategory } from "./types";

export const ALLERGEN_LABELS: Record<Allergen, string> = {
  milk: "Milk",
  eggs: "Eggs",
  peanuts: "Peanuts",
  tree_nuts: "Tree nuts",
  gluten: "Gluten",
  wheat: "Wheat",
  soy: "Soy",
  sesame: "Sesame",
  fish: "Fish",
  crustaceans: "Crustaceans",
  molluscs: "Molluscs",
  celery: "Celery",
  mustard: "Mustard",
  lupin: "Lupin",
  sulphites: "Sulphites",
};
export const ALLERGENS = Object.keys(ALLERGEN_LABELS) as Allergen[];

export const DIET_LABELS: Record<DietType, string> = {
  omnivore: "Omnivore",
  pescatarian: "Pescatarian",
  vegetarian: "Vegetarian",
  vegan: "Vegan",
};
export const DIET_TYPES = Object.keys(DIET_LABELS) as DietType[];

export const FOOD_GROUP_LABELS: Record<FoodGroup, string> = {
  eat: "Eat often",
  moderate: "Eat in moderation",
  avoid: "Avoid",
};
export const FOOD_GROUPS = Object.keys(FOOD_GROUP_LABELS) as FoodGroup[];

/** The reference's categories in display order. A lab food can have another category. */
export const FOOD_CATEGORIES: IngredientCategory[] = [
  "Vegetables",
  "Fruit",
  "Legumes",
  "Grains",
  "Nuts and seeds",
  "Herbs and spices",
  "Dairy and eggs",
  "Meat",
  "Fish and seafood",
  "Fermented foods",
  "Oils and fats",
  "Sauces and condiments",
  "Baking and sweets",
  "Drinks",
  "Other",
];

export const UNCHECKED_LABEL = "Contents not checked";

/** formatFoodScore(6.96) is "6.9", so that the number never contradicts its group. */
export function formatFoodScore(score: number): string {
  return truncateToTenths(score).toFixed(1);
}

/** The group of a score that the app computes, such as a recipe's mean. */
export function getScoreGroup(score: number): FoodGroup {
  const displayedScore = truncateToTenths(score);
  if (displayedScore >= 7) return "eat";
  return displayedScore >= 4 ? "moderate" : "avoid";
}

/** "Contains milk and kiwi". */
export function formatAllergyConflicts(allergyConflicts: readonly string[]): string {
  return `Contains ${formatList(allergyConflicts)}`;
}

/** "Not vegan". */
export function formatDietConflict(dietType: DietType): string {
  return `Not ${DIET_LABELS[dietType].toLowerCase()}`;
}

export interface FoodWarning {
  kind: "allergy" | "diet" | "unchecked";
  label: string;
}

/** The allergy and diet warnings of an assessment, most serious first. */
export function listFoodWarnings(
  assessment: FoodAssessment,
  dietType: DietType | null,
): FoodWarning[] {
  const warnings: FoodWarning[] = [];
  if (assessment.allergyConflicts.length > 0) {
    warnings.push({ kind: "allergy", label: formatAllergyConflicts(assessment.allergyConflicts) });
  }
  if (assessment.isUnchecked) warnings.push({ kind: "unchecked", label: UNCHECKED_LABEL });
  if (assessment.isOutsideDiet && dietType) {
    warnings.push({ kind: "diet", label: formatDietConflict(dietType) });
  }
  return warnings;
}
