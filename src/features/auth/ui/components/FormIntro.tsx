import type { ReactNode } from "react";
import { View } from "react-native";

import { IllustrationTile } from "@/shared/ui/Illustration";
import { Text } from "@/shared/ui/Text";

interface FormIntroProps {
  illustration: number;
  title: string;
  message: string;
}

/** Compact, so that the input below it stays visible above the keyboard. */
export function FormIntro({ illustration, title, message }: FormIntroProps): ReactNode {
  return (
    <View className="flex-row items-center gap-4 pb-1">
      <IllustrationTile source={illustration} size={64} isRound />
      <View className="flex-1 gap-0.5">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </View>
    </View>
  );
}
