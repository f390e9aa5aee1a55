import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { type ReactNode, useState } from "react";

import { useIsAdvisoryAcknowledged } from "../../application/advisoryQueries";

// With networkMode "always", a request made offline fails and shows Retry; it never hangs.
const defaultOptions = {
  queries: { networkMode: "always", retry: false, staleTime: Infinity, gcTime: Infinity },
  mutations: { networkMode: "always", gcTime: 0 },
} as const;

export function AuthLayout(): ReactNode {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions }));
  return (
    <QueryClientProvider client={queryClient}>
      <AuthStack />
    </QueryClientProvider>
  );
}

function AuthStack(): ReactNode {
  const isAdvisoryAcknowledged = useIsAdvisoryAcknowledged();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="welcome" />
      <Stack.Protected guard={isAdvisoryAcknowledged}>
        <Stack.Screen name="sign-in/email" />
        <Stack.Screen name="sign-in/code" />
        <Stack.Screen name="sign-in/password" />
      </Stack.Protected>
    </Stack>
  );
}
