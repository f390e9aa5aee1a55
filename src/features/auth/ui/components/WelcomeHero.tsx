import lemonIllustration from "@lobehub/fluent-emoji-3d/assets/1f34b.webp";
import strawberryIllustration from "@lobehub/fluent-emoji-3d/assets/1f353.webp";
import carrotIllustration from "@lobehub/fluent-emoji-3d/assets/1f955.webp";
import blueberriesIllustration from "@lobehub/fluent-emoji-3d/assets/1fad0.webp";
import type { ReactNode } from "react";
import { View } from "react-native";

import { shadows } from "@/shared/theme/theme";
import { Illustration } from "@/shared/ui/Illustration";
import { Logo } from "@/shared/ui/Logo";
import { Text } from "@/shared/ui/Text";

const DECORATIONS = [
  { source: strawberryIllustration, size: 54, position: { left: "9%", top: "14%" } },
  { source: blueberriesIllustration, size: 52, position: { right: "11%", top: "6%" } },
  { source: carrotIllustration, size: 48, position: { left: "10%", bottom: "6%" } },
  { source: lemonIllustration, size: 56, position: { right: "7%", bottom: "12%" } },
] as const;

export function WelcomeHero(): ReactNode {
  return (
    <View className="grow justify-center pb-6">
      <View className="max-h-52 min-h-32 grow items-center justify-end">
        {DECORATIONS.map(({ source, size, position }, index) => (
          <View key={index} className="absolute" style={position}>
            <Illustration source={source} size={size} />
          </View>
        ))}
        <View
          className="h-24 w-24 items-center justify-center rounded-header bg-white"
          style={{ boxShadow: shadows.card }}
        >
          <Logo size={60} />
        </View>
      </View>
      <View className="max-h-52 grow gap-2 px-6 pt-4">
        <Text variant="display" color="onHeader" role="heading" className="text-center">
          Innerleaf
        </Text>
        <Text
          variant="subheading"
          weight="regular"
          color="onHeader"
          maxFontSizeMultiplier={1.3}
          className="text-center"
        >
          {"See what your gut test says,\nand what to eat next."}
        </Text>
      </View>
    </View>
  );
}
