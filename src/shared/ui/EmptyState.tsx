import plugIllustration from "@lobehub/fluent-emoji-3d/assets/1f50c.webp";
import type { ReactNode } from "react";
import { View } from "react-native";

import { getErrorMessage } from "@/shared/api/errorMessages";

import { Button, type ButtonProps } from "./Button";
import { IllustrationTile } from "./Illustration";
import { Text } from "./Text";

interface EmptyStateProps {
  illustration: number;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-4 pb-16 pt-8">
      <IllustrationTile source={illustration} size={128} isRound />
      <Text variant="heading" role="heading" className="mt-4 text-center">
        {title}
      </Text>
      <Text color="textMuted" className="text-center">
        {message}
      </Text>
      {action && <Button variant="secondary" className="mt-4 self-stretch" {...action} />}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      illustration={plugIllustration}
      title="That didn’t load"
      message={getErrorMessage(error)}
      action={{ label: "Retry", onPress: onRetry, isBusy: isRetrying }}
    />
  );
}
