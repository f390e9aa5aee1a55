import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";

interface IllustrationProps {
  /** A file imported from @lobehub/fluent-emoji-3d/assets. */
  source: number;
  size?: number;
}

export function Illustration({ source, size = 28 }: IllustrationProps): ReactNode {
  return (
    <View aria-hidden>
      <Image
        source={source}
        style={{ width: size, height: size }}
        contentFit="contain"
        accessibilityLabel=""
      />
    </View>
  );
}

/** An illustration on a mint square, or on a circle at the top of a screen. */
export function IllustrationTile({
  source,
  size = 48,
  isRound = false,
}: IllustrationProps & { isRound?: boolean }): ReactNode {
  return (
    <View
      className={`items-center justify-center bg-accent-surface ${isRound ? "rounded-full" : "rounded-tile"}`}
      style={{ width: size, height: size }}
    >
      <Illustration source={source} size={Math.round(size * 0.62)} />
    </View>
  );
}
