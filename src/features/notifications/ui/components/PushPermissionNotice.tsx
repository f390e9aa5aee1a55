import type { ReactNode } from "react";
import { Linking, View } from "react-native";

import { getErrorMessage } from "@/shared/api/errorMessages";
import { Banner } from "@/shared/ui/Banner";
import { showToast } from "@/shared/ui/toastStore";

import { usePushPermission, useRequestPush } from "../../application/pushQueries";

/** Says that the phone would not show a notification, with the action that changes that. */
export function PushPermissionNotice(): ReactNode {
  const { data: permission } = usePushPermission();
  const { mutateAsync: requestPush } = useRequestPush();
  if (permission === undefined || permission === "granted") return null;

  const isDenied = permission === "denied";
  function allowNotifications(): void {
    const request = isDenied ? Linking.openSettings() : requestPush();
    request.catch((error) => showToast({ message: getErrorMessage(error) }));
  }

  return (
    <View className="pb-3">
      <Banner
        icon="notifications-off-outline"
        message={isDenied ? "Blocked in your phone’s settings." : "Not allowed on this phone."}
        action={{ label: isDenied ? "Change" : "Allow", onPress: allowNotifications }}
      />
    </View>
  );
}
