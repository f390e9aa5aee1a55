import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { type ColorName, usePalette } from "@/shared/theme/theme";

import { useAnimatedFraction } from "./useAnimatedFraction";

interface ProgressBarProps {
  fraction: number;
  label: string;
  color?: ColorName;
  trackClass?: string;
}

export function ProgressBar({
  fraction,
  label,
  color = "primary",
  trackClass = "bg-border",
}: ProgressBarProps): ReactNode {
  const backgroundColor = usePalette()[color];
  const animatedFraction = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      className={`h-2 overflow-hidden rounded-full ${trackClass}`}
    >
      <Animated.View style={[{ height: "100%", borderRadius: 4, backgroundColor }, widthStyle]} />
    </View>
  );
}
