import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { type ColorName, usePalette } from "@/shared/theme/theme";

const VARIANTS = {
  display: { sizeClass: "text-display", weight: "semibold", maxScale: 1.3 },
  title: { sizeClass: "text-title", weight: "semibold", maxScale: 1.5 },
  heading: { sizeClass: "text-heading", weight: "semibold", maxScale: 1.8 },
  subheading: { sizeClass: "text-subheading", weight: "medium", maxScale: 2 },
  body: { sizeClass: "text-body", weight: "regular", maxScale: 2 },
  caption: { sizeClass: "text-caption", weight: "regular", maxScale: 2 },
} as const;

const WEIGHT_CLASSES = {
  regular: "font-regular",
  medium: "font-medium",
  semibold: "font-semibold",
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: ColorName;
}

export function Text({
  variant = "body",
  weight,
  color = "text",
  className = "",
  style,
  ...props
}: TextProps): ReactNode {
  const { sizeClass, weight: defaultWeight, maxScale } = VARIANTS[variant];
  return (
    <NativeText
      className={`${sizeClass} ${WEIGHT_CLASSES[weight ?? defaultWeight]} ${className}`}
      style={[{ color: usePalette()[color] }, style]}
      maxFontSizeMultiplier={maxScale}
      {...props}
    />
  );
}
