import { useEffect } from "react";

import { useProfile } from "@/features/account/application/profileQueries";
import { useServices } from "@/shared/services/services";

import { usePushPermission, useSavePushToken } from "./pushQueries";

/**
 * Keeps the server's token in step with the device, and never prompts. The permission is read at
 * sign-in, launch, resume and reconnection, so each of those also retries a failed attempt.
 */
export function usePushTokenSync(): void {
  const { pushGateway } = useServices();
  const { data: permission, dataUpdatedAt: permissionReadAt } = usePushPermission();
  const hasServerToken = Boolean(useProfile().data?.pushToken);
  const { mutate: saveToken } = useSavePushToken();

  useEffect(() => {
    if (permission !== "granted") return;
    let isCancelled = false;
    pushGateway.register().then(
      (registration) => !isCancelled && saveToken(registration),
      // APNs or FCM is unreachable. The next reading of the permission tries again.
      () => undefined,
    );
    const unsubscribe = pushGateway.onTokenChange(saveToken);
    return () => {
      isCancelled = true;
      unsubscribe();
    };
  }, [pushGateway, saveToken, permission, permissionReadAt]);

  useEffect(() => {
    if (!hasServerToken || permission === undefined || permission === "granted") return;
    saveToken(null);
  }, [saveToken, hasServerToken, permission, permissionReadAt]);
}
