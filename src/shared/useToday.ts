import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { toIsoDate } from "@/shared/format/dates";

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener("change", onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Today's local ISO date. It changes at midnight in an app that stays open. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, () => toIsoDate(new Date()));
}
