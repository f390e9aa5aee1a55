import type { QueryClient } from "@tanstack/react-query";
import type { z } from "zod";

import type { ApiClient } from "@/shared/api/client";

export interface SyncContext {
  api: ApiClient;
  queryClient: QueryClient;
  /** Lets the server apply this device's changes in the order sent, whatever their times. */
  deviceId: string;
}

/**
 * One kind of offline edit. A screen shows the cached server state with the channel's pending
 * changes applied on top.
 */
export interface SyncChannel<Change> {
  /** Stored with each queued change, so it must never be renamed. */
  name: string;
  changeSchema: z.ZodType<Change>;
  maxBatchSize: number;
  /** Sends the changes and writes the server's answer to the query cache. Must be idempotent. */
  sendChanges(changes: Change[], context: SyncContext): Promise<void>;
}
