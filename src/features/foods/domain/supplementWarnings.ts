import { formatList } from "@/shared/format/text";

import type { FoodGuide } from "./foodGuide";
import { type FoodWarning, listFoodWarnings } from "./labels";
import type { Supplement } from "./types";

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
