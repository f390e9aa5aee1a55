import compassIllustration from "@lobehub/fluent-emoji-3d/assets/1f9ed.webp";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState } from "@/shared/ui/EmptyState";
import { ScrollScreen } from "@/shared/ui/Screen";
import { TitleBar } from "@/shared/ui/TitleBar";

export function NotFoundScreen(): ReactNode {
  return (
    <ScrollScreen header={<TitleBar title="Innerleaf" isTab />}>
      <EmptyState
        illustration={compassIllustration}
        title="We can’t find that page"
        message="The link may be out of date."
        action={{ label: "Go to Home", onPress: () => router.replace("/") }}
      />
    </ScrollScreen>
  );
}
