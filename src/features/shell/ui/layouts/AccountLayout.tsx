import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { useSession } from "@/features/auth/application/sessionStore";
import { AccountScopeContext } from "@/shared/account/accountScope";

import { OfflinePrefetch } from "../components/OfflinePrefetch";

export function AccountLayout(): ReactNode {
  const scope = useSession((state) => state.scope);
  if (!scope) return null;
  return (
    <AccountScopeContext key={scope.userId} value={scope}>
      <QueryClientProvider client={scope.queryClient}>
        <Stack screenOptions={{ headerShown: false }} />
        <OfflinePrefetch />
      </QueryClientProvider>
    </AccountScopeContext>
  );
}
