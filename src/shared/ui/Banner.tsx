import type { ReactNode } from "react";
import { View } from "react-native";

import { getErrorMessage } from "@/shared/api/errorMessages";
import { type Tone, TONES } from "@/shared/theme/theme";

import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { useIosAnnouncement } from "./useIosAnnouncement";

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Makes screen readers announce the banner when it appears. */
  isAlert?: boolean;
}

export function Banner({
  message,
  tone = "accent",
  icon = "information-circle-outline",
  action,
  isAlert = false,
}: BannerProps): ReactNode {
  const { text, surfaceClass } = TONES[tone];
  useIosAnnouncement(isAlert ? message : null);
  return (
    <View
      role={isAlert ? "alert" : undefined}
      aria-live={isAlert ? "polite" : undefined}
      className={`flex-row flex-wrap items-center justify-end gap-x-2 rounded-tile px-3.5 ${surfaceClass}`}
    >
      <View className="grow basis-3/4 flex-row gap-2.5 py-3">
        <Icon name={icon} color={text} />
        <Text color={tone === "accent" ? "text" : text} className="flex-1">
          {message}
        </Text>
      </View>
      {action && <Button {...action} variant={tone === "low" ? "dangerLink" : "link"} isCompact />}
    </View>
  );
}

/** Shows nothing while `error` is null. */
export function ErrorBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => void;
}): ReactNode {
  if (!error) return null;
  return (
    <Banner
      tone="low"
      icon="alert-circle-outline"
      message={getErrorMessage(error)}
      action={onRetry && { label: "Retry", onPress: onRetry }}
      isAlert
    />
  );
}
