import type { ReactNode } from "react";
import { View } from "react-native";

import { type Tone, TONES } from "@/shared/theme/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone, icon, className = "" }: BadgeProps): ReactNode {
  const { text, surfaceClass } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-xl px-2.5 py-1 ${surfaceClass} ${className}`}
    >
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="caption" weight="medium" color={text} className="shrink">
        {label}
      </Text>
    </View>
  );
}
