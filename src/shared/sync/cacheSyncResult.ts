import type { QueryClient, QueryKey } from "@tanstack/react-query";

/** Caches what `sendRequest` resolves to, which is the whole resource after a sync. */
export async function cacheSyncResult(
  queryClient: QueryClient,
  queryKey: QueryKey,
  sendRequest: () => Promise<unknown>,
): Promise<void> {
  const getUpdateCount = (): number => queryClient.getQueryState(queryKey)?.dataUpdateCount ?? 0;
  const initialUpdateCount = getUpdateCount();
  const data = await sendRequest();

  // A GET that overlapped the request can be older or newer than its result, so that GET is
  // discarded and repeated.
  const hasOverlappingRead =
    queryClient.isFetching({ queryKey }) > 0 || getUpdateCount() !== initialUpdateCount;
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, data);
  if (hasOverlappingRead) void queryClient.invalidateQueries({ queryKey });
}
