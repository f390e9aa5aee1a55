import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Feeds connection and foreground changes to TanStack Query. Returns a function that stops it. */
export function watchConnectivity(apiUrl: string): () => void {
  // NetInfo probes a Google address unless it is given another.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });
  const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
  );
  const subscription = AppState.addEventListener("change", (status) =>
    focusManager.setFocused(status === "active"),
  );
  return () => {
    unsubscribe();
    subscription.remove();
  };
}

/** Calls `listener` when the app reconnects or returns to the foreground. */
export function subscribeToResume(listener: () => void): () => void {
  const notifyIfActive = (isActive: boolean): void => {
    if (isActive) listener();
  };
  const unsubscribers = [
    onlineManager.subscribe(notifyIfActive),
    focusManager.subscribe(notifyIfActive),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
