import type { ReactNode } from "react";
import { View } from "react-native";

import { type Tone, TONES } from "@/shared/theme/theme";
import { Icon, type IconName } from "@/shared/ui/Icon";

export function RowIcon({ name, tone = "accent" }: { name: IconName; tone?: Tone }): ReactNode {
  const { text, surfaceClass } = TONES[tone];
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-xl ${surfaceClass}`}>
      <Icon name={name} color={text} />
    </View>
  );
}
