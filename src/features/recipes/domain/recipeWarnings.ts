import {
  formatAllergyConflicts,
  formatDietConflict,
  type FoodWarning,
  UNCHECKED_LABEL,
} from "@/features/foods/domain/labels";
import type { DietType } from "@/features/foods/domain/types";
import { formatCount, formatList } from "@/shared/format/text";

import type { RankedRecipe } from "./rankedCatalog";
import type { RecipeAssessment } from "./recipeAssessment";

export interface RecipeWarning {
  kind: FoodWarning["kind"] | "avoid";
  /** For a badge. */
  label: string;
  /** For a banner. */
  message: string;
}

/** Why a recipe does not suit the user, most serious first. */
export function listRecipeWarnings(
  { ingredientAssessments, foods, isOutsideDiet }: RecipeAssessment,
  dietType: DietType | null,
): RecipeWarning[] {
  const warnings: RecipeWarning[] = [];

  const conflicts = new Set(ingredientAssessments.flatMap((entry) => entry.allergyConflicts));
  if (conflicts.size > 0) {
    const label = formatAllergyConflicts([...conflicts]);
    warnings.push({ kind: "allergy", label, message: `${label}, from your list of allergies` });
  }

  const uncheckedCount = ingredientAssessments.filter((entry) => entry.isUnchecked).length;
  if (uncheckedCount > 0) {
    const message = `We couldn’t check ${formatCount(uncheckedCount, "ingredient")} for your allergies`;
    warnings.push({ kind: "unchecked", label: UNCHECKED_LABEL, message });
  }

  const avoidNames = foods
    .filter(({ group }) => group === "avoid")
    .map(({ name }) => name.toLowerCase());
  if (avoidNames.length > 0) {
    warnings.push({
      kind: "avoid",
      label: `Avoid: ${avoidNames.join(", ")}`,
      message: `Has ${formatCount(avoidNames.length, "food")} to avoid: ${formatList(avoidNames)}`,
    });
  }

  if (isOutsideDiet && dietType) {
    const label = formatDietConflict(dietType);
    warnings.push({ kind: "diet", label, message: label });
  }
  return warnings;
}

/** "3 for foods to avoid and 1 for your diet". A recipe counts under its most serious cause. */
export function formatHiddenCauses(hiddenRecipes: RankedRecipe[]): string {
  const counts = { allergy: 0, avoid: 0, diet: 0 };
  for (const { assessment } of hiddenRecipes) {
    if (assessment.hasAllergyConflict) counts.allergy += 1;
    else if (assessment.hasAvoidFood) counts.avoid += 1;
    else counts.diet += 1;
  }
  const causes: [count: number, cause: string][] = [
    [counts.allergy, "for your allergies"],
    [counts.avoid, "for foods to avoid"],
    [counts.diet, "for your diet"],
  ];
  return formatList(
    causes
      .filter(([count]) => count > 0)
      .map(([count, cause]) => `${count.toLocaleString("en-GB")} ${cause}`),
  );
}
