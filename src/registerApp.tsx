import "@expo/metro-runtime";
import "./global.css";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ComponentType, PropsWithChildren, ReactNode } from "react";

import { type Services, ServicesContext } from "@/shared/services/services";

const routeContext = require.context("./app", true, /\.tsx$/);

export function registerApp(services: Services, wrapper?: ComponentType<PropsWithChildren>): void {
  void preventAutoHideAsync();
  registerRootComponent(function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} wrapper={wrapper} />
      </ServicesContext>
    );
  });
}
