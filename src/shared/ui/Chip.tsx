import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: "button" | "checkbox" | "radio";
  isSelected?: boolean;
  leading?: ReactNode;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = "checkbox",
  isSelected = false,
  leading,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const color = isSelected ? "accent" : "text";
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => onPress()}
      hitSlop={2}
      className={`min-h-10 max-w-full flex-row items-center gap-1.5 rounded-full border px-3.5 py-1 active:opacity-70 ${isSelected ? "border-primary bg-accent-surface" : "border-border bg-surface"}`}
    >
      {leading}
      <Text weight={isSelected ? "medium" : "regular"} color={color} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Pressable>
  );
}
