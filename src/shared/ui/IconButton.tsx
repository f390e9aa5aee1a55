import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { ColorName } from "@/shared/theme/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const VARIANTS = {
  plain: { fillClass: "", color: "textMuted" },
  header: { fillClass: "bg-white/30 dark:bg-white/15", color: "onHeader" },
  surface: { fillClass: "bg-surface", color: "text" },
  secondary: { fillClass: "bg-accent-surface", color: "accent" },
  primary: { fillClass: "bg-primary", color: "onPrimary" },
} satisfies Record<string, { fillClass: string; color: ColorName }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color,
  badgeCount = 0,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${VARIANTS[variant].fillClass} ${isDisabled ? "opacity-40" : ""}`}
    >
      <Icon name={icon} size={22} color={color ?? VARIANTS[variant].color} />
      {badgeCount > 0 && (
        <View className="absolute -right-1 -top-1 min-w-5 items-center rounded-full bg-surface px-1 py-0.5">
          <Text
            variant="caption"
            weight="semibold"
            color="accent"
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
          >
            {badgeCount > 99 ? "99+" : badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
