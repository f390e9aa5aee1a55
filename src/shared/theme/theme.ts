import { useColorScheme } from "react-native";

import tokens from "./tokens.json";

export type Palette = typeof tokens.colors.light;
export type ColorName = keyof Palette;

export const { fonts, shadows } = tokens;
export const lightPalette: Palette = tokens.colors.light;

/** For SVG and props that take a colour. Views use the same tokens as classes. */
export function usePalette(): Palette {
  return tokens.colors[useColorScheme() === "dark" ? "dark" : "light"];
}

/** The meaning that a coloured element carries. */
export type Tone = "accent" | "good" | "moderate" | "low" | "neutral";

export const TONES: Record<Tone, { text: ColorName; graphic: ColorName; surfaceClass: string }> = {
  accent: { text: "accent", graphic: "primary", surfaceClass: "bg-accent-surface" },
  good: { text: "good", graphic: "goodGraphic", surfaceClass: "bg-good-surface" },
  moderate: { text: "moderate", graphic: "moderateGraphic", surfaceClass: "bg-moderate-surface" },
  low: { text: "low", graphic: "lowGraphic", surfaceClass: "bg-low-surface" },
  neutral: { text: "textMuted", graphic: "outline", surfaceClass: "bg-border" },
};
