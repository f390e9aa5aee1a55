import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { IllustrationTile } from "@/shared/ui/Illustration";
import { Text } from "@/shared/ui/Text";

/** In a shorter window the illustration would push the inputs out of view. */
const MIN_ILLUSTRATED_HEIGHT = 700;

interface StepHeadingProps {
  title: string;
  hint: string;
  illustration?: number;
}

export function StepHeading({ title, hint, illustration }: StepHeadingProps): ReactNode {
  const isWindowTall = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;
  return (
    <View className="items-center gap-1">
      {isWindowTall && illustration !== undefined && (
        <IllustrationTile source={illustration} size={76} isRound />
      )}
      <Text variant="title" role="heading" className="text-center">
        {title}
      </Text>
      <Text color="textMuted" className="text-center">
        {hint}
      </Text>
    </View>
  );
}
