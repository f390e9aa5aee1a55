import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { useSession } from "@/features/auth/application/sessionStore";
import { usePushTokenSync } from "@/features/notifications/application/usePushTokenSync";
import { AccountScopeContext } from "@/shared/account/accountScope";
import { useLiveUpdates } from "@/shared/events/useLiveUpdates";

import { useNotificationTaps } from "../../application/useNotificationTaps";
import { OfflinePrefetch } from "../components/OfflinePrefetch";

/** A component of its own, so that its queries do not re-render the navigator. */
function AccountSubscriptions(): ReactNode {
  useLiveUpdates();
  usePushTokenSync();
  useNotificationTaps();
  return null;
}

export function AccountLayout(): ReactNode {
  const scope = useSession((state) => state.scope);
  if (!scope) return null;
  return (
    <AccountScopeContext key={scope.userId} value={scope}>
      <QueryClientProvider client={scope.queryClient}>
        <Stack screenOptions={{ headerShown: false }} />
        <OfflinePrefetch />
        <AccountSubscriptions />
      </QueryClientProvider>
    </AccountScopeContext>
  );
}
