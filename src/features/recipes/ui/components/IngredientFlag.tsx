import type { ReactNode } from "react";
import { View } from "react-native";

import { FOOD_GROUP_LABELS, UNCHECKED_LABEL } from "@/features/foods/domain/labels";
import type { FoodAssessment } from "@/features/foods/domain/types";
import { FOOD_GROUP_STYLES } from "@/features/foods/ui/components/FoodScoreBadge";
import { type Tone, TONES } from "@/shared/theme/theme";
import { Icon, type IconName } from "@/shared/ui/Icon";

interface Flag {
  label: string;
  tone: Tone;
  icon: IconName;
}

/** An allergy outranks the score, and a green tick never stands beside a warning. */
function selectFlag(assessment: FoodAssessment): Flag {
  const group = assessment.allergyConflicts.length > 0 ? "avoid" : assessment.worstFood?.group;
  if (group === "avoid") return { label: FOOD_GROUP_LABELS.avoid, ...FOOD_GROUP_STYLES.avoid };
  if (assessment.isUnchecked) return { label: UNCHECKED_LABEL, tone: "moderate", icon: "help" };
  if (assessment.isOutsideDiet)
    return { label: "Outside your diet", tone: "neutral", icon: "close" };
  if (!group) return { label: "No score", tone: "neutral", icon: "ellipse-outline" };
  return { label: FOOD_GROUP_LABELS[group], ...FOOD_GROUP_STYLES[group] };
}

export function IngredientFlag({ assessment }: { assessment: FoodAssessment }): ReactNode {
  const { label, tone, icon } = selectFlag(assessment);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className={`h-[26px] w-[26px] items-center justify-center rounded-full ${TONES[tone].surfaceClass}`}
    >
      <Icon name={icon} size={16} color={TONES[tone].text} />
    </View>
  );
}
