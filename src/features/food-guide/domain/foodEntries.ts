import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import {
  FOOD_CATEGORIES,
  type FoodWarning,
  listFoodWarnings,
} from "@/features/foods/domain/labels";
import type {
  FoodAssessment,
  FoodGroup,
  FoodScore,
  Ingredient,
} from "@/features/foods/domain/types";
import { capitalize } from "@/shared/format/text";

/** A lab food as one user sees it. */
export interface FoodEntry {
  food: FoodScore;
  name: string;
  /** The lab's and the reference's other names, for search. */
  aliases: string[];
  category: string;
  /** Undefined if the reference lacks the food. */
  ingredient: Ingredient | undefined;
  assessment: FoodAssessment;
  /** The lab's group, or "avoid" for a food that the user is allergic to. */
  group: FoodGroup;
  warnings: FoodWarning[];
}

export function buildFoodEntry(food: FoodScore, guide: FoodGuide): FoodEntry {
  const assessment = guide.assessFood(food);
  const ingredient = assessment.ingredients.length === 1 ? assessment.ingredients[0] : undefined;
  return {
    food,
    name: capitalize(food.name),
    aliases: [...food.aliases, ...(ingredient ? [ingredient.name, ...ingredient.aliases] : [])],
    category: capitalize(food.category),
    ingredient,
    assessment,
    group: assessment.allergyConflicts.length > 0 ? "avoid" : food.group,
    warnings: listFoodWarnings(assessment, guide.restrictions.dietType),
  };
}

/** Avoid starts with allergies and then the lowest score. Other groups start with the best fit. */
function getSortKeys({ group, assessment, food }: FoodEntry): [number, number] {
  if (group === "avoid") return [assessment.allergyConflicts.length > 0 ? 0 : 1, food.score];
  return [assessment.isSuitable ? 0 : 1, -food.score];
}

function compareWithinGroup(first: FoodEntry, second: FoodEntry): number {
  const [firstTier, firstScore] = getSortKeys(first);
  const [secondTier, secondScore] = getSortKeys(second);
  return firstTier - secondTier || firstScore - secondScore || (first.name < second.name ? -1 : 1);
}

export function listFoodEntries(guide: FoodGuide): FoodEntry[] {
  return guide.foodScores.map((food) => buildFoodEntry(food, guide)).sort(compareWithinGroup);
}

/** The categories in use: the reference's in their own order, then the lab's alphabetically. */
export function listCategories(entries: FoodEntry[]): string[] {
  const categories = new Set(entries.map(({ category }) => category));
  const knownCategories = FOOD_CATEGORIES.filter((category) => categories.has(category));
  return [...new Set([...knownCategories, ...[...categories].sort()])];
}

/** The reference's substitutes for a food, if they suit the user better than it does. */
export function listAlternatives(
  { ingredient, group, food, assessment }: FoodEntry,
  guide: FoodGuide,
): FoodEntry[] {
  if (group === "eat" && assessment.isSuitable) return [];
  const foods = (ingredient?.substitutes ?? []).flatMap((name) => guide.findFood(name) ?? []);
  return foods
    .map((alternative) => buildFoodEntry(alternative, guide))
    .filter(
      (entry) =>
        entry.assessment.isSuitable && (!assessment.isSuitable || entry.food.score > food.score),
    )
    .sort(compareWithinGroup);
}
