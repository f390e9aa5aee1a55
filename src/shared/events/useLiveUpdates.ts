import { useEffect } from "react";

import { useAccountScope } from "@/shared/account/accountScope";
import { useIsForeground, useIsOnline } from "@/shared/api/connectivity";
import { useServices } from "@/shared/services/services";

import { openEventStream } from "./eventStream";

/** The names in the server's events. Each is the first element of its queries' keys. */
const LIVE_RESOURCES = [
  "profile",
  "kits",
  "reports",
  "favourites",
  "shopping-items",
  "meal-plan",
  "journal",
];

/** Refetches what the server reports as changed, while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const services = useServices();
  const { credentials, queryClient } = useAccountScope();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    const invalidateResource = (resource: string): void =>
      void queryClient.invalidateQueries({ queryKey: [resource] });
    return openEventStream(services, credentials, {
      onReady: () => LIVE_RESOURCES.forEach(invalidateResource),
      onChange: invalidateResource,
    });
  }, [services, credentials, queryClient, isOnline, isForeground]);
}
