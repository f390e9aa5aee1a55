import type { ReactNode } from "react";
import { View } from "react-native";

import { type Tone, TONES } from "@/shared/theme/theme";
import { Icon, type IconName } from "@/shared/ui/Icon";
import { Text } from "@/shared/ui/Text";

import { FOOD_GROUP_LABELS, formatFoodScore, getScoreGroup } from "../../domain/labels";
import type { FoodGroup } from "../../domain/types";

export const FOOD_GROUP_STYLES: Record<FoodGroup, { tone: Tone; icon: IconName }> = {
  eat: { tone: "good", icon: "checkmark" },
  moderate: { tone: "moderate", icon: "remove" },
  avoid: { tone: "low", icon: "close" },
};

interface FoodScoreBadgeProps {
  score: number;
  /** Overrides the score's own group, as an allergy does. */
  group?: FoodGroup;
}

export function FoodScoreBadge({
  score,
  group = getScoreGroup(score),
}: FoodScoreBadgeProps): ReactNode {
  const { tone, icon } = FOOD_GROUP_STYLES[group];
  const { text, surfaceClass } = TONES[tone];
  return (
    <View
      accessible
      role="img"
      aria-label={`Score ${formatFoodScore(score)} out of 10, ${FOOD_GROUP_LABELS[group]}`}
      className={`flex-row items-center gap-0.5 rounded-full py-1 pl-1.5 pr-2.5 ${surfaceClass}`}
    >
      <Icon name={icon} size={13} color={text} />
      <Text variant="caption" weight="semibold" color={text} maxFontSizeMultiplier={1.4}>
        {formatFoodScore(score)}
      </Text>
    </View>
  );
}
