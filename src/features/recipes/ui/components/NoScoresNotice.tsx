import microscopeIllustration from "@lobehub/fluent-emoji-3d/assets/1f52c.webp";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Illustration } from "@/shared/ui/Illustration";
import { Text } from "@/shared/ui/Text";

export function NoScoresNotice(): ReactNode {
  return (
    <View className="flex-row items-center gap-3 rounded-tile bg-accent-surface px-3.5 py-3">
      <Illustration source={microscopeIllustration} size={36} />
      <View className="flex-1 gap-0.5">
        <Text weight="medium">Your results will appear here</Text>
        <Text variant="caption" color="textMuted">
          Until then, recipes have no scores. Your diet and allergies still apply.
        </Text>
      </View>
    </View>
  );
}
