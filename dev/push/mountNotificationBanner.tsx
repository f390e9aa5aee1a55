import type { ReactNode } from "react";
import { AppRegistry } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { NotificationBanner } from "./NotificationBanner";
import type { PreviewPushGateway } from "./previewPushGateway";

/** Draws the banner above the app's root. Call it before `registerApp`. */
export function mountNotificationBanner(gateway: PreviewPushGateway): void {
  function BannerHost({ children }: { children: ReactNode }): ReactNode {
    return (
      <SafeAreaProvider>
        {children}
        <NotificationBanner gateway={gateway} />
      </SafeAreaProvider>
    );
  }
  AppRegistry.setWrapperComponentProvider(() => BannerHost);
}
