import { type ReactNode, useEffect, useState } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/shared/ui/IconButton";
import { Logo } from "@/shared/ui/Logo";
import { Text } from "@/shared/ui/Text";

import type { PreviewPushGateway, RelayedNotification } from "./previewPushGateway";

const POLL_INTERVAL_MS = 1_000;

/** Stands in for the system's banner: shows the latest message that reached the relay stand-in. */
export function NotificationBanner({ gateway }: { gateway: PreviewPushGateway }): ReactNode {
  const { top } = useSafeAreaInsets();
  const [notification, setNotification] = useState<RelayedNotification>();

  useEffect(() => {
    const timer = setInterval(async () => {
      // The request fails while the preview is offline.
      const notifications = await gateway.collectNotifications().catch(() => []);
      notifications.forEach(setNotification);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [gateway]);

  if (!notification) return null;
  return (
    <View
      role="alert"
      className="absolute inset-x-2 flex-row items-center rounded-card bg-surface pr-2"
      style={{ top: top + 4, boxShadow: "0 8px 32px rgba(0, 0, 0, 0.35)" }}
    >
      <Pressable
        role="button"
        className="flex-1 flex-row items-center gap-3 p-3 active:opacity-60"
        onPress={() => {
          setNotification(undefined);
          gateway.tapNotification(notification.data.body.kitCode);
        }}
      >
        <Logo size={40} />
        <View className="flex-1">
          <Text weight="semibold">{notification.title}</Text>
          <Text variant="caption">{notification.message}</Text>
        </View>
      </Pressable>
      <IconButton icon="close" label="Dismiss" onPress={() => setNotification(undefined)} />
    </View>
  );
}
