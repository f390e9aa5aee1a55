import { QueryClient, QueryObserver } from "@tanstack/react-query";

import { cacheSyncResult } from "./cacheSyncResult";

const QUERY_KEY = ["shopping-items"];

function resolveAfter(delayMs: number, value: string) {
  return () => new Promise<string>((resolve) => setTimeout(resolve, delayMs, value));
}

/** Starts `firstRead` now. Every later read gives "latest". */
function observeQuery(firstRead: () => Promise<string>) {
  const queryClient = new QueryClient();
  const queryFn = jest.fn(resolveAfter(1_000, "latest")).mockImplementationOnce(firstRead);
  new QueryObserver(queryClient, { queryKey: QUERY_KEY, queryFn }).subscribe(() => {});
  return { queryClient, queryFn };
}

beforeEach(() => jest.useFakeTimers());

test("a slow read from before the sync does not overwrite its result", async () => {
  const { queryClient } = observeQuery(resolveAfter(200, "stale"));

  void cacheSyncResult(queryClient, QUERY_KEY, resolveAfter(100, "synced"));
  await jest.advanceTimersByTimeAsync(300);

  expect(queryClient.getQueryData(QUERY_KEY)).toBe("synced");
});

test("a slow sync result that replaces a newer read is followed by another read", async () => {
  const { queryClient } = observeQuery(resolveAfter(100, "latest"));

  void cacheSyncResult(queryClient, QUERY_KEY, resolveAfter(200, "synced"));
  await jest.advanceTimersByTimeAsync(2_000);

  expect(queryClient.getQueryData(QUERY_KEY)).toBe("latest");
});

test("a sync that overlaps no read causes none", async () => {
  const { queryClient, queryFn } = observeQuery(resolveAfter(100, "first"));
  await jest.advanceTimersByTimeAsync(200);

  await cacheSyncResult(queryClient, QUERY_KEY, async () => "synced");

  expect(queryFn).toHaveBeenCalledTimes(1);
});
