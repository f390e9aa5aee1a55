import type { ReactNode } from "react";
import { View } from "react-native";

import { formatCount } from "@/shared/format/text";
import { Card } from "@/shared/ui/Card";
import { Text } from "@/shared/ui/Text";

import { PlantRing } from "./PlantRing";

interface PlantCountCardProps {
  plantCount: number;
  description: string;
  /** Shown below the ring and its text. */
  children?: ReactNode;
}

export function PlantCountCard({
  plantCount,
  description,
  children,
}: PlantCountCardProps): ReactNode {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-4">
        <PlantRing plantCount={plantCount} />
        <View className="flex-1">
          <Text variant="subheading" aria-live="polite">
            {formatCount(plantCount, "different plant")}
          </Text>
          <Text color="textMuted">{description}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
