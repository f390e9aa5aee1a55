import type { ReactNode } from "react";
import { View } from "react-native";

import { FoodScoreBadge } from "@/features/foods/ui/components/FoodScoreBadge";
import { FoodWarningBadges } from "@/features/foods/ui/components/FoodWarningBadges";
import { Text } from "@/shared/ui/Text";
import { useHasLargeText } from "@/shared/ui/useHasLargeText";

import type { FoodMarks } from "../../domain/foodMarks";

interface FoodLabelProps {
  text: string;
  marks: FoodMarks;
  amounts?: string;
  isChecked?: boolean;
}

/** A name with its amounts and warnings, and its score at the end of the row or below large text. */
export function FoodLabel({ text, marks, amounts, isChecked = false }: FoodLabelProps): ReactNode {
  const { score, avoidNote, warnings } = marks;
  const hasAllergyConflict = warnings.some(({ kind }) => kind === "allergy");
  const hasLargeText = useHasLargeText();
  const scoreBadge = score !== undefined && !isChecked && !hasAllergyConflict && (
    <FoodScoreBadge score={score} hasWarning={warnings.length > 0} />
  );
  return (
    <>
      <View className="flex-1">
        <Text
          variant="subheading"
          weight="regular"
          color={isChecked ? "textMuted" : "text"}
          style={{ textDecorationLine: isChecked ? "line-through" : "none" }}
        >
          {text}
        </Text>
        {amounts ? <Text color="textMuted">{amounts}</Text> : null}
        {avoidNote ? (
          <Text variant="caption" weight="medium" color="low">
            {avoidNote}
          </Text>
        ) : null}
        <FoodWarningBadges warnings={warnings} />
        {hasLargeText && scoreBadge && <View className="mt-1 items-start">{scoreBadge}</View>}
      </View>
      {!hasLargeText && scoreBadge}
    </>
  );
}
