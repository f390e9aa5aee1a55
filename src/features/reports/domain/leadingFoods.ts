import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import type { FoodScore, IngredientCategory } from "@/features/foods/domain/types";

import type { ScoreKey } from "./report";

/** The categories that each score's advice speaks of. None where a food would imply a treatment. */
const CATEGORIES_BY_SCORE: Record<ScoreKey, IngredientCategory[]> = {
  microbiome_age: ["Vegetables", "Fruit", "Legumes", "Grains"],
  microbiome_diversity: ["Legumes", "Fruit", "Vegetables", "Nuts and seeds"],
  antibiotic_damage: ["Vegetables", "Legumes", "Grains"],
  metabolic_score: ["Vegetables", "Legumes", "Grains"],
  carbohydrate_metabolism: ["Grains", "Legumes", "Fruit"],
  protein_metabolism: ["Legumes", "Nuts and seeds"],
  fat_metabolism: ["Nuts and seeds", "Fish and seafood"],
  vitamin_synthesis: ["Vegetables", "Legumes"],
  lactose_sensitivity: [],
  gluten_sensitivity: [],
  sugar_index: ["Fruit", "Nuts and seeds"],
  processed_food_index: ["Vegetables", "Legumes", "Fruit"],
  bowel_motility: ["Fruit", "Vegetables", "Grains", "Legumes"],
  autoimmunity_index: [],
  sleep_quality: [],
};

/** A food that the reference lacks is left out, as its allergens and diets are unknown. */
export function canSuggestFood(guide: FoodGuide, food: FoodScore): boolean {
  const { isSuitable, isUnrecognized } = guide.assessFood(food);
  return isSuitable && !isUnrecognized;
}

/** The Eat often foods that may be suggested to this user, best first. */
export function listFoodsToEat(guide: FoodGuide): FoodScore[] {
  return guide.foodScores
    .filter((food) => food.group === "eat" && canSuggestFood(guide, food))
    .sort((a, b) => b.score - a.score);
}

/** Lowest score first. */
export function listFoodsToAvoid(guide: FoodGuide): FoodScore[] {
  return guide.foodScores
    .filter((food) => food.group === "avoid")
    .sort((a, b) => a.score - b.score);
}

/** The best Eat often foods for a score, taken from each of its categories in turn. */
export function selectRelatedFoods(guide: FoodGuide, key: ScoreKey, count: number): FoodScore[] {
  const foods = listFoodsToEat(guide);
  return CATEGORIES_BY_SCORE[key]
    .flatMap((category) =>
      foods
        .filter((food) => (guide.findIngredient(food.name) ?? food).category === category)
        .map((food, rank) => ({ food, rank })),
    )
    .sort((a, b) => a.rank - b.rank || b.food.score - a.food.score)
    .slice(0, count)
    .map(({ food }) => food);
}
