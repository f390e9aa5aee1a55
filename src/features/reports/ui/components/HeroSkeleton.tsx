import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/shared/ui/Card";
import { SkeletonBlock } from "@/shared/ui/Skeleton";

/** Stands for the card on the gradient while a report loads. */
export function HeroSkeleton(): ReactNode {
  return (
    <Card className="flex-row items-center gap-4">
      <View className="flex-1 gap-3">
        <SkeletonBlock className="h-3 w-1/2 rounded-full" />
        <SkeletonBlock className="h-9 w-2/5 rounded-xl" />
        <SkeletonBlock className="h-3 w-4/5 rounded-full" />
      </View>
      <SkeletonBlock className="h-24 w-24 rounded-full" />
    </Card>
  );
}
