import type { FoodGuide } from "@/features/foods/domain/foodGuide";
import { type FoodWarning, listFoodWarnings } from "@/features/foods/domain/labels";
import type { Supplement } from "@/features/foods/domain/types";
import { formatList } from "@/shared/format/text";

/**
 * The name says what a supplement contains, whereas the reason may only mention a food. Most names
 * are unrecognized, so the screen's note to check labels stands in for "not checked".
 */
export function listSupplementWarnings(
  { name, reason }: Supplement,
  guide: FoodGuide,
): FoodWarning[] {
  const assessment = guide.assessText(name);
  const warnings = listFoodWarnings(assessment, guide.restrictions.dietType).filter(
    ({ kind }) => kind !== "unchecked",
  );
  const mentionedConflicts = guide
    .assessText(reason)
    .allergyConflicts.filter((conflict) => !assessment.allergyConflicts.includes(conflict));
  if (mentionedConflicts.length === 0) return warnings;
  return [
    ...warnings,
    { kind: "unchecked", label: `May contain ${formatList(mentionedConflicts)}` },
  ];
}
