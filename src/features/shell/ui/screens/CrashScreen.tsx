import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";

import { ErrorState } from "@/shared/ui/EmptyState";
import { ScrollScreen } from "@/shared/ui/Screen";
import { TitleBar } from "@/shared/ui/TitleBar";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ScrollScreen header={<TitleBar title="Innerleaf" isTab />}>
      <ErrorState error={error} onRetry={retry} />
    </ScrollScreen>
  );
}
