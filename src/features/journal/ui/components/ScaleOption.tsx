import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { Text } from "@/shared/ui/Text";
import { playSelectionHaptic } from "@/shared/ui/haptics";

interface ScaleOptionProps {
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress: () => void;
  /** The picture above the label. */
  children: ReactNode;
}

export function ScaleOption({
  label,
  accessibilityLabel = label,
  isSelected,
  onPress,
  children,
}: ScaleOptionProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className={`flex-1 items-center gap-1 rounded-tile border-2 py-2 active:opacity-70 ${isSelected ? "border-primary bg-accent-surface" : "border-border"}`}
    >
      {children}
      <Text
        variant="caption"
        weight={isSelected ? "semibold" : "regular"}
        color={isSelected ? "accent" : "text"}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Pressable>
  );
}
