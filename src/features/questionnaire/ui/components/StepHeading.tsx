import type { ReactNode } from "react";
import { View } from "react-native";

import { IllustrationTile } from "@/shared/ui/Illustration";
import { Text } from "@/shared/ui/Text";

interface StepHeadingProps {
  title: string;
  hint: string;
  illustration?: number;
}

export function StepHeading({ title, hint, illustration }: StepHeadingProps): ReactNode {
  return (
    <View className="items-center gap-1">
      {illustration !== undefined && <IllustrationTile source={illustration} size={76} isRound />}
      <Text variant="title" role="heading" className="text-center">
        {title}
      </Text>
      <Text color="textMuted" className="text-center">
        {hint}
      </Text>
    </View>
  );
}
