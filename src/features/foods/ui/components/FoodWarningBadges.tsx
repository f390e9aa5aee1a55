import type { ReactNode } from "react";
import { View } from "react-native";

import type { Tone } from "@/shared/theme/theme";
import { Badge } from "@/shared/ui/Badge";
import type { IconName } from "@/shared/ui/Icon";

import type { FoodWarning } from "../../domain/labels";

export const FOOD_WARNING_STYLES: Record<FoodWarning["kind"], { tone: Tone; icon: IconName }> = {
  allergy: { tone: "low", icon: "warning-outline" },
  unchecked: { tone: "moderate", icon: "help-circle-outline" },
  diet: { tone: "neutral", icon: "leaf-outline" },
};

export function FoodWarningBadges({ warnings }: { warnings: FoodWarning[] }): ReactNode {
  if (warnings.length === 0) return null;
  return (
    <View className="mt-1 flex-row flex-wrap gap-1">
      {warnings.map(({ kind, label }) => (
        <Badge key={kind} label={label} {...FOOD_WARNING_STYLES[kind]} />
      ))}
    </View>
  );
}
