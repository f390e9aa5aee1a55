import AsyncStorage from "@react-native-async-storage/async-storage";
import type { QueryClient } from "@tanstack/react-query";
import { createContext } from "react";

import { type ApiClient, createApiClient, type Credentials } from "@/shared/api/client";
import { subscribeToResume } from "@/shared/api/connectivity";
import { createQueryClient } from "@/shared/api/queryClient";
import type { Services } from "@/shared/services/services";
import { createNamespacedStorage, type KeyValueStorage } from "@/shared/storage/keyValueStorage";
import { loadDeviceId } from "@/shared/sync/deviceId";
import type { SyncChannel } from "@/shared/sync/syncChannel";
import { openSyncQueue, type SyncQueue } from "@/shared/sync/syncQueue";
import { showToast } from "@/shared/ui/toastStore";
import { useRequiredContext } from "@/shared/useRequiredContext";

/** Everything that belongs to one signed-in account. Nothing in it is shared with another. */
export interface AccountScope {
  userId: string;
  credentials: Credentials;
  api: ApiClient;
  queryClient: QueryClient;
  /** For drafts and preferences. Unlike the cache, it outlasts an expired token. */
  storage: KeyValueStorage;
  syncQueue: SyncQueue;
  /** Stops background work and keeps the stored data. */
  close(): void;
  eraseCache(): Promise<void>;
  eraseAllData(): Promise<void>;
}

export async function openAccountScope(
  services: Services,
  userId: string,
  credentials: Credentials,
  channels: SyncChannel<unknown>[],
): Promise<AccountScope> {
  const storage = createNamespacedStorage(AsyncStorage, `data.${userId}`);
  const cacheStorage = createNamespacedStorage(AsyncStorage, `cache.${userId}`);
  const fileCacheStorage = createNamespacedStorage(services.fileStorage, `file-cache.${userId}`);
  const queueStorage = createNamespacedStorage(services.fileStorage, `queue.${userId}`);
  const api = createApiClient(services, credentials);
  const queryClient = createQueryClient(cacheStorage, fileCacheStorage);
  const syncQueue = await openSyncQueue({
    storage: queueStorage,
    channels,
    context: { api, queryClient, deviceId: await loadDeviceId(storage) },
    onRejected: () => showToast({ message: "One of your changes couldn’t be saved." }),
  });

  const unsubscribe = subscribeToResume(syncQueue.flush);
  void syncQueue.flush();
  // The previous process may have ended before removing them. After a failure, eraseCache retries.
  services.fileSharer.removeSharedFiles().catch(() => undefined);

  async function eraseCache(): Promise<void> {
    await Promise.all([
      cacheStorage.destroy(),
      fileCacheStorage.destroy(),
      services.fileSharer.removeSharedFiles(),
    ]);
  }

  return {
    userId,
    credentials,
    api,
    queryClient,
    storage,
    syncQueue,
    close() {
      unsubscribe();
      syncQueue.stop();
      queryClient.clear();
    },
    eraseCache,
    async eraseAllData() {
      await Promise.all([eraseCache(), storage.destroy(), queueStorage.destroy()]);
    },
  };
}

export const AccountScopeContext = createContext<AccountScope | null>(null);

export function useAccountScope(): AccountScope {
  return useRequiredContext(AccountScopeContext, "AccountScopeContext");
}

export function useApi(): ApiClient {
  return useAccountScope().api;
}
