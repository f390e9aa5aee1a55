import type { ReactNode } from "react";
import { View } from "react-native";

import type { Profile } from "@/features/account/application/profileQueries";
import { Icon } from "@/shared/ui/Icon";
import { Text } from "@/shared/ui/Text";

export function ProfileHero({ profile }: { profile: Profile }): ReactNode {
  return (
    <View className="flex-row items-center gap-4">
      <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-surface">
        <Icon name="person-outline" size={32} color="accent" />
      </View>
      <View className="flex-1">
        <Text variant="title" color="onHeader" numberOfLines={2}>
          {profile.displayName ?? "Your account"}
        </Text>
        <Text color="onHeader">{profile.email}</Text>
      </View>
    </View>
  );
}
