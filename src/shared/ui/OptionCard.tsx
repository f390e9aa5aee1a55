import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { CheckMark } from "./CheckMark";
import { Text } from "./Text";
import { playSelectionHaptic } from "./haptics";

interface OptionCardProps {
  label: string;
  description?: string;
  role: "checkbox" | "radio";
  isSelected: boolean;
  onPress: () => void;
  leading?: ReactNode;
}

export function OptionCard({
  label,
  description,
  role,
  isSelected,
  onPress,
  leading,
}: OptionCardProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className={`min-h-14 flex-row items-center gap-3 rounded-tile border-2 px-3.5 py-2.5 active:opacity-70 ${isSelected ? "border-primary bg-accent-surface" : "border-border bg-surface"}`}
    >
      {leading}
      <View className="flex-1">
        <Text variant="subheading">{label}</Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      <CheckMark isChecked={isSelected} isRound={role === "radio"} />
    </Pressable>
  );
}
