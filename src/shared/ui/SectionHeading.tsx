import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "./Button";
import { Text } from "./Text";

interface SectionHeadingProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactNode {
  return (
    <View className="mt-2 flex-row items-center justify-between gap-3">
      <Text variant="heading" role="heading" className="shrink">
        {title}
      </Text>
      {action && <Button {...action} variant="link" isCompact className="-my-2.5" />}
    </View>
  );
}
