import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./Card";

/** One grey block; size and round it with className. */
export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={`bg-border ${className}`} />;
}

/** Announces its blocks as one loading indicator. */
export function Skeleton({
  children,
  className = "gap-3",
}: {
  children: ReactNode;
  className?: string;
}): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" className={className}>
      {children}
    </View>
  );
}

export function SkeletonCards({ count = 4 }: { count?: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <SkeletonBlock className="h-12 w-12 rounded-tile" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-2/3 rounded-full" />
            <SkeletonBlock className="h-3 w-2/5 rounded-full" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
