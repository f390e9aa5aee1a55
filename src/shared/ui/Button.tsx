import type { ReactNode } from "react";
import { ActivityIndicator, Pressable } from "react-native";

import { type ColorName, usePalette } from "@/shared/theme/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const VARIANTS = {
  primary: { fillClass: "bg-primary", color: "onPrimary" },
  secondary: { fillClass: "bg-accent-surface", color: "accent" },
  danger: { fillClass: "bg-low-surface", color: "low" },
  header: { fillClass: "bg-white/30 dark:bg-white/15", color: "onHeader" },
  link: { fillClass: "", color: "accent" },
  dangerLink: { fillClass: "", color: "low" },
} satisfies Record<string, { fillClass: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** A 44-point pill in place of the 56-point button. */
  isCompact?: boolean;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  isCompact = false,
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel,
  className = "",
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { fillClass, color: enabledColor } = VARIANTS[variant];
  const color = isDisabled ? "textMuted" : enabledColor;
  const paddingClass = fillClass ? "px-4" : "px-1";
  const sizeClass = isCompact || !fillClass ? "min-h-11 rounded-full" : "min-h-14 rounded-button";
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 py-2 active:opacity-70 ${paddingClass} ${sizeClass} ${isDisabled && fillClass ? "bg-border" : fillClass} ${className}`}
    >
      {isBusy && <ActivityIndicator color={palette[color]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} color={color} size={isCompact ? 18 : 20} />}
      <Text
        variant={isCompact ? "body" : "subheading"}
        weight={isCompact || !fillClass ? "medium" : "semibold"}
        color={color}
        className={`shrink ${icon && !fillClass ? "text-left" : "text-center"}`}
      >
        {label}
      </Text>
    </Pressable>
  );
}
