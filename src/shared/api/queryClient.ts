import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import { QueryClient, type QueryKey } from "@tanstack/react-query";

import { createChecksumStorage } from "@/shared/storage/checksumStorage";
import type { KeyValueStorage } from "@/shared/storage/keyValueStorage";

import { isRetryableError } from "./apiError";
import { createQueryStorage } from "./queryStorage";

/** Raise this when a cached response changes shape; older entries are then refetched. */
const CACHE_VERSION = "1";
const STALE_TIME_MS = 30_000;

/**
 * The first element of a query key is the resource name that the server's events use, or one of
 * these, which select another kind of storage.
 */
const FILE_BACKED_RESOURCES = [
  "recipe-index",
  "recipe",
  "favourites",
  "ingredients",
  "shopping-items",
];
export const UNSTORED_RESOURCE = "recipe-search";

const cacheWrites = new WeakMap<QueryClient, Promise<void>>();

/** Resolves when everything given to `queryClient.setQueryData` so far is in storage. */
export async function waitForCacheWrites(queryClient: QueryClient): Promise<void> {
  await cacheWrites.get(queryClient);
}

function createPersister(
  storage: KeyValueStorage,
): ReturnType<typeof experimental_createQueryPersister> {
  return experimental_createQueryPersister({
    storage: createQueryStorage(createChecksumStorage(storage)),
    // The storage serializes, so that it can skip unchanged data.
    serialize: (query) => query,
    deserialize: (query) => query,
    prefix: "query",
    buster: CACHE_VERSION,
    maxAge: Infinity,
    refetchOnRestore: "always",
  });
}

/** A client whose queries are each stored under their own key and restored on first use. */
export function createQueryClient(
  storage: KeyValueStorage,
  fileStorage: KeyValueStorage,
): QueryClient {
  const defaultPersister = createPersister(storage);
  const filePersister = createPersister(fileStorage);
  const isFileBacked = ([resource]: QueryKey): boolean =>
    FILE_BACKED_RESOURCES.includes(`${resource}`);

  const queryClient = new QueryClient({
    defaultOptions: {
      // With networkMode "always", a request made offline fails and shows Retry; it never hangs.
      queries: {
        networkMode: "always",
        refetchOnReconnect: "always",
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && isRetryableError(error),
        persister: defaultPersister.persisterFn,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
  for (const resource of FILE_BACKED_RESOURCES) {
    queryClient.setQueryDefaults([resource], { persister: filePersister.persisterFn });
  }
  queryClient.setQueryDefaults([UNSTORED_RESOURCE], { persister: undefined });

  // persisterFn stores fetched data only, so this stores what setQueryData writes.
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type === "updated" && event.action.type === "success" && event.action.manual) {
      if (event.query.queryKey[0] === UNSTORED_RESOURCE) return;
      const persister = isFileBacked(event.query.queryKey) ? filePersister : defaultPersister;
      // A failed write loses nothing: the server has the data, and the next fetch stores it again.
      const write = persister.persistQuery(event.query).catch(() => undefined);
      cacheWrites.set(
        queryClient,
        waitForCacheWrites(queryClient).then(() => write),
      );
    }
  });
  return queryClient;
}
