import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useProfile } from "@/features/account/application/profileQueries";
import { ShoppingListButton } from "@/features/shopping/ui/components/ShoppingListButton";
import { formatDayAndDate } from "@/shared/format/dates";
import { IconButton } from "@/shared/ui/IconButton";
import { Text } from "@/shared/ui/Text";
import { useToday } from "@/shared/useToday";

export function HomeHeader(): ReactNode {
  const displayName = useProfile().data?.displayName;
  const today = useToday();
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="person-outline"
        label="Settings"
        variant="header"
        onPress={() => router.push("/settings")}
      />
      <View className="flex-1">
        <Text variant="caption" color="onHeader" maxFontSizeMultiplier={1.4}>
          {formatDayAndDate(today)}
        </Text>
        <Text
          variant="heading"
          color="onHeader"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {displayName ? `Hello, ${displayName}` : "Hello"}
        </Text>
      </View>
      <ShoppingListButton />
    </View>
  );
}
