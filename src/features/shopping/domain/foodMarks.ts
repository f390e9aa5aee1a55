import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import {
  type FoodWarning,
  formatFoodScore,
  listFoodWarnings,
} from "@/features/foods/domain/labels";

/** What the user's report, allergies and diet say about one line of the list. */
export interface FoodMarks {
  score?: number;
  avoidNote?: string;
  warnings: FoodWarning[];
}

export function getFoodMarks(text: string, guide: FoodGuide | undefined): FoodMarks {
  if (!guide) return { warnings: [] };
  const assessment = guide.assessText(text);
  const { worstFood, isUnrecognized } = assessment;
  const isFoodItself = worstFood !== null && guide.findFood(text) === worstFood;
  const avoidNote = isFoodItself
    ? "A food to avoid"
    : `Has a food to avoid: ${worstFood?.name.toLowerCase()}`;
  return {
    // "Egg cups" names a food without being one, so it gets no score.
    score: isUnrecognized && !isFoodItself ? undefined : worstFood?.score,
    avoidNote: worstFood?.group === "avoid" ? avoidNote : undefined,
    // Unrecognized text on a list is often not food, so only an allergy justifies marking it.
    warnings: listFoodWarnings(assessment, guide.restrictions.dietType).filter(
      ({ kind }) => kind !== "unchecked" || guide.hasAllergies,
    ),
  };
}

/** The marks as phrases for a screen reader. */
export function describeFoodMarks({ score, avoidNote, warnings }: FoodMarks): string[] {
  return [
    ...warnings.map(({ label }) => label),
    ...(avoidNote ? [avoidNote] : []),
    ...(score === undefined ? [] : [`score ${formatFoodScore(score)} out of 10`]),
  ];
}
