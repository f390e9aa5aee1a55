import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/shared/ui/Icon";
import { Text } from "@/shared/ui/Text";

import { useIsPushActive } from "../../application/pushQueries";

export function PushActiveNote(): ReactNode {
  if (!useIsPushActive()) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="notifications-outline" size={16} color="accent" />
      <Text variant="caption" color="accent" className="flex-1">
        We’ll notify you when it’s ready
      </Text>
    </View>
  );
}
