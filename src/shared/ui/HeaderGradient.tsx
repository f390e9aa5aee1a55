import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { usePalette } from "@/shared/theme/theme";

/** Fills its parent. It runs left to right, so that stacked parts of a header join seamlessly. */
export function HeaderGradient(): ReactNode {
  const { headerStart, headerEnd } = usePalette();
  return (
    <LinearGradient
      colors={[headerStart, headerEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
