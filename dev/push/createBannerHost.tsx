import type { ComponentType, PropsWithChildren, ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { NotificationBanner } from "./NotificationBanner";
import type { PreviewPushGateway } from "./previewPushGateway";

/** Returns a wrapper for the app's root that draws the banner above it. */
export function createBannerHost(gateway: PreviewPushGateway): ComponentType<PropsWithChildren> {
  return function BannerHost({ children }): ReactNode {
    return (
      <SafeAreaProvider>
        {children}
        <NotificationBanner gateway={gateway} />
      </SafeAreaProvider>
    );
  };
}
