import { DarkTheme, DefaultTheme, ThemeProvider } from "@react-navigation/native";
import { Stack } from "expo-router";
import { hideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useState } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useStore } from "zustand";

import { createSessionStore, SessionStoreContext } from "@/features/auth/application/sessionStore";
import { watchConnectivity } from "@/shared/api/connectivity";
import { useServices } from "@/shared/services/services";
import { usePalette } from "@/shared/theme/theme";
import { useAppFonts } from "@/shared/theme/useAppFonts";
import { ToastHost } from "@/shared/ui/ToastHost";

import { SYNC_CHANNELS } from "../../application/syncChannels";

export function RootLayout(): ReactNode {
  const services = useServices();
  const [sessionStore] = useState(() => createSessionStore(services, SYNC_CHANNELS));
  const status = useStore(sessionStore, (state) => state.status);
  const isReady = useAppFonts() && status !== "starting";
  const baseTheme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const { background } = usePalette();

  useEffect(() => watchConnectivity(services.config.apiUrl), [services]);

  useEffect(() => sessionStore.getState().start(), [sessionStore]);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
        <SessionStoreContext value={sessionStore}>
          <StatusBar style="auto" />
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={status === "signedIn"}>
              <Stack.Screen name="(app)" />
            </Stack.Protected>
            <Stack.Protected guard={status === "signedOut"}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
          </Stack>
          <ToastHost />
        </SessionStoreContext>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
