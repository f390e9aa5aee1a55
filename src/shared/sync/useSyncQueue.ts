import { useCallback } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useAccountScope } from "@/shared/account/accountScope";
import { showToast } from "@/shared/ui/toastStore";

import type { SyncChannel } from "./syncChannel";
import { selectPendingChanges } from "./syncQueue";

export function usePendingChanges<Change>(channel: SyncChannel<Change>): Change[] {
  return useStore(
    useAccountScope().syncQueue.store,
    useShallow((state) => selectPendingChanges(state, channel)),
  );
}

export function usePendingChangeCount(): number {
  return useStore(useAccountScope().syncQueue.store, ({ entries }) => entries.length);
}

/** Returns a function with a stable identity that queues changes on the channel. */
export function useEnqueue<Change>(channel: SyncChannel<Change>): (changes: Change[]) => void {
  const { syncQueue } = useAccountScope();
  return useCallback(
    (changes) => {
      syncQueue
        .enqueue(channel, changes)
        .catch(() =>
          showToast({ message: "We couldn’t save that on your phone. Is its storage full?" }),
        );
    },
    [syncQueue, channel],
  );
}
