import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { type Tone, TONES, usePalette } from "@/shared/theme/theme";

import { Text } from "./Text";
import { useAnimatedFraction } from "./useAnimatedFraction";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface RingProps {
  fraction: number;
  value: string;
  caption?: string;
  /** The ring's text equivalent. */
  label: string;
  tone?: Tone;
  size?: number;
}

export function Ring({
  fraction,
  value,
  caption,
  label,
  tone = "accent",
  size = 72,
}: RingProps): ReactNode {
  const palette = usePalette();
  const strokeWidth = Math.round(size / 10);
  const centre = size / 2;
  const radius = centre - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const animatedFraction = useAnimatedFraction(fraction);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));
  const circle = { cx: centre, cy: centre, r: radius, strokeWidth, fill: "none" };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View className="absolute" style={{ transform: [{ rotate: "-90deg" }] }}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={palette.border} />
          {fraction > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={palette[TONES[tone].graphic]}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={animatedProps}
            />
          )}
        </Svg>
      </View>
      <Text variant={size >= 96 ? "title" : "heading"} maxFontSizeMultiplier={1}>
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1} className="-mt-1">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
