import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/shared/ui/Text";

import { KitStatusBadge } from "./KitStatusBadge";
import type { Kit } from "../../domain/kit";

export function KitCardHeader({ kit }: { kit: Kit }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Text color="textMuted">Kit {kit.code}</Text>
      <KitStatusBadge status={kit.status} />
    </View>
  );
}
