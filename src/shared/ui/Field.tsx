import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { useIosAnnouncement } from "./useIosAnnouncement";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above an input, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-1.5">
      <Text weight="medium">{label}</Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  useIosAnnouncement(message);
  return (
    <View role="alert" aria-live="polite" className="flex-row gap-1.5">
      <Icon name="alert-circle-outline" size={18} color="low" />
      <Text color="low" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
