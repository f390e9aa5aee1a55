import type { ReactNode } from "react";
import { View } from "react-native";

import { type Tone, TONES } from "@/shared/theme/theme";
import { Icon, type IconName } from "@/shared/ui/Icon";
import { Text } from "@/shared/ui/Text";

import { FOOD_GROUP_LABELS, formatFoodScore, getScoreGroup } from "../../domain/labels";
import type { FoodGroup } from "../../domain/types";

interface ScoreStyle {
  tone: Tone;
  icon: IconName;
}

export const FOOD_GROUP_STYLES: Record<FoodGroup, ScoreStyle> = {
  eat: { tone: "good", icon: "checkmark" },
  moderate: { tone: "moderate", icon: "remove" },
  avoid: { tone: "low", icon: "close" },
};

/** A green tick would contradict a warning, so only "avoid" keeps its colour beside one. */
export function getScoreStyle(group: FoodGroup, hasWarning: boolean): ScoreStyle {
  if (group === "avoid" || !hasWarning) return FOOD_GROUP_STYLES[group];
  return { tone: "neutral", icon: "alert" };
}

interface FoodScoreBadgeProps {
  score: number;
  /** Overrides the score's own group, as an allergy does. */
  group?: FoodGroup;
  hasWarning?: boolean;
}

export function FoodScoreBadge({
  score,
  group = getScoreGroup(score),
  hasWarning = false,
}: FoodScoreBadgeProps): ReactNode {
  const { tone, icon } = getScoreStyle(group, hasWarning);
  const { text, surfaceClass } = TONES[tone];
  const rating = hasWarning && group !== "avoid" ? "with a warning" : FOOD_GROUP_LABELS[group];
  return (
    <View
      accessible
      role="img"
      aria-label={`Score ${formatFoodScore(score)} out of 10, ${rating}`}
      className={`flex-row items-center gap-0.5 rounded-full py-1 pl-1.5 pr-2.5 ${surfaceClass}`}
    >
      <Icon name={icon} size={13} color={text} />
      <Text variant="caption" weight="semibold" color={text} maxFontSizeMultiplier={1.4}>
        {formatFoodScore(score)}
      </Text>
    </View>
  );
}
