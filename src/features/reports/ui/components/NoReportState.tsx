import microscopeIllustration from "@lobehub/fluent-emoji-3d/assets/1f52c.webp";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useKits } from "@/features/kits/application/kitQueries";
import type { ButtonProps } from "@/shared/ui/Button";
import { EmptyState } from "@/shared/ui/EmptyState";
import { useToday } from "@/shared/useToday";

import { getWaitingMessage } from "../../domain/waitingMessage";

const LINK_KIT_ACTION = { label: "Link your kit", onPress: () => router.push("/kits/link") };
const BROWSE_RECIPES_ACTION = {
  label: "Browse recipes meanwhile",
  onPress: () => router.navigate("/recipes"),
};

/** `action` replaces the default, which links a kit or opens the Recipes tab. */
export function NoReportState({ action }: { action?: ButtonProps }): ReactNode {
  const kits = useKits().data;
  const today = useToday();
  return (
    <EmptyState
      illustration={microscopeIllustration}
      title="Your results will appear here"
      message={getWaitingMessage(kits ?? [], today)}
      action={action ?? (kits?.length === 0 ? LINK_KIT_ACTION : BROWSE_RECIPES_ACTION)}
    />
  );
}
