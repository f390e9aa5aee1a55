import * as Notifications from "expo-notifications";

import type { PushGateway, PushRegistration } from "./pushGateway";

/** The server names this channel in each Android message. */
const ANDROID_CHANNEL_ID = "results";

function toRegistration({ type, data }: Notifications.DevicePushToken): PushRegistration {
  return { token: data, platform: type === "ios" ? "ios" : "android" };
}

export function createDevicePushGateway(): PushGateway {
  // A launch tap can arrive both as the last response and through the listener.
  const openedNotificationIds = new Set<string>();

  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return "granted";
      return canAskAgain ? "requestable" : "denied";
    },

    async register() {
      // Android 13 shows its prompt only once a channel exists. On iOS this call does nothing.
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: "Results",
        description: "When a report is ready",
        importance: Notifications.AndroidImportance.HIGH,
      });
      const current = await Notifications.getPermissionsAsync();
      // On Android a request can pause the activity, which the app takes for a resume afterwards.
      const { granted } = current.granted ? current : await Notifications.requestPermissionsAsync();
      return granted ? toRegistration(await Notifications.getDevicePushTokenAsync()) : null;
    },

    onTokenChange(handler) {
      const subscription = Notifications.addPushTokenListener((token) =>
        handler(toRegistration(token)),
      );
      return () => subscription.remove();
    },

    onOpen(handler) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        const { identifier, content } = notification.request;
        Notifications.clearLastNotificationResponse();
        if (openedNotificationIds.has(identifier)) return;
        openedNotificationIds.add(identifier);
        const kitCode = content.data?.kitCode;
        if (typeof kitCode === "string") handler(kitCode);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const lastResponse = Notifications.getLastNotificationResponse();
      if (lastResponse) handleResponse(lastResponse);
      return () => subscription.remove();
    },
  };
}
