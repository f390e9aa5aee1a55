import {
  formatAllergyConflicts,
  formatDietConflict,
  type FoodWarning,
  UNCHECKED_LABEL,
} from "@/features/foods/domain/labels";
import type { DietType } from "@/features/foods/domain/types";
import { formatCount, formatList } from "@/shared/format/text";

import { listIngredientAssessments, type RecipeAssessment } from "./recipeAssessment";
import type { HiddenCounts } from "./recipeFilter";

export interface RecipeWarning {
  kind: FoodWarning["kind"] | "avoid";
  /** For a badge. */
  label: string;
  /** For a banner. */
  message: string;
}

/** Why a recipe does not suit the user, most serious first. */
export function listRecipeWarnings(
  assessment: RecipeAssessment,
  dietType: DietType | null,
): RecipeWarning[] {
  if (assessment.isSuitable) return [];
  const ingredientAssessments = listIngredientAssessments(assessment);
  const warnings: RecipeWarning[] = [];

  const conflicts = new Set(ingredientAssessments.flatMap((entry) => entry.allergyConflicts));
  if (conflicts.size > 0) {
    const label = formatAllergyConflicts([...conflicts]);
    warnings.push({ kind: "allergy", label, message: `${label}, from your list of allergies` });
  }

  const uncheckedCount = ingredientAssessments.filter((entry) => entry.isUnchecked).length;
  if (uncheckedCount > 0) {
    const message = `We couldn’t check ${formatCount(uncheckedCount, "ingredient")} for your diet and allergies`;
    warnings.push({ kind: "unchecked", label: UNCHECKED_LABEL, message });
  }

  const foods = new Set(ingredientAssessments.flatMap((entry) => entry.foods));
  const avoidNames = [...foods]
    .filter(({ group }) => group === "avoid")
    .map(({ name }) => name.toLowerCase());
  if (avoidNames.length > 0) {
    warnings.push({
      kind: "avoid",
      label: `Avoid: ${avoidNames.join(", ")}`,
      message: `Has ${formatCount(avoidNames.length, "food")} to avoid: ${formatList(avoidNames)}`,
    });
  }

  if (assessment.isOutsideDiet && dietType) {
    const label = formatDietConflict(dietType);
    warnings.push({ kind: "diet", label, message: label });
  }
  return warnings;
}

/** "for your diet", or with several causes "(3 for foods to avoid and 1 for your diet)". */
export function formatHiddenCauses({ allergy, avoid, diet }: HiddenCounts): string {
  const causes = [
    { text: "for your allergies", count: allergy },
    { text: "for foods to avoid", count: avoid },
    { text: "for your diet", count: diet },
  ].filter(({ count }) => count > 0);
  if (causes.length === 1) return causes[0]!.text;
  return `(${formatList(causes.map(({ count, text }) => `${count.toLocaleString("en-GB")} ${text}`))})`;
}
