import type { ReactNode } from "react";
import { useStore } from "zustand";

import { useAccountScope } from "@/shared/account/accountScope";
import { useIsOnline } from "@/shared/api/connectivity";
import { formatCount } from "@/shared/format/text";
import { Banner } from "@/shared/ui/Banner";

import { usePendingChangeCount } from "./useSyncQueue";

/** Shown above cached content while the app is offline or changes cannot be sent. */
export function ConnectionBanner(): ReactNode {
  const { syncQueue } = useAccountScope();
  const isOnline = useIsOnline();
  const pendingCount = usePendingChangeCount();
  const hasFailed = useStore(syncQueue.store, ({ failureCount }) => failureCount > 0);
  if (isOnline && !hasFailed) return null;

  const cause = isOnline ? "We can’t reach Innerleaf." : "You are offline.";
  const effect =
    pendingCount > 0
      ? `${formatCount(pendingCount, "change")} will sync later.`
      : "Showing what is saved on your phone.";
  return (
    <Banner
      tone="moderate"
      icon="cloud-offline-outline"
      message={`${cause} ${effect}`}
      action={isOnline ? { label: "Retry", onPress: syncQueue.flush } : undefined}
      isAlert
    />
  );
}
